import {type Ref, type RefObject, useImperativeHandle, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {
  type EdgeInsets,
  getCameraForBoundingBox,
  getViewportPoint,
} from '../../domain/geo/mercator';
import type {BoundingBox, Camera, Viewport} from '../../domain/geo/types';
import type {MapViewHandle} from '../../services/platform/map';

const MOVE_DURATION_MS = 450;
/** A longer move jumps, as animating it would only show missing tiles. */
const MAX_ANIMATED_DISTANCE = 3000;
const MAX_ANIMATED_ZOOM_CHANGE = 6;
const DEFAULT_MAX_FIT_ZOOM = 17;

/** A move that is requested before the map has a size is applied once it has one. */
export interface BaseMapHandle {
  moveCamera(camera: Camera): void;
  fitBoundingBox(
    bbox: BoundingBox,
    padding: EdgeInsets,
    maxZoom?: number,
  ): void;
  /** During a requested move, this is its destination. Null before the first layout. */
  getViewport(): Viewport | null;
}

type GetCamera = (viewport: Viewport) => Camera;

function isNearby(viewport: Viewport, camera: Camera): boolean {
  const {x, y} = getViewportPoint(viewport, camera.center);
  return (
    Math.hypot(x, y) < MAX_ANIMATED_DISTANCE &&
    Math.abs(camera.zoom - viewport.zoom) < MAX_ANIMATED_ZOOM_CHANGE
  );
}

/** Implements `handleRef` on the map view that `viewRef` is attached to. */
export function useBaseMapCamera(handleRef: Ref<BaseMapHandle> | undefined): {
  viewRef: RefObject<MapViewHandle | null>;
  trackViewport(viewport: Viewport): void;
  applyPendingMove(): void;
} {
  const isMotionReduced = useReducedMotion();
  const viewRef = useRef<MapViewHandle>(null);
  const viewportRef = useRef<Viewport>(null);
  const pendingMove = useRef<GetCamera>(null);

  function moveCamera(getCamera: GetCamera, mayAnimate: boolean): void {
    const viewport = viewportRef.current;
    pendingMove.current = viewport === null ? getCamera : null;
    if (viewport !== null) {
      const camera = getCamera(viewport);
      const isAnimated = mayAnimate && isNearby(viewport, camera);
      viewportRef.current = {...viewport, ...camera};
      viewRef.current?.moveCamera(camera, isAnimated ? MOVE_DURATION_MS : 0);
    }
  }

  useImperativeHandle(
    handleRef,
    () => ({
      moveCamera: camera => moveCamera(() => camera, !isMotionReduced),
      fitBoundingBox: (bbox, padding, maxZoom = DEFAULT_MAX_FIT_ZOOM) =>
        moveCamera(
          viewport => getCameraForBoundingBox(bbox, viewport, padding, maxZoom),
          !isMotionReduced,
        ),
      getViewport: () => viewportRef.current,
    }),
    [isMotionReduced],
  );

  return {
    viewRef,
    trackViewport(viewport) {
      viewportRef.current = viewport;
    },
    applyPendingMove() {
      if (pendingMove.current !== null) {
        moveCamera(pendingMove.current, false);
      }
    },
  };
}
