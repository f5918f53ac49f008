import {type RefObject, useCallback, useEffect, useRef, useState} from 'react';

import {getViewportPoint} from '../../../domain/geo/mercator';
import type {Camera, Viewport} from '../../../domain/geo/types';
import {selectPosition} from '../../../redux/deviceSlice';
import {useAppStore} from '../../../redux/hooks';
import {selectLastCamera} from '../../../redux/mapSlice';
import {selectSelectedPlace} from '../../../redux/selectionSlice';
import type {RootState} from '../../../redux/store';
import {watchState} from '../../../redux/watchState';
import type {BaseMapHandle} from '../BaseMap';

const NEIGHBOURHOOD_ZOOM = 14.5;
const WORLD_CAMERA: Camera = {center: {lat: 25, lon: 10}, zoom: 0.8};

export interface UserCamera {
  initialCamera: Camera;
  /** Without a position, it acts on the next fix unless the map is moved first. */
  centerOnUser(): void;
  trackViewport(viewport: Viewport): void;
}

/** Returns a view of the user, else the last viewed area, else the world. */
export function selectInitialCamera(state: RootState): Camera {
  const position = selectPosition(state);
  return position
    ? {center: position, zoom: NEIGHBOURHOOD_ZOOM}
    : (selectLastCamera(state) ?? WORLD_CAMERA);
}

function hasCameraMoved(previous: Viewport, next: Viewport): boolean {
  const {x, y} = getViewportPoint(
    {...previous, width: 0, height: 0},
    next.center,
  );
  const isResized =
    previous.width !== next.width || previous.height !== next.height;
  return (
    !isResized &&
    (Math.hypot(x, y) > 1 || Math.abs(next.zoom - previous.zoom) > 0.01)
  );
}

/** Centres the map on the first fix. It reads the store directly, so positions cause no render. */
export function useUserCamera(
  mapRef: RefObject<BaseMapHandle | null>,
): UserCamera {
  const store = useAppStore();
  const [initialCamera] = useState(() => selectInitialCamera(store.getState()));
  const isAwaitingFix = useRef(selectPosition(store.getState()) === null);
  const previousViewport = useRef<Viewport>(null);

  const centerOnUser = useCallback(() => {
    const position = selectPosition(store.getState());
    isAwaitingFix.current = position === null;
    if (position) {
      const zoom = mapRef.current?.getViewport()?.zoom ?? 0;
      mapRef.current?.moveCamera({
        center: position,
        zoom: Math.max(zoom, NEIGHBOURHOOD_ZOOM),
      });
    }
  }, [mapRef, store]);

  useEffect(
    () =>
      watchState(store, selectPosition, () => {
        const hasSelection = selectSelectedPlace(store.getState()) !== null;
        if (isAwaitingFix.current && !hasSelection) {
          centerOnUser();
        }
      }),
    [centerOnUser, store],
  );

  return {
    initialCamera,
    centerOnUser,
    trackViewport(viewport) {
      if (
        previousViewport.current &&
        hasCameraMoved(previousViewport.current, viewport)
      ) {
        isAwaitingFix.current = false;
      }
      previousViewport.current = viewport;
    },
  };
}
