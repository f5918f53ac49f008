import {createPlace} from '../../../test/fixtures/createPlace';
import {sortByDistance} from './findPlacesInRange';

function sortPageIds(distancesM: number[]) {
  const hits = distancesM.map((distanceM, index) => ({
    place: createPlace({pageId: index + 1}),
    distanceM,
  }));
  return sortByDistance(hits).map(({place}) => place.pageId);
}

test('sortByDistance lists the nearest hit first', () => {
  expect(sortPageIds([4999.5, 0, 100.25, 20, 100.2])).toEqual([2, 4, 5, 3, 1]);
});

test('sortByDistance keeps the input order of equal distances', () => {
  expect(sortPageIds([7, 3, 7, 3])).toEqual([2, 4, 1, 3]);
});
