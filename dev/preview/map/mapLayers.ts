import {useEffect, useEffectEvent, useMemo} from 'react';

import type {
  MapDotLayerProps,
  MapLineLayerProps,
} from '../../../app/services/platform/map';
import {useMapController, type Overlay, type TapHandler} from './MapController';

const DOT_HIT_RADIUS = 22;

function useOverlay(overlay: Overlay): void {
  const controller = useMapController();
  const {id} = overlay.layer;
  useEffect(() => controller.setOverlay(overlay), [controller, overlay]);
  useEffect(() => () => controller.removeOverlay(id), [controller, id]);
}

export function MapDotLayer({
  id,
  coordinates,
  color,
  strokeColor,
  radius,
  onPress,
}: MapDotLayerProps): null {
  const {map, dotTapHandlers} = useMapController();
  const handleTap = useEffectEvent<TapHandler>(({point}) => {
    const distances = coordinates.map(dot => map.project(dot).dist(point));
    const minDistance = distances.reduce((a, b) => Math.min(a, b), Infinity);
    if (!onPress || minDistance > DOT_HIT_RADIUS) {
      return false;
    }
    onPress(distances.indexOf(minDistance));
    return true;
  });
  useEffect(() => {
    const handler: TapHandler = event => handleTap(event);
    dotTapHandlers.add(handler);
    return () => {
      dotTapHandlers.delete(handler);
    };
  }, [dotTapHandlers]);

  useOverlay(
    useMemo<Overlay>(
      () => ({
        layer: {
          id,
          source: id,
          type: 'circle',
          paint: {
            'circle-color': color,
            'circle-radius': radius,
            'circle-stroke-color': strokeColor,
            'circle-stroke-width': 1.5,
          },
        },
        data: {
          type: 'MultiPoint',
          coordinates: coordinates.map(({lat, lon}) => [lon, lat]),
        },
      }),
      [id, coordinates, color, strokeColor, radius],
    ),
  );
  return null;
}

export function MapLineLayer({
  id,
  lines,
  color,
  width,
  isDashed,
}: MapLineLayerProps): null {
  useOverlay(
    useMemo<Overlay>(
      () => ({
        layer: {
          id,
          source: id,
          type: 'line',
          layout: {'line-cap': 'round', 'line-join': 'round'},
          paint: {
            'line-color': color,
            'line-width': width,
            ...(isDashed && {'line-dasharray': [1, 2]}),
          },
        },
        data: {
          type: 'MultiLineString',
          coordinates: lines.map(line => line.map(({lat, lon}) => [lon, lat])),
        },
      }),
      [id, lines, color, width, isDashed],
    ),
  );
  return null;
}
