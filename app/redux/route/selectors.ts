import {createSelector} from '@reduxjs/toolkit';

import type {Coordinate} from '../../domain/geo/types';
import {
  getStartCoordinate,
  hasUnsavedChanges,
} from '../../domain/itinerary/draft';
import {scheduleRoute, type RoutePlan} from '../../domain/itinerary/schedule';
import type {Itinerary, RouteStop} from '../../domain/itinerary/types';
import {selectPosition} from '../deviceSlice';
import {selectDraft} from '../routeSlice';
import {selectItineraries} from '../savedSlice';
import type {RootState} from '../store';

/** The user's position, which changes only after a move that affects walking times. */
export function selectCoarsePosition(state: RootState): Coordinate | null {
  return selectPosition(state) && state.route.coarsePosition;
}

/** Null while the route starts at the current location and that is unknown. */
export function selectStartCoordinate(state: RootState): Coordinate | null {
  return getStartCoordinate(
    selectDraft(state).start,
    selectCoarsePosition(state),
  );
}

/** Null without stops. Until the start is known, the first stop is used as the start. */
export const selectPlan = createSelector(
  [selectDraft, selectStartCoordinate],
  ({stops, returnsToStart}, start): RoutePlan<RouteStop> | null =>
    stops.length === 0
      ? null
      : {start: start ?? stops[0].place, stops, returnsToStart},
);

export const selectSchedule = createSelector(
  selectPlan,
  plan => plan && scheduleRoute(plan),
);

/** The saved version of the draft. */
export function selectDraftItinerary(state: RootState): Itinerary | undefined {
  const {itineraryId} = selectDraft(state);
  return selectItineraries(state).find(({id}) => id === itineraryId);
}

export const selectHasUnsavedChanges = createSelector(
  [selectDraft, selectDraftItinerary],
  hasUnsavedChanges,
);
