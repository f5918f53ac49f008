import type {BoundingBox} from '../../domain/geo/types';
import type {Place, PlaceEntry, PlaceReference} from '../../domain/place/types';
import type {Region} from '../../domain/region/types';
import type {Unsubscribe} from '../platform/device';
import type {Services} from '../Services';
import type {PlaceShards} from './placeShards';
import type {RegionManifest} from './regionManifest';

export type StorageServices = Pick<Services, 'files' | 'clock'>;

/** One region's titles. A rank is an index into `normalizedTitles`. */
export interface TitleIndex {
  /** Most notable first. */
  normalizedTitles: readonly string[];
  /** Reads only the chunks that hold `ranks`. The places of a damaged chunk are absent. */
  loadEntries(ranks: readonly number[]): Promise<readonly PlaceEntry[]>;
  /** Like `loadEntries`, but returns null if it would have to read files. */
  getLoadedEntries(ranks: readonly number[]): readonly PlaceEntry[] | null;
}

/**
 * Read access to the places of all regions. Lists are sorted most notable first
 * and hold one article per identity, the one in `lang` if it is stored. An
 * unchanged entry keeps its object identity between calls.
 */
export interface StoredPlaces {
  /** `onOverview` first receives the matches among each region's most notable places, unless those are all. */
  queryBoundingBox(
    bbox: BoundingBox,
    lang: string,
    onOverview?: (entries: readonly PlaceEntry[]) => void,
  ): Promise<readonly PlaceEntry[]>;
  /** Like `queryBoundingBox`, but returns null if it would have to read files or merge regions. */
  queryLoadedPlaces(
    bbox: BoundingBox,
    lang: string,
  ): readonly PlaceEntry[] | null;
  /**
   * Returns, unsorted, every region's entries in `bbox` that have one of
   * `identities`. A query of `bbox` must have completed at this revision.
   */
  findByIdentity(
    bbox: BoundingBox,
    identities: readonly string[],
  ): PlaceEntry[];
  /** Resolves to one index per region. */
  getTitleIndexes(): Promise<readonly TitleIndex[]>;
  getAllEntries(lang: string): Promise<readonly PlaceEntry[]>;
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

/** Adds the write side. The region manager runs one write at a time. */
export interface PlaceStore extends StoredPlaces {
  shards: PlaceShards;
  /** The regions that have a directory, with or without a manifest. */
  listRegionIds(): Promise<string[]>;
  /** Resolves to null if the manifest is missing or unreadable. */
  getManifest(regionId: string): Promise<RegionManifest | null>;
  /**
   * Makes `places` the region's members in one step. They must be in the shards
   * already, with one article per identity. `jobId` must differ from the manifest's.
   */
  publishRegion(
    region: Region,
    jobId: string,
    places: readonly Place[],
  ): Promise<void>;
  /** Removes the region's directory, but no shared place. */
  removeRegion(regionId: string): Promise<void>;
  /** Reports that a read found an invalid shard or index chunk. */
  subscribeToDamage(listener: () => void): Unsubscribe;
}
