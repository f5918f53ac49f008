import type {FakeServices} from '../../dev/fakes/createFakeServices';
import type {FakeServer} from '../../dev/server/startFakeServer';
import {editTown} from './support/editTown';
import {getExpectedViews, getStoreSnapshot, readViews} from './support/inspect';
import {EAST, TOWN, WEST} from './support/places';
import {holdRequest, isThumbnail} from './support/requests';
import {launchApp, startApp, type App} from './support/startApp';
import {sweepCrashPoints} from './support/sweepCrashPoints';

// A sweep restarts the app hundreds of times.
jest.setTimeout(300_000);

interface Command {
  /** Resolves once the app has accepted the command. */
  send(app: App): Promise<unknown>;
  /** Whether a restarted app knows of the command. */
  isAccepted(app: App): boolean;
  /** Asserts on the restarted app while it is still offline. */
  checkOffline?(app: App): Promise<void>;
}

async function finishOnline(app: App): Promise<void> {
  app.fake.device.setState({isAirplaneMode: false});
  await app.regions.waitUntilIdle();
}

/**
 * Kills the app at every operation of `command`, starting from the disk of
 * `app`. After a restart the store must reach the state of a clean run. The
 * command is sent again only if the killed app had not accepted it.
 */
async function sweepCommand(
  app: App,
  server: FakeServer,
  {send, isAccepted, checkOffline}: Command,
): Promise<number> {
  app.fake.device.setState({isAirplaneMode: true});
  app.fake.kill();
  const disk = app.fake.disk.clone();
  const cleanApp = await app.restart();
  await send(cleanApp);
  await finishOnline(cleanApp);
  const expectedSnapshot = getStoreSnapshot(cleanApp);
  let wasAcknowledged = false;

  async function runCommand(fake: FakeServices, armCrash: () => void) {
    wasAcknowledged = false;
    const crashingApp = await launchApp(fake);
    armCrash();
    await send(crashingApp);
    wasAcknowledged = true;
    await finishOnline(crashingApp);
  }

  async function verifyRestart(fake: FakeServices) {
    fake.device.setState({isAirplaneMode: true});
    const restartedApp = await launchApp(fake);
    await checkOffline?.(restartedApp);
    if (!wasAcknowledged && !isAccepted(restartedApp)) {
      await send(restartedApp);
    }
    await finishOnline(restartedApp);
    expect(getStoreSnapshot(restartedApp)).toEqual(expectedSnapshot);
  }

  return sweepCrashPoints({
    server,
    disk,
    device: {isAirplaneMode: true},
    run: runCommand,
    verify: verifyRestart,
  });
}

async function expectWholeWest(app: App): Promise<void> {
  expect(app.getRegion('West').state).toBe('ready');
  const expectedViews = getExpectedViews(WEST);
  expect(await readViews(app, WEST)).toEqual(expectedViews);
}

test('a download that is killed at any point resumes to the store of a clean run', async () => {
  const {app, server} = await startApp();

  const crashPointCount = await sweepCommand(app, server, {
    send: ({queueRegion}) => queueRegion(),
    isAccepted: ({regions}) => regions.getRegions().length === 1,
  });

  expect(crashPointCount).toBeGreaterThan(100);
});

test('an update that is killed at any point leaves the region whole and then finishes', async () => {
  const {app, server} = await startApp();
  await app.downloadRegion('Town', TOWN);
  editTown(server);

  const crashPointCount = await sweepCommand(app, server, {
    send: ({regions, getRegion}) => regions.update(getRegion().id, 'en'),
    isAccepted: ({getRegion}) => getRegion().job !== null,
    async checkOffline(restartedApp) {
      const views = await readViews(restartedApp);
      expect(restartedApp.getRegion().isUsableOffline).toBe(true);
      expect(views).toHaveLength(getExpectedViews().length);
      expect(views.filter(({summary}) => !summary)).toEqual([]);
      expect(views.filter(({hasPhoto}) => hasPhoto).length).toBeGreaterThan(7);
    },
  });

  expect(crashPointCount).toBeGreaterThan(100);
});

test('a cancel that is killed at any point frees its data and keeps an overlapping region', async () => {
  const {app, server} = await startApp();
  await app.downloadRegion('West', WEST);
  const photoIsHeld = holdRequest(server, isThumbnail, 1);
  await app.queueRegion('East', EAST);
  await photoIsHeld;

  const crashPointCount = await sweepCommand(app, server, {
    send: ({regions, getRegion}) => regions.cancel(getRegion('East').id),
    isAccepted: ({getRegion}) => getRegion('East').state === 'cancelled',
    checkOffline: expectWholeWest,
  });

  expect(crashPointCount).toBeGreaterThan(30);
});

test('a delete that is killed at any point frees its data and keeps an overlapping region', async () => {
  const {app, server} = await startApp();
  await app.downloadRegion('West', WEST);
  const {id} = await app.downloadRegion('East', EAST);

  const crashPointCount = await sweepCommand(app, server, {
    send: ({regions}) => regions.remove(id),
    isAccepted: ({regions}) => regions.getRegions().length === 1,
    checkOffline: expectWholeWest,
  });

  expect(crashPointCount).toBeGreaterThan(30);
});

test('a repair that is killed at any point restores the region', async () => {
  const {app, server} = await startApp();
  await app.downloadRegion();
  app.fake.disk.dropDownloads();

  const crashPointCount = await sweepCommand(app, server, {
    send: ({regions, getRegion}) => regions.retry(getRegion().id),
    isAccepted: ({getRegion}) => getRegion().job !== null,
  });

  expect(crashPointCount).toBeGreaterThan(100);
});
