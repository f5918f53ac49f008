import type {PlaceInput} from '../../../dev/server/startFakeServer';
import {
  AREA,
  CENTER,
  createPlaceInputs,
  startApi,
} from '../../../test/api/startApi';
import {createPlace} from '../../../test/fixtures/createPlace';
import {createOnlinePlaces} from './createOnlinePlaces';
import {
  createEntryCache,
  MAX_CACHED_ENTRY_COUNT,
} from './online/createEntryCache';

const WORLD = [-180, -90, 180, 90] as const;

async function startOnlinePlaces(places: Array<Partial<PlaceInput>>) {
  const api = await startApi(places);
  const online = createOnlinePlaces(api);
  return {
    ...api,
    online,
    loadArea: (area = AREA, lang = 'en') =>
      online.loadArea(area, lang, 'distance', api.options),
    getTitles: (lang = 'en') =>
      online.queryBoundingBox(WORLD, lang).map(({title}) => title),
  };
}

describe('loadArea', () => {
  test('lists the loaded places, most notable first', async () => {
    const {loadArea, getTitles} = await startOnlinePlaces([
      {title: 'Minor', langlinkscount: 1},
      {title: 'Major', langlinkscount: 90},
    ]);
    await loadArea();
    expect(getTitles()).toEqual(['Major', 'Minor']);
  });

  test('notifies subscribers after each batch of 50', async () => {
    const {online, loadArea, getTitles} = await startOnlinePlaces(
      createPlaceInputs(120),
    );
    const counts: number[] = [];
    online.subscribe(() => counts.push(getTitles().length));
    await loadArea();
    expect(counts).toEqual([50, 100, 120]);
  });

  test('sends no request for an area inside a complete one', async () => {
    const {server, loadArea} = await startOnlinePlaces(createPlaceInputs(3));
    await loadArea();
    server.clearRequests();
    await loadArea();
    await loadArea({center: CENTER, radiusM: 400});
    expect(server.requests).toEqual([]);
  });

  test('fetches the details of a page once', async () => {
    const {server, loadArea} = await startOnlinePlaces(createPlaceInputs(3));
    await loadArea({center: CENTER, radiusM: 400});
    server.clearRequests();
    await loadArea();
    expect(server.requests.map(({params}) => params.list)).toEqual([
      'geosearch',
    ]);
  });

  test('reports how far a truncated reply is complete', async () => {
    const {loadArea} = await startOnlinePlaces(createPlaceInputs(600));
    expect(await loadArea()).toEqual({
      isTruncated: true,
      completeRadiusM: expect.closeTo(500, -1),
    });
  });

  test('keeps cached places when a later load fails', async () => {
    const {server, loadArea, getTitles} = await startOnlinePlaces([{}]);
    await loadArea();
    server.setMode('failing');
    await expect(loadArea({...AREA, radiusM: 4000})).rejects.toThrow('503');
    expect(getTitles()).toEqual(['Place']);
  });

  test('merges both wikis into one entry per place', async () => {
    const {loadArea, getTitles} = await startOnlinePlaces([
      {title: 'Old Bridge'},
      {title: 'Puente Viejo', lang: 'es', enTitle: 'Old Bridge'},
      {title: 'English only'},
      {title: 'Solo español', lang: 'es'},
    ]);
    await loadArea(AREA, 'es');
    expect(getTitles('es').sort()).toEqual([
      'English only',
      'Puente Viejo',
      'Solo español',
    ]);
  });

  test('keeps the places of each language apart', async () => {
    const {loadArea, getTitles} = await startOnlinePlaces([{}]);
    await loadArea();
    expect(getTitles('es')).toEqual([]);
  });
});

test('the entry cache evicts its oldest entries', () => {
  const cache = createEntryCache();
  for (let pageId = 1; pageId <= MAX_CACHED_ENTRY_COUNT + 1; pageId++) {
    const place = createPlace({pageId});
    cache.add([place], new Map([[`en:${pageId}`, place]]), 'en');
  }
  const entries = cache.queryBoundingBox(WORLD, 'en');
  expect(entries).toHaveLength(MAX_CACHED_ENTRY_COUNT);
  expect(entries[0].pageId).toBe(2);
});

describe('fetchPlace', () => {
  test('includes the summary and the photo credit', async () => {
    const {online, options} = await startOnlinePlaces([
      {extract: 'Text.', photo: {author: 'Example Author'}},
    ]);
    expect(await online.fetchPlace(createPlace(), options)).toMatchObject({
      summary: 'Text.',
      photoCredit: {author: 'Example Author'},
    });
  });

  test('sends no request for a place that it has fetched', async () => {
    const {server, online, options} = await startOnlinePlaces([{}]);
    await online.fetchPlace(createPlace(), options);
    await online.fetchPlace(createPlace(), options);
    expect(server.requests).toHaveLength(1);
  });

  test('resolves to null for a deleted article', async () => {
    const {online, options} = await startOnlinePlaces([]);
    expect(await online.fetchPlace(createPlace(), options)).toBeNull();
  });
});

describe('fetchRandomPlaces', () => {
  const PLACES = [
    {title: 'Famous', photo: true, langlinkscount: 90},
    {title: 'Famoso', photo: true, lang: 'es', enTitle: 'Famous'},
    {title: 'Known', photo: true, langlinkscount: 20},
    {title: 'Stub', photo: true},
    {title: 'No photo', langlinkscount: 200},
  ];

  test.each([
    ['en', ['Famous', 'Known']],
    ['es', ['Famoso', 'Known']],
  ])('in %s returns notable places with photos', async (lang, titles) => {
    const {online, options} = await startOnlinePlaces(PLACES);
    const places = await online.fetchRandomPlaces(2, lang, options);
    expect(places.map(({title}) => title)).toEqual(titles);
  });
});
