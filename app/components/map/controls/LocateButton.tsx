import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useExternalActions} from '../../../providers/useExternalActions';
import {selectLocationStatus} from '../../../redux/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {requestPermission} from '../../../redux/permissions';
import {IconButton} from '../../../ui/IconButton';
import {showToast} from '../../../ui/toast';

interface LocateButtonProps {
  /** Also called while there is no position yet. */
  onLocate(): void;
}

export const LocateButton = memo(function LocateButtonContent({
  onLocate,
}: LocateButtonProps): ReactElement {
  const {t} = useTranslation(['map', 'common']);
  const {openSystemSettings} = useExternalActions();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLocationStatus);

  async function handlePress(): Promise<void> {
    onLocate();
    if (status === 'locating' || status === 'noFix') {
      showToast(t(`locate.${status}`));
    } else if (
      status === 'denied' &&
      (await dispatch(requestPermission('location'))) === 'blocked'
    ) {
      showToast(t('locate.denied'), {
        label: t('common:openSettings'),
        onPress: openSystemSettings,
      });
    }
  }

  return (
    <IconButton
      variant="floating"
      icon="locate"
      color={status === 'located' ? 'textPrimary' : 'textSecondary'}
      label={t('locate.label')}
      onPress={handlePress}
    />
  );
});
