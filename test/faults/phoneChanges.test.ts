import {getExpectedViews, readViews} from './support/inspect';
import {TOWN, TOWN_PHOTO_COUNT} from './support/places';
import {countRequests, isSummary, isThumbnail} from './support/requests';
import {startApp, type App} from './support/startApp';

const MISSING_DATA = {
  state: 'failed',
  failure: {cause: 'dataMissing'},
  isUsableOffline: false,
};

/** Restarts in airplane mode and counts the photos that an Image could load. */
async function countPhotosOffline(app: App): Promise<number> {
  app.fake.device.setState({isAirplaneMode: true});
  const {storedPlaces, photos, fake} = await app.restart();
  const entries = await storedPlaces.queryBoundingBox(TOWN, 'en');
  const uris = await Promise.all(
    entries.map(entry => photos.loadThumbnail(entry)),
  );
  return uris.filter(uri => uri !== null && fake.disk.readUri(uri)).length;
}

test('every photo still shows after the data directory moves', async () => {
  const {app} = await startApp();
  await app.downloadRegion();

  app.fake.disk.moveDataDirectory();

  expect(await countPhotosOffline(app)).toBe(TOWN_PHOTO_COUNT);
});

test('every photo still shows after the OS clears the cache, also those that came from it', async () => {
  const {app} = await startApp();
  const area = {center: {lat: 48.1015, lon: 11.503}, radiusM: 1000};
  await app.onlinePlaces.loadArea(area, 'en', 'distance', {});
  for (const entry of app.onlinePlaces.queryBoundingBox(TOWN, 'en')) {
    await app.photos.loadThumbnail(entry);
  }
  expect((await app.photos.listPhotos('cache')).size).toBe(TOWN_PHOTO_COUNT);
  await app.downloadRegion();

  app.fake.disk.clearCache();

  expect(await countPhotosOffline(app)).toBe(TOWN_PHOTO_COUNT);
});

describe('the phone is restored from a backup without the downloads', () => {
  async function startRestoredApp() {
    const {app} = await startApp();
    await app.downloadRegion();
    app.fake.disk.dropDownloads();
    return app.restart();
  }

  test('the region is listed as failed, with nothing counted', async () => {
    expect((await startRestoredApp()).getRegion()).toMatchObject({
      ...MISSING_DATA,
      placeCount: 0,
      sizeBytes: 0,
    });
  });

  test('Retry downloads the region again', async () => {
    const app = await startRestoredApp();

    expect((await app.retryRegion()).state).toBe('ready');
    expect(await readViews(app)).toEqual(getExpectedViews());
  });
});

test('a region whose tile pack is gone fails, and Retry fetches no text', async () => {
  const {app, server} = await startApp();
  await app.downloadRegion();
  app.fake.disk.tables.packs.clear();
  const restartedApp = await app.restart();
  expect(restartedApp.getRegion()).toMatchObject(MISSING_DATA);
  server.clearRequests();

  expect((await restartedApp.retryRegion()).state).toBe('ready');
  expect(countRequests(server, isSummary)).toBe(0);
});

test('a region that lost one photo fails, and Retry fetches only that photo', async () => {
  const {app, server} = await startApp();
  await app.downloadRegion();
  app.fake.disk.removeTree(app.fake.disk.listFilePaths('downloads/photos')[0]);
  const restartedApp = await app.restart();
  expect(restartedApp.getRegion()).toMatchObject({
    ...MISSING_DATA,
    isUsableOffline: true,
  });
  server.clearRequests();

  await restartedApp.retryRegion();

  expect(countRequests(server, isThumbnail)).toBe(1);
});

test('cancelling a repair keeps what the region still has', async () => {
  const {app} = await startApp();
  const {id} = await app.downloadRegion();
  app.fake.disk.tables.packs.clear();
  app.fake.device.setState({isAirplaneMode: true});
  const restartedApp = await app.restart();
  await restartedApp.retryRegion();

  await restartedApp.regions.cancel(id);

  expect(restartedApp.getRegion()).toMatchObject(MISSING_DATA);
  expect(await readViews(restartedApp)).toEqual(getExpectedViews());
});
