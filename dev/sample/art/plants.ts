import {BROWN, GOLD, PINK, RED, WHITE, type Palette} from './palettes';
import {
  drawDisc,
  drawEllipse,
  drawRect,
  fillPath,
  mirrorShape,
  mirrorWithShade,
  moveShape,
  repeatShape,
  strokePath,
  type Svg,
} from './shapes';

export function drawTree(
  x: number,
  y: number,
  scale: number,
  {foliage}: Palette,
): Svg {
  return moveShape(
    x,
    y,
    [
      drawRect(-2, -20, 4, 20, BROWN),
      fillPath(
        'M-12-14a12 12 0 0 1-4-22a16 16 0 0 1 32 0a12 12 0 0 1-4 22Z',
        foliage,
      ),
      fillPath('M-16-36a16 16 0 0 1 21-15q-14 3-14 18Z', '#ffffff24'),
    ],
    scale,
  );
}

export function drawConifer(
  x: number,
  y: number,
  scale: number,
  fill: string,
): Svg {
  return moveShape(
    x,
    y,
    mirrorWithShade(fillPath('M0-60L9-40H5L14-23H8L18-6H2V0H0Z', fill)),
    scale,
  );
}

export function drawPalm(
  x: number,
  y: number,
  scale: number,
  {foliage}: Palette,
): Svg {
  return moveShape(
    x,
    y,
    [
      strokePath('M3 0Q4-30 0-56', BROWN, 3.5),
      moveShape(
        0,
        -56,
        mirrorShape(
          [-55, -15, 25].map(degrees =>
            moveShape(
              0,
              0,
              fillPath('M0 0Q15-13 28 5Q14-3 0 0', foliage),
              1,
              degrees,
            ),
          ),
        ),
      ),
    ],
    scale,
  );
}

export function drawFlower(
  x: number,
  y: number,
  scale: number,
  fill: string,
): Svg {
  return moveShape(
    x,
    y,
    [
      repeatShape(6, index =>
        moveShape(0, 0, drawEllipse(0, -5, 2.6, 4, fill), 1, index * 60),
      ),
      drawDisc(0, 0, 2.4, GOLD),
    ],
    scale,
  );
}

export function drawFlowerBed(top: number): Svg {
  return repeatShape(19, index =>
    drawFlower(
      index * 17 - 153,
      top + ((index * 5) % 9),
      0.55,
      [PINK, WHITE, RED][index % 3],
    ),
  );
}
