import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Region} from '../../../domain/region/types';
import {Button} from '../../../ui/Button';
import {useRegionActions} from '../useRegionActions';

/** Appears once only photos are left to fetch. */
export function SkipPhotosButton({
  region: {id, job},
}: {
  region: Region;
}): ReactElement | null {
  const {t} = useTranslation('regions');
  const {runCommand} = useRegionActions();
  return job?.phase === 'photos' && !job.skipsPhotos ? (
    <Button
      variant="secondary"
      isCompact
      label={t('job.skipPhotos')}
      onPress={() => runCommand(commands => commands.skipRemainingPhotos(id))}
    />
  ) : null;
}
