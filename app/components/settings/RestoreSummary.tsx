import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import {
  getMissingRegions,
  getRegionAreaKey,
} from '../../domain/backup/getMissingRegions';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRuntime} from '../../providers/hooks';
import {useFormatters} from '../../providers/useFormatters';
import type {RestoredBackup} from '../../services/backup/restoreBackup';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ListGroup} from '../../ui/ListGroup';
import {InfoRow} from './InfoRow';
import {RegionOfferRow} from './RegionOfferRow';
import {SavedItemCounters} from './SavedItemCounters';
import {SettingsPage} from './SettingsPage';

/** Says what a restore added, and offers the backup's regions that are not stored. */
export function RestoreSummary({
  backup,
}: {
  backup: RestoredBackup;
}): ReactElement {
  const {t} = useTranslation('settings');
  const {t: tCommon} = useTranslation();
  const {goBack} = useAppNavigation();
  const {formatDate} = useFormatters();
  const {regions} = useRuntime();
  // Computed once, so that a row stays after its download has started.
  const [missingRegions] = useState(() =>
    getMissingRegions(backup.regions, regions.getRegions()),
  );
  const hasAdditions = Object.values(backup.addedCounts).some(Boolean);
  const title = t('backup.result.title');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <SettingsPage title={t('backup.title')}>
      <Card>
        <InfoRow
          icon="checkmark"
          tone="success"
          title={title}
          message={t(`backup.result.${hasAdditions ? 'added' : 'nothingNew'}`, {
            date: formatDate(new Date(backup.createdAt)),
          })}>
          {hasAdditions && <SavedItemCounters counts={backup.addedCounts} />}
        </InfoRow>
      </Card>
      {missingRegions.length > 0 && (
        <ListGroup title={t('backup.regions.title')}>
          {missingRegions.map(region => (
            <RegionOfferRow key={getRegionAreaKey(region)} region={region} />
          ))}
        </ListGroup>
      )}
      <Button label={tCommon('done')} onPress={goBack} />
    </SettingsPage>
  );
}
