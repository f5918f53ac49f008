import type {Place, Translation} from '../../domain/place/types';
import type {RegionManager} from '../download/types';
import type {Unsubscribe} from '../platform/device';
import type {Services} from '../Services';
import type {PlaceStore} from '../storage/types';

export interface TranslationDependencies {
  services: Services;
  regions: RegionManager;
  storedPlaces: PlaceStore;
}

/** Counts summaries that are not empty and not in the target language. */
export interface TranslationCounts {
  totalCount: number;
  translatedCount: number;
  failedCount: number;
}

/** `notNeeded`: every summary is in the target language already. */
export type TranslationStart =
  | {status: 'started' | 'notNeeded' | 'unavailable'}
  | {status: 'notInstalled' | 'unsupported'; sourceLang: string};

/**
 * Keeps each region's translations in line with its `translateLang` and its
 * places. A region with a `translateLang` and the state `none` was stopped.
 */
export interface TranslationManager {
  /** Call it after the regions are loaded. Work resumes in the background. */
  start(): void;
  /** Resolves once nothing reads or writes any more. */
  stop(): Promise<void>;
  waitUntilIdle(): Promise<void>;
  /** Also continues a stopped job and retries failed summaries. */
  translate(regionId: string, targetLang: string): Promise<TranslationStart>;
  /** Stops after the current batch, and keeps what is translated. */
  cancel(regionId: string): Promise<void>;
  removeTranslations(regionId: string): Promise<void>;
  /** Null until known. The result keeps its identity while unchanged. */
  getCounts(regionId: string): TranslationCounts | null;
  /** Resolves to a translation of the current summary, in `preferredLang` if there is one. */
  getTranslation(
    place: Place,
    preferredLang: string,
  ): Promise<Translation | null>;
  /** Reports changes to the counts. */
  subscribe(listener: () => void): Unsubscribe;
}
