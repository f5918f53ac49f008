import type {PlaceInput} from '../../../../dev/server/startFakeServer';
import {CENTER, startApi} from '../../../../test/api/startApi';
import {getPlaceIdentity} from '../../../domain/place/identity';

const ENGLISH = {title: 'Old Bridge', pageId: 1};
const SPANISH = {
  title: 'Puente Viejo',
  pageId: 2,
  lang: 'es',
  enTitle: 'Old Bridge',
};
const ENGLISH_HIT = {pageId: 1, lang: 'en', ...CENTER};
const SPANISH_HIT = {pageId: 2, lang: 'es', ...CENTER};

async function resolveEnglishHit(places: Array<Partial<PlaceInput>>) {
  const api = await startApi(places);
  const entries = await api.wikipedia.fetchEntries(
    [ENGLISH_HIT],
    'es',
    api.options,
  );
  return {...api, entry: entries.get('en:1')!};
}

test('resolves an English hit to its article in the chosen language', async () => {
  const {entry} = await resolveEnglishHit([ENGLISH, SPANISH]);
  expect(entry).toMatchObject({
    ...SPANISH_HIT,
    title: 'Puente Viejo',
    englishTitle: 'Old Bridge',
  });
});

test('keeps an unlinked English article, in one request', async () => {
  const {entry, server} = await resolveEnglishHit([ENGLISH]);
  expect(entry).toMatchObject({...ENGLISH_HIT, englishTitle: null});
  expect(server.requests).toHaveLength(1);
});

test('keeps the English position for an article without a geotag', async () => {
  const {entry, wikipedia, options} = await resolveEnglishHit([
    ENGLISH,
    {...SPANISH, lat: undefined, lon: undefined},
  ]);
  expect(await wikipedia.fetchPlaces([entry], options)).toMatchObject([
    SPANISH_HIT,
  ]);
});

test('keeps the English category where the other language gives none', async () => {
  const {entry} = await resolveEnglishHit([
    {...ENGLISH, description: 'Medieval castle'},
    {...SPANISH, title: 'Xyz'},
  ]);
  expect(entry.category).toBe('history');
});

test('keeps English if the link redirects to another subject', async () => {
  const {entry} = await resolveEnglishHit([
    ENGLISH,
    {...SPANISH, redirectTo: 'Ciudad'},
    {title: 'Ciudad', lang: 'es', wikidataId: 'Q99'},
  ]);
  expect(entry).toMatchObject(ENGLISH_HIT);
});

test('gives linked articles without a wikidataId one identity', async () => {
  const {wikipedia, options} = await startApi([
    {...ENGLISH, wikidataId: null},
    {...SPANISH, wikidataId: null},
  ]);
  const english = await wikipedia.fetchEntries([ENGLISH_HIT], 'en', options);
  const spanish = await wikipedia.fetchEntries([SPANISH_HIT], 'es', options);
  expect(
    [...english.values(), ...spanish.values()].map(getPlaceIdentity),
  ).toEqual(['title:Old Bridge', 'title:Old Bridge']);
});
