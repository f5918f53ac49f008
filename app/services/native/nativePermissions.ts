import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {Permissions, PermissionStatus} from '../platform/device';

/** Android 12+ requires both levels in one request, and the user can grant only the coarse one. */
function getLocationPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

/** Returns the most permissive of `statuses`. */
function convertStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

export const nativePermissions: Permissions = {
  async check(name) {
    return convertStatuses(
      name === 'location'
        ? Object.values(await checkMultiple(getLocationPermissions()))
        : [(await checkNotifications()).status],
    );
  },
  async request(name) {
    return convertStatuses(
      name === 'location'
        ? Object.values(await requestMultiple(getLocationPermissions()))
        : [(await requestNotifications(['alert', 'sound'])).status],
    );
  },
  openSettings: () => openSettings('application'),
};
