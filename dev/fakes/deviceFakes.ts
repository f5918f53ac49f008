import type {
  Device,
  Lifecycle,
  Network,
  NetworkState,
  Permissions,
} from '../../app/services/platform/device';
import type {Recorder} from './createRecorder';
import type {FakeProcess} from './FakeProcess';

export function createFakeDevice(
  {device, disk}: FakeProcess,
  {record}: Recorder,
): Device {
  return {
    getLocaleTags: () => device.getState().localeTags,
    usesMetricSystem: () => device.getState().usesMetricSystem,
    uses24HourClock: () => device.getState().uses24HourClock,
    getTimeZone: () => device.getState().timeZone,
    getFreeBytes: async () =>
      device.getState().reportsFreeSpace ? disk.getFreeBytes() : null,
    setKeepAwake: isEnabled =>
      record(records => (records.isKeepAwakeEnabled = isEnabled)),
    triggerHaptic: () => record(records => (records.hapticCount += 1)),
    hideSplashScreen: async () =>
      record(records => (records.isSplashScreenHidden = true)),
  };
}

export function createFakeLifecycle(appProcess: FakeProcess): Lifecycle {
  const isForeground = () => appProcess.device.getState().isForeground;
  return {
    isForeground,
    subscribe: listener =>
      appProcess.watchDevice(['isForeground'], () => listener(isForeground())),
  };
}

export function createFakeNetwork(appProcess: FakeProcess): Network {
  function getNetworkState(): NetworkState {
    const {isAirplaneMode, isCellular} = appProcess.device.getState();
    return {
      isConnected: !isAirplaneMode,
      isCellular: isCellular && !isAirplaneMode,
    };
  }
  return {
    getState: async () => getNetworkState(),
    subscribe: listener =>
      appProcess.watchDevice(['isAirplaneMode', 'isCellular'], () =>
        listener(getNetworkState()),
      ),
  };
}

/** One refusal blocks a permission, as on iOS; `check` never reports that, as on Android. */
export function createFakePermissions(
  {device}: FakeProcess,
  {record}: Recorder,
): Permissions {
  return {
    check: async name =>
      device.getState()[`${name}Permission`] === 'granted'
        ? 'granted'
        : 'requestable',
    async request(name) {
      const key = `${name}Permission` as const;
      if (device.getState()[key] === 'requestable') {
        record(records => records.permissionPrompts.push(name));
        const isAllowed = device.getState().promptAnswer === 'allow';
        device.setState({[key]: isAllowed ? 'granted' : 'blocked'});
      }
      return device.getState()[key];
    },
    openSettings: async () =>
      record(records => records.openedSettings.push('app')),
  };
}
