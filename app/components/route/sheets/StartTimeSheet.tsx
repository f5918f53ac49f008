import {lightFormat} from 'date-fns/lightFormat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../providers/hooks';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {editDraft} from '../../../redux/route/draftThunks';
import {selectDraft} from '../../../redux/routeSlice';
import {Icon} from '../../../ui/Icon';
import {ActionSheet} from '../../../ui/overlay/ActionSheet';
import {TimePicker} from '../../../ui/overlay/TimePicker';
import type {RouteBuilder} from '../builder/useRouteBuilder';
import {useRouteClock} from '../builder/useRouteClock';

export function StartTimeSheet({
  overlay,
  setOverlay,
}: Pick<RouteBuilder, 'overlay' | 'setOverlay'>): ReactElement {
  const {t} = useTranslation('route');
  const {clock} = useServices();
  const getClockTime = useRouteClock();
  const dispatch = useAppDispatch();
  const startTime = useAppSelector(state => selectDraft(state).startTime);
  return (
    <>
      <ActionSheet
        isOpen={overlay === 'time'}
        onClose={() => setOverlay(null)}
        title={t('time.title')}
        actions={[
          {
            icon: 'play-outline',
            label: t('time.now'),
            trailing: startTime === null && (
              <Icon name="checkmark" size={22} color="accentText" />
            ),
            onPress: () => dispatch(editDraft({startTime: null})),
          },
          {
            icon: 'time-outline',
            label: t('time.choose'),
            value: startTime === null ? undefined : getClockTime(0).time,
            hasChevron: true,
            onPress: () => setOverlay('timePicker'),
          },
        ]}
      />
      <TimePicker
        isOpen={overlay === 'timePicker'}
        onClose={() => setOverlay(null)}
        title={t('time.title')}
        value={startTime ?? lightFormat(clock.getTimeMs(), 'HH:mm')}
        onChange={value => dispatch(editDraft({startTime: value}))}
      />
    </>
  );
}
