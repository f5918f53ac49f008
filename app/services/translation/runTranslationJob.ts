import {groupBy, splitIntoBatches} from '../../domain/collections';
import {hashText} from '../../domain/hashText';
import {getLanguage} from '../../domain/language';
import {getPlaceKey} from '../../domain/place/identity';
import type {Place, PlaceEntry, Translation} from '../../domain/place/types';
import type {Clock} from '../platform/device';
import type {Services} from '../Services';
import {getIsoTimestamp, throwIfAborted} from '../timing';
import {filterForeignEntries} from './checkLanguages';
import type {RegionTranslations} from './translationStore';
import type {TranslationCounts, TranslationDependencies} from './types';

const BATCH_SIZE = 10;
export const TRANSLATION_TIMEOUT_MS = 120_000;

interface TranslationJob extends TranslationDependencies {
  regionId: string;
  targetLang: string;
  translations: RegionTranslations;
  signal: AbortSignal;
  onProgress(counts: TranslationCounts): void;
}

/** Removes outdated translations, and returns what is left to do, most notable first. */
async function findPendingEntries({
  storedPlaces,
  regionId,
  targetLang,
  translations,
  signal,
}: TranslationJob): Promise<{entries: PlaceEntry[]; totalCount: number}> {
  const entries = filterForeignEntries(
    await storedPlaces.getRegionEntries(regionId),
    targetLang,
  );
  const memberKeys = new Set(entries.map(getPlaceKey));
  const pendingHashes = new Map<string, string>();
  await storedPlaces.scanPlaces(places => {
    for (const place of places) {
      if (place.summary !== '' && memberKeys.has(getPlaceKey(place))) {
        pendingHashes.set(getPlaceKey(place), hashText(place.summary));
      }
    }
  }, signal);

  const totalCount = pendingHashes.size;
  await translations.prune(translation => {
    const key = getPlaceKey({
      pageId: translation.pageId,
      lang: translation.sourceLang,
    });
    const isCurrent =
      translation.targetLang === targetLang &&
      translation.sourceHash === pendingHashes.get(key);
    if (isCurrent) {
      pendingHashes.delete(key);
    }
    return isCurrent;
  });
  return {
    entries: entries.filter(entry => pendingHashes.has(getPlaceKey(entry))),
    totalCount,
  };
}

/** The translator cannot be aborted, so a batch that never settles would block every later job. */
function rejectAfterTimeout<Result>(
  clock: Clock,
  batch: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () =>
        reject(new Error(`No translation within ${TRANSLATION_TIMEOUT_MS} ms`)),
      TRANSLATION_TIMEOUT_MS,
    );
    batch.then(resolve, reject).finally(cancelTimer);
  });
}

/** Leaves out each summary that the translator fails on. */
async function translatePlaces(
  {translator, clock}: Services,
  places: readonly Place[],
  targetLang: string,
): Promise<Translation[]> {
  const results: Translation[] = [];
  for (const [sourceLang, group] of groupBy(places, ({lang}) => lang)) {
    const texts = await translator
      .translateBatch(
        group.map(({summary}) => summary),
        getLanguage(sourceLang).tag,
        getLanguage(targetLang).tag,
      )
      .catch(() => []);
    group.forEach(({pageId, summary}, index) => {
      const text = texts[index];
      if (text) {
        results.push({
          pageId,
          sourceLang,
          targetLang,
          text,
          sourceHash: hashText(summary),
          createdAt: getIsoTimestamp(clock),
        });
      }
    });
  }
  return results;
}

/** Saves after each batch. Rejects with AbortError once `job.signal` aborts. */
export async function runTranslationJob(
  job: TranslationJob,
): Promise<TranslationCounts> {
  const {entries, totalCount} = await findPendingEntries(job);
  let counts = {
    totalCount,
    translatedCount: totalCount - entries.length,
    failedCount: 0,
  };
  for (const batch of splitIntoBatches(entries, BATCH_SIZE)) {
    throwIfAborted(job.signal);
    job.onProgress(counts);
    const places = await Promise.all(batch.map(job.storedPlaces.getPlace));
    const results = await rejectAfterTimeout(
      job.services.clock,
      translatePlaces(
        job.services,
        places.filter(place => place !== null),
        job.targetLang,
      ),
    );
    await job.translations.add(results);
    counts = {
      totalCount,
      translatedCount: counts.translatedCount + results.length,
      failedCount: counts.failedCount + batch.length - results.length,
    };
  }
  throwIfAborted(job.signal);
  return counts;
}
