import './nativeModules';

import {setMaxListeners} from 'node:events';

import {
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

import {NativeMapView} from '../../app/services/native/map/NativeMapView';
import type {FakeServer} from '../../dev/server/startFakeServer';
import {finishStyleLoad, layOutViews} from './mapEvents';
import {deviceModules} from './modules/device';

export const CONTACT = 'team@wayside.example';

const mockEnvironment = {WIKIMEDIA_CONTACT: CONTACT};
jest.mock('@env', () => mockEnvironment, {virtual: true});

const registeredComponents = new Map();
AppRegistry.registerComponent = (name, getComponent) =>
  registeredComponents.set(name, getComponent());

// Node, unlike a phone, warns when more than 10 queued requests share one AbortSignal.
setMaxListeners(100);

configure({asyncUtilTimeout: 30_000});

// The app updates whenever real I/O completes, which `act` cannot enclose.
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});

/**
 * Mounts the component that index.js registers, and resolves once the splash
 * screen is hidden. index.js runs once per test file, so `server` cannot change.
 */
export async function launchPhoneApp(server: FakeServer): Promise<void> {
  Object.assign(mockEnvironment, {
    MAP_STYLE_URL: server.mapStyleUrl,
    WIKIPEDIA_API_URL: server.wikipediaApiUrl,
  });
  require('../../index');
  // MainActivity.kt and SceneDelegate.swift start the component with this name.
  const Root = registeredComponents.get('Wayside');
  deviceModules.RNBootSplash.hide.mockClear();
  render(<Root />);
  await waitFor(() =>
    expect(deviceModules.RNBootSplash.hide).toHaveBeenCalled(),
  );
}

/** Lays out the map that was mounted last and loads its style, as the native side would. */
export async function loadLastMap(expectedMapCount = 1) {
  const map = await waitFor(() => {
    const maps = screen.UNSAFE_getAllByType(NativeMapView);
    expect(maps).toHaveLength(expectedMapCount);
    return maps[expectedMapCount - 1];
  });
  layOutViews(map);
  finishStyleLoad(map);
  return map;
}
