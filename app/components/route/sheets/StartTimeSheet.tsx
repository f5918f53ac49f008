import {lightFormat} from 'date-fns/lightFormat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../providers/hooks';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {editDraft} from '../../../redux/route/draftThunks';
import {selectDraft} from '../../../redux/routeSlice';
import {ActionSheet} from '../../../ui/overlay/ActionSheet';
import {TimePicker} from '../../../ui/overlay/TimePicker';
import type {RouteBuilder} from '../builder/useRouteBuilder';

export function StartTimeSheet({
  overlay,
  setOverlay,
}: Pick<RouteBuilder, 'overlay' | 'setOverlay'>): ReactElement {
  const {t} = useTranslation('route');
  const {clock} = useServices();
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
            onPress: () => dispatch(editDraft({startTime: null})),
          },
          {
            icon: 'time-outline',
            label: t('time.choose'),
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
