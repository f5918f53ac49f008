import {useTranslation} from 'react-i18next';

import type {Region} from '../../../domain/region/types';
import {useFormatters} from '../../../providers/useFormatters';
import {useAppSelector} from '../../../redux/hooks';
import {selectLanguage} from '../../../redux/settingsSlice';
import type {ListRowProps} from '../../../ui/ListRow';
import {useRegionActions} from '../useRegionActions';
import type {RegionOverlay} from './RegionOverlays';

/** Returns the rows of the action sheet that apply to the state of `region`. */
export function useRegionMenu(
  region: Region | undefined,
  translationRows: readonly ListRowProps[],
  openOverlay: (overlay: RegionOverlay) => void,
): ListRowProps[] {
  const {t} = useTranslation('regions');
  const {formatLanguage} = useFormatters();
  const {t: tCommon} = useTranslation();
  const {runCommand, showOnMap} = useRegionActions();
  const lang = useAppSelector(selectLanguage);
  if (!region) {
    return [];
  }
  const regionId = region.id;
  const isReady = region.state === 'ready';
  const rows: Array<ListRowProps | false> = [
    {
      label: t('menu.show'),
      icon: 'map-outline',
      onPress: () => showOnMap(region),
    },
    isReady && {
      label: t('menu.update'),
      description: t('menu.updateHint'),
      icon: 'sync-outline',
      onPress: () =>
        runCommand(commands => commands.update(regionId, region.lang)),
    },
    isReady &&
      lang !== region.lang && {
        label: t('menu.updateLanguage', {language: formatLanguage(lang)}),
        description: t('menu.updateLanguageHint'),
        icon: 'globe-outline',
        onPress: () => runCommand(commands => commands.update(regionId, lang)),
      },
    isReady &&
      region.failure !== null && {
        label: t('menu.discardUpdate'),
        icon: 'close-circle-outline',
        onPress: () => runCommand(commands => commands.cancel(regionId)),
      },
    ...translationRows,
    {
      label: tCommon('rename'),
      icon: 'pencil-outline',
      onPress: () => openOverlay({type: 'rename', regionId}),
    },
    {
      label: tCommon('delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => openOverlay({type: 'delete', regionId}),
    },
  ];
  return rows.filter(row => row !== false);
}
