import {useIsFocused} from '@react-navigation/native';
import {type RefObject, useEffect, useEffectEvent, useRef} from 'react';

import {PIN_DIAMETERS} from '../../../domain/clustering/pinGeometry';
import {
  type EdgeInsets,
  getViewportCoordinate,
  getViewportPoint,
} from '../../../domain/geo/mercator';
import type {Camera, Coordinate, Viewport} from '../../../domain/geo/types';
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

/** Returns null unless the pin at `coordinate` is in view and under the header. */
function getCameraBelowHeader(
  viewport: Viewport,
  coordinate: Coordinate,
  headerHeight: number,
): Camera | null {
  const {width, height, zoom} = viewport;
  const {x, y} = getViewportPoint(viewport, coordinate);
  const overlap = headerHeight + PIN_CLEARANCE - y;
  if (x < 0 || x > width || y < 0 || overlap <= 0) {
    return null;
  }
  const center = {x: width / 2, y: height / 2 - overlap};
  return {center: getViewportCoordinate(viewport, center), zoom};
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
  const previousPlace = useRef<Coordinate>(null);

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
  // The header returns to the strip in which the sheet left the pin.
  const moveBelowHeader = useEffectEvent((coordinate: Coordinate) => {
    const viewport = mapRef.current?.getViewport();
    const camera =
      viewport && getCameraBelowHeader(viewport, coordinate, padding.top);
    if (camera) {
      mapRef.current?.moveCamera(camera);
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
    } else if (isActive && previousPlace.current) {
      moveBelowHeader(previousPlace.current);
    }
    previousPlace.current = isActive ? selectedPlace : null;
  }, [isActive, selectedPlace, padding.bottom]);
}
