import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {WalkProgress} from '../../../domain/itinerary/walk';
import {useFormatters} from '../../../providers/useFormatters';
import {selectLocationStatus} from '../../../redux/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {retimeRemainingStops} from '../../../redux/route/walkThunks';
import {Notice} from '../../../ui/Notice';
import {useEnableLocation} from '../useEnableLocation';

/** Says how the walk compares with its schedule, or why that is unknown. */
export function WalkStatus({
  progress,
}: {
  progress: WalkProgress | null;
}): ReactElement {
  const {t} = useTranslation('route');
  const {formatDuration} = useFormatters();
  const dispatch = useAppDispatch();
  const enableLocation = useEnableLocation();
  const isDenied = useAppSelector(selectLocationStatus) === 'denied';

  if (progress === null && isDenied) {
    return (
      <Notice
        tone="warning"
        message={t('walk.denied')}
        action={{label: t('walk.turnOn'), onPress: enableLocation}}
      />
    );
  }
  if (progress === null) {
    return <Notice icon="locate-outline" message={t('walk.noFix')} />;
  }
  if (!progress.isWalkable) {
    return <Notice tone="warning" message={t('walk.tooFar')} />;
  }
  const {delayMinutes} = progress;
  if (delayMinutes === 0) {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        message={t('walk.onSchedule')}
      />
    );
  }
  return (
    <Notice
      tone={delayMinutes > 0 ? 'warning' : 'success'}
      icon="time-outline"
      message={t(delayMinutes > 0 ? 'walk.behind' : 'walk.ahead', {
        duration: formatDuration(Math.abs(delayMinutes)),
      })}
      action={{
        label: t('walk.retime'),
        onPress: () => dispatch(retimeRemainingStops()),
      }}
    />
  );
}
