import {
  getExpectedViews,
  listRegionFiles,
  readViews,
  recordRegion,
  removeRepeats,
} from '../../../test/faults/support/inspect';
import {
  EAST,
  generatePlaces,
  TOWN,
  TOWN_PHOTO_COUNT,
  TOWN_PLACES,
  WEST,
} from '../../../test/faults/support/places';
import {
  countRequests,
  holdRequest,
  isPhotoOf,
  isSummary,
  isThumbnail,
} from '../../../test/faults/support/requests';
import {startApp} from '../../../test/faults/support/startApp';

function createRateLimits(minIntervalMs: number) {
  const limit = {maxConcurrency: 1, minIntervalMs};
  return {rateLimits: {api: limit, apiDownload: limit, media: limit}};
}

test('a download passes through its states and phases in order', async () => {
  const {app} = await startApp();
  const history = recordRegion(app);

  await app.downloadRegion();

  expect(
    removeRepeats(history.map(({state, job}) => `${state} ${job?.phase}`)),
  ).toEqual([
    'queued map',
    'downloading map',
    'downloading places',
    'downloading summaries',
    'downloading credits',
    'downloading photos',
    'ready undefined',
  ]);
});

test('the size of a region is within 5% of the space that it uses', async () => {
  const {app} = await startApp();

  const {sizeBytes} = await app.downloadRegion();

  expect(sizeBytes / (await app.regions.getUsedBytes())).toBeCloseTo(1, 1);
});

test('photos are requested most notable first', async () => {
  const {app, server} = await startApp([...TOWN_PLACES].reverse(), {
    config: createRateLimits(0),
  });

  await app.downloadRegion();

  const placeIndexes = server.requests
    .filter(isThumbnail)
    .map(request =>
      TOWN_PLACES.findIndex(({pageId}) => isPhotoOf(pageId)(request)),
    );
  expect(placeIndexes).toEqual([0, 3, 6, 9, 12, 15, 18, 21]);
});

test('the time left follows the measured rate', async () => {
  const {app} = await startApp(undefined, {config: createRateLimits(2000)});
  const history = recordRegion(app);

  await app.downloadRegion();

  const job = history.findLast(region => region.job?.phase === 'photos')?.job;
  expect(job).toMatchObject({completedCount: 7, totalCount: 8});
  expect(job?.timeLeftMs).toBeGreaterThan(1500);
  expect(job?.timeLeftMs).toBeLessThanOrEqual(2000);
});

test('subscribers hear of progress in steps, not once per photo', async () => {
  const places = generatePlaces(200).map(place => ({...place, photo: true}));
  const {app} = await startApp(places);
  const history = recordRegion(app);

  await app.downloadRegion();

  expect(history.length).toBeLessThan(100);
});

describe('in the photo phase', () => {
  async function startPhotoPhase() {
    const {app, server} = await startApp(undefined, {
      config: createRateLimits(0),
    });
    const photoIsHeld = holdRequest(server, isThumbnail, 2);
    const regionId = await app.queueRegion();
    await photoIsHeld;
    return {app, regionId};
  }

  test('every summary is already usable offline', async () => {
    const {app} = await startPhotoPhase();

    expect(app.getRegion().isUsableOffline).toBe(true);
    expect((await readViews(app)).map(({summary}) => summary)).toEqual(
      getExpectedViews().map(({summary}) => summary),
    );
  });

  test('the screen is kept awake', async () => {
    const {app} = await startPhotoPhase();

    expect(app.fake.records.isKeepAwakeEnabled).toBe(true);
  });

  test('skipping the remaining photos finishes the region, even offline', async () => {
    const {app, regionId} = await startPhotoPhase();
    app.fake.device.setState({isAirplaneMode: true});

    await app.regions.skipRemainingPhotos(regionId);
    await app.regions.waitUntilIdle();

    expect((await app.restart()).getRegion()).toMatchObject({
      state: 'ready',
      missingPhotoCount: TOWN_PHOTO_COUNT - 2,
    });
  });
});

test.each([
  [{name: ' '}, 'nameEmpty'],
  [{bbox: [0, 0, 1, 1] as const}, 'areaTooLarge'],
])('a request with %j is refused', async (fields, cause) => {
  const {app} = await startApp();
  const request = {name: 'Town', bbox: TOWN, lang: 'en', allowsCellular: false};

  await expect(
    app.regions.download({...request, ...fields}),
  ).rejects.toMatchObject({refusal: {cause}});
  expect(app.fake.disk.listFilePaths()).toEqual([]);
});

describe('overlapping regions', () => {
  async function startOverlap() {
    const {app, server} = await startApp();
    const west = await app.downloadRegion('West', WEST);
    const east = await app.downloadRegion('East', EAST);
    return {app, server, west, east};
  }

  test('fetch a shared place and its photo once', async () => {
    const {server} = await startOverlap();

    const fetchedIds = server.requests
      .filter(isSummary)
      .flatMap(({params}) => params.pageids.split('|'));
    expect(fetchedIds).toHaveLength(TOWN_PLACES.length);
    expect(countRequests(server, isThumbnail)).toBe(TOWN_PHOTO_COUNT);
  });

  test('keep their shared places when one is deleted', async () => {
    const {app, west} = await startOverlap();

    await app.regions.remove(west.id);

    expect(await readViews(app)).toEqual(getExpectedViews(EAST));
  });

  test('free the places and photos that only the deleted one had', async () => {
    const {app, west} = await startOverlap();

    await app.regions.remove(west.id);

    const westOnly = {lang: 'en', pageId: TOWN_PLACES[0].pageId};
    expect(await app.storedPlaces.getPlace(westOnly)).toBeNull();
    expect((await app.photos.listPhotos('downloads')).size).toBe(
      getExpectedViews(EAST).filter(({hasPhoto}) => hasPhoto).length,
    );
  });

  test('leave no file when both are deleted', async () => {
    const {app, west, east} = await startOverlap();

    await Promise.all([west, east].map(({id}) => app.regions.remove(id)));

    expect(listRegionFiles(app)).toEqual([]);
  });
});
