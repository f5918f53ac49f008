import type {Page} from '@playwright/test';

import type {AppConfig} from '../../app/config/types';
import type {BoundingBox} from '../../app/domain/geo/types';
import type {Runtime} from '../../app/services/createRuntime';
import type {PickedFile} from '../../app/services/platform/integrations';
import type {DeviceRecords} from '../../dev/fakes/createRecorder';
import type {DeviceState} from '../../dev/fakes/deviceState';
import type {StoredNotification} from '../../dev/fakes/disk/tables';
import type {} from '../../dev/preview/bridge';
import type {LaunchOptions} from '../../dev/preview/launchOptions';
import type {FakeServer} from '../../dev/server/startFakeServer';
import {MapDriver} from './MapDriver';

const LAUNCH_TIMEOUT_MS = 120_000;

type AppOptions = LaunchOptions['firstLaunch'] & {
  /** Default: true. If false, no settings are stored and no permission is granted. */
  isOnboarded?: boolean;
  config?: Partial<AppConfig>;
  colorScheme?: 'light' | 'dark';
  /** Default: `reduce`, which skips animations. */
  reducedMotion?: 'reduce' | 'no-preference';
};

/** Operates the phone around the app. Tests operate the app itself through `page`. */
export class AppDriver {
  readonly page: Page;
  readonly server: FakeServer;
  readonly map: MapDriver;

  constructor(page: Page, server: FakeServer) {
    this.page = page;
    this.server = server;
    this.map = new MapDriver(page);
  }

  /** Starts the app for the first time, at the dataset's start position by default. */
  async launch(options: AppOptions = {}): Promise<void> {
    const {
      isOnboarded = true,
      config,
      colorScheme,
      reducedMotion = 'reduce',
      ...firstLaunch
    } = options;
    const launchOptions: LaunchOptions = {
      serverUrl: this.server.url,
      config,
      firstLaunch: {
        settings: isOnboarded ? {} : undefined,
        ...firstLaunch,
        device: {
          locationPermission: isOnboarded ? 'granted' : 'requestable',
          ...firstLaunch.device,
        },
      },
    };
    const query = new URLSearchParams({launch: JSON.stringify(launchOptions)});
    await this.page.emulateMedia({colorScheme, reducedMotion});
    await this.page.goto(`${process.env.PREVIEW_URL}app.html?${query}`);
    await this.waitForLaunch();
  }

  /** Kills the app and starts it again, by a tap on `tappedNotificationId` if given. */
  async restart(tappedNotificationId?: string): Promise<void> {
    await this.stop(tappedNotificationId);
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Kills the app. The phone's clock, disk and notifications stay available until `restart`. */
  async stop(tappedNotificationId?: string): Promise<void> {
    await this.page.evaluate(
      id => window.wayside.stopApp(id),
      tappedNotificationId,
    );
  }

  /** Stores a region without the UI, then restarts. The `regions` launch option is quicker. */
  async downloadRegion(bbox: BoundingBox, name: string): Promise<void> {
    await this.stop();
    await this.page.evaluate(
      region => window.wayside.seedDisk({regions: [region]}),
      {bbox, name},
    );
    await this.restart();
  }

  /** Stops the app, runs `prepare` in the page on an unstarted runtime, then restarts. */
  async prepareData<Argument>(
    prepare: (runtime: Runtime, argument: Argument) => Promise<unknown>,
    argument?: Argument,
  ): Promise<void> {
    await this.stop();
    const runtime = await this.page.evaluateHandle(() =>
      window.wayside.createRuntime(),
    );
    await runtime.evaluate(prepare as never, argument);
    await this.restart();
  }

  async setDevice(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(
      state => window.wayside.fake.device.setState(state),
      changes,
    );
  }

  async setFontScale(fontScale: number): Promise<void> {
    await this.page.evaluate(
      scale => window.wayside.setFontScale(scale),
      fontScale,
    );
  }

  async setFreeBytes(freeBytes: number): Promise<void> {
    await this.page.evaluate(
      bytes => window.wayside.fake.disk.setFreeBytes(bytes),
      freeBytes,
    );
  }

  async setNextPickedFile(pickedFile: PickedFile): Promise<void> {
    await this.page.evaluate(
      file => window.wayside.fake.setNextPickedFile(file),
      pickedFile,
    );
  }

  /** Returns what the app asked the phone to do since its last start. */
  getRecords(): Promise<DeviceRecords> {
    return this.page.evaluate(() => window.wayside.fake.records);
  }

  getUsedBytes(): Promise<number> {
    return this.page.evaluate(() => window.wayside.fake.disk.getUsedBytes());
  }

  listFilePaths(directory?: string): Promise<string[]> {
    return this.page.evaluate(
      path => window.wayside.fake.disk.listFilePaths(path),
      directory,
    );
  }

  getTimeMs(): Promise<number> {
    return this.page.evaluate(() => window.wayside.clock.getTimeMs());
  }

  /** Moves `services.clock` ahead, which fires its due timers and notifications. */
  async skipTime(durationMs: number): Promise<void> {
    await this.page.evaluate(
      duration => window.wayside.clock.skipTime(duration),
      durationMs,
    );
  }

  getPendingNotifications(): Promise<StoredNotification[]> {
    return this.page.evaluate(() =>
      window.wayside.fake.getPendingNotifications(),
    );
  }

  getDeliveredNotifications(): Promise<StoredNotification[]> {
    return this.page.evaluate(() =>
      window.wayside.fake.getDeliveredNotifications(),
    );
  }

  async tapNotification(notificationId: string): Promise<void> {
    await this.page.evaluate(
      id => window.wayside.fake.tapNotification(id),
      notificationId,
    );
  }

  private async waitForLaunch(): Promise<void> {
    const pageError = new Promise<never>((_, reject) =>
      this.page.once('pageerror', reject),
    );
    await Promise.race([
      pageError,
      this.page.waitForFunction(
        () => window.wayside?.fake.records.isSplashScreenHidden,
        undefined,
        {polling: 100, timeout: LAUNCH_TIMEOUT_MS},
      ),
    ]);
  }
}
