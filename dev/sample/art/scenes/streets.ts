import {drawWord} from '../lettering';
import {
  BROWN,
  CREAM,
  GOLD,
  GREEN,
  HIGHLIGHT,
  INK,
  ORANGE,
  PALETTES,
  PINK,
  RAINBOW,
  RED,
  SAND,
  SHADOW,
  SLATE,
  STONE,
  TEAL,
  VIOLET,
  WHITE,
} from '../palettes';
import {drawFlower, drawFlowerBed} from '../plants';
import {
  drawDistantCity,
  drawHills,
  drawLawn,
  drawPark,
  drawRays,
  drawStreet,
  drawWater,
} from '../scenery';
import type {SceneSet} from '../sceneSet';
import {
  drawArch,
  drawDisc,
  drawEllipse,
  drawRect,
  drawRing,
  fillPath,
  mirrorShape,
  moveShape,
  repeatShape,
  strokePath,
  type Svg,
} from '../shapes';

function drawWheel(x: number, y: number, radius: number): Svg {
  return [
    drawDisc(x, y, radius, INK),
    drawDisc(x, y, radius * 0.6, WHITE),
    drawDisc(x, y, radius * 0.3, STONE),
  ];
}

function drawNamePlate(word: string): Svg {
  return [
    drawRect(-39, -11, 78, 22, INK, 3),
    drawRect(-37.5, -9.5, 75, 19, WHITE, 2),
    moveShape(-word.length * 4.75 + 1.75, -5, drawWord(word, INK, 9.5, 0)),
  ];
}

export const STREET_SCENES = {
  cableCar: palette => [
    drawHills(palette),
    drawWater(palette, 140),
    moveShape(
      0,
      164,
      [
        repeatShape(9, index =>
          moveShape(
            index * 42 - 170,
            4,
            [
              drawRect(
                -19,
                -46 - (index % 3) * 8,
                38,
                70,
                [CREAM, PINK, '#9fd0b5'][index % 3],
              ),
              [-11, 3].map(x =>
                [-38, -20].map(y => drawRect(x, y, 8, 11, HIGHLIGHT)),
              ),
            ],
            1,
            10,
          ),
        ),
        drawRect(-190, 0, 380, 80, INK),
        strokePath('M-190 2H190', STONE, 2),
        [-46, -26, 26, 46].map(x => drawWheel(x, -7, 8)),
        drawRect(-46, -103, 92, 12, CREAM, 4),
        repeatShape(6, index => drawRect(index * 14 - 39, -99, 8, 4, BROWN)),
        drawRect(-68, -86, 136, 44, GOLD),
        repeatShape(6, index =>
          drawArch(index * 21.5 - 54, -80, 16, 32, palette.window),
        ),
        drawRect(-76, -93, 152, 9, WHITE, 4),
        drawRect(-71, -44, 142, 32, '#b8232f', 3),
        drawRect(-42, -36, 84, 13, CREAM, 2),
        strokePath('M-32-29.5H32', '#b8232f', 2.5),
        drawRect(-76, -14, 152, 4, GOLD, 2),
      ],
      1,
      -10,
    ),
  ],
  streetcar: palette => [
    drawStreet(palette),
    strokePath('M-160 20H160M0 46L14 20', INK, 1.6),
    mirrorShape([
      strokePath('M26 166L46 202', STONE, 3),
      drawRect(0, 156, 36, 18, INK),
      fillPath('M0 42Q48 42 48 76V116H0Z', CREAM),
      fillPath(
        'M0 112H48V154Q48 164 38 164H0Z',
        palette.hasStars ? ORANGE : GREEN,
      ),
      fillPath('M3 70H34Q41 70 41 78V106H3Z', palette.window),
      fillPath('M0 128L48 118V124L0 140Z', CREAM),
      drawRect(0, 156, 51, 6, STONE),
      drawDisc(34, 144, 3.5, RED),
    ]),
    drawRect(-18, 52, 36, 11, INK, 3),
    drawDisc(0, 134, 11, WHITE),
    drawDisc(0, 134, 7, GOLD),
  ],
  camperVan: palette => [
    drawRays(palette),
    drawLawn(palette),
    mirrorShape([
      drawRect(28, 150, 20, 26, INK, 6),
      fillPath('M0 36Q52 36 54 62L58 104V156H0Z', WHITE),
      fillPath('M0 152Q16 104 58 100V156H0Z', TEAL),
      fillPath('M3 54H38Q45 54 46 62L48 88H3Z', palette.window),
      drawDisc(38, 130, 11, WHITE),
      drawDisc(38, 130, 7, GOLD),
      drawRect(0, 153, 62, 8, STONE),
      drawEllipse(64, 82, 5, 7, SLATE),
    ]),
    drawRing(0, 112, 14, RED, 3.5),
    strokePath('M0 98V126M-10 122L0 112L10 122', RED, 3.5),
    drawFlowerBed(180),
  ],
  bicycle: palette => [
    drawPark(palette),
    drawRect(-160, 170, 320, 16, CREAM),
    [-46, 46].map(x => [
      repeatShape(6, index =>
        moveShape(x, 142, strokePath('M-32 0H32', WHITE, 0.9), 1, index * 30),
      ),
      drawRing(x, 142, 33, INK, 5),
    ]),
    strokePath(
      'M-46 142L-20 96H32L-4 142ZM-4 142L-24 86M46 142L28 78',
      palette === PALETTES.sunset ? WHITE : RED,
      5.5,
    ),
    strokePath('M-34 83H-15M28 78Q26 68 12 72M-4 142L4 156H10', INK, 5),
    drawDisc(-4, 142, 7, GOLD),
    drawFlower(42, 72, 1.1, PINK),
    drawFlower(58, 70, 1.1, WHITE),
    drawFlower(50, 62, 1.1, VIOLET),
    fillPath('M35 78H66L62 99H40Z', SAND),
  ],
  streetSign: palette => [
    RAINBOW.map((color, index) =>
      drawRing(0, 190, 168 - index * 13, color, 13.3),
    ),
    drawDistantCity({...palette, haze: '#6d4a96'}, 206),
    drawRect(-4.5, 36, 9, 170, INK),
    drawDisc(0, 35, 7, INK),
    moveShape(0, 70, drawNamePlate('HAIGHT'), 1.85, -6),
    moveShape(0, 118, drawNamePlate('ASHBURY'), 1.85, 5),
  ],
  rainbowFlag: palette => [
    drawStreet(palette),
    RAINBOW.map((color, index) =>
      fillPath(
        `M-58 ${42 + index * 14}q32-18 64 0t64 0v14.4q-32 18-64 0t-64 0Z`,
        color,
      ),
    ),
    fillPath('M6 42q16 9 32 9v84q-16 0-32-9Z', SHADOW),
    strokePath('M-60 34V170', WHITE, 4),
    drawDisc(-60, 32, 4.5, GOLD),
    RAINBOW.map((color, index) =>
      fillPath(`M${index * 22 - 64} 176h18l${index * 3 - 6} 24h-22Z`, color),
    ),
  ],
} satisfies SceneSet;
