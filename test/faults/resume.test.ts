import {getExpectedViews, readViews, recordRegion} from './support/inspect';
import {EAST, TOWN_PHOTO_COUNT, WEST} from './support/places';
import {
  countRequests,
  holdRequest,
  injectFault,
  isApi,
  isSearch,
  isSummary,
  isThumbnail,
  isTile,
} from './support/requests';
import {startApp} from './support/startApp';

/** Starts a download and holds it at the second of its two summary requests. */
async function startHeldDownload() {
  const {app, server} = await startApp();
  const summaryIsHeld = holdRequest(server, isSummary, 1);
  const regionId = await app.queueRegion();
  await summaryIsHeld;
  server.clearRequests();
  return {app, server, regionId};
}

test('a restart repeats only the request that was in flight', async () => {
  const {app, server} = await startHeldDownload();

  const restartedApp = await app.restart();

  expect(await readViews(restartedApp)).toEqual(getExpectedViews());
  expect(countRequests(server, isSummary)).toBe(1);
  expect(countRequests(server, isSearch)).toBe(0);
  expect(countRequests(server, isTile)).toBe(0);
});

test('a restart in the photo phase requests no text and no stored photo', async () => {
  const {app, server} = await startApp();
  const photoIsHeld = holdRequest(server, isThumbnail, 6);
  await app.queueRegion();
  await photoIsHeld;
  app.fake.device.setState({isAirplaneMode: true});
  const restartedApp = await app.restart();
  const storedCount = (await restartedApp.photos.listPhotos('downloads')).size;
  let requestCount = 0;
  app.fake.disk.injectFault = ({name}) => {
    requestCount += name === 'request' ? 1 : 0;
  };

  restartedApp.fake.device.setState({isAirplaneMode: false});
  await restartedApp.regions.waitUntilIdle();

  expect(storedCount).toBeGreaterThan(0);
  expect(requestCount).toBe(TOWN_PHOTO_COUNT - storedCount);
});

test('progress does not fall across a restart', async () => {
  const {app} = await startHeldDownload();
  const {progress} = app.getRegion();
  app.fake.device.setState({isAirplaneMode: true});
  const restartedApp = await app.restart();
  const history = recordRegion(restartedApp);

  restartedApp.fake.device.setState({isAirplaneMode: false});
  await restartedApp.regions.waitUntilIdle();

  const values = [progress, ...history.map(region => region.progress)];
  expect(values).toEqual([...values].sort((a, b) => a - b));
});

test('a lost connection suspends the job, and reconnecting resumes it', async () => {
  const {app, server} = await startHeldDownload();

  app.fake.device.setState({isAirplaneMode: true});
  await app.regions.waitUntilIdle();
  expect(app.getRegion()).toMatchObject({
    state: 'downloading',
    waitingFor: 'connection',
  });
  expect(app.fake.records.isKeepAwakeEnabled).toBe(false);

  app.fake.device.setState({isAirplaneMode: false});
  await app.regions.waitUntilIdle();
  expect(app.getRegion()).toMatchObject({state: 'ready', waitingFor: null});
  expect(countRequests(server, isSummary)).toBe(1);
});

test('moving from Wi-Fi to cellular sends nothing until the user consents', async () => {
  const {app, server, regionId} = await startHeldDownload();

  app.fake.device.setState({isCellular: true});
  await app.regions.waitUntilIdle();
  expect(app.getRegion().waitingFor).toBe('cellularConsent');
  expect(server.requests).toEqual([]);

  await app.regions.allowCellular(regionId);
  await app.regions.waitUntilIdle();
  expect(app.getRegion().state).toBe('ready');
});

test('moving to cellular pauses the tile pack', async () => {
  const {app, server} = await startApp();
  const tileIsHeld = holdRequest(server, isTile, 1);
  await app.queueRegion();
  await tileIsHeld;

  app.fake.device.setState({isCellular: true});
  await app.regions.waitUntilIdle();

  const packId = app.getRegion().tilePackId ?? '';
  const status = await app.services.tilePacks.getStatus(packId);
  expect(status?.state).toBe('inactive');
});

test('a region with cellular consent overtakes one without it', async () => {
  const {app} = await startApp(undefined, {device: {isCellular: true}});
  await app.queueRegion('West', WEST);

  await app.regions.allowCellular(await app.queueRegion('East', EAST));
  await app.regions.waitUntilIdle();

  expect(app.getRegion('East').state).toBe('ready');
  expect(app.getRegion('West')).toMatchObject({
    state: 'queued',
    waitingFor: 'cellularConsent',
  });
});

test('a job that failed for its connection restarts on return to the foreground', async () => {
  const {app, server} = await startApp();
  injectFault(server, isApi, {type: 'connectionReset'});
  expect((await app.downloadRegion()).failure).toEqual({cause: 'connection'});
  server.setInterceptor(undefined);

  app.fake.device.setState({isForeground: false});
  app.fake.device.setState({isForeground: true});
  await app.regions.waitUntilIdle();

  expect(app.getRegion().state).toBe('ready');
});

test('Retry continues a failed region from what it has fetched', async () => {
  const {app, server} = await startApp();
  let summaryCount = 0;
  injectFault(server, request => isSummary(request) && ++summaryCount > 1, {
    type: 'status',
    status: 503,
  });
  expect((await app.downloadRegion()).state).toBe('failed');
  server.setInterceptor(undefined);
  server.clearRequests();

  const restartedApp = await app.restart();
  await restartedApp.retryRegion();

  expect(await readViews(restartedApp)).toEqual(getExpectedViews());
  expect(countRequests(server, isSummary)).toBe(1);
});
