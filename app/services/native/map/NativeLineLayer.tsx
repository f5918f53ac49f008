import {
  GeoJSONSource,
  Layer,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import {type ReactElement, useMemo} from 'react';

import {wrapDegrees} from '../../../domain/geo/sphere';
import type {Coordinate} from '../../../domain/geo/types';
import type {MapLineLayerProps} from '../../platform/map';
import {LINE_ANCHOR_LAYER_ID} from './mapStyleState';

/** In multiples of the line's width. */
const DASH_PATTERN = [1, 2];

/** Without unwrapping, a segment across the antimeridian would circle the world. */
function unwrapLine(line: readonly Coordinate[]): LngLat[] {
  const originLon = line[0].lon;
  return line.map(({lat, lon}) => [
    originLon + wrapDegrees(lon - originLon),
    lat,
  ]);
}

function serializeLines(lines: MapLineLayerProps['lines']): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: lines
      // A LineString with fewer than two positions is invalid GeoJSON.
      .filter(line => line.length >= 2)
      .map(line => ({
        type: 'Feature',
        properties: {},
        geometry: {type: 'LineString', coordinates: unwrapLine(line)},
      })),
  });
}

export function NativeLineLayer({
  id,
  lines,
  color,
  width,
  isDashed = false,
}: MapLineLayerProps): ReactElement {
  const data = useMemo(() => serializeLines(lines), [lines]);
  return (
    // The library does not reset a paint property that is removed, hence the key.
    <GeoJSONSource key={`${id}:${isDashed}`} id={id} data={data}>
      <Layer
        id={id}
        type="line"
        beforeId={LINE_ANCHOR_LAYER_ID}
        layout={{'line-cap': 'round', 'line-join': 'round'}}
        paint={{
          'line-color': color,
          'line-width': width,
          ...(isDashed && {'line-dasharray': DASH_PATTERN}),
        }}
      />
    </GeoJSONSource>
  );
}
