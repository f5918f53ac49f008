import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRestartApp, useServices} from '../../providers/hooks';
import {useUpdateSettings} from '../../providers/useUpdateSettings';
import {useAppSelector} from '../../redux/hooks';
import {selectSettings} from '../../redux/settingsSlice';
import {clearAllData} from '../../services/userData/clearAllData';
import {ListGroup} from '../../ui/ListGroup';
import {ListRow} from '../../ui/ListRow';
import {ConfirmDialog} from '../../ui/overlay/ConfirmDialog';
import {SwitchRow} from '../../ui/SwitchRow';
import {showToast} from '../../ui/toast';

export function DataSettings(): ReactElement {
  const {t} = useTranslation('settings');
  const {openScreen} = useAppNavigation();
  const services = useServices();
  const restartApp = useRestartApp();
  const {analyticsEnabled} = useAppSelector(selectSettings);
  const updateSettings = useUpdateSettings();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearData(): void {
    restartApp(() => clearAllData(services)).catch(() =>
      showToast(t('clear.failed')),
    );
  }

  return (
    <>
      <ListGroup title={t('yourData')}>
        <SwitchRow
          icon="analytics-outline"
          label={t('usageData')}
          isOn={analyticsEnabled}
          onChange={isOn => updateSettings({analyticsEnabled: isOn})}
        />
        <ListRow
          icon="archive-outline"
          label={t('backup.title')}
          hasChevron
          onPress={() => openScreen('Backup')}
        />
        <ListRow
          icon="information-circle-outline"
          label={t('about.title')}
          hasChevron
          onPress={() => openScreen('About')}
        />
        <ListRow
          icon="trash-outline"
          label={t('clear.row')}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('clear.title')}
        message={t('clear.message')}
        confirmLabel={t('clear.confirm')}
        isDestructive
        onConfirm={clearData}
      />
    </>
  );
}
