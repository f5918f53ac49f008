import type {PlaceInput} from '../../../../dev/server/startFakeServer';
import {startApi} from '../../../../test/api/startApi';
import type {Coordinate} from '../../../domain/geo/types';

async function startSearchApi(places: Array<Partial<PlaceInput>>) {
  const api = await startApi(places);
  async function findTitles(
    query: string,
    lang = 'en',
    near: Coordinate | null = null,
  ) {
    const {wikipedia, options} = api;
    const entries = await wikipedia.searchEntries(query, lang, near, options);
    return entries.map(({title}) => title);
  }
  return {...api, findTitles};
}

const PLACES_AND_OTHERS = [
  {title: 'Old Bridge'},
  {title: 'Old Song', lat: undefined, lon: undefined},
  {title: 'Old Crater', globe: 'moon'},
];

test('finds only places on Earth', async () => {
  const {findTitles} = await startSearchApi(PLACES_AND_OTHERS);
  expect(await findTitles('old')).toEqual(['Old Bridge']);
});

test('uses prefix search if the wiki rejects the search', async () => {
  const {failRequests, findTitles} = await startSearchApi(PLACES_AND_OTHERS);
  failRequests({type: 'apiError', code: 'search-error'});
  expect(await findTitles('old')).toEqual(['Old Bridge']);
});

test('sends search operators as plain words', async () => {
  const {server, findTitles} = await startSearchApi([]);
  await findTitles('-old OR insource:/a*/ "b?"~');
  expect(server.requests[0].params.gsrsearch).toBe(
    'intitle:old* intitle:or* intitle:insource* intitle:a* intitle:b* nearcoord:20100km,0,0',
  );
});

test('sends no request for punctuation alone', async () => {
  const {server, findTitles} = await startSearchApi([]);
  expect(await findTitles('*?')).toEqual([]);
  expect(server.requests).toEqual([]);
});

test('sends the same bias for positions 1 km apart', async () => {
  const {server, findTitles} = await startSearchApi([{title: 'Old Bridge'}]);
  await findTitles('old', 'en', {lat: 41.9, lon: 12.5});
  await findTitles('old', 'en', {lat: 41.909, lon: 12.5});
  const [first, second] = server.requests.map(({params}) => params.gsrsearch);
  expect(first).toContain('boost-nearcoord');
  expect(second).toBe(first);
});

test('lists each place once, in the chosen language where possible', async () => {
  const {findTitles} = await startSearchApi([
    {title: 'Roma Termini station'},
    {
      title: 'Estación Roma Termini',
      lang: 'es',
      enTitle: 'Roma Termini station',
    },
    {title: 'Roma Tower'},
  ]);
  expect(await findTitles('roma', 'es')).toEqual([
    'Estación Roma Termini',
    'Roma Tower',
  ]);
});
