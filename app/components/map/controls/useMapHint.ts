import {useTranslation} from 'react-i18next';

import {containsCoordinate} from '../../../domain/geo/boundingBox';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {selectIsOnline} from '../../../redux/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {
  filtersCleared,
  selectCategories,
  selectLastCamera,
  selectMarkFilter,
} from '../../../redux/mapSlice';
import {useRegionSelector} from '../../regions/regionSelectors';
import type {PlacesInArea} from '../usePlacesInArea';
import type {StatusPillProps} from './StatusPill';

/** Returns the most useful explanation of why places are missing, if any are. */
export function useMapHint(
  area: PlacesInArea,
  isEmpty: boolean,
): StatusPillProps | null {
  const {t} = useTranslation(['map', 'common']);
  const {openTab} = useAppNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const markFilter = useAppSelector(selectMarkFilter);
  const hasTypeFilter = useAppSelector(selectCategories).length > 0;
  const camera = useAppSelector(selectLastCamera);
  const isInRegion = useRegionSelector(regions =>
    regions.some(
      ({bbox, isUsableOffline}) =>
        isUsableOffline && camera && containsCoordinate(bbox, camera.center),
    ),
  );

  if (area.hasFailed) {
    return {
      icon: 'alert-circle-outline',
      message: t('hints.failed'),
      action: {label: t('common:retry'), onPress: area.retry},
    };
  }
  const isFilteredOut =
    markFilter === 'favourites' ||
    ((markFilter === 'unseen' || hasTypeFilter) && area.places.length > 0);
  if (isEmpty && isFilteredOut) {
    const isOnlyFavourites = markFilter === 'favourites' && !hasTypeFilter;
    return {
      icon: isOnlyFavourites ? 'heart-outline' : 'options-outline',
      message: t(isOnlyFavourites ? 'hints.noFavourites' : 'hints.noMatches'),
      action: {
        label: t('hints.showAll'),
        onPress: () => dispatch(filtersCleared()),
      },
    };
  }
  // Favourites are on the device, so no search could add any.
  if (area.isTooWide && markFilter !== 'favourites') {
    return {icon: 'scan-outline', message: t('hints.tooWide')};
  }
  if (!isEmpty) {
    return null;
  }
  return isOnline || isInRegion
    ? {icon: 'compass-outline', message: t('hints.noPlaces')}
    : {
        icon: 'map-outline',
        message: t('hints.notDownloaded'),
        action: {
          label: t('hints.openRegions'),
          onPress: () => openTab('Regions'),
        },
      };
}
