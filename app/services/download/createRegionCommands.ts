import {languageCodeSchema} from '../../domain/place/placeSchema';
import {
  getAreaError,
  getNameError,
  getNeededBytes,
  normalizeRegionName,
} from '../../domain/region/limits';
import {
  cancelJob,
  changeJob,
  createRegion,
  queueJob,
  requeueJob,
  type JobRequest,
} from '../../domain/region/transitions';
import type {JobKind, Region} from '../../domain/region/types';
import {createUuid} from '../createUuid';
import {getIsoTimestamp} from '../timing';
import type {RegionContext} from './context';
import type {JobScheduler} from './createJobScheduler';
import type {RegionChange} from './createRegionRegistry';
import {tryReconcileStorage} from './reconcileStorage';
import {RegionRequestError} from './RegionRequestError';
import type {RegionCommands, RegionRequest} from './types';

function parseName(name: string): string {
  const cause = getNameError(name);
  if (cause !== null) {
    throw new RegionRequestError({cause});
  }
  return normalizeRegionName(name);
}

function retryJob(region: Region, request: JobRequest): Region {
  if (region.state === 'cancelled') {
    return queueJob(region, {...request, kind: 'download'});
  }
  if (region.failure === null) {
    return region;
  }
  return region.job === null ? queueJob(region, request) : requeueJob(region);
}

function skipPhotos(region: Region): Region {
  return region.job === null
    ? region
    : requeueJob(changeJob(region, {skipsPhotos: true}));
}

export function createRegionCommands(
  context: RegionContext,
  scheduler: JobScheduler,
): RegionCommands {
  const {registry, services} = context;

  function createJobRequest(kind: JobKind, lang: string): JobRequest {
    return {
      id: createUuid(),
      kind,
      lang: languageCodeSchema.parse(lang),
      queuedAt: getIsoTimestamp(services.clock),
      allowsCellular: false,
      estimatedBytes: 0,
    };
  }

  async function changeRegion(
    regionId: string,
    getChanged: RegionChange,
  ): Promise<void> {
    await registry.change(regionId, getChanged);
    scheduler.updateSchedule();
  }

  async function queueDownload(request: RegionRequest): Promise<Region> {
    const {bbox, lang, allowsCellular, estimatedBytes = 0} = request;
    const name = parseName(request.name);
    const areaError = getAreaError(bbox);
    if (areaError !== null) {
      throw new RegionRequestError({cause: areaError});
    }
    const neededBytes = getNeededBytes(estimatedBytes);
    if (((await services.device.getFreeBytes()) ?? Infinity) < neededBytes) {
      throw new RegionRequestError({cause: 'notEnoughSpace', neededBytes});
    }
    const job = createJobRequest('download', lang);
    const createdAt = job.queuedAt;
    const region = queueJob(
      createRegion({id: createUuid(), name, bbox, lang, createdAt}),
      {...job, allowsCellular, estimatedBytes},
    );
    await registry.add(region);
    scheduler.updateSchedule();
    return region;
  }

  return {
    download: queueDownload,
    async update(regionId, lang) {
      const request = createJobRequest('update', lang);
      await changeRegion(regionId, region =>
        region.state === 'ready' ? queueJob(region, request) : region,
      );
    },
    async retry(regionId) {
      const lang = registry.getRegion(regionId)?.lang;
      if (lang !== undefined) {
        const request = createJobRequest('repair', lang);
        // Forced, so that a disk that is still full shows as the job's failure.
        await registry.forceChange(regionId, region =>
          retryJob(region, request),
        );
        scheduler.updateSchedule();
      }
    },
    cancel: regionId =>
      scheduler.runExclusively(async () => {
        await registry.forceChange(regionId, cancelJob);
        await tryReconcileStorage(context);
        // On a full disk, only this second write succeeds.
        await registry.forceChange(regionId, region => ({...region}));
      }),
    remove: regionId =>
      scheduler.runExclusively(async () => {
        await registry.remove(regionId);
        await tryReconcileStorage(context);
      }),
    async rename(regionId, newName) {
      const name = parseName(newName);
      await registry.change(regionId, region => ({...region, name}));
    },
    allowCellular: regionId =>
      changeRegion(regionId, region =>
        changeJob(region, {allowsCellular: true}),
      ),
    skipRemainingPhotos: regionId =>
      scheduler.runExclusively(() =>
        registry.forceChange(regionId, skipPhotos),
      ),
    // Forced, so that a translation job can also stop on a full disk.
    setTranslation: (regionId, {translateLang, translateState}) =>
      registry.forceChange(regionId, region => ({
        ...region,
        translateLang,
        translateState,
      })),
  };
}
