import * as z from 'zod';

import type {Place} from '../../../domain/place/types';
import {compareNotability} from '../../../domain/ranking/compareNotability';
import {isRequestError, RequestError} from '../../api/RequestError';
import type {JobContext} from './JobContext';
import {openJobJournal} from './openJobJournal';

/** This many failures in a row mean a broken connection, not bad photos. */
const MAX_CONSECUTIVE_FAILURES = 5;

/** Maps photo keys to thumbnail URLs, most notable first. */
export function getThumbnailUrls(places: Iterable<Place>): Map<string, string> {
  const urlsByKey = new Map<string, string>();
  [...places]
    .filter(place => place.photoKey !== null)
    .sort(compareNotability)
    .forEach(({photoKey, thumbUrl}) => {
      if (photoKey !== null && thumbUrl !== null) {
        urlsByKey.set(photoKey, thumbUrl);
      }
    });
  return urlsByKey;
}

/** Stores the photos that are not stored yet, in the order of `urlsByKey`. A bad photo is left out. */
export async function downloadPhotos(
  context: JobContext,
  urlsByKey: ReadonlyMap<string, string>,
): Promise<void> {
  const {photos, services, requestOptions} = context;
  const storedSizes = await photos.listPhotos('downloads');
  const journal = await openJobJournal(context, 'failed-photos', z.string());
  const failedKeys = new Set(journal.savedEntries);
  const missing = [...urlsByKey].filter(([key]) => !storedSizes.get(key));
  // Earlier failures go last, so that bad photos cannot block a resumed job.
  const queue = [
    ...missing.filter(([key]) => !failedKeys.has(key)),
    ...missing.filter(([key]) => failedKeys.has(key)),
  ];
  const errors: unknown[] = [];
  let nextIndex = 0;
  let completedCount = urlsByKey.size - queue.length;
  let consecutiveFailureCount = 0;

  async function downloadPhoto(photoKey: string, url: string): Promise<void> {
    try {
      await photos.storePhoto('downloads', url, requestOptions);
      consecutiveFailureCount = 0;
    } catch (error) {
      const isPhotoError =
        error instanceof RequestError &&
        !isRequestError(error, 'diskFull', 'offline');
      if (!isPhotoError) {
        throw error;
      }
      if (!failedKeys.has(photoKey) && !isRequestError(error, 'notFound')) {
        failedKeys.add(photoKey);
        await journal.append(photoKey);
        consecutiveFailureCount += 1;
        if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) {
          throw error;
        }
        // An outage that is too short to fail the job may have ended by then.
        queue.push([photoKey, url]);
        return;
      }
    }
    completedCount += 1;
  }

  async function drainQueue(): Promise<void> {
    while (nextIndex < queue.length && errors.length === 0) {
      const [photoKey, url] = queue[nextIndex++];
      await context.reportProgress({
        phase: 'photos',
        completedCount,
        totalCount: urlsByKey.size,
      });
      await downloadPhoto(photoKey, url);
    }
  }

  // Every worker ends before the job does, so that none writes during a cleanup.
  await Promise.all(
    Array.from({length: services.config.rateLimits.media.maxConcurrency}, () =>
      drainQueue().catch(error => errors.push(error)),
    ),
  );
  if (errors.length > 0) {
    throw errors[0];
  }
}
