import type * as z from 'zod';

import {createTimeSlicer} from '../createTimeSlicer';
import {readJsonDocument, serializeJsonDocument} from './jsonDocument';
import type {FilePath} from './jsonFile';
import type {StorageServices} from './types';

/** The finished requests of one step of a job, one file each. */
export interface Journal<Entry> {
  /** The entries that earlier runs saved, in no particular order. */
  savedEntries: Entry[];
  append(entry: Entry): Promise<void>;
}

/** Files are written once and in place. A torn one is ignored, so its request is repeated. */
export async function openJournal<Entry>(
  {files, clock}: StorageServices,
  directory: FilePath,
  schema: z.ZodType<Entry>,
): Promise<Journal<Entry>> {
  const yieldIfDue = createTimeSlicer(clock);
  const savedEntries: Entry[] = [];
  let lastNumber = 0;
  for (const {name} of await files.listDirectory(directory)) {
    lastNumber = Math.max(lastNumber, parseInt(name, 10) || 0);
    const path: FilePath = `${directory}/${name}`;
    const result = await readJsonDocument(files, path, {schema});
    if (result.status === 'ok') {
      savedEntries.push(result.value);
    }
    await yieldIfDue();
  }
  return {
    savedEntries,
    append(entry) {
      lastNumber += 1;
      return files.writeText(
        `${directory}/${lastNumber}.json`,
        serializeJsonDocument({schema}, entry),
      );
    },
  };
}
