import {createScatteredPlaces} from '../../../test/fixtures/mapPlaces';
import {createPlaceColumns} from './placeColumns';

const places = createScatteredPlaces(6);

test.each([
  ['insertions', [1, 3], [0, 1, 2, 3, 4]],
  ['removals', [0, 1, 2, 3, 4], [1, 3]],
  ['a replacement', [0, 1, 2], [0, 5, 2]],
])('holds the coordinates of a list after %s', (_, before, after) => {
  const previous = createPlaceColumns(before.map(index => places[index]));
  const expected = after.map(index => places[index]);

  const {lats, lons} = createPlaceColumns(expected, previous);

  expect([[...lats], [...lons]]).toEqual([
    expected.map(place => place.lat),
    expected.map(place => place.lon),
  ]);
});
