import {useIsFocused} from '@react-navigation/native';
import {type RefObject, useEffect, useEffectEvent} from 'react';

import {PIN_DIAMETERS} from '../../../domain/clustering/pinGeometry';
import {type EdgeInsets, getViewportPoint} from '../../../domain/geo/mercator';
import type {Coordinate, Viewport} from '../../../domain/geo/types';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {
  type MapFocus,
  mapFocusHandled,
  selectFocusRequest,
} from '../../../redux/mapSlice';
import {selectSelectedPlace} from '../../../redux/selectionSlice';
import type {BaseMapHandle} from '../BaseMap';

const PLACE_ZOOM = 16;
const PIN_CLEARANCE = PIN_DIAMETERS.selected * 0.75;

function isPinUncovered(
  viewport: Viewport,
  coordinate: Coordinate,
  padding: EdgeInsets,
): boolean {
  const {x, y} = getViewportPoint(viewport, coordinate);
  const clearance = Math.min(
    x - padding.left,
    y - padding.top,
    viewport.width - padding.right - x,
    viewport.height - padding.bottom - y,
  );
  return clearance >= PIN_CLEARANCE;
}

/**
 * Moves the camera to a requested focus, and to a selected place that would be
 * covered. `padding` is what the controls or the Place sheet cover.
 */
export function useCameraFocus(
  mapRef: RefObject<BaseMapHandle | null>,
  hasLayout: boolean,
  padding: EdgeInsets,
): void {
  const dispatch = useAppDispatch();
  // A place that is opened on another screen leaves the map where it is.
  const isActive = useIsFocused() && hasLayout;
  const focusRequest = useAppSelector(selectFocusRequest);
  const selectedPlace = useAppSelector(selectSelectedPlace);

  function centerCoordinate({lat, lon}: Coordinate, zoom: number): void {
    mapRef.current?.fitBoundingBox([lon, lat, lon, lat], padding, zoom);
  }

  const applyFocus = useEffectEvent((focus: MapFocus) => {
    if ('bbox' in focus) {
      mapRef.current?.fitBoundingBox(focus.bbox, padding);
    } else {
      const zoom = mapRef.current?.getViewport()?.zoom ?? 0;
      centerCoordinate(focus.coordinate, Math.max(zoom, PLACE_ZOOM));
    }
    dispatch(mapFocusHandled());
  });
  const uncoverPin = useEffectEvent((coordinate: Coordinate) => {
    const viewport = mapRef.current?.getViewport();
    if (viewport && !isPinUncovered(viewport, coordinate, padding)) {
      centerCoordinate(coordinate, viewport.zoom);
    }
  });

  useEffect(() => {
    if (isActive && focusRequest) {
      applyFocus(focusRequest);
    }
  }, [focusRequest, isActive]);
  useEffect(() => {
    if (isActive && selectedPlace) {
      uncoverPin(selectedPlace);
    }
  }, [isActive, selectedPlace]);
}
