import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Region} from '../../domain/region/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRuntime} from '../../providers/hooks';
import {ConfirmDialog} from '../../ui/overlay/ConfirmDialog';
import {showToast} from '../../ui/toast';
import {getRegionAlert} from './getRegionAlert';
import {
  selectRegionsAwaitingConsent,
  useRegionSelector,
} from './regionSelectors';
import {useRegionActions} from './useRegionActions';

/** Asks once per job for as long as the phone stays on cellular data. */
function CellularDialog({regions}: {regions: Region[]}): ReactElement {
  const {t} = useTranslation('regions');
  const {runCommand} = useRegionActions();
  const jobIds = regions.map(({job}) => job?.id);
  const [answeredJobIds, setAnsweredJobIds] = useState<typeof jobIds>([]);
  return (
    <ConfirmDialog
      isOpen={jobIds.some(jobId => !answeredJobIds.includes(jobId))}
      onClose={() => setAnsweredJobIds(jobIds)}
      title={t('cellular.title')}
      message={t('cellular.message', {
        count: regions.length,
        name: regions[0].name,
      })}
      cancelLabel={t('cellular.wait')}
      confirmLabel={t('cellular.allow')}
      onConfirm={() =>
        runCommand(commands =>
          Promise.all(regions.map(({id}) => commands.allowCellular(id))),
        )
      }
    />
  );
}

interface DownloadAlertsProps {
  /** The region cards show each outcome, so a toast would only cover the list. */
  isRegionListVisible: boolean;
}

/** Reports finished and failed jobs on every screen, and asks before using cellular data. */
export function DownloadAlerts({
  isRegionListVisible,
}: DownloadAlertsProps): ReactElement | null {
  const {t} = useTranslation('regions');
  const {regions} = useRuntime();
  const {openTab} = useAppNavigation();
  const waitingRegions = useRegionSelector(selectRegionsAwaitingConsent);

  const reportChange = useEffectEvent((previous: Region, region: Region) => {
    const alert = getRegionAlert(previous, region);
    if (alert !== null && !isRegionListVisible) {
      showToast(t(`alerts.${alert}`, {name: region.name}), {
        label: t('alerts.view'),
        onPress: () => openTab('Regions'),
      });
    }
  });

  useEffect(() => {
    let previousRegions = regions.getRegions();
    return regions.subscribe(() => {
      for (const region of regions.getRegions()) {
        const previous = previousRegions.find(({id}) => id === region.id);
        reportChange(previous ?? region, region);
      }
      previousRegions = regions.getRegions();
    });
  }, [regions]);

  return waitingRegions.length > 0 ? (
    <CellularDialog regions={waitingRegions} />
  ) : null;
}
