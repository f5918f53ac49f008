import {
  BLUE,
  BROWN,
  CLAY,
  CREAM,
  GOLD,
  INK,
  PALETTES,
  PINK,
  RED,
  SAND,
  SHADOW,
  SLATE,
  STONE,
  TEAL,
  VIOLET,
  WHITE,
  type Palette,
} from '../palettes';
import {drawTree} from '../plants';
import {drawDistantCity, drawPark, drawStreet} from '../scenery';
import type {SceneSet} from '../sceneSet';
import {
  drawArch,
  drawDisc,
  drawRect,
  fillPath,
  mirrorShape,
  mirrorWithShade,
  moveShape,
  repeatShape,
  strokePath,
  type Svg,
} from '../shapes';

function drawWindow(x: number, y: number, {window}: Palette): Svg {
  return [
    drawRect(x - 6, y - 1.5, 12, 21, WHITE),
    drawRect(x - 4, y + 0.5, 8, 17, window),
    drawRect(x - 4, y + 8, 8, 1, WHITE),
  ];
}

/** Draws a gabled house 60 wide and 112 tall that stands on the origin. */
function drawVictorian(wall: string, accent: string, palette: Palette): Svg {
  return [
    fillPath('M-30 0V-78L0-110L30-78V0Z', wall),
    fillPath('M-28-79L0-109L28-79Z', accent),
    strokePath('M-31-77L0-111L31-77ZM-29-44H29', WHITE, 3),
    drawArch(0, -98, 11, 16, WHITE),
    drawArch(0, -96, 7, 12, palette.window),
    drawRect(7, -75, 3, 75, SHADOW),
    [-71, -38].map(y => [-18, -3].map(x => drawWindow(x, y, palette))),
    drawWindow(19, -71, palette),
    drawArch(19, -39, 16, 27, WHITE),
    drawArch(19, -36, 11, 24, accent),
    repeatShape(4, index =>
      drawRect(10 - index, index * 3 - 12, 18 + index * 2, 2.4, WHITE),
    ),
    drawRect(-25, -13, 28, 9, accent),
  ];
}

function drawHouseBetweenNeighbors(
  wall: string,
  accent: string,
  palette: Palette,
): Svg {
  return [
    drawStreet(palette),
    moveShape(-72, 168, drawVictorian(CREAM, SAND, palette), 0.95),
    moveShape(72, 168, drawVictorian('#bcd3ea', SLATE, palette), 0.95),
    moveShape(0, 172, drawVictorian(wall, accent, palette), 1.36),
  ];
}

const LADY_COLORS = [
  ['#9fd0b5', TEAL],
  [PINK, VIOLET],
  [GOLD, CLAY],
  ['#8fb8ea', BLUE],
  ['#f7a681', RED],
];

export const HOUSE_SCENES = {
  paintedLadies: palette => [
    drawDistantCity(palette, 112),
    LADY_COLORS.map(([wall, accent], index) =>
      moveShape(
        index * 64 - 128,
        157 + index * 4,
        drawVictorian(wall, accent, palette),
        1.05,
      ),
    ),
    fillPath('M-160 153L160 174V200H-160Z', palette.grass),
    fillPath('M-160 176Q-20 172 160 196V200H-160Z', SHADOW),
  ],
  victorianHouse: palette =>
    palette === PALETTES.mint
      ? drawHouseBetweenNeighbors('#a585d6', VIOLET, palette)
      : drawHouseBetweenNeighbors('#4cc0b5', BLUE, palette),
  redVictorian: palette => drawHouseBetweenNeighbors(RED, '#9c2436', palette),
  turretHouse: palette => [
    drawPark(palette),
    mirrorShape([
      drawRect(0, 98, 62, 74, '#e8b667'),
      fillPath('M0 74H52L68 99H0Z', SLATE),
      drawRect(38, 62, 8, 16, CLAY),
      [106, 140].map(y => [32, 49].map(x => drawWindow(x, y, palette))),
      strokePath('M0 99H67M0 133H62', BROWN, 3),
      drawRect(19, 76, 4, 96, SHADOW),
      drawRect(0, 56, 19, 116, CREAM),
      [66, 106].map(y => drawWindow(8, y, palette)),
      strokePath('M0 57H23M0 93H20M0 133H20', BROWN, 3),
    ]),
    mirrorWithShade(fillPath('M0 16L24 56H0Z', CLAY)),
    drawArch(0, 140, 19, 32, BROWN),
  ],
  lodge: palette => [
    drawPark(palette),
    drawTree(62, 160, 2.5, palette),
    drawRect(-54, 66, 12, 36, SAND),
    mirrorShape([
      drawRect(0, 112, 76, 58, SAND),
      fillPath('M0 80H58L85 114H0Z', CLAY),
      drawRect(0, 114, 76, 4, SHADOW),
      [44, 62].map(x => drawWindow(x, 131, palette)),
      fillPath('M0 66L31 102V172H0Z', CREAM),
      strokePath('M0 64L35 104', BROWN, 5),
      drawWindow(7, 98, palette),
    ]),
    drawArch(0, 132, 30, 40, BROWN),
    fillPath('M-15 172H15L34 200H-34Z', CREAM),
  ],
  portico: palette => [
    drawPark(palette),
    drawRect(-66, 80, 132, 84, INK),
    [-35, 0, 35].map(x =>
      [92, 128].map(y => drawWindow(x, y, {...palette, window: GOLD})),
    ),
    [-53, -18, 18, 53].map(x =>
      moveShape(
        x,
        0,
        mirrorWithShade([
          drawRect(0, 82, 6, 78, WHITE),
          drawRect(0, 81, 9, 5, GOLD),
        ]),
      ),
    ),
    fillPath('M-74 82V70L0 34L74 70V82Z', WHITE),
    fillPath('M-54 69L0 43L54 69Z', SLATE),
    drawDisc(0, 58, 6, GOLD),
    repeatShape(3, index =>
      drawRect(
        -70 - index * 6,
        158 + index * 5,
        140 + index * 12,
        5,
        index % 2 ? STONE : WHITE,
      ),
    ),
  ],
} satisfies SceneSet;
