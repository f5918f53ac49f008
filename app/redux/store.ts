import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type {Runtime} from '../services/createRuntime';
import {dailySlice} from './dailySlice';
import {deviceSlice} from './deviceSlice';
import {mapSlice} from './mapSlice';
import {routeSlice} from './routeSlice';
import {savedSlice} from './savedSlice';
import {selectionSlice} from './selectionSlice';
import {settingsSlice} from './settingsSlice';
import {createUsageMiddleware} from './usage/createUsageMiddleware';

const rootReducer = combineSlices(
  dailySlice,
  deviceSlice,
  mapSlice,
  routeSlice,
  savedSlice,
  selectionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Runtime,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(runtime: Runtime): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: runtime},
        // Both debug checks walk the whole state on every position update.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createUsageMiddleware(runtime.services)),
  });
}
