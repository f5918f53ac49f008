import {findStopIndex} from '../../domain/itinerary/draft';
import {createFavouriteDraft} from '../../domain/itinerary/favouriteRoute';
import {
  DEFAULT_DWELL_MINUTES,
  MAX_STOP_COUNT,
} from '../../domain/itinerary/limits';
import {optimizeStops, scheduleRoute} from '../../domain/itinerary/schedule';
import type {RouteDraft, RouteStop} from '../../domain/itinerary/types';
import type {PlaceEntry} from '../../domain/place/types';
import {selectPosition} from '../deviceSlice';
import {
  pendingDraftChanged,
  selectDraft,
  updateRouteDocument,
} from '../routeSlice';
import {selectFavouritePlaces} from '../savedSlice';
import type {AppThunk} from '../store';
import {selectHasUnsavedChanges, selectPlan} from './selectors';

export function editDraft(changes: Partial<RouteDraft>): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateRouteDocument({draft: {...selectDraft(getState()), ...changes}}),
    );
}

function editStops(getStops: (stops: RouteStop[]) => RouteStop[]): AppThunk {
  return (dispatch, getState) => {
    const {stops: currentStops, itineraryId} = selectDraft(getState());
    const stops = getStops([...currentStops]);
    // Stops that are added to an emptied draft are a new route, and must not replace the saved one.
    dispatch(
      editDraft({stops, itineraryId: stops.length > 0 ? itineraryId : null}),
    );
  };
}

export function addStop(
  place: PlaceEntry,
): AppThunk<'added' | 'duplicate' | 'full'> {
  return (dispatch, getState) => {
    const {stops} = selectDraft(getState());
    if (findStopIndex(stops, place) !== -1) {
      return 'duplicate';
    }
    if (stops.length >= MAX_STOP_COUNT) {
      return 'full';
    }
    const stop = {place: {...place}, dwellMin: DEFAULT_DWELL_MINUTES};
    dispatch(editDraft({stops: [...stops, stop]}));
    return 'added';
  };
}

/** Removes `count` stops, from `index` on. */
export function removeStops(index: number, count: number = 1): AppThunk {
  return editStops(stops => {
    stops.splice(index, count);
    return stops;
  });
}

export function moveStop(fromIndex: number, toIndex: number): AppThunk {
  return editStops(stops => {
    stops.splice(toIndex, 0, ...stops.splice(fromIndex, 1));
    return stops;
  });
}

export function setDwellMinutes(index: number, dwellMin: number): AppThunk {
  return editStops(stops => {
    stops[index] = {...stops[index], dwellMin};
    return stops;
  });
}

/** Returns the walking distance that the new order saves, in metres. */
export function optimizeDraft(): AppThunk<number> {
  return (dispatch, getState) => {
    const plan = selectPlan(getState());
    if (plan === null) {
      return 0;
    }
    const stops = [...optimizeStops(plan)];
    dispatch(editDraft({stops}));
    return (
      scheduleRoute(plan).distanceM - scheduleRoute({...plan, stops}).distanceM
    );
  };
}

/** Replaces the draft, whatever unsaved changes it has. */
export function replaceDraft(draft: RouteDraft): AppThunk {
  return dispatch => {
    dispatch(pendingDraftChanged(null));
    dispatch(updateRouteDocument({draft}));
  };
}

/** Replaces the draft, or makes `draft` pending if that would discard unsaved changes. */
export function openDraft(draft: RouteDraft): AppThunk {
  return (dispatch, getState) => {
    if (selectHasUnsavedChanges(getState())) {
      dispatch(pendingDraftChanged(draft));
    } else {
      dispatch(replaceDraft(draft));
    }
  };
}

/** Returns false if no two favourites are within walking distance of each other. */
export function openFavouriteDraft(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const draft = createFavouriteDraft(
      selectFavouritePlaces(state),
      selectPosition(state),
    );
    if (draft !== null) {
      dispatch(openDraft(draft));
    }
    return draft !== null;
  };
}
