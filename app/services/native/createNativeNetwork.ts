import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

import type {Network, NetworkState} from '../platform/device';

function convertState({
  isConnected,
  type,
  details,
}: NetInfoState): NetworkState {
  return {
    // Null means undetermined. `isInternetReachable` is always false without the probe.
    isConnected: isConnected !== false,
    // On Android an expensive connection is any metered one, such as a hotspot.
    isCellular: type === 'cellular' || details?.isConnectionExpensive === true,
  };
}

export function createNativeNetwork(): Network {
  // Without this, iOS polls a Google server for as long as the app runs.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    getState: async () => convertState(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(convertState(state))),
  };
}
