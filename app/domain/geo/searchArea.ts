import {
  getDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from './sphere';
import type {Circle, Coordinate} from './types';

/** Ends at the largest radius that geosearch accepts. */
const SEARCH_RADII_M = [400, 625, 900, 1250, 1800, 2500, 4000, 6250, 10_000];
const GRID_CELLS_PER_RADIUS = 4;

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(5));
}

/** Returns the nearest point of a grid whose cells are about `cellSizeM` wide. */
export function snapToGrid(
  {lat, lon}: Coordinate,
  cellSizeM: number,
): Coordinate {
  const latStep = cellSizeM / METRES_PER_DEGREE;
  const gridLat = Math.max(
    -90,
    Math.min(90, Math.round(lat / latStep) * latStep),
  );
  const columnCount = Math.ceil(
    (360 * Math.cos(gridLat * RADIANS_PER_DEGREE)) / latStep,
  );
  const lonStep = 360 / columnCount;
  return {
    lat: roundDegrees(gridLat),
    lon: roundDegrees(wrapDegrees(Math.round(lon / lonStep) * lonStep)),
  };
}

export function containsCircle(outer: Circle, inner: Circle): boolean {
  return (
    getDistanceM(outer.center, inner.center) + inner.radiusM <= outer.radiusM
  );
}

/**
 * Returns the smallest circle on the search grid that covers `circle`, or null
 * if one geosearch cannot cover it. Nearby circles share a result, so replies
 * are cacheable and requests do not reveal an exact position.
 */
export function getSearchArea(circle: Circle): Circle | null {
  const candidates = SEARCH_RADII_M.map(radiusM => ({
    center: snapToGrid(circle.center, radiusM / GRID_CELLS_PER_RADIUS),
    radiusM,
  }));
  return candidates.find(area => containsCircle(area, circle)) ?? null;
}
