import './nativeModules';

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import {createNativeHeading} from '../../app/services/native/createNativeHeading';
import {createNativeNetwork} from '../../app/services/native/createNativeNetwork';
import {nativeDevice} from '../../app/services/native/nativeDevice';
import {nativeLifecycle} from '../../app/services/native/nativeLifecycle';
import {nativeLocation} from '../../app/services/native/nativeLocation';
import {nativePermissions} from '../../app/services/native/nativePermissions';
import {describeDeviceContract} from '../contracts/device';
import {
  describeHeadingContract,
  describeLifecycleContract,
  describeLocationContract,
  describeNetworkContract,
} from '../contracts/eventSources';
import {describeKeyValueStoreContract} from '../contracts/keyValueStore';
import {describePermissionsContract} from '../contracts/permissions';
import {setAppState} from './modules/appState';
import {
  deviceModules,
  NO_CONNECTION,
  setConnection,
  WIFI,
} from './modules/device';
import {answerPrompt} from './modules/permissions';
import {emitHeading, emitPosition} from './modules/sensors';

describeKeyValueStoreContract(() => createAsyncStorage('test'));

describeLifecycleContract(() => ({
  source: nativeLifecycle,
  emit: isForeground => setAppState(isForeground ? 'active' : 'background'),
}));

describeNetworkContract(() => ({
  source: createNativeNetwork(),
  emit: ({isConnected, isCellular}) =>
    setConnection(
      isConnected
        ? {...WIFI, type: isCellular ? 'cellular' : 'wifi'}
        : NO_CONNECTION,
    ),
}));

describe('with a deferred stop', () => {
  beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate']}));

  afterEach(() => {
    jest.runAllTimers();
    jest.useRealTimers();
  });

  describeLocationContract(() => ({
    source: nativeLocation,
    emit: emitPosition,
  }));
});

describeHeadingContract(() => ({
  source: createNativeHeading(),
  emit: emitHeading,
}));

describeDeviceContract(() => {
  const {ReactNativeKCKeepAwake, RNDeviceInfo} = deviceModules;
  let isKeepAwakeEnabled = false;
  ReactNativeKCKeepAwake.activate.mockImplementation(
    () => (isKeepAwakeEnabled = true),
  );
  ReactNativeKCKeepAwake.deactivate.mockImplementation(
    () => (isKeepAwakeEnabled = false),
  );
  return {
    device: nativeDevice,
    setFreeBytes: freeBytes =>
      RNDeviceInfo.getFreeDiskStorage.mockResolvedValueOnce(
        freeBytes ?? (Platform.OS === 'ios' ? 0 : -1),
      ),
    isKeepAwakeEnabled: () => isKeepAwakeEnabled,
  };
});

describePermissionsContract(() => ({
  permissions: nativePermissions,
  setPromptAnswer: answer =>
    answerPrompt.mockReturnValue(answer === 'allow' ? 'granted' : 'blocked'),
}));
