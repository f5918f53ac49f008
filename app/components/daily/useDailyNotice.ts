import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../providers/hooks';
import {useExternalActions} from '../../providers/useExternalActions';
import {
  selectHasUpcomingNotification,
  selectSyncStatus,
} from '../../redux/dailySlice';
import {selectPermission} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {selectSettings} from '../../redux/settingsSlice';
import type {IconName} from '../../ui/Icon';
import {showToast} from '../../ui/toast';
import type {Action} from '../../ui/types';

interface DailyNotice {
  message: string;
  icon: IconName;
  action?: Action;
}

/** Returns the reason why the notification will not arrive, or not on time. */
export function useDailyNotice(): DailyNotice | null {
  const {t} = useTranslation(['daily', 'common']);
  const {notifier} = useServices();
  const {openSystemSettings} = useExternalActions();
  const {notifyEnabled} = useAppSelector(selectSettings);
  const permission = useAppSelector(state =>
    selectPermission(state, 'notifications'),
  );
  const syncStatus = useAppSelector(selectSyncStatus);
  const hasUpcomingNotification = useAppSelector(selectHasUpcomingNotification);
  const {data: canScheduleExactly} = useQuery({
    queryKey: ['canScheduleExactly'],
    queryFn: () => notifier.canScheduleExactly(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  function openExactAlarmSettings(): void {
    notifier
      .openExactAlarmSettings()
      .catch(() => showToast(t('common:openFailed')));
  }

  if (permission === 'blocked' || (notifyEnabled && permission !== 'granted')) {
    return {
      message: t('denied'),
      icon: 'notifications-off-outline',
      action: {label: t('common:openSettings'), onPress: openSystemSettings},
    };
  }
  if (!notifyEnabled) {
    return null;
  }
  if (syncStatus === 'failed') {
    return {message: t('syncFailed'), icon: 'alert-circle-outline'};
  }
  if (syncStatus === 'done' && !hasUpcomingNotification) {
    return {message: t('nothingScheduled'), icon: 'cloud-offline-outline'};
  }
  if (canScheduleExactly === false) {
    return {
      message: t('inexact.message'),
      icon: 'alarm-outline',
      action: {label: t('inexact.action'), onPress: openExactAlarmSettings},
    };
  }
  return null;
}
