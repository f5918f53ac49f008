import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MIN_STOP_COUNT} from '../../../domain/itinerary/limits';
import {
  countFittingStops,
  type Schedule,
} from '../../../domain/itinerary/schedule';
import {useFormatters} from '../../../providers/useFormatters';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {editDraft} from '../../../redux/route/draftThunks';
import {selectDraft} from '../../../redux/routeSlice';
import {Notice} from '../../../ui/Notice';
import {useRemoveStops} from '../useRemoveStops';
import {WriteFailureNotice} from '../WriteFailureNotice';
import {StartNotice} from './StartNotice';

interface RouteNoticesProps {
  schedule: Schedule;
  onChangeHours(): void;
}

/** A leg that is too far to walk explains any overrun, so it is reported instead. */
function ScheduleNotice({
  schedule,
  onChangeHours,
}: RouteNoticesProps): ReactElement | null {
  const {t} = useTranslation('route');
  const {formatDistance, formatDuration} = useFormatters();
  const dispatch = useAppDispatch();
  const removeStops = useRemoveStops();
  const {stops, availableMinutes} = useAppSelector(selectDraft);

  const farIndex = schedule.stops.findIndex(stop => !stop.leg.isWalkable);
  if (farIndex !== -1) {
    const {place} = stops[farIndex];
    const distance = formatDistance(schedule.stops[farIndex].leg.distanceM);
    return farIndex === 0 ? (
      <Notice
        tone="warning"
        message={t('start.far', {distance})}
        action={{
          label: t('start.useFirstStop'),
          onPress: () => dispatch(editDraft({start: {kind: 'place', place}})),
        }}
      />
    ) : (
      <Notice
        tone="warning"
        message={t('notices.far', {title: place.title, distance})}
        action={{
          label: t('notices.removeFar'),
          onPress: () => removeStops(farIndex),
        }}
      />
    );
  }
  if (schedule.totalMinutes <= availableMinutes) {
    return null;
  }
  const fittingCount = countFittingStops(schedule, availableMinutes);
  const dropCount = stops.length - fittingCount;
  return (
    <Notice
      tone="error"
      message={t('notices.overTime', {
        duration: formatDuration(schedule.totalMinutes - availableMinutes),
      })}
      action={
        fittingCount >= MIN_STOP_COUNT
          ? {
              label: t('notices.drop', {count: dropCount}),
              onPress: () => removeStops(fittingCount, dropCount),
            }
          : {label: t('notices.changeTime'), onPress: onChangeHours}
      }
    />
  );
}

export function RouteNotices(props: RouteNoticesProps): ReactElement {
  return (
    <>
      <WriteFailureNotice />
      <StartNotice />
      <ScheduleNotice {...props} />
    </>
  );
}
