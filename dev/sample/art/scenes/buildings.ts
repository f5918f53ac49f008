import {drawWord} from '../lettering';
import {
  BROWN,
  CLAY,
  CREAM,
  GOLD,
  INK,
  PINK,
  RED,
  SAND,
  SLATE,
  TEAL,
  WHITE,
} from '../palettes';
import {drawPalm, drawTree} from '../plants';
import {
  drawDistantCity,
  drawHills,
  drawLawn,
  drawPark,
  drawStreet,
} from '../scenery';
import type {SceneSet} from '../sceneSet';
import {
  drawArch,
  drawDisc,
  drawEllipse,
  drawRect,
  fillPath,
  mirrorShape,
  mirrorWithShade,
  moveShape,
  repeatShape,
  strokePath,
} from '../shapes';

export const BUILDING_SCENES = {
  conservatory: palette => [
    drawHills(palette),
    drawLawn(palette, 158),
    mirrorShape([
      drawPalm(132, 160, 1.25, palette),
      fillPath('M0 116H88Q112 116 114 140V160H0Z', WHITE),
      repeatShape(7, index =>
        drawArch(49 + index * 9.5, 140, 6, 16, '#6fb7c0'),
      ),
      repeatShape(7, index =>
        strokePath(`M${44 + index * 8} 119q7 4 8 16`, '#a9d5dc', 2.4),
      ),
      fillPath('M0 42Q32 44 32 82V96Q44 102 44 116V160H0Z', WHITE),
      strokePath(
        'M2 47Q6 60 6 77M7 48Q16 58 16 77M14 50Q26 58 26 77M6 100L8 114M17 100L22 114M28 100Q36 104 37 114',
        '#a9d5dc',
        3.4,
      ),
      repeatShape(3, index => drawArch(5 + index * 10, 83, 6, 11, '#6fb7c0')),
      [22, 34].map(x => drawArch(x, 126, 8, 30, '#6fb7c0')),
      strokePath('M0 80H33M0 119H44M44 137H114', '#d3e2e2', 1.5),
      fillPath('M0 20L2 34L7 38V44H0Z', WHITE),
    ]),
    drawArch(0, 126, 22, 34, TEAL),
    fillPath('M-11 160H11L30 200H-30Z', CREAM),
    mirrorShape([
      drawEllipse(74, 178, 42, 8, RED),
      drawEllipse(74, 177, 28, 4.5, PINK),
      drawEllipse(74, 177, 12, 2, GOLD),
    ]),
  ],
  church: palette => [
    drawPark(palette),
    mirrorWithShade([
      fillPath('M0 58Q24 60 24 92H0Z', TEAL),
      drawRect(0, 48, 4, 12, WHITE),
    ]),
    fillPath('M-30 172V100L0 82L30 100V172Z', CREAM),
    strokePath('M-30 101L0 83L30 101ZM-30 134H30', CLAY, 2.5),
    drawDisc(0, 117, 9, palette.window),
    [-17, 0, 17].map(x => drawArch(x, 144, 11, 28, BROWN)),
    [-43, 43].map(x =>
      moveShape(x, 0, [
        mirrorWithShade([
          fillPath('M0 58H10V82H14V110H16V172H0Z', WHITE),
          fillPath('M0 32Q3 42 8 46T11 58H0Z', TEAL),
          strokePath('M0 82H15M0 110H17M0 134H17', CLAY, 2),
        ]),
        strokePath('M0 22V34M-4 26H4', BROWN, 1.8),
        [63, 89, 114, 146].map(y => drawArch(0, y, 8, 15, palette.window)),
      ]),
    ),
  ],
  campusTower: palette => [
    drawHills(palette),
    mirrorShape([
      drawRect(0, 116, 100, 46, CREAM),
      fillPath('M0 102H92L105 118H0Z', CLAY),
      repeatShape(5, index =>
        drawArch(32 + index * 14, 126, 8, 20, palette.window),
      ),
    ]),
    mirrorWithShade([
      fillPath('M0 44H16V74H21V162H0Z', WHITE),
      fillPath('M0 18L20 45H0Z', CLAY),
      drawArch(7, 51, 8, 18, palette.window),
      drawRect(0, 73, 23, 4, SAND),
    ]),
    drawDisc(0, 96, 10, GOLD),
    strokePath('M0 90V96H5', INK, 1.6),
    drawArch(0, 128, 18, 32, BROWN),
    fillPath('M-160 176Q0 138 160 176V200H-160Z', palette.grass),
    repeatShape(8, index =>
      drawRect(
        -12 - index * 3,
        157 + index * 5.5,
        24 + index * 6,
        5.6,
        index % 2 ? SAND : CREAM,
      ),
    ),
    mirrorShape([
      drawPalm(66, 182, 1.3, palette),
      drawPalm(128, 186, 1.6, palette),
    ]),
  ],
  theatre: palette => [
    drawStreet(palette),
    mirrorShape([
      fillPath('M0 34Q26 34 32 54H52V66H78V168H0Z', CREAM),
      strokePath('M0 34Q26 34 32 54H52V66H78', SAND, 4),
      [38, 62].map(x => drawArch(x, 80, 14, 34, palette.window)),
      drawRect(8, 144, 44, 24, GOLD),
      fillPath('M0 122H84L78 147H0Z', RED),
      drawRect(0, 128, 72, 13, WHITE),
      repeatShape(10, index => drawDisc(4 + index * 8, 125, 1.3, GOLD)),
      strokePath('M10 132H40M46 132H64M10 137H28M34 137H58', SLATE, 1.6),
    ]),
    drawRect(-23, 10, 46, 120, '#ff5f8033', 18),
    drawRect(-17, 16, 34, 110, GOLD, 12),
    drawRect(-14, 19, 28, 104, RED, 10),
    moveShape(-3.9, 25, drawWord('CASTRO', WHITE, 0, 12.3), 1.3),
  ],
  skyline: palette => [
    drawDistantCity(palette, 150),
    [
      [-124, 112],
      [-96, 88],
      [-66, 104],
      [-44, 72],
      [18, 92],
      [72, 84],
      [100, 110],
    ].map(([x, top], index) => [
      drawRect(x, top, 25, 90, index % 2 ? SLATE : INK),
      repeatShape(20, cell =>
        cell % 7 === index
          ? []
          : drawRect(
              x + 4 + (cell % 3) * 6.5,
              top + 6 + Math.floor(cell / 3) * 10,
              4,
              5,
              '#ffd772',
            ),
      ),
    ]),
    moveShape(
      54,
      0,
      mirrorWithShade(fillPath('M0 40Q11 40 12 60L15 170H0Z', '#9db7e0')),
    ),
    mirrorWithShade([
      fillPath('M0 18L6 66H10V92H9L20 170H0Z', WHITE),
      repeatShape(9, index =>
        drawRect(0, 84 + index * 9, 6 + index * 1.2, 2.5, SLATE),
      ),
    ]),
    fillPath('M-160 158Q0 176 160 160V200H-160Z', palette.grass),
    mirrorShape([
      drawTree(140, 184, 1.5, palette),
      drawTree(76, 184, 0.7, palette),
    ]),
  ],
} satisfies SceneSet;
