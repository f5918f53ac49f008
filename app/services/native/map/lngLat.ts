import type {LngLat} from '@maplibre/maplibre-react-native';

import {wrapDegrees} from '../../../domain/geo/sphere';
import type {Coordinate} from '../../../domain/geo/types';

export function convertToLngLat({lat, lon}: Coordinate): LngLat {
  return [lon, lat];
}

/** MapLibre's longitudes exceed 180° after a pan across the antimeridian. */
export function convertToCoordinate([lon, lat]: LngLat): Coordinate {
  return {lat, lon: wrapDegrees(lon)};
}
