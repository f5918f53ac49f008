import i18next from 'i18next';

import {initializeI18n} from '../locales/i18n';
import {createFormatters} from './createFormatters';

function getFormatters(overrides = {}) {
  initializeI18n(['en-GB']);
  return createFormatters({
    t: i18next.t,
    locale: 'en-GB',
    units: 'km',
    uses24HourClock: true,
    ...overrides,
  });
}

test.each([
  ['km', 184, '180 m'],
  ['km', 996, '1 km'],
  ['km', 1240, '1.2 km'],
  ['km', 1_234_000, '1,234 km'],
  ['mi', 100, '330 ft'],
  ['mi', 2000, '1.2 mi'],
])('in %s, %d m is formatted as %s', (units, distanceM, expected) => {
  expect(getFormatters({units}).formatDistance(distanceM)).toBe(expected);
});

test.each([
  [3, '3 min'],
  [119.6, '2 h'],
  [142, '2 h 22 min'],
])('%d minutes are formatted as %s', (minutes, expected) => {
  expect(getFormatters().formatDuration(minutes)).toBe(expected);
});

test.each([
  [0, '0 MB'],
  [2000, '0.1 MB'],
  [58_400_000, '58 MB'],
  [1_250_000_000, '1.3 GB'],
])('%d bytes are formatted as %s', (bytes, expected) => {
  expect(getFormatters().formatSize(bytes)).toBe(expected);
});

test.each([
  [true, /^00:05$/],
  [false, /^12:05\sam$/],
])('with uses24HourClock %s, 00:05 matches %s', (uses24HourClock, expected) => {
  const time = new Date(2027, 0, 10, 0, 5);
  expect(getFormatters({uses24HourClock}).formatTime(time)).toMatch(expected);
});

test("a decimal uses the locale's separator", () => {
  expect(getFormatters({locale: 'de-DE'}).formatDistance(1240)).toBe('1,2 km');
});
