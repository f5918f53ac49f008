import {RESERVED_BYTES} from '../../app/domain/region/limits';
import type {FakeServer} from '../../dev/server/startFakeServer';
import {editTown} from './support/editTown';
import {getExpectedViews, listRegionFiles, readViews} from './support/inspect';
import {EAST, TOWN, WEST} from './support/places';
import {
  isSummary,
  isThumbnail,
  isTile,
  type RequestMatcher,
} from './support/requests';
import {startApp, type App} from './support/startApp';

const AMPLE_BYTES = 1e9;
const SPACE_FAILURE = {cause: 'notEnoughSpace', neededBytes: RESERVED_BYTES};

/** Another app takes all free space when the first matching request arrives. */
function fillDiskAt(app: App, server: FakeServer, isMatch: RequestMatcher) {
  server.setInterceptor(request => {
    if (isMatch(request)) {
      app.fake.disk.setFreeBytes(0);
      server.setInterceptor(undefined);
    }
  });
}

describe.each([
  ['map', isTile],
  ['summaries', isSummary],
  ['photos', isThumbnail],
])('the disk fills in the %s phase of a download', (_, isMatch) => {
  async function startFullDisk() {
    const {app, server} = await startApp();
    await app.downloadRegion('West', WEST);
    fillDiskAt(app, server, isMatch);
    // Wider than the town, so that it needs tiles of its own.
    await app.downloadRegion('East', [EAST[0], EAST[1], 11.56, EAST[3]]);
    return app;
  }

  test('the region says so, and the older region stays usable', async () => {
    const app = await startFullDisk();

    expect(app.getRegion('East')).toMatchObject({
      state: 'failed',
      failure: SPACE_FAILURE,
    });
    const restartedApp = await app.restart();
    expect(restartedApp.getRegion('West').state).toBe('ready');
    expect(await readViews(restartedApp, WEST)).toEqual(getExpectedViews(WEST));
  });

  test('Retry finishes it once there is space', async () => {
    const app = await startFullDisk();
    app.fake.disk.setFreeBytes(AMPLE_BYTES);

    await app.retryRegion('East');

    expect(await readViews(app)).toEqual(getExpectedViews());
  });

  test('Cancel works without free space', async () => {
    const app = await startFullDisk();

    await app.regions.cancel(app.getRegion('East').id);

    expect(app.getRegion('East').state).toBe('cancelled');
    expect(await readViews(app)).toEqual(getExpectedViews(WEST));
  });
});

test.each([
  ['summaries', isSummary],
  ['photos', isThumbnail],
])(
  'the disk fills in the %s phase of an update: the region says so and keeps its old data',
  async (_, isMatch) => {
    const {app, server} = await startApp();
    await app.downloadRegion();
    editTown(server);
    fillDiskAt(app, server, isMatch);

    const region = await app.updateRegion();

    expect(region).toMatchObject({state: 'ready', failure: SPACE_FAILURE});
    expect(await readViews(await app.restart())).toEqual(getExpectedViews());
  },
);

test('a failed write is attributed to the disk even if the free space is unknown', async () => {
  const {app, server} = await startApp();
  jest.spyOn(app.services.device, 'getFreeBytes').mockResolvedValue(null);
  fillDiskAt(app, server, isSummary);

  expect((await app.downloadRegion()).failure).toEqual(SPACE_FAILURE);
});

test('a download stops before it uses the reserved space', async () => {
  const {app} = await startApp();
  app.fake.disk.setFreeBytes(RESERVED_BYTES + 1000);

  expect((await app.downloadRegion()).failure).toEqual(SPACE_FAILURE);
  expect(app.fake.disk.getFreeBytes()).toBeGreaterThan(0);
});

test('a download that cannot fit is refused with the space that it needs', async () => {
  const {app, server} = await startApp();
  app.fake.disk.setFreeBytes(50e6);

  await expect(
    app.regions.download({
      name: 'Town',
      bbox: TOWN,
      lang: 'en',
      allowsCellular: false,
      estimatedBytes: 80e6,
    }),
  ).rejects.toMatchObject({
    refusal: {cause: 'notEnoughSpace', neededBytes: 80e6 + RESERVED_BYTES},
  });
  expect(app.regions.getRegions()).toEqual([]);
  expect(server.requests).toEqual([]);
});

test('Delete works without free space', async () => {
  const {app} = await startApp();
  const {id} = await app.downloadRegion();
  app.fake.disk.setFreeBytes(0);

  await app.regions.remove(id);

  expect(listRegionFiles(app)).toEqual([]);
});
