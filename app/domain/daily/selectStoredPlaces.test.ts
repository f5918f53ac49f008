import {createPlace} from '../../../test/fixtures/createPlace';
import {createSeededRandom} from '../random';
import {selectStoredPlaces} from './selectStoredPlaces';

const ENTRIES = [
  createPlace({pageId: 1, category: 'event', photoKey: 'a'}),
  createPlace({pageId: 2}),
  createPlace({pageId: 3, photoKey: 'b'}),
];

function selectPageIds(
  count: number,
  seen: string[] = [],
  picked: string[] = [],
) {
  return selectStoredPlaces({
    entries: ENTRIES,
    count,
    seenIdentities: new Set(seen),
    pickedIdentities: new Set(picked),
    random: createSeededRandom(1),
  }).map(place => place.pageId);
}

test('prefers a sight with a photo', () => {
  expect(selectPageIds(1)).toEqual([3]);
});

test('puts a place that was picked before last', () => {
  expect(selectPageIds(3, [], ['Q3'])[2]).toBe(3);
});

test('repeats the only unseen place', () => {
  expect(selectPageIds(2, ['Q1', 'Q3'])).toEqual([2, 2]);
});

test('returns nothing if every place is seen', () => {
  expect(selectPageIds(2, ['Q1', 'Q2', 'Q3'])).toEqual([]);
});
