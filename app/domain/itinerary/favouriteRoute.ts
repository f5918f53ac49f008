import {getDistanceM} from '../geo/sphere';
import type {Coordinate} from '../geo/types';
import type {PlaceEntry} from '../place/types';
import {createEmptyDraft} from './draft';
import {
  AVAILABLE_MINUTES_RANGE,
  DEFAULT_DWELL_MINUTES,
  MAX_STOP_COUNT,
  MIN_STOP_COUNT,
} from './limits';
import {getLeg, optimizeStops, scheduleRoute} from './schedule';
import type {RouteDraft, RouteStart} from './types';

function findWalkablePlaces(
  places: readonly PlaceEntry[],
  origin: Coordinate,
): PlaceEntry[] {
  return places
    .filter(place => getLeg(origin, place).isWalkable)
    .sort((a, b) => getDistanceM(origin, a) - getDistanceM(origin, b))
    .slice(0, MAX_STOP_COUNT);
}

function createDraft(
  start: RouteStart,
  origin: Coordinate,
  places: readonly PlaceEntry[],
): RouteDraft {
  const plan = {start: origin, returnsToStart: false};
  const stops = optimizeStops({
    ...plan,
    stops: places.map(place => ({place, dwellMin: DEFAULT_DWELL_MINUTES})),
  });
  const {totalMinutes} = scheduleRoute({...plan, stops});
  const {step, max} = AVAILABLE_MINUTES_RANGE;
  return {
    ...createEmptyDraft(),
    start,
    stops: [...stops],
    availableMinutes: Math.min(max, Math.ceil(totalMinutes / step) * step),
  };
}

/**
 * Returns an optimized route through the favourites around `position`, or else
 * around the first of `favourites` that has another within walking distance.
 * Returns null if there is no such favourite.
 */
export function createFavouriteDraft(
  favourites: readonly PlaceEntry[],
  position: Coordinate | null,
): RouteDraft | null {
  const nearby = position ? findWalkablePlaces(favourites, position) : [];
  if (position && nearby.length >= MIN_STOP_COUNT) {
    return createDraft({kind: 'currentLocation'}, position, nearby);
  }
  for (const place of favourites) {
    const group = findWalkablePlaces(favourites, place);
    if (group.length >= MIN_STOP_COUNT) {
      return createDraft({kind: 'place', place}, place, group);
    }
  }
  return null;
}
