import {useEffect, useEffectEvent, useState} from 'react';

import {getCityArea} from '../../../domain/estimate/cityArea';
import type {BoundingBox} from '../../../domain/geo/types';
import type {PlaceEntry} from '../../../domain/place/types';
import type {RegionEstimator} from '../../../services/estimate/types';

interface CitySelection {
  city: PlaceEntry | null;
  selectCity(city: PlaceEntry): void;
}

/**
 * Shows a default area around the selected city at once, and the city's own
 * extent when it arrives. If that request fails, the default area stays.
 */
export function useCitySelection(
  estimator: RegionEstimator,
  showArea: (bbox: BoundingBox) => void,
): CitySelection {
  const [city, setCity] = useState<PlaceEntry | null>(null);
  const showLatestArea = useEffectEvent(showArea);

  useEffect(() => {
    if (city === null) {
      return undefined;
    }
    const controller = new AbortController();
    showLatestArea(getCityArea(city, []));
    estimator.fetchCityArea(city, controller.signal).then(
      area => !controller.signal.aborted && showLatestArea(area),
      () => undefined,
    );
    return () => controller.abort();
  }, [city, estimator]);

  // A copy, so that selecting the same city again frames it again.
  return {city, selectCity: selected => setCity({...selected})};
}
