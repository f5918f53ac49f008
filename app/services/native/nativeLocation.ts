import {
  type GeolocationPosition,
  LocationManager,
} from '@maplibre/maplibre-react-native';

import type {LocationSource} from '../platform/device';

/** At 0, iOS repeats the position on every compass change. */
const MIN_DISPLACEMENT_M = 5;
/** On iOS a start that immediately follows a stop is ignored, so the stop is deferred. */
const STOP_DELAY_MS = 2000;

export const nativeLocation: LocationSource = {
  subscribe(listener) {
    let isSubscribed = true;
    // iOS can emit an empty event before the first fix.
    function handlePosition(position?: Partial<GeolocationPosition>): void {
      if (isSubscribed && position?.coords) {
        const {latitude, longitude} = position.coords;
        listener({lat: latitude, lon: longitude});
      }
    }
    LocationManager.setMinDisplacement(MIN_DISPLACEMENT_M);
    LocationManager.addListener(handlePosition);
    return () => {
      isSubscribed = false;
      setTimeout(
        () => LocationManager.removeListener(handlePosition),
        STOP_DELAY_MS,
      );
    };
  },
};
