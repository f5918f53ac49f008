import type {BoundingBox} from '../../domain/geo/types';
import type {Place, PlaceEntry, PlaceReference} from '../../domain/place/types';
import type {Unsubscribe} from '../platform/device';

/** Parallel arrays, most notable first. */
export interface TitleIndex {
  entries: readonly PlaceEntry[];
  normalizedTitles: readonly string[];
}

/**
 * Read access to the places of all regions. Lists are sorted most notable first
 * and hold one article per identity, the one in `lang` if it is stored. An
 * unchanged entry keeps its object identity between calls.
 */
export interface StoredPlaces {
  queryBoundingBox(
    bbox: BoundingBox,
    lang: string,
  ): Promise<readonly PlaceEntry[]>;
  getTitleIndex(lang: string): Promise<TitleIndex>;
  getRegionEntries(regionId: string): Promise<readonly PlaceEntry[]>;
  /** Reads one shard. Resolves to null if no region stores the article. */
  getPlace(reference: PlaceReference): Promise<Place | null>;
  /** Calls `visit` with one shard at a time, yielding to the event loop between shards. */
  scanPlaces(
    visit: (places: readonly Place[]) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Increases whenever the stored places change. */
  getRevision(): number;
  subscribe(listener: () => void): Unsubscribe;
}
