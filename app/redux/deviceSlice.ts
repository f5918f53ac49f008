import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Coordinate} from '../domain/geo/types';
import type {
  NetworkState,
  PermissionName,
  PermissionStatus,
} from '../services/platform/device';

interface DeviceState {
  network: NetworkState;
  permissions: Record<PermissionName, PermissionStatus>;
  position: Coordinate | null;
  hasFirstFixTimedOut: boolean;
}

type LocationStatus = 'denied' | 'locating' | 'noFix' | 'located';

const initialState: DeviceState = {
  network: {isConnected: true, isCellular: false},
  permissions: {location: 'requestable', notifications: 'requestable'},
  position: null,
  hasFirstFixTimedOut: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    networkChanged(state, {payload}: PayloadAction<NetworkState>) {
      state.network = payload;
    },
    permissionChanged(
      state,
      {
        payload,
      }: PayloadAction<{name: PermissionName; status: PermissionStatus}>,
    ) {
      state.permissions[payload.name] = payload.status;
      if (state.permissions.location !== 'granted') {
        state.position = null;
        state.hasFirstFixTimedOut = false;
      }
    },
    positionChanged(state, {payload}: PayloadAction<Coordinate>) {
      state.position = payload;
    },
    firstFixTimedOut(state) {
      state.hasFirstFixTimedOut = true;
    },
  },
  selectors: {
    selectIsOnline: state => state.network.isConnected,
    selectIsCellular: state => state.network.isCellular,
    selectPermission: (state, name: PermissionName) => state.permissions[name],
    selectPosition: state => state.position,
    selectLocationStatus(state): LocationStatus {
      if (state.permissions.location !== 'granted') {
        return 'denied';
      }
      if (state.position) {
        return 'located';
      }
      return state.hasFirstFixTimedOut ? 'noFix' : 'locating';
    },
  },
});

export const {
  networkChanged,
  permissionChanged,
  positionChanged,
  firstFixTimedOut,
} = deviceSlice.actions;

export const {
  selectIsOnline,
  selectIsCellular,
  selectPermission,
  selectPosition,
  selectLocationStatus,
} = deviceSlice.selectors;
