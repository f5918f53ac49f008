import type {TFunction} from 'i18next';

import type {Units} from '../domain/settings/settings';

export const METRES_PER_MILE = 1609.344;
export const BYTES_PER_MEGABYTE = 1_000_000;
const METRES_PER_FOOT = 0.3048;

export interface Formatters {
  formatNumber(value: number): string;
  /** Rounds to 10 m or 10 ft, and to one decimal below 10 km or 10 mi. */
  formatDistance(distanceM: number): string;
  formatDuration(minutes: number): string;
  formatSize(bytes: number): string;
  formatDate(date: Date): string;
  formatTime(date: Date): string;
  /** Returns the name of the article language `code`, as written inside a sentence. */
  formatLanguage(code: string): string;
}

interface FormatterOptions {
  t: TFunction<'common'>;
  locale: string;
  units: Units;
  uses24HourClock: boolean;
}

export function createFormatters({
  t,
  locale,
  units,
  uses24HourClock,
}: FormatterOptions): Formatters {
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });

  function formatQuantity(
    unit:
      'metres' | 'kilometres' | 'feet' | 'miles' | 'megabytes' | 'gigabytes',
    quantity: number,
  ): string {
    const rounded = quantity < 10 ? quantity : Math.round(quantity);
    return t(`units.${unit}`, {value: numberFormat.format(rounded)});
  }

  return {
    formatNumber: value => numberFormat.format(value),
    formatDistance(distanceM) {
      if (units === 'mi') {
        const miles = distanceM / METRES_PER_MILE;
        return miles < 0.1
          ? formatQuantity('feet', roundToTens(distanceM / METRES_PER_FOOT))
          : formatQuantity('miles', miles);
      }
      return roundToTens(distanceM) < 1000
        ? formatQuantity('metres', roundToTens(distanceM))
        : formatQuantity('kilometres', distanceM / 1000);
    },
    formatDuration(totalMinutes) {
      const hours = Math.floor(Math.round(totalMinutes) / 60);
      const minutes = Math.round(totalMinutes) % 60;
      if (hours === 0) {
        return t('units.minutes', {minutes});
      }
      return minutes === 0
        ? t('units.hours', {hours: numberFormat.format(hours)})
        : t('units.hoursMinutes', {hours: numberFormat.format(hours), minutes});
    },
    formatSize(bytes) {
      const megabytes = bytes / BYTES_PER_MEGABYTE;
      return Math.round(megabytes) < 1000
        ? formatQuantity('megabytes', bytes > 0 ? Math.max(0.1, megabytes) : 0)
        : formatQuantity('gigabytes', megabytes / 1000);
    },
    formatDate: date => dateFormat.format(date),
    formatTime: date => timeFormat.format(date),
    formatLanguage: code => t(`languages:${code}`, {defaultValue: code}),
  };
}

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}
