import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';

import {countItems} from '../../domain/saved/savedItems';
import {useAppSelector} from '../../redux/hooks';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Notice} from '../../ui/Notice';
import {DataProblemNotice} from '../saved/DataProblemNotice';
import {InfoRow} from './InfoRow';
import {RestoreSummary} from './RestoreSummary';
import {SavedItemCounters} from './SavedItemCounters';
import {SettingsPage} from './SettingsPage';
import {type RestoreState, useBackup} from './useBackup';

function getRestoreError({status}: RestoreState) {
  switch (status) {
    case 'idle':
    case 'running':
    case 'cancelled':
    case 'restored':
      return null;
    default:
      return status;
  }
}

function ErrorNotice({message}: {message: string}): ReactElement {
  return <Notice tone="error" icon="alert-circle-outline" message={message} />;
}

export function BackupScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const counts = useAppSelector(state => countItems(state.saved), shallowEqual);
  const {exportState, restoreState, exportFile, restoreFile} = useBackup();
  const restoreError = getRestoreError(restoreState);

  if (restoreState.status === 'restored') {
    return <RestoreSummary backup={restoreState} />;
  }
  return (
    <SettingsPage title={t('backup.title')}>
      <DataProblemNotice />
      <Card>
        <InfoRow
          icon="share-outline"
          title={t('backup.export.title')}
          message={t('backup.export.message')}>
          <SavedItemCounters counts={counts} />
          {(exportState === 'failed' || exportState === 'tooLarge') && (
            <ErrorNotice message={t(`backup.export.errors.${exportState}`)} />
          )}
          <Button
            label={t('backup.export.button')}
            isLoading={exportState === 'running'}
            isDisabled={restoreState.status === 'running'}
            onPress={exportFile}
          />
        </InfoRow>
      </Card>
      <Card>
        <InfoRow
          icon="document-text-outline"
          title={t('backup.restore.title')}
          message={t('backup.restore.message')}>
          {restoreError && (
            <ErrorNotice message={t(`backup.restore.errors.${restoreError}`)} />
          )}
          <Button
            variant="secondary"
            label={t('backup.restore.button')}
            isLoading={restoreState.status === 'running'}
            isDisabled={exportState === 'running'}
            onPress={restoreFile}
          />
        </InfoRow>
      </Card>
    </SettingsPage>
  );
}
