import {DeviceEventEmitter} from 'react-native';

import {EVENT_EMITTER_METHODS} from './events';

export const WIFI = {type: 'wifi', isConnected: true, details: {}};
export const NO_CONNECTION = {type: 'none', isConnected: false, details: null};

const storedValues = new Map<string, string>();
let connection: object = WIFI;

export function setConnection(nextConnection: object): void {
  connection = nextConnection;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection);
}

export const deviceModules = {
  ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
  RNAsyncStorage: {
    getValues: async (_database, keys) =>
      keys.map(key => ({key, value: storedValues.get(key) ?? null})),
    setValues: async (_database, entries) =>
      entries.forEach(({key, value}) => storedValues.set(key, value)),
    clearStorage: async () => storedValues.clear(),
  },
  RNBootSplash: {hide: jest.fn(async () => {})},
  RNCNetInfo: {
    ...EVENT_EMITTER_METHODS,
    configure() {},
    getCurrentState: async () => connection,
  },
  RNDeviceInfo: {
    ...EVENT_EMITTER_METHODS,
    appVersion: '1.0.0',
    getFreeDiskStorage: jest.fn(async () => 20e9),
  },
  RNHapticFeedback: {trigger: jest.fn()},
  RNLocalize: {
    getLocales: () => [{languageTag: 'en-GB'}, {languageTag: 'it-IT'}],
    uses24HourClock: () => true,
    usesMetricSystem: () => true,
  },
};

beforeEach(() => {
  storedValues.clear();
  setConnection(WIFI);
});
