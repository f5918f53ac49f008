import {
  createBoundingBox,
  getBoundingBoxCenter,
  getLongitudeSpan,
} from '../geo/boundingBox';
import {
  getDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../geo/sphere';
import type {BoundingBox, Circle} from '../geo/types';

/** The circle around a square of this side stays within geosearch's 10 km radius. */
const MAX_CELL_SIDE_M = 14_000;
const MIN_SEARCH_RADIUS_M = 10;
/** Covers the rounding of coordinates and the server's own Earth radius. */
const RADIUS_MARGIN_M = 2;

function divideBoundingBox(
  bbox: BoundingBox,
  columnCount: number,
  rowCount: number,
): BoundingBox[] {
  const lonStep = getLongitudeSpan(bbox) / columnCount;
  const latStep = (bbox[3] - bbox[1]) / rowCount;
  return Array.from({length: columnCount * rowCount}, (_, index) => {
    const west = bbox[0] + (index % columnCount) * lonStep;
    const south = bbox[1] + Math.floor(index / columnCount) * latStep;
    return createBoundingBox(west, south, west + lonStep, south + latStep);
  });
}

/** Covers `bbox` with equal cells, each small enough for one geosearch. */
export function getSearchCells(bbox: BoundingBox): BoundingBox[] {
  const widestLat = Math.max(bbox[1], Math.min(bbox[3], 0));
  const widthM =
    getLongitudeSpan(bbox) *
    METRES_PER_DEGREE *
    Math.cos(widestLat * RADIANS_PER_DEGREE);
  const heightM = (bbox[3] - bbox[1]) * METRES_PER_DEGREE;
  return divideBoundingBox(
    bbox,
    Math.ceil(widthM / MAX_CELL_SIDE_M),
    Math.ceil(heightM / MAX_CELL_SIDE_M),
  );
}

/** Returns the circle that circumscribes `cell`. */
export function getCellCircle(cell: BoundingBox): Circle {
  const center = getBoundingBoxCenter(cell);
  const cornerDistanceM = Math.max(
    getDistanceM(center, {lon: cell[0], lat: cell[1]}),
    getDistanceM(center, {lon: cell[0], lat: cell[3]}),
  );
  return {center, radiusM: Math.ceil(cornerDistanceM) + RADIUS_MARGIN_M};
}

/** Returns the quarters of `cell`, or no cells if it has the minimum search radius. */
export function splitSearchCell(cell: BoundingBox): BoundingBox[] {
  return getCellCircle(cell).radiusM <= MIN_SEARCH_RADIUS_M
    ? []
    : divideBoundingBox(cell, 2, 2);
}
