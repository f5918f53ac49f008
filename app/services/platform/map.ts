import type {ComponentType, ReactNode, Ref} from 'react';

import type {Camera, Coordinate, Viewport} from '../../domain/geo/types';

export const MAX_MAP_ZOOM = 19;

export interface MapViewHandle {
  /** A `durationMs` of 0 jumps. */
  moveCamera(camera: Camera, durationMs: number): void;
}

/** The map fills its parent and never rotates or tilts. It draws no controls or credits. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** A MapLibre style document. */
  mapStyle: object;
  initialCamera: Camera;
  accessibilityLabel: string;
  /** Called after the first layout, after a resize and after each movement ends. */
  onViewportChange(viewport: Viewport): void;
  /** Called for a tap that hits no marker and no dot. */
  onPress?(): void;
  children?: ReactNode;
}

/**
 * Centres `children` on `coordinate`. They must not handle touches themselves:
 * their whole layout box is the marker's touch area, whatever its `zIndex`.
 */
export interface MapMarkerProps {
  id: string;
  coordinate: Coordinate;
  /** Moves the marker down, in points. Defaults to 0. */
  offsetY?: number;
  zIndex: number;
  accessibilityLabel: string;
  /** Screen readers skip the marker, except on iOS, whose map lists all of them. */
  isDecorative?: boolean;
  /** Android draws a snapshot of `children`, and takes a new one when this value changes. */
  contentRevision: string;
  onPress?(): void;
  children: ReactNode;
}

export interface MapDotLayerProps {
  id: string;
  coordinates: readonly Coordinate[];
  color: string;
  strokeColor: string;
  radius: number;
  /** `index` refers to `coordinates`. */
  onPress?(index: number): void;
}

export interface MapLineLayerProps {
  id: string;
  lines: ReadonlyArray<readonly Coordinate[]>;
  color: string;
  width: number;
  isDashed?: boolean;
}

/** Markers and layers are descendants of `View`. */
export interface MapComponents {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  DotLayer: ComponentType<MapDotLayerProps>;
  LineLayer: ComponentType<MapLineLayerProps>;
}
