import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getFreeDiskStorage} from 'react-native-device-info';
import {trigger} from 'react-native-haptic-feedback';
import {
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

import type {Device} from '../platform/device';

export const nativeDevice: Device = {
  getLocaleTags: () => getLocales().map(locale => locale.languageTag),
  usesMetricSystem,
  uses24HourClock,
  // Hermes on iOS rejects names such as Asia/Kolkata until Intl has resolved them as its default.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  async getFreeBytes() {
    // `important` includes the space that iOS frees on demand.
    const freeBytes = await getFreeDiskStorage('important');
    const failureValue = Platform.OS === 'ios' ? 0 : -1;
    return freeBytes === failureValue ? null : freeBytes;
  },
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  triggerHaptic: () => trigger('impactLight'),
  hideSplashScreen: () => BootSplash.hide({fade: true}),
};
