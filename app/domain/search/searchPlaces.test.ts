import {createPlace} from '../../../test/fixtures/createPlace';
import {
  createSearchablePlaces,
  rankByTitleMatch,
  searchPlaces,
} from './searchPlaces';

const PARKWAY = createPlace({pageId: 1, title: 'Parkway', notability: 900});
const PARK = createPlace({pageId: 2, title: 'Park', notability: 10});
const GARDEN = createPlace({pageId: 3, title: 'Garden'});

test('orders the matches of several sources as one list', () => {
  const sources = [[PARKWAY], [PARK, GARDEN]].map(createSearchablePlaces);
  expect(searchPlaces(sources, 'park', 'en', 5)).toEqual([PARK, PARKWAY]);
});

test('lists a place once, in the chosen language', () => {
  const german = {...PARK, lang: 'de', pageId: 9};
  const sources = [[PARK], [german]].map(createSearchablePlaces);
  expect(searchPlaces(sources, 'park', 'de', 5)).toEqual([german]);
});

test('rankByTitleMatch keeps entries whose title does not match, last', () => {
  expect(rankByTitleMatch([GARDEN, PARKWAY, PARK], 'park')).toEqual([
    PARK,
    PARKWAY,
    GARDEN,
  ]);
});
