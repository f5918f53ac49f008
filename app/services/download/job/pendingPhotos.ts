import * as z from 'zod';

import type {Region} from '../../../domain/region/types';
import type {RegionContext} from '../context';
import {openJobJournal, type JournalOwner} from './openJobJournal';

const STEP_NAME = 'pending-photos';
const photoKeysSchema = z.array(z.string());

/** Keeps photos from cleanup while an update stores them ahead of its membership list. */
export async function savePendingPhotoKeys(
  owner: JournalOwner,
  photoKeys: string[],
): Promise<void> {
  const journal = await openJobJournal(owner, STEP_NAME, photoKeysSchema);
  await journal.append(photoKeys);
}

export async function readPendingPhotoKeys(
  {services}: RegionContext,
  region: Region,
): Promise<string[]> {
  if (region.job?.kind !== 'update') {
    return [];
  }
  const owner = {services, region, job: region.job};
  const journal = await openJobJournal(owner, STEP_NAME, photoKeysSchema);
  return journal.savedEntries.flat();
}
