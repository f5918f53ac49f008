import {
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import App from '../App';
import type {AppConfig} from '../app/config/types';
import {
  createScaledClock,
  type ScaledClock,
} from '../dev/fakes/clock/createScaledClock';
import {
  createFakeServices,
  type FakeServices,
} from '../dev/fakes/createFakeServices';
import type {DeviceState} from '../dev/fakes/deviceState';
import {FakeDisk} from '../dev/fakes/disk/FakeDisk';
import {seedDisk, type DiskSeed} from '../dev/fakes/seedDisk';
import {
  startFakeServer,
  type Dataset,
  type FakeServer,
} from '../dev/server/startFakeServer';
import {createFakeMap, type FakeMap} from './support/createFakeMap';

export interface RenderAppOptions extends DiskSeed {
  /** Default: true. If false, no settings are stored and no permission is granted. */
  isOnboarded?: boolean;
  /** By default the phone is at the dataset's start position. */
  device?: Partial<DeviceState>;
  /** Default: the sample dataset. */
  dataset?: Dataset;
  /** Used instead of a new server; the caller closes it. */
  server?: FakeServer;
  /** Keeps its stored settings unless `settings` is given. */
  disk?: FakeDisk;
  config?: Partial<AppConfig>;
  timeMs?: number;
  /** Runs after seeding and before the app mounts. */
  prepare?(context: {fake: FakeServices; server: FakeServer}): unknown;
}

/** `restart` replaces the members that belong to a launch, such as `device` and `records`. */
export interface RenderedApp extends Omit<FakeServices, 'restart'> {
  server: FakeServer;
  clock: ScaledClock;
  map: FakeMap;
  /** Kills the app and mounts it on the same disk; `prepare` runs in between. */
  restart(prepare?: (fake: FakeServices) => unknown): Promise<void>;
}

const cleanups: Array<() => unknown> = [];

configure({asyncUtilTimeout: 20_000});

// The app updates whenever real I/O completes, which `act` cannot enclose.
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

async function mountApp(fake: FakeServices): Promise<void> {
  cleanups.push(fake.kill);
  render(<App services={fake.services} />);
  await waitFor(() => expect(fake.records.isSplashScreenHidden).toBe(true));
}

/** Mounts the real app on fakes and a fake server, and resolves once the splash screen is hidden. */
export async function renderApp(
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  const {isOnboarded = true, disk = new FakeDisk(), config, regions} = options;
  const server =
    options.server ?? (await startFakeServer({dataset: options.dataset}));
  if (!options.server) {
    cleanups.push(server.close);
  }
  const clock = createScaledClock(1, options.timeMs);
  const map = createFakeMap();
  const servicesOptions = {server, config, disk, clock, map: map.components};
  const defaultSettings = isOnboarded && !options.disk ? {} : undefined;
  await seedDisk(servicesOptions, {
    settings: options.settings ?? defaultSettings,
    regions,
  });
  server.clearRequests();

  let fake = createFakeServices({
    ...servicesOptions,
    device: {
      position: server.dataset.startPosition,
      locationPermission: isOnboarded ? 'granted' : 'requestable',
      ...options.device,
    },
  });
  await options.prepare?.({fake, server});
  await mountApp(fake);

  const app: RenderedApp = {...fake, server, clock, map, restart: restartApp};
  async function restartApp(
    prepare?: (fake: FakeServices) => unknown,
  ): Promise<void> {
    fake = fake.restart();
    screen.unmount();
    await prepare?.(fake);
    await mountApp(fake);
    Object.assign(app, fake, {restart: restartApp});
  }
  return app;
}
