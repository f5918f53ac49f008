import {moveShape, strokePath, type Svg} from './shapes';

// Letters are strokes in a 6 by 10 box, so that no installed font is needed.
const LETTER_PATHS: Record<string, string> = {
  A: 'M0 10L3 0L6 10M1 7H5',
  B: 'M0 0V10H3C7 10 7 5 3 5H0H3C6 5 6 0 3 0Z',
  C: 'M6 1.5C4-2 0 0 0 5S4 12 6 8.5',
  G: 'M6 1.5C4-2 0 0 0 5C0 12 6 11 6 6H4',
  H: 'M0 0V10M6 0V10M0 5H6',
  I: 'M3 0V10M1 0H5M1 10H5',
  O: 'M3 0C-1 0-1 10 3 10S7 0 3 0',
  R: 'M0 10V0H3C7 0 7 5.5 3 5.5H0H3L6 10',
  S: 'M5.5 1C1-2-2 3.5 3 5S5 12 0 9',
  T: 'M0 0H6M3 0V10',
  U: 'M0 0V7C0 11 6 11 6 7V0',
  Y: 'M0 0L3 5L6 0M3 5V10',
};

/** Draws `word` from the origin; each letter is offset by (stepX, stepY). */
export function drawWord(
  word: string,
  color: string,
  stepX: number,
  stepY: number,
): Svg {
  return Array.from(word, (letter, index) =>
    moveShape(
      index * stepX,
      index * stepY,
      strokePath(LETTER_PATHS[letter], color, 1.7),
    ),
  );
}
