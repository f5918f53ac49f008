import {PIN_DIAMETERS} from '../../../domain/clustering/pinGeometry';
import type {Point} from '../../../domain/geo/types';

export type StopVariant = 'photo' | 'icon' | 'number';

/**
 * Returns the largest pin for each of `points` that stays clear of its nearest
 * neighbour. Stops are never clustered, as each must show its number.
 */
export function getStopVariants(points: readonly Point[]): StopVariant[] {
  return points.map(point => {
    const gap = Math.min(
      ...points
        .filter(other => other !== point)
        .map(({x, y}) => Math.hypot(point.x - x, point.y - y)),
    );
    if (gap >= PIN_DIAMETERS.photo) {
      return 'photo';
    }
    return gap >= PIN_DIAMETERS.icon ? 'icon' : 'number';
  });
}
