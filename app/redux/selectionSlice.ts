import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PlaceEntry} from '../domain/place/types';

interface SelectionState {
  /** The place that the Place sheet shows. */
  place: PlaceEntry | null;
}

const initialState: SelectionState = {place: null};

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    placeSelected(state, {payload}: PayloadAction<PlaceEntry>) {
      // A copy, because the store freezes its state and caches own the original.
      state.place = {...payload};
    },
    placeDeselected(state) {
      state.place = null;
    },
  },
  selectors: {selectSelectedPlace: state => state.place},
});

export const {placeSelected, placeDeselected} = selectionSlice.actions;
export const {selectSelectedPlace} = selectionSlice.selectors;
