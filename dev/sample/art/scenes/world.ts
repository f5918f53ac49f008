import {
  BLUE,
  BROWN,
  CLAY,
  GOLD,
  INK,
  RED,
  SAND,
  SHADOW,
  WHITE,
} from '../palettes';
import {drawConifer, drawFlower, drawPalm} from '../plants';
import {drawDistantCity, drawHills, drawLawn, drawWater} from '../scenery';
import type {SceneSet} from '../sceneSet';
import {
  drawArch,
  drawRect,
  fillPath,
  mirrorShape,
  mirrorWithShade,
  moveShape,
  repeatShape,
  strokePath,
} from '../shapes';

export const WORLD_SCENES = {
  tajMahal: palette => [
    drawLawn(palette, 152),
    mirrorShape([
      fillPath(
        'M0 24C4 38 32 42 30 68Q29 80 22 86V92H24V102H58V148H98V156H0Z',
        WHITE,
      ),
      fillPath('M42 74Q58 84 52 94V102H32V94Q26 84 42 74', WHITE),
      fillPath('M82 148L84 78Q82 70 88 66Q94 70 92 78L94 148Z', WHITE),
      strokePath(
        'M82 82H94M82 104H94M81 126H95M0 86H22M32 94H52M24 102V148M0 148H58',
        SAND,
        1.5,
      ),
      [108, 129].map(y => [33, 49].map(x => drawArch(x, y, 9, 15, '#b98a9c'))),
      fillPath('M0 102Q15 110 15 122V148H0Z', '#b98a9c'),
      repeatShape(3, index =>
        drawConifer(
          34 + index * 28,
          170 + index * 14,
          0.35 + index * 0.15,
          palette.foliage,
        ),
      ),
    ]),
    strokePath('M0 14V26', GOLD, 2),
    fillPath('M-12 156H12L40 200H-40Z', '#7cc9e0'),
  ],
  pyramids: palette => [
    drawRect(-160, 148, 320, 52, SAND),
    [
      [-92, 0.5],
      [88, 0.62],
      [0, 1],
    ].map(([x, scale]) =>
      moveShape(
        x,
        150 + scale * 10,
        [
          fillPath('M0-116L-96 0H30Z', '#e08f3c'),
          fillPath('M0-116L30 0L92-8Z', '#9c4f33'),
          repeatShape(6, row =>
            strokePath(
              `M${-(row + 1) * 13.2} ${row * 16 - 100}H${(row + 1) * 4.1}`,
              '#fbe8c866',
              1,
            ),
          ),
        ],
        scale,
      ),
    ),
    fillPath('M-160 172Q-80 154 0 176T160 168V200H-160Z', '#f7d38f'),
    drawPalm(-132, 190, 1.1, palette),
    drawPalm(130, 192, 0.85, palette),
  ],
  operaHouse: palette => [
    drawDistantCity(palette, 160),
    drawWater(palette, 156),
    [
      [28, 1.1],
      [-2, 1.35],
      [-36, 1],
      [-64, 0.68],
    ].map(([x, scale]) =>
      moveShape(
        x,
        144,
        [
          fillPath('M-22-70Q-6-36-16 0H10Z', palette.window),
          fillPath('M-24-72Q36-62 46 0H6Q4-40-24-72', WHITE),
          fillPath('M-24-72Q22-46 26 0H6Q4-40-24-72', '#dfd9d6'),
        ],
        scale,
      ),
    ),
    fillPath('M96 100Q62 106 56 144H84Q82 118 96 100', WHITE),
    fillPath('M-100 142H104L112 160H-112Z', CLAY),
    drawRect(-92, 148, 188, 3, INK),
  ],
  mountFuji: palette => [
    fillPath('M-160 166Q-60 140-16 56H16Q60 140 160 166Z', '#4a63a8'),
    fillPath(
      'M-16 56H16Q28 80 44 98L26 92L20 108L6 94L-6 110L-16 92L-32 104L-30 88L-44 98Q-28 80-16 56',
      WHITE,
    ),
    fillPath('M6 56H16Q60 140 160 166H50Q18 110 6 56', SHADOW),
    drawWater(palette, 164),
    strokePath('M-160 70Q-120 66-84 36M-130 63L-98 78', BROWN, 3),
    [
      [-146, 62],
      [-124, 52],
      [-102, 78],
      [-104, 46],
      [-84, 36],
      [-128, 74],
    ].map(([x, y]) => drawFlower(x, y, 1.1, WHITE)),
  ],
  kilimanjaro: palette => [
    fillPath('M-160 156Q-80 126-38 62Q0 52 38 64Q80 126 160 156Z', '#8a6aa0'),
    fillPath(
      'M-38 62Q0 52 38 64L52 84L34 78L26 94L10 78L-4 96L-16 78L-34 90V78L-52 84Z',
      WHITE,
    ),
    drawRect(-160, 154, 320, 46, '#d99436'),
    strokePath('M-56 182V150L-74 130M-56 152L-38 130', INK, 4),
    fillPath('M-106 132Q-56 102-8 132Z', palette.foliage),
    moveShape(44, 184, [
      fillPath(
        'M-18 0L-16-30Q-10-38 4-40L16-72L20-75L30-67L28-64L21-66L14-32L15 0H12L8-24H-10L-15 0Z',
        INK,
      ),
      strokePath('M18-73L17-79', INK, 1.5),
    ]),
  ],
  torii: palette => [
    drawHills(palette),
    drawWater(palette, 146),
    mirrorShape([
      fillPath('M34 62H46L51 172H35Z', RED),
      drawRect(0, 86, 68, 9, RED),
      drawRect(0, 64, 5, 24, RED),
      fillPath('M0 56Q46 56 74 48L69 63Q40 68 0 68Z', RED),
      fillPath('M0 48Q48 48 82 36L77 50Q46 58 0 58Z', INK),
      strokePath('M22 132H64M22 126V170M64 126V170', RED, 5),
      repeatShape(4, index =>
        drawRect(
          26 + index * 3,
          176 + index * 6,
          34 - index * 6,
          2.5,
          '#e0402f99',
          1,
        ),
      ),
    ]),
  ],
  burjKhalifa: palette => [
    drawDistantCity(palette, 178),
    mirrorWithShade([
      fillPath('M0 6L2 36H5V60H9V86H14V112H20V138H27V158H35V176H0Z', '#d5e4fb'),
      repeatShape(9, index =>
        drawRect(0, 64 + index * 12, 5 + index * 2.2, 1.5, BLUE),
      ),
    ]),
    drawWater(palette, 174),
    mirrorShape(drawPalm(104, 176, 0.9, palette)),
  ],
} satisfies SceneSet;
