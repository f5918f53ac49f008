import i18next from 'i18next';

import {initializeI18n} from '../locales/i18n';
import {createFormatters} from './createFormatters';

function getFormatters({
  locale = 'en-GB',
  ...overrides
}: Partial<Parameters<typeof createFormatters>[0]> = {}) {
  initializeI18n([locale]);
  return createFormatters({
    t: i18next.t,
    locale,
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
] as const)('in %s, %d m is formatted as %s', (units, distanceM, expected) => {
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

test.each([
  ['en-US', 'Mar 4, 2027'],
  ['es-ES', '4 mar 2027'],
  ['fr-FR', '4 mars 2027'],
  ['de-DE', '4. März 2027'],
])('in %s, a date is formatted as %s', (locale, expected) => {
  const date = new Date(2027, 2, 4);
  expect(getFormatters({locale}).formatDate(date)).toBe(expected);
});

test.each([
  ['en-US', true, /^15:30$/],
  ['es-MX', false, /^3:30\sp\.\s?m\.$/],
])(
  'in %s, uses24HourClock %s decides the hour cycle',
  (locale, uses24HourClock, expected) => {
    const {formatTime} = getFormatters({locale, uses24HourClock});
    expect(formatTime(new Date(2027, 0, 10, 15, 30))).toMatch(expected);
  },
);

test.each([
  ['en-GB', 'es', 'Spanish'],
  ['fr-FR', 'de', 'allemand'],
  ['de-DE', 'zh-hans', 'Chinesisch (vereinfacht)'],
  ['it-IT', 'unlisted', 'unlisted'],
])('in %s, the language %s is named %s', (locale, code, expected) => {
  expect(getFormatters({locale}).formatLanguage(code)).toBe(expected);
});
