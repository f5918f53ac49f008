import {AppState, type AppStateStatus} from 'react-native';

import {createModuleEvent} from './events';

const stateChange = createModuleEvent<AppStateStatus>();

// React Native's Jest preset replaces AppState with inert mocks.
jest
  .mocked(AppState.addEventListener)
  .mockImplementation((_type, listener) => stateChange(listener));

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  stateChange.emit(state);
}

beforeEach(() => setAppState('active'));
