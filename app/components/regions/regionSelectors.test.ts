import {selectRegionIds} from './regionSelectors';

const FIRST = {id: 'first', progress: 1};
const SECOND = {id: 'second', progress: 0};

test('the newest region comes first', () => {
  expect(selectRegionIds([FIRST, SECOND])).toEqual(['second', 'first']);
});

test('download progress leaves the list of ids identical', () => {
  const regionIds = selectRegionIds([FIRST, SECOND]);
  expect(selectRegionIds([FIRST, {...SECOND, progress: 0.5}])).toBe(regionIds);
});
