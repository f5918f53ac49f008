import {addMinutes} from 'date-fns/addMinutes';
import {formatISO} from 'date-fns/formatISO';
import {set} from 'date-fns/set';
import {startOfMinute} from 'date-fns/startOfMinute';

import type {Coordinate} from '../geo/types';
import {getPlaceIdentity} from '../place/identity';
import type {PlaceEntry} from '../place/types';
import {DEFAULT_AVAILABLE_MINUTES} from './limits';
import {scheduleRoute} from './schedule';
import type {Itinerary, RouteDraft, RouteStart, RouteStop} from './types';

export function createEmptyDraft(): RouteDraft {
  return {
    itineraryId: null,
    start: {kind: 'currentLocation'},
    startTime: null,
    availableMinutes: DEFAULT_AVAILABLE_MINUTES,
    returnsToStart: false,
    stops: [],
  };
}

/** Matches `place` in any language. Returns -1 if no stop has it. */
export function findStopIndex(
  stops: readonly RouteStop[],
  place: PlaceEntry,
): number {
  const identity = getPlaceIdentity(place);
  return stops.findIndex(stop => getPlaceIdentity(stop.place) === identity);
}

/** Returns null if `start` is the current location and `position` is unknown. */
export function getStartCoordinate(
  start: RouteStart,
  position: Coordinate | null,
): Coordinate | null {
  switch (start.kind) {
    case 'currentLocation':
      return position;
    case 'point':
      return start.coordinate;
    case 'place':
      return start.place;
  }
}

/** Returns `startTime` (HH:mm) on the local date of `nowMs`, or the minute of `nowMs` if it is null. */
export function getStartDate(startTime: string | null, nowMs: number): Date {
  const now = startOfMinute(nowMs);
  if (startTime === null) {
    return now;
  }
  const [hours, minutes] = startTime.split(':').map(Number);
  return set(now, {hours, minutes});
}

export function createItinerary(
  draft: RouteDraft,
  start: Coordinate,
  {id, name, nowMs}: {id: string; name: string; nowMs: number},
): Itinerary {
  const schedule = scheduleRoute({...draft, start});
  const startDate = getStartDate(draft.startTime, nowMs);
  return {
    id,
    name,
    startLat: start.lat,
    startLon: start.lon,
    startPlace: draft.start.kind === 'place' ? draft.start.place : null,
    startTime: formatISO(startDate),
    availableMinutes: draft.availableMinutes,
    returnsToStart: draft.returnsToStart,
    stops: draft.stops.map((stop, order) => ({
      ...stop,
      pageId: stop.place.pageId,
      lang: stop.place.lang,
      order,
      arriveAt: formatISO(
        addMinutes(startDate, schedule.stops[order].arrivalMinutes),
      ),
    })),
    totalMinutes: schedule.totalMinutes,
    distanceM: Math.round(schedule.distanceM),
    overTime: schedule.totalMinutes > draft.availableMinutes,
    updatedAt: new Date(nowMs).toISOString(),
  };
}

export function createDraftFromItinerary(itinerary: Itinerary): RouteDraft {
  const {startPlace, startLat: lat, startLon: lon} = itinerary;
  return {
    itineraryId: itinerary.id,
    start: startPlace
      ? {kind: 'place', place: startPlace}
      : {kind: 'point', coordinate: {lat, lon}},
    // The HH:mm as written, whatever time zone the device is in now.
    startTime: itinerary.startTime.split('T')[1].slice(0, 'HH:mm'.length),
    availableMinutes: itinerary.availableMinutes,
    returnsToStart: itinerary.returnsToStart,
    stops: itinerary.stops.map(({place, dwellMin}) => ({place, dwellMin})),
  };
}

function getDraftFingerprint({start, stops, ...options}: RouteDraft): string {
  return JSON.stringify([
    start.kind === 'place' ? getPlaceIdentity(start.place) : start.kind,
    options.startTime,
    options.availableMinutes,
    options.returnsToStart,
    stops.map(stop => [getPlaceIdentity(stop.place), stop.dwellMin]),
  ]);
}

/** `itinerary` is the draft's saved version, if it has one. */
export function hasUnsavedChanges(
  draft: RouteDraft,
  itinerary: Itinerary | undefined,
): boolean {
  return (
    draft.stops.length > 0 &&
    (itinerary === undefined ||
      getDraftFingerprint(draft) !==
        getDraftFingerprint(createDraftFromItinerary(itinerary)))
  );
}
