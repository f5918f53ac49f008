import {
  BROWN,
  CLAY,
  CREAM,
  GOLD,
  GREEN,
  HIGHLIGHT,
  INK,
  RED,
  SAND,
  SLATE,
  WHITE,
} from '../palettes';
import {drawFlowerBed, drawTree} from '../plants';
import {drawFogBank, drawHills, drawPark} from '../scenery';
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

export const STRUCTURE_SCENES = {
  windmill: palette => [
    drawPark(palette),
    mirrorWithShade([
      fillPath('M0 72H16L30 172H0Z', CREAM),
      fillPath('M0 56Q18 58 19 78H0Z', BROWN),
      drawRect(0, 132, 38, 4, BROWN),
    ]),
    drawArch(0, 148, 14, 24, BROWN),
    drawArch(0, 106, 8, 14, palette.window),
    repeatShape(4, index =>
      moveShape(
        0,
        76,
        [
          drawRect(0, -68, 17, 54, WHITE),
          repeatShape(7, slat =>
            strokePath(`M0 ${-68 + slat * 9}h17`, CLAY, 1),
          ),
          strokePath('M0 0V-70M17-68V-14', BROWN, 2.2),
        ],
        1,
        40 + index * 90,
      ),
    ),
    drawDisc(0, 76, 5, RED),
    drawFlowerBed(176),
  ],
  sutroTower: palette => [
    drawHills(palette),
    strokePath('M0 16V160', '#b9302b', 4),
    mirrorShape([
      strokePath('M36 168L14 92L24 54V14', WHITE, 6),
      strokePath('M36 168L30 147M23 123L17 103M18 77L24 54M24 38V26', RED, 6.2),
      strokePath('M0 54H40M0 92H14M0 130H25', RED, 5),
      strokePath('M0 72H19M0 110H19', WHITE, 4),
      strokePath('M40 54L24 22M14 92L0 110L25 130L0 160', WHITE, 1),
    ]),
    fillPath('M-120 200Q0 108 120 200Z', palette.foliage),
    drawFogBank(160, '#ffd9cf'),
    drawFogBank(176, WHITE),
  ],
  statue: palette => [
    drawPark(palette),
    mirrorWithShade([
      fillPath('M0 112H24V118H19V156H28V165H38V175H0Z', CREAM),
      drawRect(0, 128, 10, 16, SAND),
    ]),
    fillPath('M-16 112L-10 62Q0 54 10 62L17 112Z', '#2f8378'),
    strokePath('M8 64L20 52L22 36M-9 65L-17 84L-7 90', '#2f8378', 6),
    strokePath('M-7 68L9 88M-5 86L-8 108M4 92L6 108', HIGHLIGHT, 1.5),
    drawDisc(0, 49, 8, '#2f8378'),
    fillPath('M22 36Q12 22 26 12Q32 26 22 36', GOLD),
  ],
  stadium: palette => [
    drawHills(palette),
    drawRect(-160, 130, 320, 70, palette.foliage),
    mirrorShape([
      strokePath('M72 120V52', SLATE, 3),
      drawRect(59, 38, 26, 16, INK, 2),
      repeatShape(6, index =>
        drawDisc(
          64 + (index % 3) * 8,
          42.5 + Math.floor(index / 3) * 7,
          2.6,
          WHITE,
        ),
      ),
    ]),
    fillPath('M-26 110V66H26V110H12V90a12 12 0 0 0-24 0V110Z', WHITE),
    fillPath('M-31 67L-24 58H24L31 67Z', CLAY),
    [CREAM, SAND, CREAM, RED].map((fill, index) =>
      drawEllipse(0, 143 + index * 2, 150 - index * 9, 46 - index * 4.5, fill),
    ),
    [112, 101].map(radius =>
      strokePath(
        `M${-radius} 149a${radius} ${radius / 4} 0 1 0 0-.1`,
        WHITE,
        0.8,
      ),
    ),
    drawEllipse(0, 149, 88, 21, GREEN),
    repeatShape(7, index =>
      strokePath(`M${(index - 3) * 17} 135L${(index - 3) * 21} 163`, WHITE, 1),
    ),
  ],
  stoneBridge: palette => [
    drawPark(palette),
    mirrorShape(drawTree(70, 120, 1.7, palette)),
    drawArch(0, 106, 96, 70, INK),
    drawArch(0, 136, 40, 36, '#dff0c0'),
    fillPath(
      'M-160 104Q0 68 160 104V174H48V160a48 48 0 0 0-96 0V174H-160Z',
      SAND,
    ),
    repeatShape(11, index =>
      moveShape(
        0,
        160,
        drawRect(-6, -63, 12, 15, CREAM, 1.5),
        1,
        index * 17 - 85,
      ),
    ),
    strokePath('M-160 102Q0 66 160 102', CREAM, 8),
    mirrorShape([
      strokePath('M72 118h18m10 12h22m-42 14h16m22 10h20m-8-38h16', CLAY, 2),
      drawEllipse(120, 176, 52, 17, palette.foliage),
    ]),
    fillPath('M-20 170H20L62 200H-62Z', CREAM),
  ],
} satisfies SceneSet;
