import {getInstantMs, getLocalDate, shiftDate} from './localDate';

test.each([
  ['Pacific/Honolulu', '2027-01-10'],
  ['Asia/Tokyo', '2027-01-11'],
])('the local date in %s is %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-01-11T02:00Z'), timeZone)).toBe(
    expectedDate,
  );
});

test('shiftDate crosses a leap day', () => {
  expect(shiftDate('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['2027-03-27', '2027-03-27T10:00Z'],
  ['2027-03-28', '2027-03-28T09:00Z'],
])('10:00 in London on %s is %s', (date, expectedInstant) => {
  expect(getInstantMs(date, '10:00', 'Europe/London')).toBe(
    Date.parse(expectedInstant),
  );
});

test.each([
  ['skipped', '2027-03-14', '02:30', 'America/New_York'],
  ['repeated', '2027-11-07', '01:30', 'America/New_York'],
  ['skipped at midnight', '2027-09-05', '00:30', 'America/Santiago'],
  ['repeated at midnight', '2027-04-03', '23:30', 'America/Santiago'],
])('a time that is %s stays on its date', (_, date, time, timeZone) => {
  expect(getLocalDate(getInstantMs(date, time, timeZone), timeZone)).toBe(date);
});
