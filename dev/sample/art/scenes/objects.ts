import {
  BLUE,
  BROWN,
  CLAY,
  CREAM,
  GOLD,
  GREEN,
  INK,
  ORANGE,
  PINK,
  RED,
  SHADOW,
  SLATE,
  STONE,
  TEAL,
  VIOLET,
  WHITE,
} from '../palettes';
import {drawFlowerBed} from '../plants';
import {drawPark, drawRays} from '../scenery';
import type {SceneSet} from '../sceneSet';
import {
  drawDisc,
  drawEllipse,
  drawRect,
  drawRing,
  fillPath,
  mirrorShape,
  mirrorWithShade,
  moveShape,
  repeatShape,
  strokePath,
  type Svg,
} from '../shapes';

function drawNotes(): Svg {
  return [
    [-118, 66, -12],
    [112, 140, 10],
    [120, 56, 14],
    [-112, 152, 8],
  ].map(([x, y, degrees]) =>
    moveShape(
      x,
      y,
      [
        strokePath('M-4 0V-20L12-24V-4', WHITE, 2.5),
        drawDisc(-8, 0, 5, WHITE),
        drawDisc(8, -4, 5, WHITE),
      ],
      1,
      degrees,
    ),
  );
}

function drawDrum(x: number, scale: number, fill: string): Svg {
  return moveShape(
    x,
    178,
    [
      mirrorWithShade([
        fillPath('M0-110H36Q40-66 14-52Q14-24 27 0H0Z', fill),
        strokePath('M0-62L8-104L14-64L24-104L24-70L34-104', CREAM, 1.6),
        drawRect(0, -56, 17, 7, GOLD),
      ]),
      drawEllipse(0, -110, 37, 10, WHITE),
    ],
    scale,
  );
}

export const OBJECT_SCENES = {
  record: palette => [
    drawRays(palette),
    drawNotes(),
    drawDisc(0, 100, 70, INK),
    [62, 54, 46, 38].map(radius => drawRing(0, 100, radius, SLATE, 0.9)),
    fillPath(
      'M0 100L-58 61A70 70 0 0 1-30 37ZM0 100L58 139A70 70 0 0 1 30 163Z',
      '#ffffff26',
    ),
    drawDisc(0, 100, 27, RED),
    drawRing(0, 100, 18, GOLD, 3),
    drawDisc(0, 100, 4, WHITE),
    strokePath('M74 36L70 100L46 124', WHITE, 4),
    drawDisc(74, 36, 9, GOLD),
  ],
  guitar: palette => [
    drawRays(palette),
    drawNotes(),
    moveShape(
      -16,
      122,
      [
        mirrorWithShade(
          fillPath(
            'M0-42Q30-44 28-18Q22-4 30 6Q52 48 0 52Z',
            palette.hasStars ? GOLD : RED,
          ),
        ),
        drawRect(-5.5, -96, 11, 76, BROWN),
        drawRect(-9, -116, 18, 24, INK, 4),
        mirrorShape(
          repeatShape(3, index => drawDisc(12, -111 + index * 7, 2.4, WHITE)),
        ),
        drawDisc(0, -8, 14, CREAM),
        drawDisc(0, -8, 11, INK),
        drawRect(-14, 22, 28, 7, INK, 2),
        strokePath('M-3-96V24M0-96V24M3-96V24', WHITE, 0.6),
      ],
      1,
      36,
    ),
  ],
  drums: palette => [
    drawPark(palette),
    drawDrum(-58, 0.72, TEAL),
    drawDrum(58, 0.8, VIOLET),
    drawDrum(0, 1.12, RED),
    drawFlowerBed(184),
  ],
  books: palette => [
    drawRays(palette),
    [TEAL, RED, INK, VIOLET, GREEN].map((fill, index) => {
      const top = 44 + ((index * 13) % 30);
      return moveShape(index * 23 - 68, 0, [
        drawRect(0, top, 22, 156 - top, fill, 2),
        strokePath(`M3 ${top + 10}h16M3 144h16`, GOLD, 2.5),
        drawRect(6, top + 22, 10, 32, CREAM, 2),
      ]);
    }),
    moveShape(
      64,
      157,
      [
        drawRect(0, -88, 18, 88, BLUE, 2),
        strokePath('M3-76h12M3-12h12', WHITE, 2.5),
      ],
      1,
      -11,
    ),
    drawRect(-160, 156, 320, 44, BROWN),
    drawRect(-160, 156, 320, 7, CLAY),
  ],
  camera: palette => [
    drawRays(palette),
    fillPath('M-28 66L-18 46H18L28 66Z', STONE),
    drawRect(-56, 56, 16, 10, RED, 2),
    drawRect(-68, 64, 136, 86, WHITE, 11),
    drawRect(-68, 86, 136, 52, INK),
    drawRect(40, 70, 18, 11, GOLD, 2),
    [STONE, INK, TEAL, '#14606e'].map((fill, index) =>
      drawDisc(0, 108, 37 - index * 7, fill),
    ),
    drawDisc(-8, 100, 5, WHITE),
  ],
  cocktail: palette => [
    drawRays(palette),
    fillPath('M-56 50H56L0 114Z', '#ffffffb0'),
    fillPath('M-44 62H44L0 112Z', PINK),
    strokePath('M-56 50H56L0 114ZM0 114V160M-28 162H28', WHITE, 4.5),
    strokePath('M-8 94L30 32', GOLD, 2.5),
    drawDisc(2, 78, 9, GREEN),
    drawDisc(4, 75, 3, RED),
  ],
  basketball: palette => [
    drawRays(palette),
    drawRect(-58, 34, 116, 78, WHITE, 6),
    strokePath('M-50 42H50V104H-50ZM-22 104V70H22V104', BLUE, 3),
    moveShape(
      0,
      84,
      [
        drawDisc(0, 0, 30, ORANGE),
        strokePath(
          'M-30 0H30M0-30V30M-21-21Q-4 0-21 21M21-21Q4 0 21 21',
          INK,
          1.8,
        ),
      ],
      1,
      20,
    ),
    mirrorShape(
      strokePath(
        'M34 110L20 168M34 110L0 142L20 168M12 110L27 138L0 166M12 110L0 122L23 153',
        WHITE,
        2.2,
      ),
    ),
    strokePath('M-37 110H37', RED, 7),
  ],
  microscope: palette => [
    drawRays(palette),
    strokePath('M8 72C66 80 58 150 6 152', BLUE, 14),
    moveShape(
      -4,
      76,
      [
        drawRect(-12, -30, 24, 54, WHITE, 3),
        drawRect(0, -30, 12, 54, SHADOW),
        drawRect(-8, -46, 16, 17, INK, 2),
        drawRect(-7, 24, 14, 13, GOLD, 2),
      ],
      1,
      22,
    ),
    drawDisc(18, 76, 10, INK),
    drawDisc(18, 76, 4, GOLD),
    strokePath('M-46 126H12', INK, 6),
    strokePath('M-36 120H-12', RED, 3),
    drawRect(-46, 150, 92, 14, INK, 6),
  ],
} satisfies SceneSet;
