import {createPlace} from '../../../test/fixtures/createPlace';
import {createIndexedPlaces} from '../place/indexedPlaces';
import {createPlaceMatcher, type PlaceFilter} from './placeFilter';

const places = [
  createPlace({pageId: 1, category: 'art'}),
  createPlace({pageId: 2, category: 'art'}),
  createPlace({pageId: 3, category: 'nature'}),
];
const {findByIdentity} = createIndexedPlaces(places);
const NO_FILTER: PlaceFilter = {
  mark: 'all',
  categories: [],
  favouriteIdentities: new Set(['Q1', 'Q3']),
  seenIdentities: new Set(['Q1']),
};

test.each<[Partial<PlaceFilter>, number[]]>([
  [{mark: 'unseen'}, [2, 3]],
  [{mark: 'favourites'}, [1, 3]],
  [{categories: ['nature']}, [3]],
  [{mark: 'favourites', categories: ['art']}, [1]],
])('the filter %j keeps the places %j', (filter, expected) => {
  const isMatch = createPlaceMatcher(
    {...NO_FILTER, ...filter},
    findByIdentity,
  )!;

  expect(places.filter(isMatch).map(place => place.pageId)).toEqual(expected);
});

test('a filter without a condition needs no matcher', () => {
  expect(createPlaceMatcher(NO_FILTER, findByIdentity)).toBeNull();
});
