import {waitFor} from '@testing-library/react-native';

import {createWorld} from './createWorld';
import type {Settings} from '../../app/domain/settings/settings';
import {initializeI18n} from '../../app/locales/i18n';
import {type Session, startSession} from '../../app/providers/startSession';
import {selectPicks, selectSyncStatus} from '../../app/redux/dailySlice';
import {updateSettings} from '../../app/redux/settingsSlice';
import {createScaledClock} from '../../dev/fakes/clock/createScaledClock';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import type {DeviceState} from '../../dev/fakes/deviceState';
import {FakeDisk} from '../../dev/fakes/disk/FakeDisk';
import {type DiskSeed, seedDisk} from '../../dev/fakes/seedDisk';
import {startFakeServer} from '../../dev/server/startFakeServer';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const WAIT_OPTIONS = {timeout: 20_000};
const START_MS = Date.parse('2027-01-11T09:00Z');

const cleanups: Array<() => unknown> = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

/** Runs the app without its screens, from 09:00 UTC on 11 January 2027, with the daily notification on. */
export async function startDailyPhone({
  settings,
  regions,
  device,
}: DiskSeed & {device?: Partial<DeviceState>} = {}) {
  initializeI18n(device?.localeTags ?? ['en-GB']);
  const server = await startFakeServer({dataset: createWorld()});
  cleanups.push(server.close);
  const clock = createScaledClock(1, START_MS);
  const options = {server, clock, disk: new FakeDisk()};
  await seedDisk(options, {
    settings: {notifyEnabled: true, ...settings},
    regions,
  });
  server.clearRequests();

  async function launchSession(fake: FakeServices): Promise<Session> {
    cleanups.push(fake.kill);
    return startSession(fake.services);
  }

  const fake = createFakeServices({
    ...options,
    device: {notificationsPermission: 'granted', timeZone: 'UTC', ...device},
  });
  const phone = {
    server,
    clock,
    fake,
    session: await launchSession(fake),
    getPicks: () => selectPicks(phone.session.store.getState()),
    getPendingInstants: () =>
      phone.fake
        .getPendingNotifications()
        .map(({timeMs}) => new Date(timeMs).toISOString().slice(0, 16)),
    async waitForSync(): Promise<void> {
      // A trigger starts its synchronization in a microtask.
      await new Promise(resolve => setTimeout(resolve, 0));
      await waitFor(
        () =>
          expect(selectSyncStatus(phone.session.store.getState())).not.toBe(
            'running',
          ),
        WAIT_OPTIONS,
      );
    },
    async changeSettings(changes: Partial<Settings>): Promise<void> {
      await phone.session.store.dispatch(updateSettings(changes));
      await phone.waitForSync();
    },
    async changeDevice(changes: Partial<DeviceState>): Promise<void> {
      phone.fake.device.setState({...changes, isForeground: false});
      phone.fake.device.setState({isForeground: true});
      await phone.waitForSync();
    },
    /** Kills the app, runs `whileClosed`, and starts the app again. */
    async restart(
      whileClosed?: (nextFake: FakeServices) => void,
    ): Promise<void> {
      phone.fake = phone.fake.restart();
      whileClosed?.(phone.fake);
      phone.session = await launchSession(phone.fake);
      await phone.waitForSync();
    },
  };
  await phone.waitForSync();
  return phone;
}
