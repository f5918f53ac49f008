import type {Point} from '../geo/types';
import type {Footprint, Pin, PinLabel} from './types';

/** In points, including the ring. */
export const PIN_DIAMETERS: Record<Pin['variant'], number> = {
  icon: 30,
  photo: 42,
  featured: 54,
  selected: 64,
};

export const LABEL_METRICS = {
  fontSize: 12,
  lineHeight: 15,
  horizontalPadding: 7,
  verticalPadding: 2,
  gap: 3,
};

export const COUNT_BADGE_SIZE = 20;

const BADGE_INSET = 5;
const MAX_LINE_WIDTH = 122;
// Upper estimates in ems, as text cannot be measured before it is drawn.
const ALPHABETIC_GLYPH_WIDTH = 0.62;
const IDEOGRAPHIC_GLYPH_WIDTH = 1.05;
const IDEOGRAPHIC_GLYPH = /[\u2e80-\ud7ff]/;
const TITLE_QUALIFIER = /(, .+|\s*[(（].+[)）])$/;

function estimateTextWidth(text: string): number {
  const glyphWidth = IDEOGRAPHIC_GLYPH.test(text)
    ? IDEOGRAPHIC_GLYPH_WIDTH
    : ALPHABETIC_GLYPH_WIDTH;
  return text.length * glyphWidth * LABEL_METRICS.fontSize;
}

/** Breaks at the space nearest the middle, or in the middle of ideographic text. */
function splitIntoTwoLines(text: string): string[] {
  const middle = Math.ceil(text.length / 2);
  const [spaceIndex] = [
    text.lastIndexOf(' ', middle),
    text.indexOf(' ', middle),
  ]
    .filter(index => index > 0)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  if (spaceIndex !== undefined) {
    return [text.slice(0, spaceIndex), text.slice(spaceIndex + 1)];
  }
  return IDEOGRAPHIC_GLYPH.test(text)
    ? [text.slice(0, middle), text.slice(middle)]
    : [text];
}

/** Drops the title's qualifier, as in "Pantheon, Rome". Returns null if the rest is too long. */
export function createPinLabel(title: string): PinLabel | null {
  const text = title.replace(TITLE_QUALIFIER, '') || title;
  const lines =
    estimateTextWidth(text) > MAX_LINE_WIDTH ? splitIntoTwoLines(text) : [text];
  const textWidth = Math.max(...lines.map(estimateTextWidth));
  if (textWidth > MAX_LINE_WIDTH) {
    return null;
  }
  // The extra em leaves room for a short title of wide letters.
  const {fontSize, horizontalPadding} = LABEL_METRICS;
  return {
    lines,
    width: Math.ceil(textWidth) + fontSize + 2 * horizontalPadding,
  };
}

/** Includes the gap between the pin and its label. */
export function getLabelHeight({lines}: PinLabel): number {
  const {gap, lineHeight, verticalPadding} = LABEL_METRICS;
  return gap + lines.length * lineHeight + 2 * verticalPadding;
}

/** Returns what `pin` covers: its photo, a cluster's count badge, and its label. */
export function getFootprint(
  {count, variant, label}: Pin,
  center: Point,
): Footprint {
  const radius = PIN_DIAMETERS[variant] / 2;
  const badgeOffset = radius - BADGE_INSET;
  const badge = {
    center: {x: center.x + badgeOffset, y: center.y - badgeOffset},
    radius: COUNT_BADGE_SIZE / 2,
  };
  const labelBox = label && {
    x: center.x - label.width / 2,
    y: center.y + radius,
    width: label.width,
    height: getLabelHeight(label),
  };
  return {
    discs: count > 1 ? [{center, radius}, badge] : [{center, radius}],
    rectangles: labelBox ? [labelBox] : [],
  };
}
