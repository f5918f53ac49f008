import {useMutation, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getShortTitle} from '../../../domain/estimate/regionName';
import {containsCoordinate} from '../../../domain/geo/boundingBox';
import type {BoundingBox} from '../../../domain/geo/types';
import type {PlaceEntry} from '../../../domain/place/types';
import {
  getAreaError,
  getAreaKm2,
  getNeededBytes,
} from '../../../domain/region/limits';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRuntime} from '../../../providers/hooks';
import {selectIsCellular, selectIsOnline} from '../../../redux/deviceSlice';
import {useAppSelector} from '../../../redux/hooks';
import {selectLanguage} from '../../../redux/settingsSlice';
import {createRegionEstimator} from '../../../services/estimate/createRegionEstimator';
import {showToast} from '../../../ui/toast';
import {describeRequestError} from '../regionText';
import {type AreaEstimate, useAreaEstimate} from './useAreaEstimate';
import type {AreaSelection} from './useAreaSelection';
import {useCitySelection} from './useCitySelection';

/** A frame this large shows several countries, so no area has been chosen yet. */
const WORLD_VIEW_AREA_KM2 = 5_000_000;

export interface RegionPicker {
  name: string;
  lang: string;
  estimate: AreaEstimate;
  areaError: ReturnType<typeof getAreaError>;
  /** The free space that the download requires, if the phone has less. */
  requiredBytes: number | null;
  isWorldView: boolean;
  isOnline: boolean;
  isCellular: boolean;
  isBlocked: boolean;
  isStarting: boolean;
  setName(name: string): void;
  selectCity(city: PlaceEntry): void;
  startDownload(): void;
}

export function useRegionPicker({bbox, showArea}: AreaSelection): RegionPicker {
  const {t} = useTranslation('regions');
  const runtime = useRuntime();
  const {openTab} = useAppNavigation();
  const lang = useAppSelector(selectLanguage);
  const isOnline = useAppSelector(selectIsOnline);
  const isCellular = useAppSelector(selectIsCellular) && isOnline;
  const [estimator] = useState(() => createRegionEstimator(runtime));
  const [typedName, setName] = useState<string | null>(null);
  const {city, selectCity} = useCitySelection(estimator, showArea);

  const areaError = bbox && getAreaError(bbox);
  const validBbox = areaError === null ? bbox : null;
  const estimate = useAreaEstimate(
    estimator,
    isOnline ? validBbox : null,
    lang,
  );
  const estimatedBytes = estimate.result?.sizeBytes ?? 0;
  const neededBytes = getNeededBytes(estimatedBytes);
  // Stale at once, so that it is read again after the user has freed space in another app.
  const {data: freeBytes} = useQuery({
    queryKey: ['freeBytes', neededBytes],
    queryFn: () => runtime.services.device.getFreeBytes(),
    staleTime: 0,
    gcTime: 0,
  });
  const lacksSpace =
    (freeBytes ?? Infinity) < neededBytes && estimate.status !== 'loading';

  function getSuggestedName(): string {
    const isInArea = (place: PlaceEntry) =>
      bbox !== null && containsCoordinate(bbox, place);
    const {namesake} = estimate;
    if (city && isInArea(city)) {
      return getShortTitle(city.title);
    }
    if (!namesake || !isInArea(namesake.place)) {
      return t('picker.defaultName');
    }
    return namesake.isArea
      ? namesake.name
      : t('picker.nameAround', {title: namesake.name});
  }
  const name = typedName ?? getSuggestedName();

  const download = useMutation({
    mutationFn: (area: BoundingBox) =>
      runtime.regions.download({
        name,
        bbox: area,
        lang,
        estimatedBytes,
        allowsCellular: isCellular,
      }),
    networkMode: 'always',
    gcTime: 0,
    onSuccess: () => openTab('Regions'),
    onError: error => showToast(describeRequestError(t, error)),
  });

  return {
    name,
    lang,
    estimate,
    areaError,
    requiredBytes: lacksSpace ? neededBytes : null,
    isWorldView: bbox !== null && getAreaKm2(bbox) > WORLD_VIEW_AREA_KM2,
    isOnline,
    isCellular,
    isBlocked:
      validBbox === null || lacksSpace || estimate.status === 'loading',
    // Stays set during the transition, so that a second tap adds no second region.
    isStarting: download.isPending || download.isSuccess,
    setName,
    selectCity,
    startDownload: () => validBbox && download.mutate(validBbox),
  };
}
