import {EAST, TOWN, WEST} from '../../../test/faults/support/places';
import {
  countRequests,
  isSummary,
  isThumbnail,
} from '../../../test/faults/support/requests';
import {startApp, type App} from '../../../test/faults/support/startApp';

const WEST_ONLY = {lat: 48.101, lon: 11.501, photo: true};
const SHARED = {lat: 48.101, lon: 11.503, photo: true};
const PLACES = [
  {...WEST_ONLY, pageId: 1, title: 'Gate'},
  {...WEST_ONLY, pageId: 1, title: 'Solo español', lang: 'es'},
  {...SHARED, pageId: 2, title: 'Bridge'},
  {...SHARED, pageId: 3, title: 'Puente', lang: 'es', enTitle: 'Bridge'},
  {...SHARED, pageId: 4, title: 'English only'},
];

async function listStoredTitles({storedPlaces}: App): Promise<string[]> {
  const titles: string[] = [];
  await storedPlaces.scanPlaces(places =>
    titles.push(...places.map(({title}) => title)),
  );
  return titles.sort();
}

async function startSpanishWest() {
  const {app, server} = await startApp(PLACES);
  await app.downloadRegion('West', WEST, 'es');
  server.clearRequests();
  return {app, server};
}

describe('an update of a Spanish region', () => {
  test('fetches no summary or photo if nothing changed', async () => {
    const {app, server} = await startSpanishWest();

    await app.updateRegion('West', 'es');

    expect(countRequests(server, isSummary)).toBe(0);
    expect(countRequests(server, isThumbnail)).toBe(0);
  });

  test.each([
    ['es', 1],
    ['es', 3],
    ['en', 4],
  ])('stores an edit of the article %s:%d', async (lang, pageId) => {
    const {app, server} = await startSpanishWest();
    server.editArticle(lang, pageId, {extract: 'Edited.'});

    await app.updateRegion('West', 'es');

    const place = await app.storedPlaces.getPlace({lang, pageId});
    expect(place?.summary).toBe('Edited.');
  });

  test('drops a deleted article, and keeps the English one with the same pageId', async () => {
    const {app, server} = await startSpanishWest();
    server.deleteArticle('es', 1);

    await app.updateRegion('West', 'es');

    expect(await listStoredTitles(app)).toEqual([
      'English only',
      'Gate',
      'Puente',
    ]);
  });

  test('falls back to English if the Spanish version was deleted', async () => {
    const {app, server} = await startSpanishWest();
    server.deleteArticle('es', 3);

    await app.updateRegion('West', 'es');

    expect(await listStoredTitles(app)).toEqual([
      'Bridge',
      'English only',
      'Gate',
      'Solo español',
    ]);
  });

  test('replaces an English article that has gained a Spanish version', async () => {
    const {app, server} = await startSpanishWest();
    server.addArticle({title: 'Puerta', lang: 'es', enTitle: 'Gate'});

    await app.updateRegion('West', 'es');

    expect(await listStoredTitles(app)).toEqual([
      'English only',
      'Puente',
      'Puerta',
      'Solo español',
    ]);
  });
});

test('a second Spanish region fetches no shared summary or photo', async () => {
  const {app, server} = await startSpanishWest();

  const {placeCount} = await app.downloadRegion('East', EAST, 'es');

  expect(placeCount).toBe(2);
  expect(countRequests(server, isSummary)).toBe(0);
  expect(countRequests(server, isThumbnail)).toBe(0);
});

describe('an English region overlaps a Spanish one', () => {
  async function startMixedOverlap() {
    const {app} = await startSpanishWest();
    await app.downloadRegion('East', EAST, 'en');
    return app;
  }

  test.each([
    ['es', ['English only', 'Gate', 'Puente', 'Solo español']],
    ['en', ['Bridge', 'English only', 'Gate', 'Solo español']],
  ])('a reader of %s sees each place once', async (lang, expectedTitles) => {
    const {storedPlaces} = await startMixedOverlap();

    const entries = await storedPlaces.queryBoundingBox(TOWN, lang);

    expect(entries.map(({title}) => title).sort()).toEqual(expectedTitles);
  });

  test.each([
    ['West', ['Bridge', 'English only']],
    ['East', ['English only', 'Gate', 'Puente', 'Solo español']],
  ])(
    "deleting %s leaves exactly the other's articles",
    async (name, expectedTitles) => {
      const app = await startMixedOverlap();

      await app.regions.remove(app.getRegion(name).id);

      expect(await listStoredTitles(app)).toEqual(expectedTitles);
    },
  );
});
