import type {Region} from '../../domain/region/types';
import type {Unsubscribe} from '../platform/device';

export interface RegionRequest extends Pick<Region, 'name' | 'bbox' | 'lang'> {
  /** The user accepted downloading over a cellular connection. */
  allowsCellular: boolean;
  /** The size that the free space is checked against. Default: 0. */
  estimatedBytes?: number;
}

/**
 * Problems that no listed region can show as its `failure`.
 * - `regionUnreadable`: a region's record is damaged, so the region is not listed.
 * - `newerFormat`: a later app version wrote a region, which is kept but not listed.
 * - `cleanupFailed`: unused files could not be removed; the next launch retries.
 */
export type StorageProblem =
  'regionUnreadable' | 'newerFormat' | 'cleanupFailed';

/** A command that does not apply to the region's state, or to an unknown id, does nothing. */
export interface RegionCommands {
  /** Resolves to the new region once it is queued; rejects with RegionRequestError. */
  download(request: RegionRequest): Promise<Region>;
  /** For a `ready` region. A `lang` other than the region's own switches the region to it. */
  update(regionId: string, lang: string): Promise<void>;
  /** Continues a failed job, repairs a damaged region or restarts a cancelled one. */
  retry(regionId: string): Promise<void>;
  /** Deletes a download's data. Ends an update, failed or not, and leaves the region `ready`. */
  cancel(regionId: string): Promise<void>;
  /** Resolves once the disk space has returned. */
  remove(regionId: string): Promise<void>;
  /** Rejects with RegionRequestError. */
  rename(regionId: string, name: string): Promise<void>;
  allowCellular(regionId: string): Promise<void>;
  /** In the phase `photos` it finishes the job, even a failed one and even offline. */
  skipRemainingPhotos(regionId: string): Promise<void>;
  setTranslation(
    regionId: string,
    translation: Pick<Region, 'translateLang' | 'translateState'>,
  ): Promise<void>;
}

/** Owns the region list and runs one download or update at a time. */
export interface RegionManager extends RegionCommands {
  /** Loads the region list; repairs storage and resumes jobs in the background. */
  start(): Promise<void>;
  /** Resolves once no job reads or writes any more. */
  stop(): Promise<void>;
  /** Resolves once no job, repair or cleanup is running. Suspended jobs do not count. */
  waitUntilIdle(): Promise<void>;
  /** Oldest first. The list and each region keep their identity while unchanged. */
  getRegions(): readonly Region[];
  /** Problems found since `start`. The list keeps its identity while unchanged. */
  getProblems(): readonly StorageProblem[];
  dismissProblems(): void;
  /** Reports changes to the regions and the problems. */
  subscribe(listener: () => void): Unsubscribe;
  /** Counts places and photos that regions share once. */
  getUsedBytes(): Promise<number>;
}
