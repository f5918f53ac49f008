import {containsCoordinate, getCircleBoundingBox} from '../geo/boundingBox';
import {getDistanceM, METRES_PER_DEGREE} from '../geo/sphere';
import type {Circle, Coordinate} from '../geo/types';
import type {PlaceCategory, PlaceEntry} from '../place/types';

/** Articles this close together are taken to describe one sight, such as a church and its chapel. */
const SAME_SIGHT_RADIUS_M = 150;

/** These have a coordinate, but are not something to stop at. */
const EXCLUDED_CATEGORIES: ReadonlySet<PlaceCategory> = new Set([
  'area',
  'event',
  'organisation',
  'transport',
]);

interface SightQuery {
  /** Most notable first. */
  places: readonly PlaceEntry[];
  area: Circle;
  limit: number;
  /** Sights that are taken already. */
  occupied: readonly Coordinate[];
  isSeen(place: PlaceEntry): boolean;
}

export function isSight(place: PlaceEntry): boolean {
  return !EXCLUDED_CATEGORIES.has(place.category);
}

function isSameSight(first: Coordinate, second: Coordinate): boolean {
  // The latitude test avoids the haversine for nearly all pairs.
  return (
    Math.abs(first.lat - second.lat) * METRES_PER_DEGREE <
      SAME_SIGHT_RADIUS_M && getDistanceM(first, second) < SAME_SIGHT_RADIUS_M
  );
}

/**
 * Returns the most notable unseen sights in `area`. A sight is represented by
 * its most notable article, and is seen if that article is.
 */
export function selectSights({
  places,
  area,
  limit,
  occupied,
  isSeen,
}: SightQuery): PlaceEntry[] {
  const bbox = getCircleBoundingBox(area);
  const knownSights = [...occupied];
  const sights: PlaceEntry[] = [];
  for (let index = 0; index < places.length && sights.length < limit; index++) {
    const place = places[index];
    if (
      containsCoordinate(bbox, place) &&
      isSight(place) &&
      getDistanceM(area.center, place) <= area.radiusM &&
      !knownSights.some(sight => isSameSight(sight, place))
    ) {
      knownSights.push(place);
      if (!isSeen(place)) {
        sights.push(place);
      }
    }
  }
  return sights;
}
