import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PlaceEntry} from '../domain/place/types';

interface SelectionState {
  /** The place that the Place sheet shows. */
  place: PlaceEntry | null;
  /** The height at which the sheet shows all its content; null until it is measured. */
  sheetContentHeight: number | null;
}

const initialState: SelectionState = {place: null, sheetContentHeight: null};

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
      state.sheetContentHeight = null;
    },
    sheetContentMeasured(state, {payload}: PayloadAction<number>) {
      state.sheetContentHeight = state.place && payload;
    },
  },
  selectors: {
    selectSelectedPlace: state => state.place,
    selectSheetContentHeight: state => state.sheetContentHeight,
  },
});

export const {placeSelected, placeDeselected, sheetContentMeasured} =
  selectionSlice.actions;
export const {selectSelectedPlace, selectSheetContentHeight} =
  selectionSlice.selectors;
