import {
  BROWN,
  CLAY,
  CREAM,
  GOLD,
  GREEN,
  INK,
  ORANGE,
  PALETTES,
  PINK,
  RED,
  SAND,
  SHADOW,
  WHITE,
} from '../palettes';
import {drawConifer, drawFlower, drawTree} from '../plants';
import {
  drawDistantCity,
  drawFogBank,
  drawHills,
  drawLawn,
  drawPark,
} from '../scenery';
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
} from '../shapes';

export const NATURE_SCENES = {
  twinPeaks: palette => [
    drawDistantCity(palette, 158),
    fillPath('M-50 170Q10 58 44 62T160 168V200H-50Z', '#5a9f58'),
    fillPath('M44 62Q76 66 160 168V200H70Q84 110 44 62', SHADOW),
    fillPath('M-160 172Q-76 56-42 58T90 200H-160Z', palette.grass),
    fillPath('M-42 58Q-8 60 90 200H10Q4 110-42 58', SHADOW),
    strokePath('M-40 78Q-78 100-36 110T-40 140T10 170T-10 204', CREAM, 6),
    [-146, -118, -92, 92, 120, 146].map((x, index) =>
      drawConifer(x, 202, 0.7 + (index % 3) * 0.17, palette.foliage),
    ),
  ],
  woodedHill: palette => [
    drawHills(palette),
    fillPath(
      'M-160 190Q-80 150-50 112Q0 66 50 112Q80 150 160 190V200H-160Z',
      palette.grass,
    ),
    [
      [0, 98],
      [-30, 108],
      [30, 108],
      [-58, 134],
      [58, 134],
      [-90, 164],
      [90, 164],
    ].map(([x, y], index) =>
      index % 3
        ? drawTree(x, y, 0.95, palette)
        : drawConifer(x, y, 1.15, palette.foliage),
    ),
    strokePath('M0 112Q-36 126 4 138T0 168T0 204', CREAM, 6),
    [
      [-44, 176],
      [48, 186],
      [-128, 196],
      [130, 196],
    ].map(([x, y]) => drawTree(x, y, 0.9, {...palette, foliage: GREEN})),
    palette === PALETTES.fog ? drawFogBank(174, WHITE) : [],
  ],
  redRocks: palette => [
    drawDistantCity(palette, 160),
    fillPath(
      'M-78 150L-60 98L-38 88L-24 56L4 48L24 72L44 78L54 106L72 116L84 156Z',
      CLAY,
    ),
    fillPath(
      'M4 48L24 72L44 78L54 106L72 116L84 156H14L22 110L2 86ZM-38 88L-24 118L-34 152H-48L-40 118Z',
      '#97412f',
    ),
    strokePath(
      'M-22 70L-6 65M-26 82L-8 77M-56 112L-46 108M-16 122L6 114',
      SAND,
      2,
    ),
    fillPath('M-160 180Q0 106 160 176V200H-160Z', palette.grass),
    strokePath('M-4 146Q30 158-4 172T0 204', CREAM, 6),
    [
      [-66, 172],
      [-92, 184],
      [60, 174],
      [100, 186],
    ].map(([x, y]) => drawFlower(x, y, 0.9, ORANGE)),
    strokePath('M-6 48L-4 38L-1 48M-4 38V31', INK, 3),
    drawDisc(-4, 26, 3, INK),
  ],
  redwoods: palette => [
    repeatShape(12, index =>
      drawConifer(
        index * 29 - 160,
        172,
        1.7 + (index % 3) * 0.35,
        palette.haze,
      ),
    ),
    drawLawn(palette, 160),
    drawEllipse(0, 176, 52, 12, CREAM),
    drawEllipse(0, 176, 34, 7, SAND),
    drawEllipse(0, 176, 18, 3.5, CREAM),
    [-136, -92, -54, 56, 98, 140].map((x, index) =>
      moveShape(x, 0, [
        mirrorWithShade(
          fillPath(`M0 0H6L9 160L14 ${172 + (index % 3) * 8}H0Z`, '#a8502f'),
        ),
        drawConifer(0, 60 + (index % 2) * 22, 1.7, palette.foliage),
      ]),
    ),
    strokePath('M-20 140L10 96C22 66-22 66-10 96L20 140', RED, 10),
  ],
  owl: palette => [
    drawPark(palette),
    strokePath('M-160 172Q-20 160 96 166M60 165L104 146', BROWN, 9),
    mirrorShape([
      fillPath('M0 46Q22 46 42 28Q52 60 46 84Q62 140 22 162H0Z', '#b9743f'),
      fillPath('M0 100Q34 100 30 132Q26 158 0 160Z', CREAM),
      fillPath('M46 88Q64 130 36 158Q26 120 46 88', BROWN),
      drawDisc(20, 76, 22, CREAM),
      drawDisc(20, 76, 14, GOLD),
      drawDisc(20, 76, 8, INK),
      drawDisc(17, 73, 2.4, WHITE),
      strokePath(
        'M5 118q5 6 10 0M0 133q4 0 5-4M11 131q5 6 10 0M4 144q5 6 10 0',
        CLAY,
        2,
      ),
      strokePath('M10 160v8M16 160v8', GOLD, 4),
      fillPath('M0 84H7L0 102Z', ORANGE),
    ]),
  ],
  dog: palette => [
    drawPark(palette),
    strokePath('M30 164Q64 160 60 128', '#c9803d', 9),
    mirrorShape([
      fillPath('M0 96H22Q42 150 36 176H0Z', '#e8a557'),
      fillPath('M0 108H14Q16 140 0 152Z', CREAM),
      drawEllipse(16, 175, 12, 6, CREAM),
      drawEllipse(0, 74, 33, 33, '#e8a557'),
    ]),
    mirrorShape([
      fillPath('M18 44Q52 42 50 92Q32 102 27 66Z', BROWN),
      drawDisc(13, 68, 4, INK),
    ]),
    strokePath('M-22 104Q0 118 22 104', RED, 6),
    drawEllipse(0, 88, 18, 14, CREAM),
    drawRect(-5, 92, 10, 14, PINK, 5),
    strokePath('M-10 91q5 5 10-1q5 6 10 1', INK, 1.6),
    drawEllipse(0, 82, 7, 5, INK),
    drawDisc(-58, 170, 10, GOLD),
  ],
} satisfies SceneSet;
