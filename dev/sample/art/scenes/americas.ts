import {
  BROWN,
  CLAY,
  CREAM,
  GOLD,
  INK,
  RED,
  SAND,
  SHADOW,
  SLATE,
  STONE,
  TEAL,
  WHITE,
} from '../palettes';
import {
  drawCloud,
  drawDistantCity,
  drawHills,
  drawPark,
  drawWater,
} from '../scenery';
import type {SceneSet} from '../sceneSet';
import {
  drawRect,
  fillPath,
  mirrorShape,
  mirrorWithShade,
  moveShape,
  repeatShape,
  strokePath,
} from '../shapes';

const VERDIGRIS = '#63c7ae';

export const AMERICAN_SCENES = {
  goldenGateBridge: palette => [
    drawHills(palette),
    drawWater(palette, 156),
    mirrorShape([
      strokePath('M18 28Q64 116 160 128', RED, 2.6),
      [54, 74, 89, 101, 110, 117, 122, 126].map((top, index) =>
        strokePath(`M${34 + index * 16} ${top + 1}V136`, RED, 0.9),
      ),
    ]),
    mirrorWithShade([
      fillPath('M11 22H21L25 176H12Z', RED),
      [28, 54, 80, 106].map(y => drawRect(0, y, 13, 9, RED)),
      strokePath('M0 156L13 144M0 156L13 168', RED, 3),
      drawRect(0, 174, 31, 8, STONE),
    ]),
    drawRect(-160, 134, 320, 7, '#b92f27'),
    drawCloud(-104, 166, 1.5, WHITE),
    drawCloud(112, 172, 1.3, WHITE),
  ],
  statueOfLiberty: palette => [
    drawDistantCity(palette, 176),
    drawWater(palette, 174),
    mirrorWithShade(fillPath('M0 156H30V163H25V182H44V200H0Z', CREAM)),
    strokePath('M-12 88L-27 64L-30 40', VERDIGRIS, 10),
    fillPath('M-38 34H-22L-26 42H-34Z', TEAL),
    fillPath('M-30 34Q-44 26-28 10Q-18 28-30 34', GOLD),
    repeatShape(7, index =>
      moveShape(
        2,
        64,
        fillPath('M-3.5-8L0-28L3.5-8Z', VERDIGRIS),
        1,
        index * 24 - 72,
      ),
    ),
    moveShape(
      2,
      0,
      mirrorWithShade([
        fillPath('M0 76L18 84L22 156H0Z', VERDIGRIS),
        fillPath('M0 54C15 54 13 79 0 79Z', VERDIGRIS),
      ]),
    ),
    strokePath(
      'M-8 60Q2 54 12 60M16 88Q4 110-14 116M14 108Q6 124-12 132M-4 136V152M10 130V152',
      '#2c8a84',
      2,
    ),
    moveShape(24, 102, drawRect(-8, -15, 16, 28, '#2c8a84', 2), 1, 14),
  ],
  christTheRedeemer: palette => [
    drawWater(palette, 160),
    fillPath(
      'M70 170Q86 108 106 112T134 170ZM-160 170V140Q-120 116-80 170Z',
      palette.haze,
    ),
    mirrorWithShade([
      fillPath('M0 154Q40 152 84 200H0Z', palette.foliage),
      fillPath('M0 52L12 55L68 57V63L52 65L48 74L15 78L13 144H0Z', '#e6ece2'),
      fillPath('M0 28C12 28 11 50 6 54H0Z', '#e6ece2'),
      strokePath('M5 84V140M22 60V74M36 61V72', STONE, 1.5),
      drawRect(0, 143, 18, 14, SLATE),
    ]),
  ],
  machuPicchu: palette => [
    drawHills(palette),
    fillPath(
      'M-110 170L-62 92L-40 104L-6 40Q10 20 26 46L58 112L120 170Z',
      palette.foliage,
    ),
    fillPath('M10 30Q20 32 26 46L58 112L120 170H30L22 96Z', SHADOW),
    drawCloud(82, 116, 1.2, WHITE),
    repeatShape(5, index => [
      drawRect(
        -74 - index * 22,
        136 + index * 13,
        148 + index * 44,
        14,
        STONE,
        4,
      ),
      drawRect(
        -74 - index * 22,
        134 + index * 13,
        148 + index * 44,
        8,
        palette.grass,
        4,
      ),
    ]),
    [
      [-44, 138],
      [-12, 136],
      [26, 140],
      [54, 152],
      [-28, 162],
    ].map(([x, y]) =>
      moveShape(x, y, [
        fillPath('M-12 0V-13L0-25L12-13V0Z', CREAM),
        fillPath('M-4 0L-3-11H3L4 0Z', BROWN),
      ]),
    ),
  ],
  stepPyramid: palette => [
    drawPark(palette),
    mirrorWithShade([
      repeatShape(9, index => [
        drawRect(0, 76 + index * 10.6, 28 + index * 8, 11, SAND),
        drawRect(0, 76 + index * 10.6, 29 + index * 8, 2.5, CREAM),
      ]),
      drawRect(0, 48, 20, 28, SAND),
      drawRect(0, 46, 23, 5, CREAM),
      drawRect(0, 58, 6, 18, INK),
      fillPath('M0 76H11L22 174H0Z', CREAM),
      repeatShape(16, index =>
        drawRect(0, 80 + index * 6, 8 + index * 0.65, 1.5, CLAY),
      ),
    ]),
  ],
} satisfies SceneSet;
