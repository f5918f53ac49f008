import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {getDistanceM} from '../domain/geo/sphere';
import type {Coordinate} from '../domain/geo/types';
import {createEmptyDraft} from '../domain/itinerary/draft';
import {getRouteDocumentPlaces} from '../domain/itinerary/heldPlaces';
import {routeDocumentSchema} from '../domain/itinerary/itinerarySchema';
import type {RouteDocument, RouteDraft} from '../domain/itinerary/types';
import type {UserData, UserDocument} from '../services/userData/types';
import {positionChanged} from './deviceSlice';
import type {AppThunk} from './store';

/** Under a minute's walk, so that GPS jitter does not re-time and redraw the route. */
const MIN_START_MOVE_M = 40;

interface RouteState extends RouteDocument {
  /** Replaces `draft` once the user has decided about its unsaved changes. */
  pendingDraft: RouteDraft | null;
  /** True if the latest draft and walk would not survive a restart. */
  hasWriteFailed: boolean;
  /** The user's position, updated after each move of `MIN_START_MOVE_M`. */
  coarsePosition: Coordinate | null;
}

const initialState: RouteState = {
  draft: createEmptyDraft(),
  walk: null,
  pendingDraft: null,
  hasWriteFailed: false,
  coarsePosition: null,
};

export const routeSlice = createSlice({
  name: 'route',
  initialState,
  reducers: {
    documentChanged(state, {payload}: PayloadAction<Partial<RouteDocument>>) {
      return {...state, ...payload};
    },
    writeSettled(state, {payload}: PayloadAction<{hasFailed: boolean}>) {
      state.hasWriteFailed = payload.hasFailed;
    },
    pendingDraftChanged(state, {payload}: PayloadAction<RouteDraft | null>) {
      state.pendingDraft = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(positionChanged, (state, {payload}) => {
      if (
        state.coarsePosition === null ||
        getDistanceM(state.coarsePosition, payload) >= MIN_START_MOVE_M
      ) {
        state.coarsePosition = payload;
      }
    }),
  selectors: {
    selectDraft: state => state.draft,
    selectWalk: state => state.walk,
    selectPendingDraft: state => state.pendingDraft,
    selectHasWriteFailed: state => state.hasWriteFailed,
  },
});

const {documentChanged, writeSettled} = routeSlice.actions;
export const {pendingDraftChanged} = routeSlice.actions;
export const {
  selectDraft,
  selectWalk,
  selectPendingDraft,
  selectHasWriteFailed,
} = routeSlice.selectors;

function openRouteDocument(userData: UserData): UserDocument<RouteDocument> {
  return userData.openDocument({
    name: 'route',
    schema: routeDocumentSchema,
    getPlaces: getRouteDocumentPlaces,
  });
}

export function restoreRoute(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {userData}) => {
    const document = await openRouteDocument(userData).load();
    if (document !== null) {
      dispatch(documentChanged(document));
    }
  };
}

/** Applies `changes` at once and writes the document. A failed write sets `hasWriteFailed`. */
export function updateRouteDocument(changes: Partial<RouteDocument>): AppThunk {
  return (dispatch, getState, {userData}) => {
    dispatch(documentChanged(changes));
    const {draft, walk} = getState().route;
    openRouteDocument(userData)
      .save({draft, walk})
      .then(
        () => false,
        () => true,
      )
      .then(hasFailed => {
        if (hasFailed !== selectHasWriteFailed(getState())) {
          dispatch(writeSettled({hasFailed}));
        }
      });
  };
}
