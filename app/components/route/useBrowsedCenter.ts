import {useMemo} from 'react';

import {getBoundingBoxCenter} from '../../domain/geo/boundingBox';
import type {Coordinate} from '../../domain/geo/types';
import {useAppSelector} from '../../redux/hooks';
import {selectLastCamera} from '../../redux/mapSlice';
import {useRegionSelector} from '../regions/regionSelectors';

/** The centre of a wider view says nothing about where the user wants to walk. */
const MIN_CITY_ZOOM = 10;

/**
 * Returns where to suggest sights for a route without a start: the centre of
 * the main map if it shows a city, else that of the newest usable region.
 */
export function useBrowsedCenter(isEnabled: boolean): Coordinate | null {
  const mapCenter = useAppSelector(state => {
    const camera = isEnabled ? selectLastCamera(state) : null;
    return camera && camera.zoom >= MIN_CITY_ZOOM ? camera.center : null;
  });
  const regionBbox = useRegionSelector(regions =>
    isEnabled
      ? regions.filter(region => region.isUsableOffline).pop()?.bbox
      : undefined,
  );
  return useMemo(
    () => mapCenter ?? (regionBbox ? getBoundingBoxCenter(regionBbox) : null),
    [mapCenter, regionBbox],
  );
}
