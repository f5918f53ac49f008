import {getStopVariants} from './getStopVariants';

test.each([
  [[0], ['photo']],
  [
    [0, 42],
    ['photo', 'photo'],
  ],
  [
    [0, 30],
    ['icon', 'icon'],
  ],
  [
    [0, 0],
    ['number', 'number'],
  ],
  [
    [0, 10, 200],
    ['number', 'number', 'photo'],
  ],
])('stops at x = %j get the pins %j', (offsets, expected) => {
  expect(getStopVariants(offsets.map(x => ({x, y: 0})))).toEqual(expected);
});
