import {getCompassPoint} from './compassPoint';
import {getBearing, getDistanceM, wrapDegrees} from './sphere';

test('the distance from London to Paris is 344 km', () => {
  const distanceM = getDistanceM(
    {lat: 51.5074, lon: -0.1278},
    {lat: 48.8566, lon: 2.3522},
  );
  expect(distanceM / 1000).toBeCloseTo(343.6, 0);
});

test('the distance across the antimeridian is the short one', () => {
  expect(getDistanceM({lat: 0, lon: 179.9}, {lat: 0, lon: -179.9})).toBeCloseTo(
    22_239,
    -1,
  );
});

test.each([
  [{lat: 1, lon: 0}, 0],
  [{lat: 0, lon: 1}, 90],
  [{lat: -1, lon: 0}, 180],
  [{lat: 0, lon: -1}, 270],
])('the bearing from the origin to %j is %d°', (target, expected) => {
  expect(getBearing({lat: 0, lon: 0}, target)).toBeCloseTo(expected);
});

test.each([
  [190, -170],
  [1 - 359, 2],
  [180, 180],
])('wrapDegrees maps %d to %d', (degrees, expected) => {
  expect(wrapDegrees(degrees)).toBe(expected);
});

test.each([
  [359, 'n'],
  [23, 'ne'],
  [270, 'w'],
])('the compass point of %d° is %s', (bearing, expected) => {
  expect(getCompassPoint(bearing)).toBe(expected);
});
