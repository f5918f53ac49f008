import {
  BLUE,
  CLAY,
  GOLD,
  GREEN,
  PINK,
  SHADOW,
  STONE,
  TEAL,
  WHITE,
} from '../palettes';
import {drawFlower, drawFlowerBed, drawTree} from '../plants';
import {drawPark, drawWater} from '../scenery';
import type {SceneSet} from '../sceneSet';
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
} from '../shapes';

function drawPetalRing(count: number, scale: number, fill: string): Svg {
  return repeatShape(count, index =>
    moveShape(
      0,
      0,
      [
        fillPath('M0 0Q-20-42 0-70Q20-42 0 0', fill),
        strokePath('M0-30V-60', SHADOW, 1.2),
      ],
      scale,
      (index * 360) / count + scale * 50,
    ),
  );
}

const DAHLIA_RINGS = ['#b81f56', '#e03a6c', '#f5678a', '#ff9aa2', '#ffc9a8'];

function drawDahlia(x: number, y: number, scale: number): Svg {
  return moveShape(
    x,
    y,
    [
      DAHLIA_RINGS.map((fill, index) =>
        drawPetalRing(16 - index * 2, 1 - index * 0.17, fill),
      ),
      drawDisc(0, 0, 8, GOLD),
    ],
    scale,
  );
}

export const GARDEN_SCENES = {
  dahlia: palette => [
    drawRect(-160, 0, 320, 200, palette.foliage),
    repeatShape(22, index =>
      moveShape(
        ((index * 73) % 320) - 160,
        (index * 47) % 220,
        fillPath('M0 0Q-24-30 0-60Q24-30 0 0', index % 2 ? GREEN : '#1d6249'),
        1,
        index * 67,
      ),
    ),
    drawDahlia(-126, 156, 0.6),
    drawDahlia(128, 48, 0.55),
    drawDahlia(0, 100, 1.14),
  ],
  waterLily: palette => [
    drawWater(palette, 0),
    [
      [-108, 52, 0.7],
      [104, 40, 0.6],
      [122, 150, 0.8],
      [-118, 162, 0.65],
      [0, 136, 1.7],
    ].map(([x, y, scale]) =>
      moveShape(
        x,
        y,
        [
          drawEllipse(0, 3, 52, 21, SHADOW),
          fillPath('M0 0L22 18A50 20 0 1 1 40 12Z', palette.grass),
        ],
        scale,
      ),
    ),
    [-76, 76, -50, 50, -24, 24, 0].map((degrees, index) =>
      moveShape(
        0,
        134,
        fillPath(
          'M0 0Q-34-42 0-84Q34-42 0 0',
          ['#e85d92', PINK, '#fbb6cb', '#ffe6ec'][Math.floor(index / 2)],
        ),
        0.9 + index * 0.025,
        degrees,
      ),
    ),
    drawEllipse(0, 128, 15, 8, GOLD),
  ],
  stairway: palette => [
    fillPath('M-160 110Q0 30 160 110V200H-160Z', palette.grass),
    repeatShape(12, index => [
      drawRect(
        -14 - index * 3.5,
        66 + index * 11.2,
        28 + index * 7,
        11.4,
        WHITE,
      ),
      drawRect(
        -14 - index * 3.5,
        70 + index * 11.2,
        28 + index * 7,
        7.4,
        [TEAL, BLUE, CLAY][index % 3],
      ),
    ]),
    mirrorShape([
      drawTree(40, 88, 1, palette),
      drawTree(112, 130, 1.7, palette),
      repeatShape(5, index => [
        drawDisc(
          38 + index * 14,
          100 + index * 23,
          14 + index * 3,
          index % 2 ? GREEN : palette.foliage,
        ),
        drawFlower(
          36 + index * 13,
          96 + index * 22,
          0.7 + index * 0.1,
          index % 2 ? WHITE : PINK,
        ),
      ]),
    ]),
  ],
  pinkTriangle: palette => [
    drawPark(palette),
    repeatShape(7, index =>
      moveShape(
        (index - 3) * 28,
        0,
        mirrorWithShade(fillPath('M0 124L7 120V176H0Z', STONE)),
      ),
    ),
    fillPath('M-60 42H60L0 144Z', WHITE),
    fillPath('M-52 46.5H52L0 135Z', '#f2609a'),
    drawFlowerBed(178),
  ],
} satisfies SceneSet;
