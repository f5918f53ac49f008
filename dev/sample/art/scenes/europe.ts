import {
  BLUE,
  BROWN,
  CLAY,
  CREAM,
  GOLD,
  GREEN,
  INK,
  RED,
  SAND,
  SHADOW,
  SLATE,
  STONE,
  TEAL,
  WHITE,
} from '../palettes';
import {drawTree} from '../plants';
import {
  drawDistantCity,
  drawHills,
  drawLawn,
  drawPark,
  drawStreet,
  drawWater,
} from '../scenery';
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

function drawOnionTower(
  x: number,
  top: number,
  scale: number,
  fill: string,
  stripe: string,
): Svg {
  return moveShape(
    x,
    top,
    [
      mirrorWithShade([
        drawRect(0, 30, 12, 120, CLAY),
        drawRect(0, 54, 14, 3, WHITE),
        fillPath('M0-4C4 8 19 10 18 23Q17 31 10 34H0Z', fill),
        strokePath('M0 2Q14 20 6 32', stripe, 3),
      ]),
      strokePath('M0-4V-13M-3-9H3', GOLD, 1.4),
      drawArch(0, 39, 7, 12, GOLD),
      drawArch(0, 63, 12, 16, WHITE),
    ],
    scale,
  );
}

function drawTrilithon(x: number, y: number, scale: number): Svg {
  return moveShape(
    x,
    y,
    [
      fillPath('M-32 0L-28-72H-9L-7 0ZM8 0L10-72H28L33 0Z', STONE),
      fillPath('M-15 0V-72H-9L-7 0ZM24 0L22-72H28L33 0Z', SHADOW),
      fillPath('M-35-70L-33-88L31-90L35-71Z', CREAM),
    ],
    scale,
  );
}

