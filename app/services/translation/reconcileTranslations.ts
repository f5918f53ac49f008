import {intersectsBoundingBox} from '../../domain/geo/boundingBox';
import type {Region} from '../../domain/region/types';
import {throwIfAborted} from '../timing';
import {hasTranslationModel} from './checkLanguages';
import {runTranslationJob} from './runTranslationJob';
import type {TranslationStore} from './translationStore';
import type {TranslationCounts, TranslationDependencies} from './types';

interface ReconcileContext extends TranslationDependencies {
  store: TranslationStore;
  /** Aborts as soon as a region's translation fields or places change. */
  signal: AbortSignal;
  onCounts(regionId: string, counts: TranslationCounts): void;
}

/** Regions share places, so the job of any overlapping region can change a summary. */
async function getSourceRevision(
  {regions, storedPlaces}: ReconcileContext,
  {bbox}: Region,
): Promise<string> {
  const manifests = await Promise.all(
    regions
      .getRegions()
      .filter(region => intersectsBoundingBox(region.bbox, bbox))
      .map(({id}) => storedPlaces.getManifest(id)),
  );
  return manifests.flatMap(manifest => manifest?.jobId ?? []).join();
}

async function finishJob(
  context: ReconcileContext,
  regionId: string,
  sourceRevision: string,
  targetLang: string,
): Promise<void> {
  const translations = context.store.openRegion(regionId);
  const counts = await runTranslationJob({
    ...context,
    regionId,
    targetLang,
    translations,
    onProgress: progress => context.onCounts(regionId, progress),
  });
  await translations.writeReport({...counts, sourceRevision});
  context.onCounts(regionId, counts);
}

/** Does the work that the region's state calls for, and returns its next state. */
async function advanceRegion(
  context: ReconcileContext,
  region: Region,
  hasModel: boolean,
): Promise<Region['translateState']> {
  const {id, translateLang, translateState} = region;
  const sourceRevision = await getSourceRevision(context, region);
  if (translateState === 'done') {
    const report = await context.store.openRegion(id).readReport();
    if (report) {
      context.onCounts(id, report);
    }
    if (report && report.sourceRevision === sourceRevision) {
      return 'done';
    }
    return hasModel ? 'running' : 'unavailable';
  }
  if (!hasModel) {
    return 'unavailable';
  }
  if (translateState !== 'running' || translateLang === null) {
    return 'none';
  }
  // A storage error or a timeout stops the job, which the user can continue.
  return finishJob(context, id, sourceRevision, translateLang).then(
    () => 'done',
    () => 'none',
  );
}

/** Removes unreferenced translations, then advances each region by one state. */
export async function reconcileTranslations(
  context: ReconcileContext,
): Promise<void> {
  const {regions, services, store, signal} = context;
  throwIfAborted(signal);
  // A region whose record is unreadable is not listed, but may come back.
  if (regions.getProblems().every(problem => problem === 'cleanupFailed')) {
    await store.removeOtherRegions(
      regions
        .getRegions()
        .filter(({translateLang}) => translateLang !== null)
        .map(({id}) => id),
    );
  }
  const usableRegions = regions
    .getRegions()
    .filter(({isUsableOffline}) => isUsableOffline);
  const hasModel =
    usableRegions.length > 0 &&
    (await hasTranslationModel(services.translator));
  // Running jobs go last, so that they delay no other region's state.
  const orderedRegions = [
    ...usableRegions.filter(region => region.translateState !== 'running'),
    ...usableRegions.filter(region => region.translateState === 'running'),
  ];
  for (const region of orderedRegions) {
    const translateState = await advanceRegion(context, region, hasModel);
    throwIfAborted(signal);
    if (translateState !== region.translateState) {
      await regions.setTranslation(region.id, {...region, translateState});
    }
  }
}
