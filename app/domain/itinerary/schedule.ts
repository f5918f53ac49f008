import {getDistanceM} from '../geo/sphere';
import type {Coordinate} from '../geo/types';
import {MAX_WALKABLE_LEG_M} from './limits';
import {optimizeStopOrder} from './optimizeStopOrder';
import {getWalkingDistanceM, getWalkingMinutes} from './walkingTime';

export interface TimedStop {
  place: Coordinate;
  dwellMin: number;
}

export interface RoutePlan<Stop extends TimedStop = TimedStop> {
  start: Coordinate;
  stops: readonly Stop[];
  returnsToStart: boolean;
}

export interface Leg {
  /** The estimated distance along streets. */
  distanceM: number;
  minutes: number;
  isWalkable: boolean;
}

export interface ScheduledStop {
  /** The walk from the previous stop, or from the start. */
  leg: Leg;
  /** Minutes after the start time. */
  arrivalMinutes: number;
  /** The total of a route that has this stop as its last, any return included. */
  totalMinutesIfLast: number;
}

export interface Schedule {
  /** Parallel to the plan's stops. */
  stops: ScheduledStop[];
  returnLeg: Leg | null;
  totalMinutes: number;
  distanceM: number;
}

export function getLeg(from: Coordinate, to: Coordinate): Leg {
  const straightDistanceM = getDistanceM(from, to);
  const distanceM = getWalkingDistanceM(straightDistanceM);
  return {
    distanceM,
    minutes: getWalkingMinutes(straightDistanceM),
    isWalkable: distanceM <= MAX_WALKABLE_LEG_M,
  };
}

export function scheduleRoute({
  start,
  stops,
  returnsToStart,
}: RoutePlan): Schedule {
  const scheduledStops: ScheduledStop[] = [];
  let position = start;
  let elapsedMinutes = 0;
  let distanceM = 0;
  let returnLeg: Leg | null = null;
  for (const {place, dwellMin} of stops) {
    const leg = getLeg(position, place);
    const arrivalMinutes = elapsedMinutes + leg.minutes;
    position = place;
    elapsedMinutes = arrivalMinutes + dwellMin;
    distanceM += leg.distanceM;
    returnLeg = returnsToStart ? getLeg(place, start) : null;
    scheduledStops.push({
      leg,
      arrivalMinutes,
      totalMinutesIfLast: elapsedMinutes + (returnLeg?.minutes ?? 0),
    });
  }
  return {
    stops: scheduledStops,
    returnLeg,
    totalMinutes: elapsedMinutes + (returnLeg?.minutes ?? 0),
    distanceM: distanceM + (returnLeg?.distanceM ?? 0),
  };
}

export function isScheduleWalkable({stops}: Schedule): boolean {
  return stops.every(stop => stop.leg.isWalkable);
}

/** Returns how many stops, counted from the first, fit into `availableMinutes`. */
export function countFittingStops(
  {stops}: Schedule,
  availableMinutes: number,
): number {
  return stops.filter(stop => stop.totalMinutesIfLast <= availableMinutes)
    .length;
}

// Below this, two orders count as equally long; a loop and its reverse are one case.
const MIN_SAVING_M = 1;

/** Returns the plan's stops in optimized order, or `plan.stops` itself if that order is no shorter. */
export function optimizeStops<Stop extends TimedStop>(
  plan: RoutePlan<Stop>,
): readonly Stop[] {
  const stops = optimizeStopOrder(
    plan.start,
    plan.stops.map(stop => stop.place),
    plan.returnsToStart ? plan.start : undefined,
  ).map(index => plan.stops[index]);
  const savingM =
    scheduleRoute(plan).distanceM - scheduleRoute({...plan, stops}).distanceM;
  return savingM >= MIN_SAVING_M ? stops : plan.stops;
}

/** Returns the points of the route's polyline. */
export function getRouteLine({
  start,
  stops,
  returnsToStart,
}: RoutePlan): Coordinate[] {
  const points = [start, ...stops.map(stop => stop.place)];
  return returnsToStart ? [...points, start] : points;
}
