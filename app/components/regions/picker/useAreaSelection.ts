import {type RefObject, useRef, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {BoundingBox, Camera, Viewport} from '../../../domain/geo/types';
import {useAppStore} from '../../../redux/hooks';
import {selectLastCamera} from '../../../redux/mapSlice';
import {MAX_MAP_ZOOM} from '../../../services/platform/map';
import {sizes, spacing} from '../../../styles/tokens';
import {type BaseMapHandle, CREDITS_HEIGHT} from '../../map/BaseMap';
import {selectInitialCamera} from '../../map/camera/useUserCamera';
import {
  clampFrame,
  type Frame,
  getDefaultFrame,
  getFrameBoundingBox,
  getFrameLimits,
  getFramePadding,
  getPaddedCamera,
  getScaledCamera,
} from './frameGeometry';
import {useReservedHeight} from './useReservedHeight';

/** The default frame is then about 5 km wide. */
const CITY_ZOOM = 12;

export interface FrameLayout {
  viewport: Viewport;
  limits: Frame;
  frame: Frame;
}

export interface AreaSelection {
  mapRef: RefObject<BaseMapHandle | null>;
  initialCamera: Camera;
  /** Null until the map has a size, as is `bbox`. */
  layout: FrameLayout | null;
  bbox: BoundingBox | null;
  panelHeight: number;
  setViewport(viewport: Viewport): void;
  setFrame(frame: Frame): void;
  setPanelHeight(height: number): void;
  /** Multiplies the sides of the area by `factor`. */
  scaleArea(factor: number): void;
  showArea(bbox: BoundingBox): void;
}

/** The area is the part of the map under a frame that stays in place while the map moves. */
export function useAreaSelection(): AreaSelection {
  const insets = useSafeAreaInsets();
  const mapRef = useRef<BaseMapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [draggedFrame, setFrame] = useState<Frame | null>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const [reservedHeight, reserveHeight] = useReservedHeight(keepAreaCentered);
  const padding = {
    left: spacing.xxl,
    right: spacing.xxl,
    top: insets.top + spacing.sm + sizes.searchField + spacing.xl,
    bottom: insets.bottom + reservedHeight + CREDITS_HEIGHT + spacing.xl,
  };
  const store = useAppStore();
  const [initialCamera] = useState(() => {
    const state = store.getState();
    const {center, zoom} =
      selectLastCamera(state) ?? selectInitialCamera(state);
    return getPaddedCamera(center, Math.min(zoom, CITY_ZOOM), padding);
  });

  /** The default frame is centred above the panel, so the map follows when the panel's height changes. */
  function keepAreaCentered(heightDelta: number): void {
    const {center, zoom} = mapRef.current?.getViewport() ?? initialCamera;
    if (draggedFrame === null) {
      mapRef.current?.moveCamera(
        getPaddedCamera(center, zoom, {
          top: 0,
          right: 0,
          bottom: heightDelta,
          left: 0,
        }),
      );
    }
  }

  let layout: FrameLayout | null = null;
  if (viewport !== null) {
    const limits = getFrameLimits(viewport, padding);
    const frame = clampFrame(draggedFrame ?? getDefaultFrame(limits), limits);
    layout = {viewport, limits, frame};
  }

  return {
    mapRef,
    initialCamera,
    layout,
    bbox: layout && getFrameBoundingBox(layout.viewport, layout.frame),
    panelHeight,
    setViewport,
    setFrame,
    setPanelHeight(height) {
      setPanelHeight(height);
      reserveHeight(height - insets.bottom);
    },
    scaleArea(factor) {
      // The destination of a move in progress, so that quick taps add up.
      const target = mapRef.current?.getViewport();
      if (target && layout) {
        const camera = getScaledCamera(target, layout.frame, factor);
        if (camera.zoom >= 0 && camera.zoom <= MAX_MAP_ZOOM) {
          mapRef.current?.moveCamera(camera);
        }
      }
    },
    showArea(bbox) {
      setFrame(null);
      if (layout) {
        mapRef.current?.fitBoundingBox(
          bbox,
          getFramePadding(layout.viewport, getDefaultFrame(layout.limits)),
        );
      }
    },
  };
}
