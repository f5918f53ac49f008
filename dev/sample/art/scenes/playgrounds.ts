import {
  BLUE,
  CREAM,
  GOLD,
  ORANGE,
  PINK,
  RED,
  TEAL,
  VIOLET,
  WHITE,
} from '../palettes';
import {drawDistantCity, drawPark} from '../scenery';
import type {SceneSet} from '../sceneSet';
import {
  drawDisc,
  drawEllipse,
  drawRect,
  fillPath,
  mirrorWithShade,
  moveShape,
  repeatShape,
  strokePath,
} from '../shapes';

export const PLAYGROUND_SCENES = {
  carousel: palette => [
    drawPark(palette),
    drawRect(-72, 84, 144, 78, '#ffd77266'),
    [-50, 0, 50].map((x, index) => [
      strokePath(`M${x} 84V162`, GOLD, 2.5),
      moveShape(x, index === 1 ? 122 : 134, [
        fillPath(
          'M-15-6H6L11-20L15-23L25-12L22-9L17-11L15 3L22 8L19 17L16 16L17 10L8 7H-8L-13 12L-20 18L-22 15L-17 9Z',
          WHITE,
        ),
        strokePath('M-15-4Q-24-6-23 4M11-20L5-8', PINK, 3),
        drawRect(-6, -7, 10, 8, TEAL, 2),
      ]),
    ]),
    repeatShape(8, index =>
      fillPath(
        `M0 32Q${(index - 4) * 8} 62 ${(index - 4) * 21} 80v7a10.5 9 0 0 0 21 0v-7Q${(index - 3) * 8} 62 0 32`,
        index % 2 ? WHITE : RED,
      ),
    ),
    strokePath('M-84 81H84M0 32V16', GOLD, 3),
    fillPath('M1 15L18 20L1 26Z', TEAL),
    drawRect(-82, 160, 164, 12, RED, 3),
    repeatShape(11, index => drawDisc(index * 15 - 75, 166, 2, GOLD)),
  ],
  slide: palette => [
    drawPark(palette),
    drawEllipse(0, 176, 96, 11, CREAM),
    strokePath('M-58 174V62M-20 174V62', BLUE, 5),
    repeatShape(5, index =>
      strokePath(`M-58 ${104 + index * 14}h38`, WHITE, 3.5),
    ),
    moveShape(-39, 0, mirrorWithShade(fillPath('M0 30L30 64H0Z', RED))),
    strokePath('M-20 98C26 96 14 168 72 168', ORANGE, 14),
    strokePath('M-20 92C30 90 20 162 72 162', GOLD, 7),
    drawRect(-62, 82, 46, 16, TEAL, 3),
  ],
  kite: palette => [
    drawDistantCity(palette, 190),
    fillPath('M-160 196Q-40 136 160 190V200H-160Z', palette.grass),
    strokePath('M4 72Q60 140 96 182', WHITE, 1),
    strokePath('M-16 128Q-20 156-52 144T-104 150', WHITE, 1.6),
    [RED, GOLD, VIOLET].map((fill, index) =>
      moveShape(
        -30 - index * 28,
        148 - index * 3,
        fillPath('M-6-7L6 7H-6L6-7Z', fill),
        1,
        index * 20,
      ),
    ),
    moveShape(
      6,
      68,
      [
        fillPath('M0-44L42 0H0Z', RED),
        fillPath('M0-44L-42 0H0Z', GOLD),
        fillPath('M0 64L42 0H0Z', WHITE),
        fillPath('M0 64L-42 0H0Z', VIOLET),
      ],
      1,
      20,
    ),
  ],
} satisfies SceneSet;
