import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type {Itinerary} from '../domain/itinerary/types';
import {getPlaceIdentity} from '../domain/place/identity';
import type {PlaceEntry} from '../domain/place/types';
import {getMarkIdentity} from '../domain/saved/marks';
import type {Mark, MarkKind, SavedItems} from '../domain/saved/types';
import type {Unsubscribe} from '../services/platform/device';
import {getIsoTimestamp} from '../services/timing';
import type {DataProblem} from '../services/userData/types';
import {loadPlace} from './loadPlace';
import type {AppThunk} from './store';

/** Mirrors UserData, whose arrays it shares. It holds no summaries. */
interface SavedState extends SavedItems {
  problem: DataProblem | null;
}

type StateWithSaved = {saved: SavedState};

const initialState: SavedState = {
  favourites: [],
  visits: [],
  itineraries: [],
  problem: null,
};

export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    userDataChanged: (_, action: PayloadAction<SavedState>) => action.payload,
  },
});

export function startSaved(): AppThunk<Promise<Unsubscribe>> {
  return async (dispatch, _, {userData}) => {
    const unsubscribe = userData.subscribe(() =>
      dispatch(
        savedSlice.actions.userDataChanged(
          // Immer skips a frozen value, and would otherwise walk every mark.
          Object.freeze({
            ...userData.getItems(),
            problem: userData.getProblem(),
          }),
        ),
      ),
    );
    await userData.start((entry, signal) => dispatch(loadPlace(entry, signal)));
    return unsubscribe;
  };
}

/** Rejects, and reverts the state, if the mark cannot be saved. */
export function addMark(
  kind: MarkKind,
  place: PlaceEntry,
  markedAt?: string,
): AppThunk<Promise<void>> {
  return (_, __, {userData, services}) =>
    userData[kind].add({
      place,
      markedAt: markedAt ?? getIsoTimestamp(services.clock),
    });
}

/** Resolves to the removed mark, or to null if `place` had none. */
export function removeMark(
  kind: MarkKind,
  place: PlaceEntry,
): AppThunk<Promise<Mark | null>> {
  return async (_, __, {userData}) => {
    const mark = userData[kind].getMark(place);
    await userData[kind].remove(place);
    return mark;
  };
}

/** Newest first. */
export function selectFavourites(state: StateWithSaved): readonly Mark[] {
  return state.saved.favourites;
}

/** Newest first. */
export function selectVisits(state: StateWithSaved): readonly Mark[] {
  return state.saved.visits;
}

export function selectItineraries(state: StateWithSaved): readonly Itinerary[] {
  return state.saved.itineraries;
}

export function selectDataProblem(state: StateWithSaved): DataProblem | null {
  return state.saved.problem;
}

function getIdentities(marks: readonly Mark[]): ReadonlySet<string> {
  return new Set(marks.map(getMarkIdentity));
}

export const selectFavouriteIdentities = createSelector(
  selectFavourites,
  getIdentities,
);

export const selectSeenIdentities = createSelector(selectVisits, getIdentities);

export const selectFavouritePlaces = createSelector(
  selectFavourites,
  (marks): readonly PlaceEntry[] => marks.map(mark => mark.place),
);

/** The favourite and the seen places, one per identity. */
export const selectSavedPlaces = createSelector(
  [selectFavouritePlaces, selectFavouriteIdentities, selectVisits],
  (favouritePlaces, favouriteIdentities, visits): readonly PlaceEntry[] =>
    favouritePlaces.concat(
      visits
        .map(visit => visit.place)
        .filter(place => !favouriteIdentities.has(getPlaceIdentity(place))),
    ),
);
