import {
  createPlaceAt,
  createRandomPlaces,
  createStops,
  getPageIds,
  ROUTE_ORIGIN,
} from '../../../test/fixtures/createRoute';
import {createSeededRandom} from '../random';
import {createFavouriteDraft} from './favouriteRoute';

const nearby = createStops(3, 1, 2).map(stop => stop.place);
const abroad = [createPlaceAt(8, 900_000), createPlaceAt(9, 900_500)];

test('orders the favourites around the position, without those of another city', () => {
  const draft = createFavouriteDraft([...abroad, ...nearby], ROUTE_ORIGIN)!;

  expect(draft.start).toEqual({kind: 'currentLocation'});
  expect(getPageIds(draft.stops)).toEqual([1, 2, 3]);
});

test.each([
  ['far away', ROUTE_ORIGIN],
  ['unknown', null],
])('starts at a favourite if the position is %s', (_, position) => {
  expect(createFavouriteDraft(abroad, position)?.start).toEqual({
    kind: 'place',
    place: abroad[0],
  });
});

test('allows as much time as the route takes', () => {
  expect(createFavouriteDraft(nearby, ROUTE_ORIGIN)?.availableMinutes).toBe(90);
});

test('takes at most 25 favourites', () => {
  const favourites = createRandomPlaces(40, 2000, createSeededRandom(1));

  expect(createFavouriteDraft(favourites, ROUTE_ORIGIN)?.stops).toHaveLength(
    25,
  );
});

test('returns null if no two favourites are within walking distance', () => {
  expect(createFavouriteDraft([nearby[0], abroad[0]], ROUTE_ORIGIN)).toBeNull();
});
