import type {
  CameraRef,
  ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import {type RefObject, useImperativeHandle, useRef} from 'react';
import type {LayoutChangeEvent, NativeSyntheticEvent} from 'react-native';

import type {Camera, Viewport} from '../../../domain/geo/types';
import type {MapViewProps} from '../../platform/map';
import {convertToCoordinate, convertToLngLat} from './lngLat';

interface MapCamera {
  cameraRef: RefObject<CameraRef | null>;
  handleMapReady(): void;
  handleLayout(event: LayoutChangeEvent): void;
  handleRegionChange(event: NativeSyntheticEvent<ViewStateChangeEvent>): void;
}

/**
 * Until its first style has loaded, the native map cannot move and reports its
 * default position. A move in that period is applied when the map is ready.
 */
export function useMapCamera({
  ref,
  initialCamera,
  onViewportChange,
}: MapViewProps): MapCamera {
  const cameraRef = useRef<CameraRef>(null);
  const state = useRef({
    isMapReady: false,
    camera: initialCamera,
    size: null as Pick<Viewport, 'width' | 'height'> | null,
  }).current;

  function reportViewport(): void {
    if (state.size) {
      onViewportChange({...state.camera, ...state.size});
    }
  }

  function moveCamera(camera: Camera, durationMs: number): void {
    if (!state.isMapReady) {
      state.camera = camera;
      reportViewport();
      return;
    }
    const stop = {center: convertToLngLat(camera.center), zoom: camera.zoom};
    if (durationMs === 0) {
      cameraRef.current?.jumpTo(stop);
    } else {
      cameraRef.current?.easeTo({...stop, duration: durationMs});
    }
  }

  useImperativeHandle(ref, () => ({moveCamera}));

  return {
    cameraRef,
    handleMapReady() {
      if (!state.isMapReady) {
        state.isMapReady = true;
        moveCamera(state.camera, 0);
      }
    },
    handleLayout({nativeEvent: {layout}}) {
      state.size = {width: layout.width, height: layout.height};
      reportViewport();
    },
    handleRegionChange({nativeEvent: {center, zoom}}) {
      if (state.isMapReady) {
        state.camera = {center: convertToCoordinate(center), zoom};
        reportViewport();
      }
    },
  };
}
