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
  for (const place of places) {
    const distanceM = getDistanceM(range.center, place);
    if (distanceM <= range.radiusM) {
      hits.push({place, distanceM});
    }
  }
  return hits;
}

export function sortByDistance(hits: readonly RadarHit[]): RadarHit[] {
  return [...hits].sort((first, second) => first.distanceM - second.distanceM);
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
