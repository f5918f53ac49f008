import type {AppConfig} from '../../app/config/types';
import type {Clock, Unsubscribe} from '../../app/services/platform/device';
import type {PickedFile} from '../../app/services/platform/integrations';
import type {MapComponents} from '../../app/services/platform/map';
import type {SystemTimePicker} from '../../app/services/platform/timePicker';
import type {Services} from '../../app/services/Services';
import {createAppClock} from './clock/createAppClock';
import {createScaledClock} from './clock/createScaledClock';
import {createFakeConfig, type ServerUrls} from './createFakeConfig';
import {createFakeFileSystem} from './createFakeFileSystem';
import {createFakeHttp} from './createFakeHttp';
import {createFakeKeyValueStore} from './createFakeKeyValueStore';
import {
  createFakeNotifier,
  type NotificationControls,
} from './createFakeNotifier';
import {createFakeSensor} from './createFakeSensor';
import {createFakeTranslator} from './createFakeTranslator';
import {createRecorder, type DeviceRecords} from './createRecorder';
import {createTransport, type FetchFunction} from './createTransport';
import {
  createFakeDevice,
  createFakeLifecycle,
  createFakeNetwork,
  createFakePermissions,
} from './deviceFakes';
import {
  createDeviceStore,
  type DeviceState,
  type DeviceStore,
} from './deviceState';
import {FakeDisk} from './disk/FakeDisk';
import {FakeProcess} from './FakeProcess';
import {
  createFakeLinks,
  createFakeSharing,
  createFakeSpeech,
  type PickFile,
} from './integrationFakes';
import {createFakeTilePacks} from './tilePacks/createFakeTilePacks';

const HEADLESS_MAP: MapComponents = {
  View: () => null,
  Marker: () => null,
  DotLayer: () => null,
  LineLayer: () => null,
};

const HEADLESS_TIME_PICKER: SystemTimePicker = {
  presentation: 'inline',
  Wheel: () => null,
};

export interface FakeServicesOptions {
  /** Without it, every request fails with a network error. */
  server?: ServerUrls;
  config?: Partial<AppConfig>;
  device?: Partial<DeviceState>;
  disk?: FakeDisk;
  clock?: Clock;
  /** Defaults to components that render nothing. */
  map?: MapComponents;
  /** Defaults to a wheel that renders nothing. */
  timePicker?: SystemTimePicker;
  fetch?: FetchFunction;
  getFileUri?(path: string): string;
  /** Used when `setNextPickedFile` was not called. Defaults to cancelling. */
  pickFile?: PickFile;
}

export interface FakeServices extends NotificationControls {
  services: Services;
  device: DeviceStore;
  disk: FakeDisk;
  records: DeviceRecords;
  subscribeToRecords(listener: () => void): Unsubscribe;
  setNextPickedFile(file: PickedFile): void;
  /** Ends the process: aborts its requests and timers. Its pending promises never settle. */
  kill(): void;
  /** Resolves after `kill` or an injected `kill` fault. */
  whenKilled: Promise<void>;
  /** Kills the process and returns a new one with the same disk, clock and device state. */
  restart(): FakeServices;
}

export function createFakeServices(
  options: FakeServicesOptions = {},
): FakeServices {
  const {disk = new FakeDisk(), clock = createScaledClock()} = options;
  const config = {...createFakeConfig(options.server), ...options.config};
  const device = createDeviceStore(options.device);
  const appProcess = new FakeProcess(disk, device, clock);
  const recorder = createRecorder();
  const sendRequest = createTransport(appProcess, options.fetch ?? fetch);
  const {notifier, controls} = createFakeNotifier(appProcess, recorder);
  const pickedFiles: PickedFile[] = [];
  const pickFile: PickFile = async () =>
    pickedFiles.shift() ?? options.pickFile?.() ?? {status: 'cancelled'};
  const getFileUri = options.getFileUri ?? (path => disk.getUri(path));

  const services: Services = {
    config,
    clock: createAppClock(appProcess),
    device: createFakeDevice(appProcess, recorder),
    files: createFakeFileSystem(appProcess, sendRequest, getFileUri),
    heading: createFakeSensor('heading', appProcess, recorder),
    http: createFakeHttp(sendRequest),
    keyValueStore: createFakeKeyValueStore(appProcess),
    lifecycle: createFakeLifecycle(appProcess),
    links: createFakeLinks(recorder),
    location: createFakeSensor('position', appProcess, recorder),
    map: options.map ?? HEADLESS_MAP,
    network: createFakeNetwork(appProcess),
    notifier,
    permissions: createFakePermissions(appProcess, recorder),
    sharing: createFakeSharing(recorder, pickFile),
    speech: createFakeSpeech(appProcess, recorder),
    tilePacks: createFakeTilePacks(appProcess, sendRequest, config.userAgent),
    timePicker: options.timePicker ?? HEADLESS_TIME_PICKER,
    translator: createFakeTranslator(appProcess, recorder),
  };

  return {
    ...controls,
    services,
    device,
    disk,
    records: recorder.records,
    subscribeToRecords: recorder.subscribe,
    setNextPickedFile: file => {
      pickedFiles.push(file);
    },
    kill: () => appProcess.kill(),
    whenKilled: appProcess.whenKilled,
    restart() {
      appProcess.kill();
      return createFakeServices({
        ...options,
        disk,
        clock,
        device: {...device.getState(), isForeground: true},
      });
    },
  };
}