export const EUROPEAN_SCENES = {
  eiffelTower: palette => [
    drawDistantCity(palette, 184),
    drawLawn(palette, 172),
    mirrorWithShade([
      fillPath(
        'M0 10L4 32Q8 118 54 178H33Q26 146 0 146ZM0 104H7L15 130H0Z',
        '#74505a',
      ),
      drawRect(0, 30, 7, 5, INK),
      drawRect(0, 96, 20, 5, INK),
      drawRect(0, 131, 35, 6, INK),
      strokePath(
        'M0 42L5 52L0 62L8 73L0 84L11 95M11 104L21 116L18 128M24 140L37 156L36 168L47 174',
        SAND,
        1,
      ),
    ]),
    mirrorShape([
      drawTree(84, 178, 0.8, palette),
      drawTree(128, 182, 1.15, palette),
    ]),
  ],
  colosseum: palette => [
    drawPark(palette),
    drawRect(-20, 88, 108, 60, CLAY),
    fillPath('M-92 172V66Q-40 50 16 54L30 80L44 84L52 104L92 110V172Z', SAND),
    [6, 9, 9].map((count, row) =>
      repeatShape(count, index =>
        drawArch(
          index * 20 - 80,
          84 + row * 30,
          12,
          row === 2 ? 28 : 20,
          '#6e3b34',
        ),
      ),
    ),
    repeatShape(5, index => drawRect(index * 20 - 76, 66, 5, 7, BROWN)),
    strokePath('M-92 79H28M-92 109H70M-92 139H92', CREAM, 3),
    fillPath('M60 105L92 110V172H60Z', SHADOW),
  ],
  bigBen: palette => [
    drawDistantCity(palette),
    drawRect(-160, 134, 150, 40, '#b98b58'),
    repeatShape(10, index => [
      fillPath(`M${index * 14 - 160} 135l3-14l3 14Z`, '#b98b58'),
      drawArch(index * 14 - 150, 142, 5, 18, palette.window),
    ]),
    mirrorWithShade([
      fillPath('M0 60H23V104H18V176H0Z', SAND),
      fillPath('M0 8L8 34H10V42L23 61H0Z', INK),
      drawRect(0, 35, 10, 6, GOLD),
      strokePath('M4 112V168M12 112V168', BROWN, 2),
    ]),
    drawDisc(0, 82, 18, BROWN),
    drawDisc(0, 82, 15.5, WHITE),
    strokePath('M0 70V82L8 87', INK, 2),
    drawWater(palette, 172),
  ],
  parthenon: palette => [
    drawHills(palette),
    drawRect(-68, 84, 136, 66, '#a8764f'),
    repeatShape(8, index =>
      moveShape(
        index * 20 - 70,
        0,
        mirrorWithShade(fillPath('M0 88H8V92H5L6.5 148H0Z', WHITE)),
      ),
    ),
    fillPath('M-82 89V70L0 46L82 70V89Z', CREAM),
    fillPath('M-60 69L0 52L60 69Z', SAND),
    repeatShape(15, index => drawRect(index * 10.5 - 76, 74, 4, 8, SAND)),
    fillPath('M-160 200L-116 158H116L160 200Z', CLAY),
    fillPath('M-84 147H84V153H92V160H-92V153H-84Z', CREAM),
    mirrorShape(drawTree(132, 200, 1.1, palette)),
  ],
  stonehenge: palette => [
    drawHills(palette),
    drawLawn(palette, 152),
    [-124, 124].map(x => drawTrilithon(x, 160, 0.55)),
    [-74, 74].map(x => drawTrilithon(x, 166, 0.82)),
    drawTrilithon(0, 176, 1.35),
  ],
  leaningTower: palette => [
    drawPark(palette),
    moveShape(
      -8,
      178,
      mirrorWithShade([
        fillPath('M0-156H17V-138H25V0H0Z', WHITE),
        repeatShape(6, row => [
          drawRect(0, row * 19 - 139, 28, 2.5, SAND),
          [4.5, 13, 20.5].map(x => drawArch(x, row * 19 - 134, 5, 13, SLATE)),
        ]),
        drawRect(0, -25, 28, 2.5, SAND),
        drawArch(7, -152, 7, 12, SLATE),
        drawArch(12, -19, 10, 19, STONE),
      ]),
      1,
      7,
    ),
    drawRect(-50, 174, 100, 8, palette.grass),
  ],
  sagradaFamilia: palette => [
    drawStreet(palette),
    [
      [-50, 52],
      [50, 52],
      [-22, 26],
      [22, 26],
    ].map(([x, top]) =>
      moveShape(x, top, [
        mirrorWithShade(fillPath(`M0 0Q13 36 14 ${170 - top}H0Z`, '#d9a062')),
        repeatShape(6, index =>
          drawRect(-1.5, 24 + index * 11, 3, 7, BROWN, 1.5),
        ),
        drawDisc(0, 0, 4.5, top > 30 ? GOLD : RED),
      ]),
    ),
    mirrorWithShade([
      fillPath('M0 88L26 142L42 116L66 170H0Z', SAND),
      fillPath(
        'M32 170Q32 148 42 138Q52 148 52 170ZM0 126Q16 140 16 170H0Z',
        BROWN,
      ),
    ]),
    drawDisc(0, 114, 5, TEAL),
  ],
  onionDomes: palette => [
    drawDistantCity(palette, 180),
    mirrorWithShade([
      fillPath('M0 32L16 92V172H0Z', RED),
      strokePath('M0 62H8M0 78H12M0 92H16', WHITE, 2),
      fillPath('M0 14Q14 30 4 38H0Z', GOLD),
    ]),
    drawOnionTower(-66, 88, 0.9, RED, GREEN),
    drawOnionTower(66, 88, 0.9, GOLD, RED),
    drawOnionTower(-32, 62, 1.15, GREEN, GOLD),
    drawOnionTower(32, 62, 1.15, BLUE, WHITE),
    drawRect(-160, 172, 320, 28, '#dfe6fa'),
  ],
} satisfies SceneSet;
