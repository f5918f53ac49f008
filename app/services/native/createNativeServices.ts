import {
  ANALYTICS_URL,
  MAP_STYLE_URL,
  WIKIMEDIA_CONTACT,
  WIKIPEDIA_API_URL,
} from '@env';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {getVersion} from 'react-native-device-info';

import {parseConfig} from '../../config/parseConfig';
import type {Services} from '../Services';
import {systemClock} from '../timing';
import {createNativeFileSystem} from './createNativeFileSystem';
import {createNativeHeading} from './createNativeHeading';
import {createNativeNetwork} from './createNativeNetwork';
import {createNativeNotifier} from './createNativeNotifier';
import {createNativeSharing} from './createNativeSharing';
import {createNativeSpeech} from './createNativeSpeech';
import {createNativeTilePacks} from './createNativeTilePacks';
import {createNativeMap} from './map/createNativeMap';
import {nativeDevice} from './nativeDevice';
import {nativeLifecycle} from './nativeLifecycle';
import {nativeLinks} from './nativeLinks';
import {nativeLocation} from './nativeLocation';
import {nativePermissions} from './nativePermissions';
import {nativeTimePicker} from './nativeTimePicker';
import {nativeTranslator} from './nativeTranslator';

/** Call once per process. Throws if the configuration in `.env` is invalid. */
export function createNativeServices(): Services {
  const config = parseConfig(
    {ANALYTICS_URL, MAP_STYLE_URL, WIKIMEDIA_CONTACT, WIKIPEDIA_API_URL},
    getVersion(),
  );
  const files = createNativeFileSystem();
  const keyValueStore = createAsyncStorage('wayside');
  return {
    config,
    clock: systemClock,
    device: nativeDevice,
    files,
    heading: createNativeHeading(),
    // React Native sends cookies by default, which would identify the installation.
    http: axios.create({withCredentials: false}),
    keyValueStore,
    lifecycle: nativeLifecycle,
    links: nativeLinks,
    location: nativeLocation,
    map: createNativeMap(config.userAgent),
    network: createNativeNetwork(),
    notifier: createNativeNotifier(keyValueStore),
    permissions: nativePermissions,
    sharing: createNativeSharing(files),
    speech: createNativeSpeech(),
    tilePacks: createNativeTilePacks(),
    timePicker: nativeTimePicker,
    translator: nativeTranslator,
  };
}
