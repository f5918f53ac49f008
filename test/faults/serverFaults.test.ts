import {REQUEST_TIMEOUT_MS} from '../../app/services/api/request/runWithTimeout';
import type {Fault} from '../../dev/server/startFakeServer';
import {getExpectedViews, readViews} from './support/inspect';
import {generatePlaces, TOWN_PHOTO_COUNT, TOWN_PLACES} from './support/places';
import {
  holdRequest,
  injectFault,
  isApi,
  isCredit,
  isPhotoOf,
  isSearch,
  isSummary,
  isThumbnail,
} from './support/requests';
import {startApp} from './support/startApp';

const FAULTS: Array<[name: string, fault: Fault, cause: string]> = [
  ['429', {type: 'status', status: 429, retryAfterSeconds: 11}, 'wikipedia'],
  ['503', {type: 'status', status: 503}, 'wikipedia'],
  ['maxlag', {type: 'maxlag'}, 'wikipedia'],
  [
    'an error inside HTTP 200',
    {type: 'apiError', code: 'cirrussearch-too-busy-error'},
    'wikipedia',
  ],
  ["a captive portal's HTML", {type: 'captivePortal'}, 'connection'],
  ['a truncated body', {type: 'truncatedBody'}, 'connection'],
];

describe.each(FAULTS)('%s', (_, fault, cause) => {
  test.each([
    ['search', isSearch],
    ['summary', isSummary],
    ['credit', isCredit],
  ])('in two %s replies loses nothing', async (__, isMatch) => {
    const {app, server} = await startApp();
    injectFault(server, isMatch, fault, 2);

    await app.downloadRegion();

    expect(await readViews(app)).toEqual(getExpectedViews());
  });

  test(`in every API reply fails the region with the cause ${cause}`, async () => {
    const {app, server} = await startApp();
    injectFault(server, isApi, fault);

    expect(await app.downloadRegion()).toMatchObject({
      state: 'failed',
      failure: {cause},
    });
  });
});

test('a 429 is not retried before its Retry-After', async () => {
  const {app, server, clock} = await startApp();
  const requestTimesMs: number[] = [];
  server.setInterceptor(request =>
    isSearch(request) && requestTimesMs.push(clock.getTimeMs()) === 1
      ? {type: 'status', status: 429, retryAfterSeconds: 60}
      : undefined,
  );

  await app.downloadRegion();

  expect(requestTimesMs[1] - requestTimesMs[0]).toBeGreaterThanOrEqual(60_000);
});

test('a partial-result warning repeats the search', async () => {
  const {app, server} = await startApp();
  injectFault(server, isSearch, {type: 'partialResult', resultCount: 5}, 1);

  await app.downloadRegion();

  expect(await readViews(app)).toEqual(getExpectedViews());
});

test.each([
  ['summary', isSummary],
  ['thumbnail', isThumbnail],
])('a stalled %s body times out and is repeated', async (_, isMatch) => {
  const {app, server, clock} = await startApp();
  const bodyIsStalled = holdRequest(server, isMatch, 0, {type: 'stalledBody'});
  await app.queueRegion();
  await bodyIsStalled;

  await clock.advanceTime(REQUEST_TIMEOUT_MS);
  await app.regions.waitUntilIdle();

  expect(await readViews(app)).toEqual(getExpectedViews());
});

test.each<[string, Fault]>([
  ['404', {type: 'status', status: 404}],
  ['429', {type: 'status', status: 429, retryAfterSeconds: 11}],
  ['500', {type: 'status', status: 500}],
  ['HTML', {type: 'captivePortal'}],
  ['half an image', {type: 'truncatedBody'}],
  ['an empty body', {type: 'response', body: ''}],
])(
  'a thumbnail that returns %s is not stored and does not fail the region',
  async (_, fault) => {
    const {app, server} = await startApp();
    injectFault(server, isPhotoOf(TOWN_PLACES[0].pageId), fault);

    const region = await app.downloadRegion();

    expect(region).toMatchObject({state: 'ready', missingPhotoCount: 1});
    expect((await app.photos.listPhotos('downloads')).size).toBe(
      TOWN_PHOTO_COUNT - 1,
    );
    expect(app.fake.disk.listFilePaths('cache')).toEqual([]);
    expect((await app.restart()).getRegion().state).toBe('ready');
  },
);

test('a photo that fails during a short outage is requested again after the others', async () => {
  const {app, server} = await startApp();
  const attemptCount = 4;
  injectFault(
    server,
    isPhotoOf(TOWN_PLACES[0].pageId),
    {type: 'connectionReset'},
    attemptCount,
  );

  expect((await app.downloadRegion()).missingPhotoCount).toBe(0);
});

test('a region is ready even if every thumbnail returns 404', async () => {
  const {app, server} = await startApp();
  injectFault(server, isThumbnail, {type: 'status', status: 404});

  expect(await app.downloadRegion()).toMatchObject({
    state: 'ready',
    missingPhotoCount: TOWN_PHOTO_COUNT,
  });
});

test('a captive portal in the photo phase fails the region but leaves its text usable', async () => {
  const {app, server} = await startApp(generatePlaces(60));
  injectFault(server, isThumbnail, {type: 'captivePortal'});

  expect(await app.downloadRegion()).toMatchObject({
    state: 'failed',
    failure: {cause: 'connection'},
    isUsableOffline: true,
    placeCount: 60,
  });
});

test('a run of bad photos does not block the others after Retry', async () => {
  const places = generatePlaces(60);
  const {app, server} = await startApp(places);
  const badPlaces = places.filter(({photo}) => photo).slice(0, 8);
  injectFault(
    server,
    request => badPlaces.some(({pageId}) => isPhotoOf(pageId)(request)),
    {type: 'status', status: 500},
  );
  await app.downloadRegion();

  expect(await app.retryRegion()).toMatchObject({
    state: 'ready',
    missingPhotoCount: 8,
  });
});
