import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {toZonedTime} from 'date-fns-tz/toZonedTime';

// Dates are yyyy-MM-dd strings, which compare in calendar order.

export function getLocalDate(timeMs: number, timeZone: string): string {
  return formatISO(toZonedTime(timeMs, timeZone), {representation: 'date'});
}

export function shiftDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), {representation: 'date'});
}

/** Returns the instant at which the clocks of `timeZone` show `time` (HH:mm) on `date`. */
export function getInstantMs(
  date: string,
  time: string,
  timeZone: string,
): number {
  const instant = fromZonedTime(`${date}T${time}`, timeZone);
  // A time that daylight saving skips resolves to the hour before it, which can be on the previous date.
  const isOnPreviousDate = getLocalDate(instant.getTime(), timeZone) < date;
  return (isOnPreviousDate ? addHours(instant, 1) : instant).getTime();
}
