import {extendCensus} from './captureRecapture';
import {assignWeight, drawSample, sumWeighted} from './sampling';

const NUMBERS = Array.from({length: 100}, (_, index) => index);

test('drawSample returns a population that fits unchanged', () => {
  const population = assignWeight(['a', 'b'], 3);
  expect(drawSample(population, 2)).toEqual(population);
});

test('drawSample takes the middle of each equal stretch', () => {
  expect(drawSample(assignWeight(NUMBERS, 1), 4)).toEqual(
    assignWeight([12, 37, 62, 87], 25),
  );
});

test('drawSample keeps the total weight when one item dominates', () => {
  const population = [...assignWeight(NUMBERS, 1), {item: 100, weight: 700}];
  expect(sumWeighted(drawSample(population, 8))).toBeCloseTo(800);
});

describe('extendCensus', () => {
  const inside = {lat: 0, lon: 0};
  const outside = {lat: 1, lon: 0};
  const census = {
    circle: {center: inside, radiusM: 1000},
    hits: Array(40).fill(inside),
  };

  test('weights outer hits by the share of the census that the sample holds', () => {
    const sample = [...Array(10).fill(inside), ...Array(15).fill(outside)];
    expect(sumWeighted(extendCensus(census, sample))).toBe(40 + 15 * 4);
  });

  test('stays finite when the sample misses the census', () => {
    expect(sumWeighted(extendCensus(census, [outside]))).toBe(80);
  });
});
