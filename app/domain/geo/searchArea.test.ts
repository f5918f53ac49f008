import {createSeededRandom} from '../random';
import {containsCircle, getSearchArea} from './searchArea';

const PANTHEON = {lat: 41.89861, lon: 12.47687};

test('covers circles of up to 8 km anywhere on Earth', () => {
  const getRandom = createSeededRandom(1);
  const circles = Array.from({length: 1000}, () => ({
    center: {lat: getRandom() * 180 - 90, lon: getRandom() * 360 - 180},
    radiusM: getRandom() * 8000,
  }));
  const uncovered = circles.filter(circle => {
    const area = getSearchArea(circle);
    return area === null || !containsCircle(area, circle);
  });
  expect(uncovered).toEqual([]);
});

test('gives one area for positions 10 m apart, centred on neither', () => {
  const nearby = {...PANTHEON, lat: PANTHEON.lat + 0.00009};
  const area = getSearchArea({center: PANTHEON, radiusM: 1000});
  expect(getSearchArea({center: nearby, radiusM: 1000})).toEqual(area);
  expect([PANTHEON, nearby]).not.toContainEqual(area?.center);
});

test.each([
  {lat: 90, lon: 0},
  {lat: -16.8, lon: 180},
])('gives a valid centre near %j', center => {
  const area = getSearchArea({center, radiusM: 1000});
  expect(Math.abs(area!.center.lat)).toBeLessThanOrEqual(90);
  expect(Math.abs(area!.center.lon)).toBeLessThanOrEqual(180);
});

test('returns null for a circle wider than one geosearch', () => {
  expect(getSearchArea({center: PANTHEON, radiusM: 10_001})).toBeNull();
});
