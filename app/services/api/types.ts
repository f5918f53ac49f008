import type {BoundingBox, Circle, Coordinate} from '../../domain/geo/types';
import type {Place, PlaceEntry} from '../../domain/place/types';
import type {Unsubscribe} from '../platform/device';

export interface RequestOptions {
  /** `user` requests go ahead of `download` requests. */
  priority: 'user' | 'download';
  signal?: AbortSignal;
  /** Default: true. False suits a caller that has a fallback. */
  allowsRetries?: boolean;
  /** Called before each wait for a retry. */
  onRetry?(): void;
}

export type UserRequestOptions = Omit<RequestOptions, 'priority'>;

export interface RandomPlaceOptions extends RequestOptions {
  excludedIdentities?: ReadonlySet<string>;
}

export interface AreaCoverage {
  /** Geosearch cut its reply, so the area holds more places than were loaded. */
  isTruncated: boolean;
  /** Every place within this distance of the area's centre was loaded. */
  completeRadiusM: number;
}

/**
 * Places from Wikipedia, in `lang` or else in English, one per identity, behind
 * a bounded in-memory cache.
 */
export interface OnlinePlaces {
  /**
   * Loads the places in `area` into the cache, notifying subscribers after each
   * batch. Pass an area from `getSearchArea`, never the user's exact position.
   */
  loadArea(
    area: Circle,
    lang: string,
    sort: 'distance' | 'relevance',
    options: UserRequestOptions,
  ): Promise<AreaCoverage>;
  /** Returns cached places only, most notable first. */
  queryBoundingBox(bbox: BoundingBox, lang: string): readonly PlaceEntry[];
  /** Resolves to null if the article was deleted. Includes the photo credit. */
  fetchPlace(
    entry: PlaceEntry,
    options: UserRequestOptions,
  ): Promise<Place | null>;
  searchPlaces(
    query: string,
    lang: string,
    near: Coordinate | null,
    options: UserRequestOptions,
  ): Promise<PlaceEntry[]>;
  /** Returns up to `count` distinct notable places with photos, worldwide. */
  fetchRandomPlaces(
    count: number,
    lang: string,
    options: RandomPlaceOptions,
  ): Promise<Place[]>;
  /** Increases whenever the cache changes. */
  getRevision(): number;
  subscribe(listener: () => void): Unsubscribe;
}
