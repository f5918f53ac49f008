import type {Article, BoundingBox, Position} from './dataset/types';

// The server has its own geometry, so that a defect in the app's cannot
// cancel out in a test.
const EARTH_RADIUS_METRES = 6371010;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

export function measureDistance(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the degrees from `fromLon` eastwards to `toLon`, in [0, 360). */
export function measureEastwardSpan(fromLon: number, toLon: number): number {
  return (toLon - fromLon + 360) % 360;
}

export function isOnEarth<Page extends Article>(
  page: Page,
): page is Page & Position {
  return (
    page.lat !== undefined &&
    page.lon !== undefined &&
    (page.globe ?? 'earth') === 'earth'
  );
}

/** Returns the place nearest the median, and the box that encloses all. */
export function measureExtent(places: readonly Article[]): {
  startPosition: Position;
  boundingBox: BoundingBox;
} {
  const located: Position[] = places.filter(isOnEarth);
  const positions = located.length > 0 ? located : [{lat: 0, lon: 0}];
  const lats = Float64Array.from(positions, position => position.lat).sort();
  const lons = Float64Array.from(positions, position => position.lon).sort();
  const medianIndex = Math.floor(positions.length / 2);
  const lastIndex = positions.length - 1;
  const median = {lat: lats[medianIndex], lon: lons[medianIndex]};
  const {lat, lon} = positions.reduce((nearest, position) =>
    measureDistance(median, position) < measureDistance(median, nearest)
      ? position
      : nearest,
  );
  return {
    startPosition: {lat, lon},
    boundingBox: [lons[0], lats[0], lons[lastIndex], lats[lastIndex]],
  };
}
