import type {Point} from '../geo/types';
import type {Pin, PinLabel, Rectangle} from './types';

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

const MAX_LINE_WIDTH = 112;
const MAX_LINE_COUNT = 2;
// Upper estimates in ems, as text cannot be measured before it is drawn.
const ALPHABETIC_GLYPH_WIDTH = 0.62;
const IDEOGRAPHIC_GLYPH_WIDTH = 1.05;
const IDEOGRAPHIC_GLYPH = /[\u2e80-\ud7ff]/;
const TITLE_QUALIFIER = /(, .+|\s*[(（].+[)）])$/;

/** Drops the title's qualifier, as in "Pantheon, Rome". Returns null if the rest is too long. */
export function createPinLabel(title: string): PinLabel | null {
  const text = title.replace(TITLE_QUALIFIER, '') || title;
  const glyphWidth = IDEOGRAPHIC_GLYPH.test(text)
    ? IDEOGRAPHIC_GLYPH_WIDTH
    : ALPHABETIC_GLYPH_WIDTH;
  const textWidth = text.length * glyphWidth * LABEL_METRICS.fontSize;
  const lineCount = Math.ceil(textWidth / MAX_LINE_WIDTH);
  if (lineCount > MAX_LINE_COUNT) {
    return null;
  }
  // The extra em leaves room for a short title of wide letters.
  const lineWidth =
    Math.min(textWidth, MAX_LINE_WIDTH) + LABEL_METRICS.fontSize;
  return {
    text,
    width: Math.ceil(lineWidth) + 2 * LABEL_METRICS.horizontalPadding,
    lineCount,
  };
}

/** Includes the gap between the pin and its label. */
export function getLabelHeight({lineCount}: PinLabel): number {
  const {gap, lineHeight, verticalPadding} = LABEL_METRICS;
  return gap + lineCount * lineHeight + 2 * verticalPadding;
}

export function getLabelRectangle(
  pinCenter: Point,
  label: PinLabel,
): Rectangle {
  return {
    x: pinCenter.x - label.width / 2,
    y: pinCenter.y + PIN_DIAMETERS.featured / 2,
    width: label.width,
    height: getLabelHeight(label),
  };
}

/** Returns 0 for a point inside `rectangle`. */
export function getRectangleDistance(
  {x, y}: Point,
  rectangle: Rectangle,
): number {
  return Math.hypot(
    Math.max(rectangle.x - x, 0, x - rectangle.x - rectangle.width),
    Math.max(rectangle.y - y, 0, y - rectangle.y - rectangle.height),
  );
}

export function intersectsRectangle(
  first: Rectangle,
  second: Rectangle,
): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
