import type {Point} from '../geo/types';
import type {PlaceEntry} from '../place/types';

/** In points from the viewport's top left corner. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** In points from the viewport's top left corner. */
export interface Disc {
  center: Point;
  radius: number;
}

/** The shapes of one pin. */
export interface Footprint {
  discs: readonly Disc[];
  rectangles: readonly Rectangle[];
}

export interface Cluster {
  /** The most notable member, at which the cluster is drawn. */
  place: PlaceEntry;
  count: number;
  /** Most notable first. A call can take time proportional to `count`. */
  getMembers(): readonly PlaceEntry[];
}

export interface PinLabel {
  lines: readonly string[];
  /** In points, including the padding. */
  width: number;
}

export interface Pin extends Cluster {
  variant: 'icon' | 'photo' | 'featured' | 'selected';
  /** Only the few most notable pins have one. */
  label: PinLabel | null;
}

export interface PinLayout {
  /** The selected pin, then the others, most notable first. */
  pins: readonly Pin[];
  /** Every cluster that has no pin, including those just outside the viewport. */
  dots: readonly Cluster[];
  /** The clusters inside the viewport, whether they have a pin or a dot. */
  visibleClusters: readonly Cluster[];
}
