import {createPlace} from '../../../test/fixtures/createPlace';
import {
  CITY,
  CITY_PLACES,
  createStore,
  getIds,
} from '../../../test/support/placeStore';
import {containsCoordinate} from '../../domain/geo/boundingBox';
import type {BoundingBox} from '../../domain/geo/types';
import {getPlaceIdentity} from '../../domain/place/identity';
import {compareNotability} from '../../domain/ranking/compareNotability';

const STREET: BoundingBox = [11.4, 48.4, 11.5, 48.5];

test('a query returns exactly the places in the box, most notable first', async () => {
  const {store} = await createStore(CITY_PLACES);
  const expected = CITY_PLACES.filter(place =>
    containsCoordinate(STREET, place),
  ).sort(compareNotability);

  expect(getIds(await store.queryBoundingBox(STREET, 'en'))).toEqual(
    getIds(expected),
  );
});

test('a street-level query reads under a twentieth of the store', async () => {
  const {store, disk} = await createStore(CITY_PLACES);

  await store.queryBoundingBox(STREET, 'en');

  expect(disk.bytesRead).toBeLessThan(disk.getUsedBytes() / 20);
});

test('an overview of the most notable places precedes the full result', async () => {
  const {store} = await createStore(CITY_PLACES);
  const onOverview = jest.fn();

  const entries = await store.queryBoundingBox(CITY, 'en', onOverview);

  expect(onOverview.mock.calls).toEqual([[entries.slice(0, 400)]]);
});

test('a region that fits one chunk gives no overview', async () => {
  const {store} = await createStore(CITY_PLACES.slice(0, 400));
  const onOverview = jest.fn();

  await store.queryBoundingBox(CITY, 'en', onOverview);

  expect(onOverview).not.toHaveBeenCalled();
});

test('queryLoadedPlaces answers only for a box whose chunks are in memory', async () => {
  const {store} = await createStore(CITY_PLACES);

  const entries = await store.queryBoundingBox(STREET, 'en');

  expect(store.queryLoadedPlaces(STREET, 'en')).toEqual(entries);
  expect(store.queryLoadedPlaces(CITY, 'en')).toBeNull();
});

test('queryLoadedPlaces does not answer from a removed region', async () => {
  const {store} = await createStore([createPlace()]);
  await store.queryBoundingBox(CITY, 'en');

  await store.removeRegion('region-0');

  expect(store.queryLoadedPlaces(CITY, 'en')).toBeNull();
});

test('findByIdentity returns only the matches in the box', async () => {
  const {store} = await createStore(CITY_PLACES);
  await store.queryBoundingBox(CITY, 'en');
  const [inside] = await store.queryBoundingBox(STREET, 'en');
  const outside = CITY_PLACES.find(
    place => !containsCoordinate(STREET, place),
  )!;

  expect(
    store.findByIdentity(STREET, [inside, outside].map(getPlaceIdentity)),
  ).toEqual([inside]);
});

test('findByIdentity covers chunks that load after its first call', async () => {
  const {store} = await createStore(CITY_PLACES);
  const identities = CITY_PLACES.map(getPlaceIdentity);
  await store.queryBoundingBox(STREET, 'en');
  store.findByIdentity(CITY, identities);

  await store.queryBoundingBox(CITY, 'en');

  expect(store.findByIdentity(CITY, identities)).toHaveLength(
    CITY_PLACES.length,
  );
});

test('concurrent queries return the same entry objects', async () => {
  const {store} = await createStore(CITY_PLACES);

  const [street, city] = await Promise.all([
    store.queryBoundingBox(STREET, 'en'),
    store.queryBoundingBox(CITY, 'en'),
  ]);

  expect(street.filter(entry => !city.includes(entry))).toEqual([]);
});

test.each([
  ['es', 2],
  ['fr', 1],
])(
  'a place that two regions hold appears once for a reader of %s',
  async (lang, pageId) => {
    const {store} = await createStore(
      [createPlace({pageId: 1, wikidataId: 'Q1'})],
      [createPlace({pageId: 2, wikidataId: 'Q1', lang: 'es'})],
    );

    expect(getIds(await store.queryBoundingBox(CITY, lang))).toEqual([pageId]);
  },
);

test('overlapping regions merge into one list, most notable first', async () => {
  const places = CITY_PLACES.slice(0, 300);
  const {store} = await createStore(places.slice(0, 200), places.slice(100));

  expect(getIds(await store.queryBoundingBox(CITY, 'en'))).toEqual(
    getIds(places.sort(compareNotability)),
  );
});

test('a pan that keeps whole regions in view returns the same list', async () => {
  const {store} = await createStore([CITY_PLACES[0]], [CITY_PLACES[1]]);

  const entries = await store.queryBoundingBox(CITY, 'en');

  expect(await store.queryBoundingBox([0, 40, 20, 60], 'en')).toBe(entries);
});

test('getPlace tells equal page ids of two languages apart', async () => {
  const spanish = createPlace({pageId: 1, lang: 'es', wikidataId: 'Q2'});
  const {store} = await createStore([createPlace({pageId: 1}), spanish]);

  expect(await store.getPlace({lang: 'es', pageId: 1})).toEqual(spanish);
  expect(await store.getPlace({lang: 'fr', pageId: 1})).toBeNull();
});

test('scanPlaces visits every place once', async () => {
  const {store} = await createStore(CITY_PLACES);
  const visitedIds: number[] = [];

  await store.scanPlaces(places => visitedIds.push(...getIds(places)));

  expect(visitedIds.sort((a, b) => a - b)).toEqual(getIds(CITY_PLACES));
});

test('scanPlaces stops when its signal aborts', async () => {
  const {store} = await createStore(CITY_PLACES);
  const controller = new AbortController();
  const visit = jest.fn(() => controller.abort());

  await expect(store.scanPlaces(visit, controller.signal)).rejects.toThrow(
    'aborted',
  );
  expect(visit).toHaveBeenCalledTimes(1);
});

test('removing a region notifies once and empties the title index', async () => {
  const {store} = await createStore([createPlace()]);
  await store.getTitleIndexes();
  const listener = jest.fn();
  store.subscribe(listener);

  await store.removeRegion('region-0');

  expect(listener).toHaveBeenCalledTimes(1);
  expect(store.getRevision()).toBe(1);
  expect(await store.getTitleIndexes()).toEqual([]);
});

test('a query that failed on an I/O error succeeds when repeated', async () => {
  const {store, disk} = await createStore([createPlace()]);
  disk.injectFault = ({name}) =>
    name === 'files.readText' ? 'fail' : undefined;
  await expect(store.queryBoundingBox(CITY, 'en')).rejects.toThrow('EIO');
  disk.injectFault = null;

  expect(await store.queryBoundingBox(CITY, 'en')).toHaveLength(1);
});

test('a read from a removed region reports no damage', async () => {
  const {store} = await createStore(CITY_PLACES);
  const [index] = await store.getTitleIndexes();
  const listener = jest.fn();
  store.subscribeToDamage(listener);
  await store.removeRegion('region-0');

  await index.loadEntries([0]);

  expect(listener).not.toHaveBeenCalled();
});

test('an invalid index chunk is reported, and the other chunks still answer', async () => {
  const {store, disk} = await createStore(CITY_PLACES);
  disk.writeText('downloads/regions/region-0/index-job/0.json', '{');
  const listener = jest.fn();
  store.subscribeToDamage(listener);

  const entries = await store.getAllEntries('en');

  expect(listener).toHaveBeenCalledTimes(1);
  expect(entries.length).toBeGreaterThanOrEqual(CITY_PLACES.length - 400);
});
