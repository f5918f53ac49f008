// Import this file before any adapter. It registers a mock of each third-party
// native module, so that the libraries' own JavaScript runs unchanged.
import './modules/appState';

import {NativeModules} from 'react-native';

import {blobUtilModule} from './modules/blobUtil';
import {deviceModules} from './modules/device';
import {mapModules} from './modules/map';
import {notifeeModule} from './modules/notifee';
import {offlineModule} from './modules/offline';
import {permissionsModule} from './modules/permissions';
import {sensorModules} from './modules/sensors';
import {sharingModules} from './modules/sharing';
import {speechModule} from './modules/speech';
import {timePickerModules} from './modules/timePicker';
import {translatorModule} from './modules/translator';

Object.assign(NativeModules, {
  ...deviceModules,
  ...mapModules,
  ...sensorModules,
  ...sharingModules,
  ...timePickerModules,
  MLRNOfflineModule: offlineModule,
  NotifeeApiModule: notifeeModule,
  ReactNativeBlobUtil: blobUtilModule,
  RNPermissions: permissionsModule,
  RNSpeech: speechModule,
  WaysideTranslator: translatorModule,
});

beforeEach(() => jest.clearAllMocks());
