import type {Itinerary} from '../itinerary/types';
import type {PlaceEntry} from '../place/types';

export type MarkKind = 'favourites' | 'visits';

/** A favourite or a visit. A list holds at most one per place identity. */
export interface Mark {
  place: PlaceEntry;
  /** ISO 8601. */
  markedAt: string;
}

export interface SavedItems {
  favourites: readonly Mark[];
  visits: readonly Mark[];
  itineraries: readonly Itinerary[];
}

export type SavedItemCounts = Record<keyof SavedItems, number>;
