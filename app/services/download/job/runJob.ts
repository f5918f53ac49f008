import {
  failJob,
  finishJob,
  startJob,
  type ActiveRegion,
} from '../../../domain/region/transitions';
import type {Region} from '../../../domain/region/types';
import {getJournalDirectory} from '../../storage/paths';
import {getIsoTimestamp, throwIfAborted} from '../../timing';
import type {RegionContext} from '../context';
import {getUsablePackStatus, measureRegion} from '../measureStorage';
import {tryReconcileStorage} from '../reconcileStorage';
import {createProgressReporter} from './createProgressReporter';
import {downloadMap} from './downloadMap';
import {downloadPhotos, getThumbnailUrls} from './downloadPhotos';
import {fetchText} from './fetchText';
import {findArticles} from './findArticles';
import type {JobContext} from './JobContext';
import {getJobFailure} from './jobFailure';
import {savePendingPhotoKeys} from './pendingPhotos';

async function readThumbnailUrls({
  region,
  placeStore,
}: JobContext): Promise<Map<string, string>> {
  const entries = await placeStore.getRegionEntries(region.id);
  const places = await placeStore.shards.readPlaces(
    entries.filter(entry => entry.photoKey !== null),
  );
  return getThumbnailUrls(places.values());
}

/** Fetches the map and the text, and makes them the region's data in one step. */
async function commitText(context: JobContext): Promise<void> {
  const {region, job, placeStore, registry, services} = context;
  await downloadMap(context);
  const {hits, isIncomplete} = await findArticles(context);
  const {places, fetchedPlaces} = await fetchText(context, hits);
  // An update gets its photos first, so that a failure leaves no place without one.
  if (job.kind === 'update' && !job.skipsPhotos) {
    const urlsByKey = getThumbnailUrls(places);
    await savePendingPhotoKeys(context, [...urlsByKey.keys()]);
    await downloadPhotos(context, urlsByKey);
  }
  throwIfAborted(context.signal);
  await placeStore.shards.savePlaces(fetchedPlaces);
  const committedRegion = finishJob(
    {
      ...(registry.getRegion(region.id) ?? region),
      lang: job.lang,
      isIncomplete,
      isUsableOffline: true,
    },
    getIsoTimestamp(services.clock),
  );
  await placeStore.publishRegion(committedRegion, job.id, places);
}

/** Returns the fields of the region that follow from its committed data. */
async function describeStoredData({
  region,
  placeStore,
  photos,
  registry,
  services,
}: JobContext): Promise<Partial<Region>> {
  const manifest = await placeStore.getManifest(region.id);
  if (manifest === null) {
    throw new Error(`Region ${region.id} has no manifest after its commit`);
  }
  const entries = await placeStore.getRegionEntries(region.id);
  const packId = registry.getRegion(region.id)?.tilePackId ?? null;
  const {lang, placeCount, isIncomplete, isUsableOffline} = manifest.region;
  const measured = measureRegion(
    manifest,
    await getUsablePackStatus(services.tilePacks, packId),
    new Set(entries.flatMap(entry => entry.photoKey ?? [])),
    await photos.listPhotos('downloads'),
  );
  return {lang, placeCount, isIncomplete, isUsableOffline, ...measured};
}

async function runSteps(context: JobContext): Promise<void> {
  const {region, job, placeStore, registry, services} = context;
  await registry.forceChange(region.id, startJob);
  if ((await placeStore.getManifest(region.id))?.jobId !== job.id) {
    await commitText(context);
  }
  if (job.kind !== 'update' && !job.skipsPhotos) {
    const usable = await describeStoredData(context);
    await registry.change(region.id, current => ({...current, ...usable}));
    await downloadPhotos(context, await readThumbnailUrls(context));
  }
  await services.files.remove(getJournalDirectory(region.id, job.id));
  if (job.kind !== 'download') {
    await tryReconcileStorage(context);
  }
  const stored = await describeStoredData(context);
  const updatedAt = getIsoTimestamp(services.clock);
  // The cleanup ends the job if it finds that the region has lost data.
  await registry.change(region.id, current =>
    current.job?.id === job.id
      ? finishJob({...current, ...stored}, updatedAt)
      : current,
  );
}

/**
 * Runs the region's job until it finishes, fails or `signal` suspends it. A later
 * run continues from the journal. Never rejects.
 */
export async function runJob(
  regionContext: RegionContext,
  region: ActiveRegion,
  signal: AbortSignal,
): Promise<void> {
  const {registry, services} = regionContext;
  try {
    await runSteps({
      ...regionContext,
      region,
      job: region.job,
      signal,
      requestOptions: {priority: 'download', signal},
      reportProgress: createProgressReporter(regionContext, region),
    });
  } catch (error) {
    if (!signal.aborted) {
      const latest = registry.getRegion(region.id) ?? region;
      const failure = await getJobFailure(services.device, latest, error);
      await registry.forceChange(region.id, current =>
        failJob(current, failure),
      );
    }
  }
}
