import {getWorldSize} from './mercator';
import {METRES_PER_DEGREE, RADIANS_PER_DEGREE} from './sphere';
import type {Circle, Viewport} from './types';

/** Returns the circle through the corners of `viewport`, at the scale of its centre. */
export function getViewportCircle({
  center,
  zoom,
  width,
  height,
}: Viewport): Circle {
  const parallelLengthM =
    360 * METRES_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
  const radius = Math.hypot(width, height) / 2;
  return {center, radiusM: (radius / getWorldSize(zoom)) * parallelLengthM};
}
