import {
  getMarkerLayouts,
  getNonOverlappingIndexes,
  NUMBER_DIAMETER,
} from './getMarkerLayouts';

function getLayoutsAt(xPositions, selectedIndex = -1) {
  return getMarkerLayouts(
    xPositions.map(x => ({x, y: 0})),
    selectedIndex,
  );
}

function getMinDistance(points) {
  return Math.min(
    ...points.flatMap((point, index) =>
      points
        .slice(index + 1)
        .map(({x, y}) => Math.hypot(point.x - x, point.y - y)),
    ),
  );
}

test.each([
  ['one stop', [0], 'photo'],
  ['stops with room for their photos', [0, 52], 'photo,photo'],
  ['close stops and a distant one', [0, 30, 200], 'number,number,photo'],
])('%s at x = %j get the variants %s', (_, xPositions, expected) => {
  const variants = getLayoutsAt(xPositions).map(({variant}) => variant);

  expect(variants.join()).toBe(expected);
});

test('numbers that do not overlap stay at their points', () => {
  expect(getLayoutsAt([0, 30]).map(({x}) => x)).toEqual([0, 30]);
});

test.each([
  ['2 close stops', [0, 5]],
  ['25 stops at one point', Array(25).fill(0)],
  ['25 stops in a short row', Array.from({length: 25}, (_, index) => index)],
])('the numbers of %s do not overlap', (_, xPositions) => {
  expect(getMinDistance(getLayoutsAt(xPositions))).toBeGreaterThanOrEqual(
    NUMBER_DIAMETER,
  );
});

test('the selected stop keeps its photo and its point beside another stop', () => {
  const [selected] = getLayoutsAt([0, 5], 0);

  expect(selected).toEqual({x: 0, y: 0, variant: 'selected'});
});

test('a photo that is left out does not displace a later one', () => {
  const points = [0, 30, 60].map(x => ({x, y: 0}));

  expect(getNonOverlappingIndexes(points)).toEqual([0, 2]);
});
