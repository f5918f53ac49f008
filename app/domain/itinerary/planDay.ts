import {getDistanceM} from '../geo/sphere';
import type {Circle, Coordinate} from '../geo/types';
import {getPlaceIdentity} from '../place/identity';
import type {PlaceEntry} from '../place/types';
import {compareNotability} from '../ranking/compareNotability';
import {findStopIndex} from './draft';
import {insertCandidates, type Candidate, type Tour} from './insertStops';
import {DEFAULT_DWELL_MINUTES, MAX_STOP_COUNT} from './limits';
import {createDistanceMatrix, type DistanceMatrix} from './pathSearch';
import {optimizeStops, scheduleRoute, type RoutePlan} from './schedule';
import {selectSights} from './selectSights';
import type {RouteStop} from './types';
import {getReachM, getWalkingMinutes} from './walkingTime';

const MAX_AREA_RADIUS_M = 10_000;
/** Sights are taken from the whole area and again from its centre, so that there are some on the way. */
const INNER_AREA_RATIO = 0.25;
const SIGHTS_PER_AREA = 30;
/** The number of top sights around which a day is tried. */
const ANCHOR_COUNT = 5;
/** A place this much more notable than another is worth twice the time. */
const NOTABILITY_PER_DOUBLING = 150;
/** Each minute by which a leg is longer than this lowers a day's score. */
const COMFORTABLE_LEG_MINUTES = 15;
const SCORE_FACTOR_PER_EXCESS_MINUTE = 0.99;

export interface DayRequest extends RoutePlan<RouteStop> {
  availableMinutes: number;
  /** The places in `getDayArea`, most notable first. */
  places: readonly PlaceEntry[];
  favourites: readonly PlaceEntry[];
  seenIdentities: ReadonlySet<string>;
}

/** Returns the area from which a day's places are chosen. */
export function getDayArea({
  start,
  availableMinutes,
  returnsToStart,
}: Pick<DayRequest, 'start' | 'availableMinutes' | 'returnsToStart'>): Circle {
  const walkingMinutes = availableMinutes - DEFAULT_DWELL_MINUTES;
  const reachM = getReachM(walkingMinutes / (returnsToStart ? 2 : 1));
  return {center: start, radiusM: Math.min(reachM, MAX_AREA_RADIUS_M)};
}

function getScore({path, value}: Tour, walkingMinutes: DistanceMatrix): number {
  const excessMinutes = path
    .slice(1)
    .map((node, index) => walkingMinutes[path[index]][node])
    .reduce((sum, leg) => sum + Math.max(0, leg - COMFORTABLE_LEG_MINUTES), 0);
  return value * SCORE_FACTOR_PER_EXCESS_MINUTE ** excessMinutes;
}

/** Returns the request's stops with the most valuable selection of `places` that fits between them. */
function addStops(request: DayRequest, places: PlaceEntry[]): RouteStop[] {
  const {start, stops, returnsToStart, availableMinutes} = request;
  const nodeStops = [
    ...stops,
    ...places.map(place => ({place, dwellMin: DEFAULT_DWELL_MINUTES})),
  ];
  const walkingMinutes = createDistanceMatrix(
    start,
    nodeStops.map(stop => stop.place),
    returnsToStart ? start : undefined,
  ).map(row => row.map(getWalkingMinutes));
  const candidates = places.map((place, index): Candidate => ({
    node: 1 + stops.length + index,
    dwellMin: DEFAULT_DWELL_MINUTES,
    value: 2 ** (place.notability / NOTABILITY_PER_DOUBLING),
  }));
  const initialTour: Tour = {
    path: [0, ...stops.map((_, index) => 1 + index), 1 + nodeStops.length],
    remainingMinutes: availableMinutes - scheduleRoute(request).totalMinutes,
    value: 0,
  };
  // Greedy insertion alone stays near the start; an anchor draws the day towards a top sight.
  const {path} = candidates
    .slice(0, ANCHOR_COUNT)
    .map(anchor => insertCandidates(initialTour, [anchor], walkingMinutes))
    .concat(initialTour)
    .map(tour => insertCandidates(tour, candidates, walkingMinutes))
    .reduce((best, tour) =>
      getScore(tour, walkingMinutes) > getScore(best, walkingMinutes)
        ? tour
        : best,
    );
  return path.slice(1, -1).map(node => nodeStops[node - 1]);
}

function addFavourites(request: DayRequest): RouteStop[] {
  const {center, radiusM} = getDayArea(request);
  const favourites = request.favourites
    .filter(
      place =>
        getDistanceM(center, place) <= radiusM &&
        !request.seenIdentities.has(getPlaceIdentity(place)) &&
        findStopIndex(request.stops, place) === -1,
    )
    .sort(compareNotability);
  return addStops(request, favourites.slice(0, 2 * MAX_STOP_COUNT));
}

function addSights(request: DayRequest): RouteStop[] {
  const {center, radiusM} = getDayArea(request);
  const stopPlaces = request.stops.map(stop => stop.place);
  const sights: PlaceEntry[] = [];
  for (const ratio of [1, INNER_AREA_RATIO]) {
    sights.push(
      ...selectSights({
        places: request.places,
        area: {center, radiusM: radiusM * ratio},
        limit: SIGHTS_PER_AREA,
        occupied: [...stopPlaces, ...sights],
        isSeen: place => request.seenIdentities.has(getPlaceIdentity(place)),
      }),
    );
  }
  // Another language's article about a stop can have a different coordinate.
  return addStops(
    request,
    sights.filter(place => findStopIndex(request.stops, place) === -1),
  );
}

/** A loop is equally long in both directions; this returns the one with the shorter first leg. */
function orientLoop(
  start: Coordinate,
  stops: readonly RouteStop[],
): readonly RouteStop[] {
  const distances = stops.map(stop => getDistanceM(start, stop.place));
  return distances[stops.length - 1] < distances[0]
    ? [...stops].reverse()
    : stops;
}

/**
 * Returns the request's stops, in their order, with unseen favourites and then
 * unseen sights added for as long as the total stays within `availableMinutes`.
 */
export function planDay(request: DayRequest): readonly RouteStop[] {
  const stops = addSights({...request, stops: addFavourites(request)});
  if (request.stops.length > 1) {
    return stops;
  }
  // Legs are rounded to minutes, so a shorter order can take a minute longer.
  const optimized = optimizeStops({...request, stops});
  const {totalMinutes} = scheduleRoute({...request, stops: optimized});
  const ordered = totalMinutes <= request.availableMinutes ? optimized : stops;
  return request.returnsToStart ? orientLoop(request.start, ordered) : ordered;
}
