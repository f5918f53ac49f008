import type {BoundingBox} from '../geo/types';
import {getAreaError, getNameError, normalizeRegionName} from './limits';

test.each<[string, BoundingBox, string | null]>([
  ['49 km square', [0, 0, 0.44, 0.44], null],
  ['51 km square', [0, 0, 0.46, 0.46], 'areaTooLarge'],
  ['box across the antimeridian', [179.9, 0, -179.9, 0.1], null],
  ['box with swapped longitudes', [0.1, 0, 0, 0.1], 'areaTooLarge'],
  ['box with swapped latitudes', [0, 0.1, 0.1, 0], 'invalidArea'],
  ['box without width', [1, 0, 1, 0.1], 'invalidArea'],
  ['box beyond the map', [0, 86, 1, 86.1], 'invalidArea'],
  ['box with NaN', [NaN, 0, 0.1, 0.1], 'invalidArea'],
])('getAreaError of a %s', (_, bbox, expected) => {
  expect(getAreaError(bbox)).toBe(expected);
});

test.each([
  ['only white space', ' \n\t', 'nameEmpty'],
  ['60 emoji', '🏛'.repeat(60), null],
  ['61 letters', 'a'.repeat(61), 'nameTooLong'],
])('getNameError of %s', (_, name, expected) => {
  expect(getNameError(name)).toBe(expected);
});

test('a name is trimmed and put on one line', () => {
  expect(normalizeRegionName(' Old\n  town ')).toBe('Old town');
});
