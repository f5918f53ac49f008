import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Region} from '../../../domain/region/types';
import type {RegionCommands} from '../../../services/download/types';
import {maxFontScales} from '../../../styles/tokens';
import type {ButtonProps} from '../../../ui/Button';
import {Dialog, type DialogProps} from '../../../ui/overlay/Dialog';
import {useRegionActions} from '../useRegionActions';
import {canSkipPhotos} from './SkipPhotosButton';

/** Asks before a cancellation deletes a region that already works offline. */
export function CancelDownloadDialog({
  region,
  isOpen,
  onClose,
}: Pick<DialogProps, 'isOpen' | 'onClose'> & {region: Region}): ReactElement {
  const {t} = useTranslation('regions');
  const {runCommand} = useRegionActions();

  function closeAndRun(
    command: (commands: RegionCommands) => Promise<unknown>,
  ): void {
    onClose();
    runCommand(command);
  }

  const skipButton: ButtonProps = {
    label: t('job.skipPhotos'),
    variant: 'secondary',
    onPress: () =>
      closeAndRun(commands => commands.skipRemainingPhotos(region.id)),
  };
  const buttons: ButtonProps[] = [
    {label: t('cancelDialog.keep'), variant: 'secondary', onPress: onClose},
    ...(canSkipPhotos(region) ? [skipButton] : []),
    {
      label: t('cancelDialog.confirm'),
      variant: 'destructive',
      onPress: () => closeAndRun(commands => commands.cancel(region.id)),
    },
  ];
  return (
    <Dialog
      isOpen={isOpen && region.job !== null}
      onClose={onClose}
      title={t('cancelDialog.title', {name: region.name})}
      message={t('cancelDialog.message')}
      // At full scale, three buttons would leave no room for the message.
      buttons={buttons.map(button => ({
        ...button,
        maxFontSizeMultiplier: maxFontScales.toolbar,
      }))}
    />
  );
}
