import type {Region} from '../../domain/region/types';
import type {Unsubscribe} from '../platform/device';

export interface RegionRequest extends Pick<Region, 'name' | 'bbox' | 'lang'> {
  /** The user accepted downloading over a cellular connection. */
  allowsCellular: boolean;
}

/** Owns the region list and runs one download or update at a time. */
export interface RegionManager {
  /** Loads the region list; repairs storage and resumes jobs in the background. */
  start(): Promise<void>;
  /** Resolves once no job reads or writes any more. */
  stop(): Promise<void>;
  /** An unchanged region keeps its object identity between calls. */
  getRegions(): readonly Region[];
  subscribe(listener: () => void): Unsubscribe;
  /** Resolves to the new region once it is queued. */
  download(request: RegionRequest): Promise<Region>;
  /** A `lang` other than the region's own switches the region to it. */
  update(regionId: string, lang: string): Promise<void>;
  retry(regionId: string): Promise<void>;
  cancel(regionId: string): Promise<void>;
  remove(regionId: string): Promise<void>;
  rename(regionId: string, name: string): Promise<void>;
  allowCellular(regionId: string): Promise<void>;
  skipRemainingPhotos(regionId: string): Promise<void>;
  setTranslation(
    regionId: string,
    translation: Pick<Region, 'translateLang' | 'translateState'>,
  ): Promise<void>;
  /** Counts data that regions share once. */
  getUsedBytes(): Promise<number>;
}
