import type * as z from 'zod';

import type {Itinerary} from '../../domain/itinerary/types';
import type {Place, PlaceEntry} from '../../domain/place/types';
import type {Mark, SavedItemCounts, SavedItems} from '../../domain/saved/types';
import type {Unsubscribe} from '../platform/device';

/** A change shows in `getAll` at once, and is reverted if its promise rejects. */
export interface MarkList {
  /** Newest first. The array keeps its identity until the list changes. */
  getAll(): readonly Mark[];
  /** Matches `place` by identity. */
  getMark(place: PlaceEntry): Mark | null;
  /** Replaces any mark with the same identity. `mark.place` may be a full Place. */
  add(mark: Mark): Promise<void>;
  remove(place: PlaceEntry): Promise<void>;
}

/** A change shows in `getAll` once it is on disk. */
export interface ItineraryList {
  /** Most recently added first. */
  getAll(): readonly Itinerary[];
  /** Replaces the itinerary with the same `id`, or adds it. */
  save(itinerary: Itinerary): Promise<void>;
  remove(itineraryId: string): Promise<void>;
}

export interface UserDocumentOptions<Value> {
  /** Unique; becomes a file name. */
  name: string;
  schema: z.ZodType<Value>;
  /** Returns the places whose summary and thumbnail must stay on the device. */
  getPlaces(value: Value): readonly PlaceEntry[];
}

/** Load each document at start-up: unheld places are removed only after that. */
export interface UserDocument<Value> {
  /** Resolves to null if it was never saved, or is unreadable and was reported. */
  load(): Promise<Value | null>;
  /** Saves run in call order. After a rejection the previous value is intact. */
  save(value: Value): Promise<void>;
}

/** `rolledBack`: a file's previous copy is in use. `unreadable`: no copy is usable. */
export type DataProblem = 'rolledBack' | 'unreadable';

/** Resolves to null if the article no longer exists. After a rejection it is called again later. */
export type PlaceLoader = (
  entry: PlaceEntry,
  signal: AbortSignal,
) => Promise<Place | null>;

/**
 * Everything under the `user` root. Each place that a mark, an itinerary or a
 * document refers to is "held": its full record and its thumbnail are kept.
 */
export interface UserData {
  /** Loads the lists. `loadPlace` completes places that were saved without a summary. */
  start(loadPlace: PlaceLoader): Promise<void>;
  /** Resolves once nothing writes any more. Later saves reject. */
  stop(): Promise<void>;
  favourites: MarkList;
  visits: MarkList;
  itineraries: ItineraryList;
  /** Returns the current content of all three lists. */
  getItems(): SavedItems;
  /** Returns the same document for each call with the same `options.name`. */
  openDocument<Value>(options: UserDocumentOptions<Value>): UserDocument<Value>;
  /** Resolves to the held copy of the article, or to null if there is none. */
  getPlace(entry: PlaceEntry): Promise<Place | null>;
  /** Replaces the held copy's summary if that of `place` was fetched later and is not empty. */
  updateSummary(place: Place): Promise<void>;
  /** Adds the items that are not saved yet, and resolves to their counts. */
  merge(items: SavedItems): Promise<SavedItemCounts>;
  /** Returns the worst problem that was not dismissed, also from earlier launches. */
  getProblem(): DataProblem | null;
  dismissProblem(): Promise<void>;
  /** Reports each change of a list or of the problem. */
  subscribe(listener: () => void): Unsubscribe;
}
