import {addMinutes} from 'date-fns/addMinutes';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {startOfMinute} from 'date-fns/startOfMinute';

import {getBearing, getDistanceM} from '../geo/sphere';
import type {Coordinate} from '../geo/types';
import {getLeg, scheduleRoute, type RoutePlan} from './schedule';
import type {RouteStop, Walk, WalkStop} from './types';

const ARRIVAL_RADIUS_M = 50;
/** A smaller deviation from the plan counts as on schedule. */
const SCHEDULE_TOLERANCE_MINUTES = 3;

export interface WalkProgress {
  /** The straight-line distance to the destination. */
  distanceM: number;
  /** Degrees clockwise from north. */
  bearing: number;
  isWalkable: boolean;
  hasArrived: boolean;
  /** Positive if behind schedule, negative if ahead, and 0 within the tolerance. */
  delayMinutes: number;
}

/** Returns -1 once every stop is visited or skipped. */
export function findNextStopIndex({stops}: Walk): number {
  return stops.findIndex(stop => stop.status === 'pending');
}

export function getDepartureMs({arriveAtMs, dwellMin}: WalkStop): number {
  return addMinutes(arriveAtMs, dwellMin).getTime();
}

/** Returns the next stop, then the start if the walk returns to it, and then null. */
export function getDestination(walk: Walk): Coordinate | null {
  const nextStop = walk.stops.find(stop => stop.status === 'pending');
  return (
    nextStop?.place ??
    (walk.returnsToStart && !walk.hasReturned ? walk.start : null)
  );
}

/** Returns the last stop that was visited, or else the start. */
function getLastWaypoint(walk: Walk): Coordinate {
  const visitedStops = walk.stops.filter(stop => stop.status === 'visited');
  return visitedStops[visitedStops.length - 1]?.place ?? walk.start;
}

/** Returns `position`, or the last waypoint if `position` is unknown or too far from the destination to walk. */
export function getWalkOrigin(
  walk: Walk,
  position: Coordinate | null,
): Coordinate {
  const destination = getDestination(walk);
  return position && destination && getLeg(position, destination).isWalkable
    ? position
    : getLastWaypoint(walk);
}

/** Schedules the pending stops again, for a departure from `position` in the minute of `nowMs`. */
export function retimeWalk(
  walk: Walk,
  position: Coordinate | null,
  nowMs: number,
): Walk {
  let origin = getWalkOrigin(walk, position);
  let timeMs = startOfMinute(nowMs).getTime();
  const stops = walk.stops.map(stop => {
    if (stop.status !== 'pending') {
      return stop;
    }
    const {minutes} = getLeg(origin, stop.place);
    const retimed = {
      ...stop,
      arriveAtMs: addMinutes(timeMs, minutes).getTime(),
    };
    origin = stop.place;
    timeMs = getDepartureMs(retimed);
    return retimed;
  });
  const returnMinutes = walk.returnsToStart
    ? getLeg(origin, walk.start).minutes
    : 0;
  return {...walk, stops, endAtMs: addMinutes(timeMs, returnMinutes).getTime()};
}

/** The walk departs from `position` at `nowMs`, whatever start time the route was planned for. */
export function createWalk(
  {start, stops, returnsToStart}: RoutePlan<RouteStop>,
  position: Coordinate | null,
  nowMs: number,
): Walk {
  const untimedWalk: Walk = {
    start: {lat: start.lat, lon: start.lon},
    returnsToStart,
    hasReturned: false,
    stops: stops.map(stop => ({...stop, arriveAtMs: nowMs, status: 'pending'})),
    endAtMs: nowMs,
  };
  return retimeWalk(untimedWalk, position, nowMs);
}

/** Gives the next stop its final `status`. The planned times stay as they are. */
export function leaveNextStop(walk: Walk, status: 'visited' | 'skipped'): Walk {
  const nextIndex = findNextStopIndex(walk);
  return {
    ...walk,
    stops: walk.stops.map((stop, index) =>
      index === nextIndex ? {...stop, status} : stop,
    ),
  };
}

/**
 * On the way, the delay compares the expected arrival with the planned one. At
 * a stop, the walk is on schedule until the planned departure. Returns null if
 * the walk has no destination left.
 */
export function getWalkProgress(
  walk: Walk,
  position: Coordinate,
  nowMs: number,
): WalkProgress | null {
  const destination = getDestination(walk);
  if (destination === null) {
    return null;
  }
  const stop = walk.stops.find(({status}) => status === 'pending');
  const distanceM = getDistanceM(position, destination);
  const hasArrived = distanceM <= ARRIVAL_RADIUS_M;
  const arriveAtMs = stop?.arriveAtMs ?? walk.endAtMs;
  const dueAtMs =
    stop && hasArrived
      ? Math.min(Math.max(nowMs, arriveAtMs), getDepartureMs(stop))
      : arriveAtMs;
  const {minutes, isWalkable} = getLeg(position, destination);
  const delayMinutes =
    differenceInMinutes(nowMs, dueAtMs) + (hasArrived ? 0 : minutes);
  return {
    distanceM,
    bearing: getBearing(position, destination),
    isWalkable,
    hasArrived,
    delayMinutes:
      Math.abs(delayMinutes) < SCHEDULE_TOLERANCE_MINUTES ? 0 : delayMinutes,
  };
}

/** Returns the estimated distance along the visited stops. */
export function getWalkedDistanceM(walk: Walk): number {
  const stops = walk.stops.filter(stop => stop.status === 'visited');
  return scheduleRoute({...walk, stops}).distanceM;
}
