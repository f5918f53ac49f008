import {createRuntime} from '../../../app/services/createRuntime';
import {createScaledClock} from '../../fakes/clock/createScaledClock';
import {
  createFakeServices,
  type FakeServicesOptions,
} from '../../fakes/createFakeServices';
import type {DeviceState} from '../../fakes/deviceState';
import {FakeDisk} from '../../fakes/disk/FakeDisk';
import {seedDisk} from '../../fakes/seedDisk';
import type {PreviewBridge} from '../bridge';
import type {LaunchOptions} from '../launchOptions';
import {BROWSER_MAP} from '../map/browserMap';
import {connectMapResources} from '../map/mapResources';
import {getVisibleMap} from '../map/mapRegistry';
import {fetchServerState} from '../serverControl';
import {
  createBlobUriSource,
  createBrowserFetch,
  pickBrowserFile,
} from './browserAdapters';
import {BrowserTimeWheel} from './BrowserTimeWheel';
import {persistDisk} from './diskPersistence';
import {setFontScale} from './fontScale';

// A browser opens 6 connections per host. With 5 stalled, the map and the panel still have one.
const BROWSER_RATE_LIMITS = {
  api: {maxConcurrency: 3, minIntervalMs: 0},
  apiDownload: {maxConcurrency: 2, minIntervalMs: 0},
  media: {maxConcurrency: 2, minIntervalMs: 0},
};

/** What survives a page load besides the disk's tables. */
interface SavedPhone {
  device: Partial<DeviceState>;
  clockOffsetMs: number;
  freeBytes?: number;
  tappedNotificationId?: string;
}

/** Restores the simulated phone, or sets it up on the first launch. */
export async function startPhone({
  serverUrl,
  config,
  firstLaunch = {},
}: LaunchOptions): Promise<PreviewBridge> {
  const server = await fetchServerState(serverUrl);
  const storageName = `wayside-${server.dataset.name}`;
  const savedText = localStorage.getItem(storageName);
  const saved: SavedPhone = savedText
    ? JSON.parse(savedText)
    : {
        device: {position: server.dataset.startPosition, ...firstLaunch.device},
        clockOffsetMs: (firstLaunch.timeMs ?? Date.now()) - Date.now(),
        freeBytes: firstLaunch.freeBytes,
      };
  const disk = new FakeDisk();
  const persistence = await persistDisk(disk, storageName);
  const clock = createScaledClock(1, Date.now() + saved.clockOffsetMs);
  const options: FakeServicesOptions = {
    server,
    config: {rateLimits: BROWSER_RATE_LIMITS, ...config},
    disk,
    clock,
    map: BROWSER_MAP,
    timePicker: {presentation: 'inline', Wheel: BrowserTimeWheel},
    fetch: createBrowserFetch(serverUrl),
    getFileUri: createBlobUriSource(disk),
    pickFile: pickBrowserFile,
  };
  if (!savedText) {
    await seedDisk(options, firstLaunch);
  }
  if (saved.freeBytes !== undefined) {
    disk.setFreeBytes(saved.freeBytes);
  }
  const fake = createFakeServices({
    ...options,
    device: {...saved.device, isForeground: true},
  });
  connectMapResources(fake);
  if (saved.tappedNotificationId) {
    fake.tapNotification(saved.tappedNotificationId);
  }

  let tappedNotificationId: string | undefined;
  function savePhone(): void {
    const phone: SavedPhone = {
      device: fake.device.getState(),
      clockOffsetMs: clock.getTimeMs() - Date.now(),
      freeBytes: disk.getFreeBytes(),
      tappedNotificationId,
    };
    localStorage.setItem(storageName, JSON.stringify(phone));
  }
  savePhone();
  addEventListener('pagehide', savePhone);

  return {
    fake,
    clock,
    getVisibleMap,
    setFontScale,
    async stopApp(notificationId) {
      tappedNotificationId = notificationId;
      fake.kill();
      await persistence.saveChanges();
    },
    seedDisk: seed => seedDisk(options, seed),
    createRuntime: () => createRuntime(createFakeServices(options).services),
    async eraseData() {
      fake.kill();
      removeEventListener('pagehide', savePhone);
      localStorage.removeItem(storageName);
      await persistence.eraseAll();
    },
  };
}
