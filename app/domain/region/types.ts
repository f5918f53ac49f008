import type {BoundingBox} from '../geo/types';

export type RegionState =
  'queued' | 'downloading' | 'ready' | 'failed' | 'cancelled' | 'updating';

export type TranslateState = 'none' | 'running' | 'done' | 'unavailable';

export interface Region {
  id: string;
  name: string;
  bbox: BoundingBox;
  lang: string;
  state: RegionState;
  /** From 0 to 1; it only rises during one download or update. */
  progress: number;
  placeCount: number;
  sizeBytes: number;
  tilePackId: string | null;
  /** The tile URL template that the pack was built with. */
  tileTemplate: string | null;
  /** True once the map and all summaries are stored. */
  isUsableOffline: boolean;
  translateLang: string | null;
  translateState: TranslateState;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
}
