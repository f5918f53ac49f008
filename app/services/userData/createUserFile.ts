import type * as z from 'zod';

import {createJsonFile, type FilePath} from '../storage/jsonFile';
import type {UserDataContext} from './context';

interface UserFile<Value> {
  /** Never rejects: it reports a problem and resolves to null. */
  read(): Promise<Value | null>;
  /** Rejects if the last `read` left unread content in place. */
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** A JSON file that reports its problems and never replaces content that it could not read. */
export function createUserFile<Value>(
  {files, reportProblem}: UserDataContext,
  path: FilePath,
  schema: z.ZodType<Value>,
): UserFile<Value> {
  const file = createJsonFile({files, path, schema});
  let hasUnreadContent = false;

  return {
    async read() {
      const result = await file.read().catch(() => null);
      hasUnreadContent = result === null || result.status === 'newerFormat';
      switch (result?.status) {
        case 'ok':
          return result.value;
        case 'missing':
          return null;
        case 'recovered':
          reportProblem('rolledBack');
          // If this write fails, the next launch recovers the same copy.
          await file.write(result.value).catch(() => undefined);
          return result.value;
        default:
          reportProblem('unreadable');
          return null;
      }
    },
    async write(value) {
      if (hasUnreadContent) {
        throw new Error(`File ${path} is unread and must not be replaced`);
      }
      await file.write(value);
    },
    remove: file.remove,
  };
}

/** Returns `fileName` without `.json` and without the suffix of a copy. */
export function getFileStem(fileName: string): string {
  return fileName.split('.')[0];
}
