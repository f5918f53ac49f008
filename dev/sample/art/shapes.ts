/**
 * Markup in scene coordinates: x runs from -160 to 160 and y from 0 to 200.
 * A round pin shows the circle of radius 100 around (0, 100).
 */
export type Svg = string | Svg[];

export const SHADE_FILTER =
  '<filter id="shade" color-interpolation-filters="sRGB"><feColorMatrix values=".84 0 0 0 0 0 .82 0 0 0 0 0 .9 0 0 0 0 0 1 0"/></filter>';

export function joinSvg(svg: Svg): string {
  return typeof svg === 'string' ? svg : svg.map(joinSvg).join('');
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): Svg {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): Svg {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawDisc(
  x: number,
  y: number,
  radius: number,
  fill: string,
): Svg {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawRing(
  x: number,
  y: number,
  radius: number,
  stroke: string,
  width: number,
): Svg {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
}

export function fillPath(path: string, fill: string): Svg {
  return `<path d="${path}" fill="${fill}" fill-rule="evenodd"/>`;
}

export function strokePath(path: string, stroke: string, width: number): Svg {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Draws a round-topped opening centred on `x`. */
export function drawArch(
  x: number,
  top: number,
  width: number,
  height: number,
  fill: string,
): Svg {
  const radius = width / 2;
  return fillPath(
    `M${x - radius} ${top + height}V${top + radius}a${radius} ${radius} 0 0 1 ${width} 0V${top + height}Z`,
    fill,
  );
}

export function repeatShape(
  count: number,
  drawItem: (index: number) => Svg,
): Svg {
  return Array.from({length: count}, (_item, index) => drawItem(index));
}

/** Scales and rotates `svg` about its origin, then moves that to (x, y). */
export function moveShape(
  x: number,
  y: number,
  svg: Svg,
  scale = 1,
  degrees = 0,
): Svg {
  return [
    `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">`,
    svg,
    '</g>',
  ];
}

/** Draws `rightHalf` and its mirror image, overlapping to hide the seam. */
export function mirrorShape(rightHalf: Svg, rightAttributes = ''): Svg {
  return [
    '<g transform="translate(.3 0) scale(-1 1)">',
    rightHalf,
    `</g><g ${rightAttributes}>`,
    rightHalf,
    '</g>',
  ];
}

/** Like `mirrorShape`, lit from the left. */
export function mirrorWithShade(rightHalf: Svg): Svg {
  return mirrorShape(rightHalf, 'filter="url(#shade)"');
}
