import type {Coordinate} from '../geo/types';
import type {PlaceEntry} from '../place/types';

/** `UserData` keeps the full Place and the thumbnail of each `place`. */
export interface RouteStop {
  place: PlaceEntry;
  dwellMin: number;
}

/** `point` is the position that the user had when an itinerary was saved. */
export type RouteStart =
  | {kind: 'currentLocation'}
  | {kind: 'point'; coordinate: Coordinate}
  | {kind: 'place'; place: PlaceEntry};

/** The route in the builder. It holds inputs only: times are derived. */
export interface RouteDraft {
  /** The saved itinerary that the draft was opened from or saved as. */
  itineraryId: string | null;
  start: RouteStart;
  /** Local time as HH:mm; null means now. */
  startTime: string | null;
  availableMinutes: number;
  returnsToStart: boolean;
  stops: RouteStop[];
}

export interface ItineraryStop extends RouteStop {
  pageId: number;
  lang: string;
  /** Zero-based. */
  order: number;
  /** ISO 8601 with the local UTC offset. */
  arriveAt: string;
}

export interface Itinerary {
  id: string;
  name: string;
  startLat: number;
  startLon: number;
  /** Null if the route starts at a position and not at a place. */
  startPlace: PlaceEntry | null;
  /** ISO 8601 with the local UTC offset, so that the time of day survives travel. */
  startTime: string;
  availableMinutes: number;
  returnsToStart: boolean;
  stops: ItineraryStop[];
  totalMinutes: number;
  distanceM: number;
  overTime: boolean;
  /** ISO 8601. */
  updatedAt: string;
}

export interface WalkStop extends RouteStop {
  /** The planned arrival, in milliseconds since the Unix epoch. */
  arriveAtMs: number;
  status: 'pending' | 'visited' | 'skipped';
}

/** A route that is being walked. It is a copy: later edits of the draft do not change it. */
export interface Walk {
  start: Coordinate;
  returnsToStart: boolean;
  /** The user has finished the leg back to `start`. */
  hasReturned: boolean;
  stops: WalkStop[];
  /** The planned end, in milliseconds since the Unix epoch. */
  endAtMs: number;
}

/** The route state that survives a restart. */
export interface RouteDocument {
  draft: RouteDraft;
  walk: Walk | null;
}
