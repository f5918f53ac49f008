import type {BoundingBox} from '../geo/types';

export const REGION_STATES = [
  'queued',
  'downloading',
  'ready',
  'failed',
  'cancelled',
  'updating',
] as const;

export const TRANSLATE_STATES = [
  'none',
  'running',
  'done',
  'unavailable',
] as const;

/**
 * In running order; a job skips the phases in which it has no work.
 * - `map` counts map files, and `places` the articles found.
 * - `languages` counts English articles checked for a version in the job's language.
 * - `changes` counts stored articles checked for edits.
 */
export const JOB_PHASES = [
  'map',
  'places',
  'languages',
  'changes',
  'summaries',
  'credits',
  'photos',
] as const;

/** `repair` restores what a region has lost; cancelling it deletes nothing. */
export const JOB_KINDS = ['download', 'update', 'repair'] as const;

/**
 * - `connection`: requests failed or a captive portal answered. The job restarts
 *   by itself on reconnect and on return to the foreground.
 * - `wikipedia`: Wikipedia is overloaded, limits the rate or refused a request.
 * - `mapRefused`: the map provider refused tiles, so a smaller area may succeed.
 * - `mapUnavailable`: the map download stalled or ended without tiles.
 * - `dataMissing`: stored files are gone or damaged, as after a phone restore.
 */
export const FAILURE_CAUSES = [
  'connection',
  'wikipedia',
  'mapRefused',
  'mapUnavailable',
  'notEnoughSpace',
  'dataMissing',
  'unknown',
] as const;

export type RegionState = (typeof REGION_STATES)[number];
export type TranslateState = (typeof TRANSLATE_STATES)[number];
export type JobPhase = (typeof JOB_PHASES)[number];
export type JobKind = (typeof JOB_KINDS)[number];
export type FailureCause = (typeof FAILURE_CAUSES)[number];

export type RegionFailure =
  | {cause: Exclude<FailureCause, 'notEnoughSpace'>}
  /** `neededBytes` is the free space that the rest of the job requires. */
  | {cause: 'notEnoughSpace'; neededBytes: number};

export interface RegionJob {
  id: string;
  kind: JobKind;
  /** Becomes the region's language when the job's text is stored. */
  lang: string;
  /** ISO 8601. Jobs run in this order. */
  queuedAt: string;
  allowsCellular: boolean;
  skipsPhotos: boolean;
  /** 0 if unknown. */
  estimatedBytes: number;
  phase: JobPhase;
  /** Within `phase`. */
  completedCount: number;
  /** Within `phase`; null while unknown. */
  totalCount: number | null;
  /** Until the end of `phase`, at the measured rate; null while unknown. */
  timeLeftMs: number | null;
}

export interface Region {
  id: string;
  name: string;
  bbox: BoundingBox;
  lang: string;
  state: RegionState;
  /** From 0 to 1; it only rises during one download or update. */
  progress: number;
  /** The places whose summaries are stored; 0 until a download has stored all of them. */
  placeCount: number;
  /** Includes data that other regions share. */
  sizeBytes: number;
  tilePackId: string | null;
  /** The tile URL template that the pack was built with. */
  tileTemplate: string | null;
  isMapComplete: boolean;
  /** True once the map and all summaries are stored, until the map, the index or every summary is lost. */
  isUsableOffline: boolean;
  /** One point has more articles than a geosearch returns, so some are absent. */
  isIncomplete: boolean;
  /** Photos that the last finished job skipped or could not obtain. An update fetches them. */
  missingPhotoCount: number;
  /** The unfinished job. A failed job stays, so that `retry` continues it. */
  job: RegionJob | null;
  /** Why the job is suspended. Not stored. */
  waitingFor: 'connection' | 'cellularConsent' | null;
  /** Set in the state `failed`, and in the state `ready` after a failed update. */
  failure: RegionFailure | null;
  translateLang: string | null;
  translateState: TranslateState;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601; when the last job finished. */
  updatedAt: string;
}
