import {
  createRandomPlaces,
  getOffsetCoordinate,
  ROUTE_ORIGIN,
} from '../../../test/fixtures/createRoute';
import type {Coordinate} from '../geo/types';
import {createSeededRandom} from '../random';
import {optimizeStopOrder} from './optimizeStopOrder';
import {
  applyTwoOpt,
  buildNearestNeighbourPath,
  createDistanceMatrix,
  getPathLength,
  type DistanceMatrix,
} from './pathSearch';

/** Held-Karp dynamic programming over the subsets of stops. */
function solveExactly(distances: DistanceMatrix): number {
  const stopCount = distances.length - 2;
  const subsetCount = 2 ** stopCount;
  const bits = Array.from({length: stopCount}, (_, stop) => 2 ** stop);
  const lengths = bits.map(() => new Float64Array(subsetCount).fill(Infinity));
  bits.forEach((bit, stop) => (lengths[stop][bit] = distances[0][stop + 1]));
  for (let subset = 1; subset < subsetCount; subset++) {
    const unvisited = bits.flatMap((bit, stop) =>
      subset % (2 * bit) < bit ? [stop] : [],
    );
    for (let last = 0; last < stopCount; last++) {
      for (const next of unvisited) {
        const length = lengths[last][subset] + distances[last + 1][next + 1];
        if (length < lengths[next][subset + bits[next]]) {
          lengths[next][subset + bits[next]] = length;
        }
      }
    }
  }
  return Math.min(
    ...lengths.map(
      (row, last) => row[subsetCount - 1] + distances[last + 1][stopCount + 1],
    ),
  );
}

function createStopSets(
  setCount: number,
  getStopCount: (index: number) => number,
) {
  const getRandom = createSeededRandom(6);
  return Array.from({length: setCount}, (_, index) =>
    createRandomPlaces(getStopCount(index), 4000, getRandom),
  );
}

function getOptimizedLength(stops: Coordinate[], end?: Coordinate) {
  const nodes = optimizeStopOrder(ROUTE_ORIGIN, stops, end).map(
    index => index + 1,
  );
  return getPathLength(
    [0, ...nodes, stops.length + 1],
    createDistanceMatrix(ROUTE_ORIGIN, stops, end),
  );
}

describe.each([
  ['an open walk', undefined],
  ['a return to the start', ROUTE_ORIGIN],
])('with %s', (_, end) => {
  test('returns a permutation for each count from 0 to 25 stops', () => {
    for (const stops of createStopSets(26, index => index)) {
      const order = optimizeStopOrder(ROUTE_ORIGIN, stops, end);

      expect(order.sort((a, b) => a - b)).toEqual([...stops.keys()]);
    }
  });

  test('is never longer than nearest-neighbour followed by 2-opt', () => {
    for (const stops of createStopSets(24, index => index + 2)) {
      const distances = createDistanceMatrix(ROUTE_ORIGIN, stops, end);
      const firstStage = applyTwoOpt(
        buildNearestNeighbourPath(distances),
        distances,
      );

      expect(getOptimizedLength(stops, end)).toBeLessThanOrEqual(
        getPathLength(firstStage, distances),
      );
    }
  });

  test('exceeds the optimum by at most 0.1% on average and 5% at worst', () => {
    const gaps = createStopSets(100, index => 8 + (index % 5)).map(
      stops =>
        getOptimizedLength(stops, end) /
          solveExactly(createDistanceMatrix(ROUTE_ORIGIN, stops, end)) -
        1,
    );

    expect(Math.min(...gaps)).toBeCloseTo(0, 9);
    expect(gaps.reduce((a, b) => a + b) / gaps.length).toBeLessThanOrEqual(
      0.001,
    );
    expect(Math.max(...gaps)).toBeLessThanOrEqual(0.05);
  });
});

test('returns the same order for the same input', () => {
  const [stops] = createStopSets(1, () => 25);

  expect(optimizeStopOrder(ROUTE_ORIGIN, stops)).toEqual(
    optimizeStopOrder(ROUTE_ORIGIN, stops),
  );
});

test('finishes at the stop nearest to a separate end', () => {
  const stops = [getOffsetCoordinate(-100), getOffsetCoordinate(300)];

  expect(
    optimizeStopOrder(ROUTE_ORIGIN, stops, getOffsetCoordinate(-900)),
  ).toEqual([1, 0]);
});

test('keeps every stop when all share one coordinate', () => {
  const stops = [ROUTE_ORIGIN, ROUTE_ORIGIN, ROUTE_ORIGIN];

  expect(optimizeStopOrder(ROUTE_ORIGIN, stops)).toEqual([0, 1, 2]);
});

test('orders stops across the antimeridian by their real distance', () => {
  const stops = [-179.98, 179.995, -179.99].map(lon => ({lat: -16.8, lon}));

  expect(optimizeStopOrder({lat: -16.8, lon: 179.99}, stops)).toEqual([
    1, 2, 0,
  ]);
});
