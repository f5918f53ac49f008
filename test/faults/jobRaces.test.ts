import {
  getExpectedViews,
  listRegionFiles,
  readViews,
  recordRegion,
  removeRepeats,
} from './support/inspect';
import {EAST, TOWN, WEST} from './support/places';
import {
  countRequests,
  holdRequest,
  isSummary,
  isThumbnail,
  isTile,
} from './support/requests';
import {startApp} from './support/startApp';

const PHASE_REQUESTS = [
  ['map', isTile],
  ['summaries', isSummary],
  ['photos', isThumbnail],
] as const;

test.each(PHASE_REQUESTS)(
  'cancel in the %s phase leaves no file and no tile',
  async (_, isHeld) => {
    const {app, server} = await startApp();
    const requestIsHeld = holdRequest(server, isHeld, 1);
    const regionId = await app.queueRegion();
    await requestIsHeld;

    await app.regions.cancel(regionId);

    expect(app.getRegion()).toMatchObject({state: 'cancelled', sizeBytes: 0});
    expect(listRegionFiles(app)).toEqual([]);
    expect(app.fake.disk.tables.mapResources.getKeys()).toEqual([]);
    expect(await app.regions.getUsedBytes()).toBe(0);
  },
);

test.each(PHASE_REQUESTS)(
  'delete during the %s phase leaves no region, file or tile',
  async (_, isHeld) => {
    const {app, server} = await startApp();
    const requestIsHeld = holdRequest(server, isHeld, 1);
    const regionId = await app.queueRegion();
    await requestIsHeld;

    await app.regions.remove(regionId);
    await app.regions.waitUntilIdle();

    expect(app.regions.getRegions()).toEqual([]);
    expect(app.fake.disk.listFilePaths()).toEqual([
      'downloads/map-source.json',
      'downloads/map-source.json.previous',
    ]);
    expect(app.fake.disk.tables.mapResources.getKeys()).toEqual([]);
  },
);

test('a download right after cancelling the same area is complete', async () => {
  const {app, server} = await startApp();
  const photoIsHeld = holdRequest(server, isThumbnail, 3);
  const firstId = await app.queueRegion('First');
  await photoIsHeld;

  const cancellation = app.regions.cancel(firstId);
  const second = await app.downloadRegion('Second');
  await cancellation;

  expect(app.getRegion('First').state).toBe('cancelled');
  expect(second.state).toBe('ready');
  expect(await readViews(app)).toEqual(getExpectedViews());
});

test('Retry right after Cancel downloads the region again', async () => {
  const {app, server} = await startApp();
  const photoIsHeld = holdRequest(server, isThumbnail, 3);
  const regionId = await app.queueRegion();
  await photoIsHeld;
  await app.regions.cancel(regionId);

  expect((await app.retryRegion()).state).toBe('ready');
  expect(await readViews(app)).toEqual(getExpectedViews());
});

test('deleting a region while an overlapping one downloads leaves the download complete', async () => {
  const {app, server} = await startApp();
  const west = await app.downloadRegion('West', WEST);
  const summaryIsHeld = holdRequest(server, isSummary);
  await app.queueRegion('East', EAST);
  await summaryIsHeld;

  await app.regions.remove(west.id);
  await app.regions.waitUntilIdle();

  expect(await readViews(app)).toEqual(getExpectedViews(EAST));
});

test('cancelling a queued region does not disturb the running one', async () => {
  const {app, server} = await startApp();
  const history = recordRegion(app, 'West');
  const summaryIsHeld = holdRequest(server, isSummary);
  await app.queueRegion('West', WEST);
  const eastId = await app.queueRegion('East', EAST);
  await summaryIsHeld;

  await app.regions.cancel(eastId);
  await app.regions.waitUntilIdle();

  expect(removeRepeats(history.map(({state}) => state))).toEqual([
    'queued',
    'downloading',
    'ready',
  ]);
  expect(await readViews(app)).toEqual(getExpectedViews(WEST));
});

test('three queued regions finish in order after the app goes to the background and returns', async () => {
  const {app, server} = await startApp();
  const getStates = () => app.regions.getRegions().map(({state}) => state);
  const stateLists: string[] = [];
  const summaryIsHeld = holdRequest(server, isSummary);
  await app.queueRegion('West', WEST);
  await app.queueRegion('East', EAST);
  await app.queueRegion('Town', TOWN);
  await summaryIsHeld;
  app.regions.subscribe(() => stateLists.push(getStates().join(' ')));

  app.fake.device.setState({isForeground: false});
  await app.regions.waitUntilIdle();
  app.fake.device.setState({isForeground: true});
  await app.regions.waitUntilIdle();

  expect(removeRepeats(stateLists)).toEqual([
    'downloading queued queued',
    'ready queued queued',
    'ready downloading queued',
    'ready ready queued',
    'ready ready downloading',
    'ready ready ready',
  ]);
  expect(await readViews(app)).toEqual(getExpectedViews());
});

test('a rename during a download is kept', async () => {
  const {app} = await startApp();
  const regionId = await app.queueRegion();

  await app.regions.rename(regionId, 'Renamed');
  await app.regions.waitUntilIdle();

  expect((await app.restart()).getRegion('Renamed').state).toBe('ready');
});

test('nothing is requested or written after stop', async () => {
  const {app, server} = await startApp();
  const summaryIsHeld = holdRequest(server, isSummary);
  await app.queueRegion();
  await summaryIsHeld;

  await app.regions.stop();
  app.fake.disk.bytesWritten = 0;
  app.fake.device.setState({isCellular: true});
  app.fake.device.setState({isCellular: false});
  await app.regions.waitUntilIdle();

  expect(app.fake.disk.bytesWritten).toBe(0);
  expect(countRequests(server, isSummary)).toBe(1);
  expect(app.fake.records.isKeepAwakeEnabled).toBe(false);
});
