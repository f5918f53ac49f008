import {METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees} from './sphere';
import type {BoundingBox, Circle, Coordinate} from './types';

export function getLongitudeSpan(bbox: BoundingBox): number {
  const span = bbox[2] - bbox[0];
  return span < 0 ? span + 360 : span;
}

function containsLongitude(bbox: BoundingBox, lon: number): boolean {
  const west = bbox[0];
  const east = bbox[2];
  return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
}

export function containsCoordinate(
  bbox: BoundingBox,
  {lat, lon}: Coordinate,
): boolean {
  return lat >= bbox[1] && lat <= bbox[3] && containsLongitude(bbox, lon);
}

/** Returns `bbox`, or its two halves if it crosses the antimeridian. */
export function splitAtAntimeridian(bbox: BoundingBox): BoundingBox[] {
  const [minLon, minLat, maxLon, maxLat] = bbox;
  return minLon <= maxLon
    ? [bbox]
    : [
        [minLon, minLat, 180, maxLat],
        [-180, minLat, maxLon, maxLat],
      ];
}

export function intersectsBoundingBox(
  first: BoundingBox,
  second: BoundingBox,
): boolean {
  return (
    first[1] <= second[3] &&
    second[1] <= first[3] &&
    (containsLongitude(first, second[0]) || containsLongitude(second, first[0]))
  );
}

/** If either box crosses the antimeridian, both must span less than 180° of longitude. */
export function containsBoundingBox(
  outer: BoundingBox,
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
): boolean {
  return (
    containsCoordinate(outer, {lat: minLat, lon: minLon}) &&
    containsCoordinate(outer, {lat: maxLat, lon: maxLon})
  );
}

export function getBoundingBoxCenter(bbox: BoundingBox): Coordinate {
  return {
    lat: (bbox[1] + bbox[3]) / 2,
    lon: wrapDegrees(bbox[0] + getLongitudeSpan(bbox) / 2),
  };
}

/** The width is measured at the latitude of the box's centre. */
export function getBoundingBoxSize(bbox: BoundingBox): {
  widthM: number;
  heightM: number;
} {
  const {lat} = getBoundingBoxCenter(bbox);
  return {
    widthM:
      getLongitudeSpan(bbox) *
      METRES_PER_DEGREE *
      Math.cos(lat * RADIANS_PER_DEGREE),
    heightM: (bbox[3] - bbox[1]) * METRES_PER_DEGREE,
  };
}

/** Builds a box from unwrapped longitudes, where `west <= east`. */
export function createBoundingBox(
  west: number,
  south: number,
  east: number,
  north: number,
): BoundingBox {
  const minLat = Math.max(-90, south);
  const maxLat = Math.min(90, north);
  return east - west >= 360
    ? [-180, minLat, 180, maxLat]
    : [wrapDegrees(west), minLat, wrapDegrees(east), maxLat];
}

export function getCircleBoundingBox({center, radiusM}: Circle): BoundingBox {
  const latDelta = radiusM / METRES_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(center.lat) + latDelta);
  const lonDelta = latDelta / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return createBoundingBox(
    center.lon - lonDelta,
    center.lat - latDelta,
    center.lon + lonDelta,
    center.lat + latDelta,
  );
}

/** `coordinates` must not be empty and must span less than 180° of longitude. */
export function getEnclosingBoundingBox(
  coordinates: readonly Coordinate[],
): BoundingBox {
  const originLon = coordinates[0].lon;
  const lons = coordinates.map(
    ({lon}) => originLon + wrapDegrees(lon - originLon),
  );
  const lats = coordinates.map(({lat}) => lat);
  return createBoundingBox(
    Math.min(...lons),
    Math.min(...lats),
    Math.max(...lons),
    Math.max(...lats),
  );
}
