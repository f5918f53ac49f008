import {
  GeoJSONSource,
  Layer,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import {type ReactElement, use, useMemo} from 'react';

import {getDistanceM} from '../../../domain/geo/sphere';
import type {Coordinate} from '../../../domain/geo/types';
import type {MapDotLayerProps} from '../../platform/map';
import {convertToCoordinate, convertToLngLat} from './lngLat';
import {DOT_ANCHOR_LAYER_ID} from './mapStyleState';
import {PressHandlersContext} from './pressHandlers';

const STROKE_WIDTH = 1.5;

function serializeDots(coordinates: readonly Coordinate[]): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: coordinates.map((coordinate, index) => ({
      type: 'Feature',
      properties: {index},
      geometry: {type: 'Point', coordinates: convertToLngLat(coordinate)},
    })),
  });
}

/** A press reports every dot in a 44-point square, in no useful order. */
function findNearestIndex(
  coordinates: readonly Coordinate[],
  {features, lngLat}: PressEventWithFeatures,
): number | undefined {
  const position = convertToCoordinate(lngLat);
  return features
    .map(feature => Number(feature.properties?.index))
    .filter(index => index in coordinates)
    .sort(
      (first, second) =>
        getDistanceM(position, coordinates[first]) -
        getDistanceM(position, coordinates[second]),
    )[0];
}

export function NativeDotLayer({
  id,
  coordinates,
  color,
  strokeColor,
  radius,
  onPress,
}: MapDotLayerProps): ReactElement {
  const {createSurfaceHandler} = use(PressHandlersContext);
  const data = useMemo(() => serializeDots(coordinates), [coordinates]);

  function handlePress(event: PressEventWithFeatures): void {
    const index = findNearestIndex(coordinates, event);
    if (index !== undefined) {
      onPress?.(index);
    }
  }

  return (
    <GeoJSONSource
      key={id}
      id={id}
      data={data}
      onPress={onPress && createSurfaceHandler(handlePress)}>
      <Layer
        id={id}
        type="circle"
        beforeId={DOT_ANCHOR_LAYER_ID}
        paint={{
          'circle-color': color,
          'circle-radius': radius,
          'circle-stroke-color': strokeColor,
          'circle-stroke-width': STROKE_WIDTH,
        }}
      />
    </GeoJSONSource>
  );
}
