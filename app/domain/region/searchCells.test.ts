import {getDistanceM} from '../geo/sphere';
import type {BoundingBox} from '../geo/types';
import {getCellCircle, getSearchCells, splitSearchCell} from './searchCells';

describe.each<[string, BoundingBox]>([
  ['across the equator', [10, -0.22, 10.44, 0.22]],
  ['across the antimeridian', [179.8, -17, -179.8, -16.6]],
  ['at 84° north', [10, 84, 14, 84.44]],
  ['far longer than wide', [10, 40, 10.01, 55]],
])('the cells of a box %s', (_, bbox) => {
  const circles = getSearchCells(bbox).map(getCellCircle);

  test('stay within the 10 km search radius', () => {
    expect(circles.filter(({radiusM}) => radiusM > 10_000)).toEqual([]);
  });

  test('cover every point of a grid over the box', () => {
    const lonSpan = (bbox[2] - bbox[0] + 360) % 360;
    const points = Array.from({length: 25 * 25}, (__, index) => ({
      lon: bbox[0] + (lonSpan * (index % 25)) / 24,
      lat: bbox[1] + ((bbox[3] - bbox[1]) * Math.floor(index / 25)) / 24,
    }));

    expect(
      points.filter(point =>
        circles.every(
          ({center, radiusM}) => getDistanceM(center, point) > radiusM,
        ),
      ),
    ).toEqual([]);
  });
});

test('a cell splits into quarters', () => {
  expect(splitSearchCell([0, 0, 2, 2])).toEqual([
    [0, 0, 1, 1],
    [1, 0, 2, 1],
    [0, 1, 1, 2],
    [1, 1, 2, 2],
  ]);
});

test('a cell of the minimum search radius does not split', () => {
  expect(splitSearchCell([0, 0, 0.0001, 0.0001])).toEqual([]);
});
