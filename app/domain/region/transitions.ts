import type {Region, RegionFailure, RegionJob} from './types';

export type ActiveRegion = Region & {job: RegionJob};

export type JobRequest = Omit<
  RegionJob,
  'skipsPhotos' | 'phase' | 'completedCount' | 'totalCount' | 'timeLeftMs'
>;

const WITHOUT_JOB = {job: null, waitingFor: null, failure: null} as const;

const WITHOUT_DATA = {
  progress: 0,
  placeCount: 0,
  sizeBytes: 0,
  tilePackId: null,
  tileTemplate: null,
  isMapComplete: false,
  isUsableOffline: false,
  isIncomplete: false,
  missingPhotoCount: 0,
  translateLang: null,
  translateState: 'none',
} as const;

/** Whether the region's job is queued or running. */
export function isActiveRegion(region: Region): region is ActiveRegion {
  return region.job !== null && region.failure === null;
}

/** Returns a region without data; pass it to `queueJob`. */
export function createRegion(
  fields: Pick<Region, 'id' | 'name' | 'bbox' | 'lang' | 'createdAt'>,
): Region {
  return {
    ...fields,
    ...WITHOUT_JOB,
    ...WITHOUT_DATA,
    state: 'queued',
    updatedAt: fields.createdAt,
  };
}

export function queueJob(region: Region, request: JobRequest): Region {
  return {
    ...region,
    state: 'queued',
    progress: 0,
    failure: null,
    job: {
      ...request,
      skipsPhotos: false,
      phase: 'map',
      completedCount: 0,
      totalCount: null,
      timeLeftMs: null,
    },
  };
}

export function requeueJob(region: Region): Region {
  return {...region, state: 'queued', failure: null};
}

export function changeJob(region: Region, changes: Partial<RegionJob>): Region {
  return region.job === null
    ? region
    : {...region, job: {...region.job, ...changes}};
}

export function startJob(region: Region): Region {
  return {
    ...changeJob(region, {timeLeftMs: null}),
    state: region.job?.kind === 'update' ? 'updating' : 'downloading',
  };
}

export function finishJob(region: Region, updatedAt: string): Region {
  return {...region, ...WITHOUT_JOB, state: 'ready', progress: 1, updatedAt};
}

export function failJob(region: Region, failure: RegionFailure): Region {
  return {
    ...changeJob(region, {timeLeftMs: null}),
    state: region.job?.kind === 'update' ? 'ready' : 'failed',
    waitingFor: null,
    failure,
  };
}

export function markDataMissing(region: Region): Region {
  return {
    ...region,
    ...WITHOUT_JOB,
    state: 'failed',
    progress: 0,
    failure: {cause: 'dataMissing'},
  };
}

export function cancelJob(region: Region): Region {
  switch (region.job?.kind) {
    case 'download':
      return {...region, ...WITHOUT_JOB, ...WITHOUT_DATA, state: 'cancelled'};
    case 'update':
      return {...region, ...WITHOUT_JOB, state: 'ready', progress: 1};
    case 'repair':
      return markDataMissing(region);
    default:
      return region;
  }
}
