import '../../../test/native/nativeModules';

import {Platform} from 'react-native';

import {deviceModules} from '../../../test/native/modules/device';
import {nativeDevice} from './nativeDevice';

const {RNBootSplash, RNDeviceInfo, RNHapticFeedback} = deviceModules;
const isIos = Platform.OS === 'ios';

it('reads the locale settings', () => {
  expect(nativeDevice.getLocaleTags()).toEqual(['en-GB', 'it-IT']);
});

it('reads the time zone from Intl, which must accept its name later', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({timeZone: 'Asia/Kolkata'});

  expect(nativeDevice.getTimeZone()).toBe('Asia/Kolkata');
});

it('counts purgeable space as free on iOS', async () => {
  expect(await nativeDevice.getFreeBytes()).toBe(20e9);
  expect(RNDeviceInfo.getFreeDiskStorage.mock.calls).toEqual([
    isIos ? ['important'] : [],
  ]);
});

it('triggers a light haptic', () => {
  nativeDevice.triggerHaptic();

  expect(RNHapticFeedback.trigger.mock.calls[0][0]).toBe('impactLight');
});

it('fades out the splash screen', async () => {
  await nativeDevice.hideSplashScreen();

  expect(RNBootSplash.hide).toHaveBeenCalledWith(true);
});
