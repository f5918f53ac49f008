import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {getLanguageForLocales} from '../domain/language';
import {FALLBACK_LANGUAGE} from '../domain/place/identity';
import {
  createDefaultSettings,
  type Settings,
} from '../domain/settings/settings';
import {loadSettings, saveSettings} from '../services/storage/settingsStorage';
import type {AppThunk} from './store';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings(FALLBACK_LANGUAGE, 'km'),
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSettings: state => state,
    selectLanguage: state => state.lang,
    selectUnits: state => state.units,
  },
});

const {settingsChanged} = settingsSlice.actions;
export const {selectSettings, selectLanguage, selectUnits} =
  settingsSlice.selectors;

export function restoreSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services: {device, keyValueStore}}) => {
    const defaults = createDefaultSettings(
      getLanguageForLocales(device.getLocaleTags()).code,
      device.usesMetricSystem() ? 'km' : 'mi',
    );
    dispatch(settingsChanged(await loadSettings(keyValueStore, defaults)));
  };
}

/** Applies `changes` at once. If the save fails, reverts them and rejects. */
export function updateSettings(
  changes: Partial<Settings>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const previousValues = Object.fromEntries(
      Object.entries(getState().settings).filter(([name]) => name in changes),
    );
    dispatch(settingsChanged(changes));
    try {
      await saveSettings(services.keyValueStore, getState().settings);
    } catch (error) {
      dispatch(settingsChanged(previousValues));
      throw error;
    }
  };
}
