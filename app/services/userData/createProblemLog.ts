import * as z from 'zod';

import type {FileSystem} from '../platform/storage';
import {createJsonFile} from '../storage/jsonFile';
import {DOCUMENT_DIRECTORY} from './createDocuments';
import type {DataProblem} from './types';

const LIST_DIRECTORIES = [
  'user',
  'user/favourites',
  'user/visits',
  DOCUMENT_DIRECTORY,
] as const;

/** A quarantined file is read only once, so its problem is reported on each launch until dismissed. */
interface ProblemLog {
  getProblem(): DataProblem | null;
  report(problem: DataProblem): void;
  /** Reports the quarantined files of earlier launches, unless they were dismissed. */
  load(): Promise<void>;
  dismiss(): Promise<void>;
  /** False if a file is quarantined or any problem was reported, dismissed or not. */
  isEverythingReadable(): Promise<boolean>;
}

export function createProblemLog(
  files: FileSystem,
  notifyChange: () => void,
): ProblemLog {
  const dismissedCountFile = createJsonFile({
    files,
    path: 'user/dismissedProblems.json',
    schema: z.int().nonnegative(),
  });
  let currentProblem: DataProblem | null = null;
  let hasReported = false;

  async function countQuarantinedFiles(): Promise<number> {
    const listings = await Promise.all(
      LIST_DIRECTORIES.map(directory => files.listDirectory(directory)),
    );
    return listings.flat().filter(({name}) => name.includes('.corrupt-'))
      .length;
  }

  function reportProblem(problem: DataProblem): void {
    hasReported = true;
    if (currentProblem !== 'unreadable') {
      currentProblem = problem;
      notifyChange();
    }
  }

  return {
    getProblem: () => currentProblem,
    report: reportProblem,
    async load() {
      const quarantinedCount = await countQuarantinedFiles();
      if (quarantinedCount > 0 && !hasReported) {
        const result = await dismissedCountFile.read();
        if (!('value' in result) || result.value < quarantinedCount) {
          reportProblem('unreadable');
        }
      }
    },
    async dismiss() {
      currentProblem = null;
      notifyChange();
      await dismissedCountFile.write(await countQuarantinedFiles());
    },
    isEverythingReadable: async () =>
      (await countQuarantinedFiles()) === 0 && !hasReported,
  };
}
