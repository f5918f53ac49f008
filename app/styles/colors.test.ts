import Color from 'color';

import {TONE_COLORS} from '../ui/tones';
import {darkColors, lightColors} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceVariant', 'floatingSurface'];
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'success',
  'warning',
  'error',
];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ...Object.values(TONE_COLORS).map(tone => [tone.foreground, tone.background]),
  ['onAccent', 'accent'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAccentText', 'inverseSurface'],
  ['textPrimary', 'divider'],
  ['textPrimary', 'surfaceRaised'],
  ['onPhoto', 'photoBackground'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
    const contrast = Color(colors[foreground]).contrast(
      Color(colors[background]),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('a credit on a white photo meets WCAG AA', () => {
    const scrim = Color(colors.photoScrim);
    const background = Color('white').mix(scrim.alpha(1), scrim.alpha());

    expect(Color(colors.onPhoto).contrast(background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
