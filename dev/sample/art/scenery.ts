import {CREAM, HIGHLIGHT, SLATE, STONE, type Palette} from './palettes';
import {drawConifer, drawTree} from './plants';
import {
  drawDisc,
  drawEllipse,
  drawRect,
  fillPath,
  moveShape,
  repeatShape,
  type Svg,
} from './shapes';

const BUILDING_HEIGHTS = [26, 44, 34, 58, 30, 48, 38, 66, 28, 52, 40];

export function drawCloud(
  x: number,
  y: number,
  scale: number,
  fill = '#ffffffb8',
): Svg {
  return moveShape(
    x,
    y,
    fillPath(
      'M-30 0a7 7 0 0 1 8-9a12 12 0 0 1 21-8a10 10 0 0 1 17 6a8 8 0 0 1 13 11Z',
      fill,
    ),
    scale,
  );
}

/** `seed` varies the positions of the sun and the clouds. */
export function drawSky(palette: Palette, seed: number): Svg {
  const side = seed % 2 === 0 ? 1 : -1;
  const sunX = side * (66 + (seed % 5) * 9);
  const sunY = 44 + (seed % 3) * 9;
  const radius = palette.hasStars ? 11 : 19;
  return [
    `<linearGradient id="sky" x2="0" y2=".8"><stop stop-color="${palette.skyTop}"/><stop offset="1" stop-color="${palette.skyBottom}"/></linearGradient>`,
    drawRect(-160, 0, 320, 200, 'url(#sky)'),
    [2.3, 1.6].map(scale => drawDisc(sunX, sunY, radius * scale, '#ffffff1c')),
    drawDisc(sunX, sunY, radius, palette.sun),
    palette.hasStars
      ? repeatShape(36, index =>
          drawDisc(
            ((index * 97) % 317) - 158,
            (index * index * 13) % 89,
            0.5 + (index % 3) * 0.25,
            '#ffffffcc',
          ),
        )
      : [
          drawCloud(-side * 104, 42 + (seed % 4) * 5, 1),
          drawCloud(side * 126, 88, 0.7),
          drawCloud(-side * 138, 84, 0.5),
        ],
  ];
}

export function drawHills({haze}: Palette): Svg {
  return [
    fillPath('M-160 118Q-120 96-70 124T40 122T160 108V200H-160Z', `${haze}88`),
    fillPath('M-160 146Q-110 122-40 142T70 140T160 138V200H-160Z', haze),
  ];
}

export function drawDistantCity({haze}: Palette, baseY = 165): Svg {
  return repeatShape(20, index => {
    const height = BUILDING_HEIGHTS[index % BUILDING_HEIGHTS.length];
    return drawRect(index * 16 - 160, baseY - height, 16.3, height + 40, haze);
  });
}

export function drawLawn({grass}: Palette, top = 166): Svg {
  return [
    drawRect(-160, top, 320, 200 - top, grass),
    fillPath('M-160 186Q-80 176 0 188T160 182V200H-160Z', '#12403022'),
  ];
}

/** Hills, a lawn and trees at both sides. */
export function drawPark(palette: Palette): Svg {
  return [
    drawHills(palette),
    drawLawn(palette),
    drawTree(-140, 172, 1.4, palette),
    drawConifer(-110, 170, 0.85, palette.foliage),
    drawTree(114, 170, 0.9, palette),
    drawConifer(143, 174, 1.35, palette.foliage),
  ];
}

/** A skyline, a road and trees at both sides. */
export function drawStreet(palette: Palette): Svg {
  return [
    drawDistantCity(palette),
    drawRect(-160, 168, 320, 32, SLATE),
    drawRect(-160, 166, 320, 8, STONE),
    repeatShape(8, index => drawRect(index * 42 - 156, 187, 20, 2, CREAM)),
    drawTree(-128, 168, 1.1, palette),
    drawTree(130, 168, 0.95, palette),
  ];
}

export function drawWater({water}: Palette, top: number): Svg {
  return [
    drawRect(-160, top, 320, 200 - top, water),
    repeatShape(16, index =>
      drawRect(
        ((index * 83) % 310) - 160,
        top + 5 + ((index * 11) % (192 - top)),
        12 + (index % 3) * 8,
        1.4,
        HIGHLIGHT,
        1,
      ),
    ),
  ];
}

export function drawFogBank(top: number, fill: string): Svg {
  return [
    repeatShape(9, index =>
      drawEllipse(
        index * 41 - 160 - (top % 17),
        top + 10 + ((index * 7) % 9),
        30,
        15,
        fill,
      ),
    ),
    drawRect(-160, top + 16, 320, 200, fill),
  ];
}

/** Rays from the centre, as the backdrop of a single object. */
export function drawRays({skyTop, skyBottom}: Palette): Svg {
  return [
    drawRect(-160, 0, 320, 200, skyTop),
    repeatShape(14, index =>
      moveShape(
        0,
        100,
        fillPath('M0 0L-23-200H23Z', `${skyBottom}40`),
        1,
        (index * 360) / 14,
      ),
    ),
    drawDisc(0, 100, 92, `${skyBottom}55`),
    drawDisc(0, 100, 76, skyBottom),
  ];
}
