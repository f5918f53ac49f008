import type {JobPhase, Region, RegionJob} from '../../../domain/region/types';
import type {RequestOptions} from '../../api/types';
import type {RegionContext} from '../context';

export interface PhaseProgress {
  phase: JobPhase;
  completedCount: number;
  totalCount: number | null;
  /** Default: `completedCount / totalCount`. */
  fraction?: number;
}

/** One run of a job. `region` and `job` are as they were when the run started. */
export interface JobContext extends RegionContext {
  region: Region;
  job: RegionJob;
  signal: AbortSignal;
  requestOptions: RequestOptions;
  /** Saves and shows the progress. Rejects if the disk is nearly full. */
  reportProgress(progress: PhaseProgress): Promise<void>;
}
