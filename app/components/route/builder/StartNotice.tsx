import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectLocationStatus} from '../../../redux/deviceSlice';
import {useAppSelector} from '../../../redux/hooks';
import {selectDraft} from '../../../redux/routeSlice';
import {Notice} from '../../../ui/Notice';

/** Renders nothing unless the route starts at a current location that is unknown. */
export function StartNotice(): ReactElement | null {
  const {t} = useTranslation('route');
  const status = useAppSelector(selectLocationStatus);
  const startKind = useAppSelector(state => selectDraft(state).start.kind);
  if (startKind !== 'currentLocation' || status === 'located') {
    return null;
  }
  return (
    <Notice
      icon="locate-outline"
      tone={status === 'locating' ? 'neutral' : 'warning'}
      message={t(`start.${status}`)}
    />
  );
}
