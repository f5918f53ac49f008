import {Marker} from 'maplibre-gl';
import {useEffectEvent, useLayoutEffect, useState, type JSX} from 'react';
import {createPortal} from 'react-dom';

import type {MapMarkerProps} from '../../../app/services/platform/map';
import {useMapController, type TapHandler} from './MapController';

export function MapMarker({
  coordinate: {lat, lon},
  offsetY = 0,
  zIndex,
  accessibilityLabel,
  isDecorative,
  onPress,
  children,
}: MapMarkerProps): JSX.Element {
  const {map, markerTapHandlers} = useMapController();
  const [marker] = useState(() =>
    new Marker({element: document.createElement('div')}).setLngLat({lat, lon}),
  );
  const reportPress = useEffectEvent(() => onPress?.());
  const element = marker.getElement();

  useLayoutEffect(() => {
    // The map's click, unlike the element's, does not fire at the end of a drag.
    const handleTap: TapHandler = ({originalEvent}) => {
      const isHit = element.contains(originalEvent.target as Node);
      if (isHit) {
        reportPress();
      }
      return isHit;
    };
    marker.addTo(map);
    markerTapHandlers.add(handleTap);
    return () => {
      markerTapHandlers.delete(handleTap);
      marker.remove();
    };
  }, [map, marker, element, markerTapHandlers]);

  useLayoutEffect(() => {
    marker.setLngLat({lat, lon}).setOffset([0, offsetY]);
    element.style.zIndex = String(zIndex);
    element.style.pointerEvents = 'none';
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
  }, [marker, element, lat, lon, offsetY, zIndex]);

  return createPortal(
    <div
      className="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-hidden={isDecorative}
      aria-label={accessibilityLabel}
      tabIndex={onPress && !isDecorative ? 0 : undefined}
      onKeyDown={({key}) => key === 'Enter' && onPress?.()}>
      {children}
    </div>,
    element,
  );
}
