import {createPlace} from '../../../test/fixtures/createPlace';
import {filterPlaces, type PlaceFilter} from './filterPlaces';

const places = [
  createPlace({pageId: 1, category: 'art'}),
  createPlace({pageId: 2, category: 'art'}),
  createPlace({pageId: 3, category: 'nature'}),
];
const NO_FILTER: PlaceFilter = {
  mark: 'all',
  categories: [],
  favouriteIdentities: new Set(['Q1', 'Q3']),
  seenIdentities: new Set(['Q1']),
};

test.each<[Partial<PlaceFilter>, number[]]>([
  [{}, [1, 2, 3]],
  [{mark: 'unseen'}, [2, 3]],
  [{mark: 'favourites'}, [1, 3]],
  [{categories: ['nature']}, [3]],
  [{mark: 'favourites', categories: ['art']}, [1]],
])('the filter %j keeps the places %j', (filter, expected) => {
  const result = filterPlaces(places, {...NO_FILTER, ...filter});

  expect(result.map(place => place.pageId)).toEqual(expected);
});
