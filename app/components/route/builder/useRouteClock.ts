import {addMinutes} from 'date-fns/addMinutes';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {useTranslation} from 'react-i18next';

import {getStartDate} from '../../../domain/itinerary/draft';
import {useFormatters} from '../../../providers/useFormatters';
import {useAppSelector} from '../../../redux/hooks';
import {selectDraft} from '../../../redux/routeSlice';
import {useCurrentMinuteMs} from '../useCurrentMinuteMs';

export interface ClockTime {
  time: string;
  /** Such as "+1 day"; null on the day of the start. */
  laterDay: string | null;
  /** `time` followed by `laterDay`. */
  text: string;
}

/** Returns a function that formats the time `offsetMinutes` after the draft's start. */
export function useRouteClock(): (offsetMinutes: number) => ClockTime {
  const {t} = useTranslation('route');
  const {formatTime} = useFormatters();
  const startTime = useAppSelector(state => selectDraft(state).startTime);
  const startDate = getStartDate(startTime, useCurrentMinuteMs());
  return offsetMinutes => {
    const date = addMinutes(startDate, offsetMinutes);
    const dayCount = differenceInCalendarDays(date, startDate);
    const time = formatTime(date);
    const laterDay =
      dayCount > 0 ? t('time.laterDay', {count: dayCount}) : null;
    return {time, laterDay, text: laterDay ? `${time} ${laterDay}` : time};
  };
}
