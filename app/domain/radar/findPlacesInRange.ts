import {getDistanceM} from '../geo/sphere';
import type {Circle, Coordinate} from '../geo/types';
import type {PlaceEntry} from '../place/types';

const REFRESH_DISTANCE_M = 50;

export interface RadarHit {
  place: PlaceEntry;
  distanceM: number;
}

/** Returns the `places` inside `range`, in their input order. */
export function findPlacesInRange(
  places: readonly PlaceEntry[],
  range: Circle,
): RadarHit[] {
  const hits: RadarHit[] = [];
  places.forEach(place => {
    const distanceM = getDistanceM(range.center, place);
    if (distanceM <= range.radiusM) {
      hits.push({place, distanceM});
    }
  });
  return hits;
}

/** Hits within a centimetre of each other can keep their input order. */
export function sortByDistance(hits: readonly RadarHit[]): RadarHit[] {
  // Each key holds a distance and an index. Without a comparator, Hermes sorts four times faster.
  const keys = new Float64Array(hits.length);
  hits.forEach(({distanceM}, index) => {
    keys[index] = Math.round(distanceM * 100) * hits.length + index;
  });
  keys.sort();
  return hits.map((_, index) => hits[keys[index] % hits.length]);
}

/** Returns false once `position` is far enough from `origin` for Radar to refresh. */
export function isWithinRefreshDistance(
  origin: Coordinate | null,
  position: Coordinate | null,
): boolean {
  return origin && position
    ? getDistanceM(origin, position) < REFRESH_DISTANCE_M
    : origin === position;
}
