import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Region} from '../../../domain/region/types';
import {Button} from '../../../ui/Button';
import {useRegionActions} from '../useRegionActions';

/** True once only photos are left to fetch. */
export function canSkipPhotos({job}: Region): boolean {
  return job?.phase === 'photos' && !job.skipsPhotos;
}

export function SkipPhotosButton({
  region,
}: {
  region: Region;
}): ReactElement | null {
  const {t} = useTranslation('regions');
  const {runCommand} = useRegionActions();
  return canSkipPhotos(region) ? (
    <Button
      variant="secondary"
      isCompact
      label={t('job.skipPhotos')}
      onPress={() =>
        runCommand(commands => commands.skipRemainingPhotos(region.id))
      }
    />
  ) : null;
}
