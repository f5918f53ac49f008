import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {MarkFilter} from '../domain/clustering/placeFilter';
import type {BoundingBox, Camera, Coordinate} from '../domain/geo/types';
import type {PlaceCategory} from '../domain/place/types';
import {loadCamera, saveCamera} from '../services/storage/cameraStorage';
import type {AppThunk} from './store';

export type MapFocus = {coordinate: Coordinate} | {bbox: BoundingBox};

interface MapState {
  markFilter: MarkFilter;
  /** Empty means every category. */
  categories: PlaceCategory[];
  /** Pending until the Map screen has moved its camera. */
  focusRequest: MapFocus | null;
  /** The Map screen's camera, from this launch or an earlier one. */
  lastCamera: Camera | null;
}

const initialState: MapState = {
  markFilter: 'all',
  categories: [],
  focusRequest: null,
  lastCamera: null,
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    markFilterChanged(state, {payload}: PayloadAction<MarkFilter>) {
      state.markFilter = payload;
    },
    categoriesChanged(state, {payload}: PayloadAction<PlaceCategory[]>) {
      state.categories = payload;
    },
    filtersCleared(state) {
      state.markFilter = 'all';
      state.categories = [];
    },
    mapFocusRequested: (state, {payload}: PayloadAction<MapFocus>) => ({
      ...state,
      focusRequest: payload,
    }),
    mapFocusHandled(state) {
      state.focusRequest = null;
    },
    cameraChanged(state, {payload}: PayloadAction<Camera | null>) {
      state.lastCamera = payload;
    },
  },
  selectors: {
    selectMarkFilter: state => state.markFilter,
    selectCategories: state => state.categories,
    selectFocusRequest: state => state.focusRequest,
    selectLastCamera: state => state.lastCamera,
  },
});

const {cameraChanged} = mapSlice.actions;
export const {
  markFilterChanged,
  categoriesChanged,
  filtersCleared,
  mapFocusRequested,
  mapFocusHandled,
} = mapSlice.actions;
export const {
  selectMarkFilter,
  selectCategories,
  selectFocusRequest,
  selectLastCamera,
} = mapSlice.selectors;

export function restoreCamera(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    dispatch(cameraChanged(await loadCamera(services.keyValueStore)));
  };
}

export function recordCamera({center, zoom}: Camera): AppThunk {
  return (dispatch, _getState, {services}) => {
    dispatch(cameraChanged({center, zoom}));
    // After a failed write the next launch only opens on an earlier view.
    saveCamera(services.keyValueStore, {center, zoom}).catch(() => undefined);
  };
}
