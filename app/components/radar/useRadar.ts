import {useEffect, useMemo, useRef, useState} from 'react';

import {
  containsBoundingBox,
  containsCoordinate,
  getCircleBoundingBox,
} from '../../domain/geo/boundingBox';
import type {Circle} from '../../domain/geo/types';
import {
  findPlacesInRange,
  isWithinRefreshDistance,
  type RadarHit,
  sortByDistance,
} from '../../domain/radar/findPlacesInRange';
import type {RadarRadius} from '../../domain/settings/settings';
import {useIsSlow} from '../../providers/useIsSlow';
import {
  selectIsOnline,
  selectLocationStatus,
  selectPosition,
} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {selectLanguage} from '../../redux/settingsSlice';
import {usePlacesInArea} from '../map/usePlacesInArea';
import {useRegionSelector} from '../regions/regionSelectors';

export const RADAR_ORDERS = ['distance', 'notability'] as const;
export type RadarOrder = (typeof RADAR_ORDERS)[number];

export type RadarStatus =
  | 'denied'
  | 'locating'
  | 'noFix'
  | 'searching'
  | 'failed'
  | 'outsideRegions'
  | 'empty'
  | 'listing';

export interface Radar {
  status: RadarStatus;
  /** Its centre follows the user in steps of 50 m. */
  range: Circle | null;
  /** Most notable first. */
  hits: readonly RadarHit[];
  /** `hits` in the chosen order. */
  rows: readonly RadarHit[];
  isCountPartial: boolean;
  hasFailed: boolean;
  /** There are no rows yet, and the search is taking long. */
  isSlow: boolean;
  radiusM: RadarRadius;
  order: RadarOrder;
  setRadiusM(radiusM: RadarRadius): void;
  setOrder(order: RadarOrder): void;
  retry(): void;
}

export function useRadar(): Radar {
  const lang = useAppSelector(selectLanguage);
  const locationStatus = useAppSelector(selectLocationStatus);
  const isOnline = useAppSelector(selectIsOnline);
  const origin = useAppSelector(selectPosition, isWithinRefreshDistance);
  const defaultRadiusM = useAppSelector(state => state.settings.radarRadiusM);
  const [radiusM, setRadiusM] = useState(defaultRadiusM);
  const [order, setOrder] = useState<RadarOrder>('distance');

  const range = useMemo(
    () => origin && {center: origin, radiusM},
    [origin, radiusM],
  );
  const bbox = range ? getCircleBoundingBox(range) : undefined;
  const isInsideRegion = useRegionSelector(regions =>
    regions.some(
      region =>
        region.isUsableOffline &&
        origin &&
        containsCoordinate(region.bbox, origin),
    ),
  );
  const isRangeStored = useRegionSelector(regions =>
    regions.some(
      region =>
        region.isUsableOffline &&
        region.lang === lang &&
        bbox &&
        containsBoundingBox(region.bbox, bbox),
    ),
  );
  const {places, isLoading, isTruncated, hasFailed, retry} = usePlacesInArea({
    // A region holds every place, so a geosearch could only be truncated or time out.
    circle: isRangeStored ? null : range,
    bbox,
    sort: order === 'distance' ? 'distance' : 'relevance',
  });
  const hits = useMemo(
    () => (range ? findPlacesInRange(places, range) : []),
    [places, range],
  );
  const rows = useMemo(
    () => (order === 'distance' ? sortByDistance(hits) : hits),
    [hits, order],
  );
  const isSearchPartial =
    isTruncated || hasFailed || (isOnline && isLoading && !isRangeStored);
  // A geosearch in the other order can be truncated, but removes no place.
  const completeRange = useRef<Circle>(null);
  useEffect(() => {
    if (!isSearchPartial) {
      completeRange.current = isOnline ? range : null;
    }
  }, [isOnline, isSearchPartial, range]);
  const isSearching = isLoading && hits.length === 0;
  const isSlow = useIsSlow(String(bbox), isOnline && isSearching);

  function getStatus(): RadarStatus {
    if (locationStatus !== 'located') {
      return locationStatus;
    }
    if (hits.length > 0) {
      return 'listing';
    }
    if (isLoading) {
      return 'searching';
    }
    if (hasFailed) {
      return 'failed';
    }
    return isOnline || isInsideRegion ? 'empty' : 'outsideRegions';
  }

  return {
    status: getStatus(),
    range,
    hits,
    rows,
    isCountPartial:
      hasFailed || (isSearchPartial && completeRange.current !== range),
    hasFailed,
    isSlow: isSlow && isSearching,
    radiusM,
    order,
    setRadiusM,
    setOrder,
    retry,
  };
}
