import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_REGION_NAME_LENGTH} from '../../../domain/region/limits';
import {ActionSheet} from '../../../ui/overlay/ActionSheet';
import {ConfirmDialog} from '../../../ui/overlay/ConfirmDialog';
import {PromptDialog} from '../../../ui/overlay/PromptDialog';
import {useTranslationActions} from '../../translation/useTranslationActions';
import {useRegion} from '../regionSelectors';
import {useRegionActions} from '../useRegionActions';
import {CancelDownloadDialog} from './CancelDownloadDialog';
import {useRegionMenu} from './useRegionMenu';

export interface RegionOverlay {
  type: 'menu' | 'rename' | 'delete' | 'cancel';
  regionId: string;
}

interface RegionOverlaysProps {
  overlay: RegionOverlay | null;
  onChange(overlay: RegionOverlay | null): void;
}

/** The action sheet of a region and the dialogs that follow from it. */
export function RegionOverlays({
  overlay,
  onChange,
}: RegionOverlaysProps): ReactElement | null {
  const {t} = useTranslation('regions');
  const {t: tCommon} = useTranslation();
  const {runCommand} = useRegionActions();
  // Outlives `overlay`, so that the sheet keeps its content while it closes.
  const [regionId, setRegionId] = useState(overlay?.regionId);
  if (overlay !== null && overlay.regionId !== regionId) {
    setRegionId(overlay.regionId);
  }
  const region = useRegion(regionId);
  const translation = useTranslationActions(region ?? null);
  const menuActions = useRegionMenu(region, translation.actions, onChange);
  if (!region) {
    return null;
  }
  const {id, name} = region;
  const getOverlayProps = (type: RegionOverlay['type']) => ({
    isOpen: overlay?.type === type,
    onClose: () => onChange(null),
  });
  return (
    <>
      <ActionSheet
        {...getOverlayProps('menu')}
        title={name}
        subtitle={translation.explanation ?? undefined}
        actions={menuActions}
      />
      {translation.overlays}
      <PromptDialog
        {...getOverlayProps('rename')}
        title={t('menu.renameTitle')}
        label={t('picker.name')}
        initialValue={name}
        maxLength={MAX_REGION_NAME_LENGTH}
        onSubmit={text => runCommand(commands => commands.rename(id, text))}
      />
      <ConfirmDialog
        {...getOverlayProps('delete')}
        title={t('menu.deleteTitle', {name})}
        message={t('menu.deleteMessage')}
        confirmLabel={tCommon('delete')}
        isDestructive
        onConfirm={() => runCommand(commands => commands.remove(id))}
      />
      <CancelDownloadDialog {...getOverlayProps('cancel')} region={region} />
    </>
  );
}
