import {createSerialQueue} from '../createSerialQueue';
import type {FileSystem, StoragePath, StorageRoot} from '../platform/storage';
import {
  readJsonDocument,
  serializeJsonDocument,
  type JsonDocument,
  type JsonFormat,
} from './jsonDocument';

export type FilePath = `${StorageRoot}/${string}`;

/**
 * `recovered`: the value is the previous copy, so the last write is lost.
 * `unreadable`: no copy is valid; the next read reports `missing`.
 * `newerFormat`: a later app version wrote the file, which stays untouched.
 */
export type JsonReadResult<Value> =
  JsonDocument<Value> | {status: 'recovered'; value: Value};

export interface JsonFile<Value> {
  /** Quarantines invalid copies. Rejects on an I/O error, and changes nothing then. */
  read(): Promise<JsonReadResult<Value>>;
  /**
   * An interruption leaves either the old or the new value. Rejects if the
   * existing file has a newer format or cannot be read for an I/O error.
   */
  write(value: Value): Promise<void>;
  /** Removes the file and its previous copy, but no quarantined copy. */
  remove(): Promise<void>;
}

export interface JsonFileOptions<Value> extends JsonFormat<Value> {
  files: FileSystem;
  path: FilePath;
  /** Default: true. False halves the disk use of data that can be downloaded again. */
  keepsPreviousCopy?: boolean;
}

/** Resolves to null if `file` has no copy that this version can read. */
export async function readJsonValue<Value>(
  file: JsonFile<Value>,
): Promise<Value | null> {
  const result = await file.read();
  return 'value' in result ? result.value : null;
}

export function isQuarantinedCopy(fileName: string): boolean {
  return /\.corrupt-\d+$/.test(fileName);
}

async function hasFile(files: FileSystem, path: StoragePath): Promise<boolean> {
  return (await files.getSizeBytes(path)) !== null;
}

async function quarantineFile(
  files: FileSystem,
  path: FilePath,
): Promise<void> {
  let copyNumber = 1;
  while (await hasFile(files, `${path}.corrupt-${copyNumber}`)) {
    copyNumber += 1;
  }
  await files.move(path, `${path}.corrupt-${copyNumber}`);
}

/**
 * A write goes to `path.next`, then renames `path` to `path.previous` and
 * `path.next` to `path`. Operations run in call order, so create one instance
 * per path.
 */
export function createJsonFile<Value>({
  files,
  path,
  keepsPreviousCopy = true,
  ...format
}: JsonFileOptions<Value>): JsonFile<Value> {
  const nextPath: FilePath = `${path}.next`;
  const previousPath: FilePath = `${path}.previous`;
  const enqueue = createSerialQueue();
  /** Whether `path` holds a valid copy; null while that is unknown. */
  let hasCurrentCopy: boolean | null = null;

  /** Completes a write that was interrupted between its two renames. */
  async function readCurrentCopy(): Promise<JsonDocument<Value>> {
    const current = await readJsonDocument(files, path, format);
    if (current.status !== 'missing') {
      return current;
    }
    const next = await readJsonDocument(files, nextPath, format);
    if (next.status === 'ok' || next.status === 'newerFormat') {
      await files.move(nextPath, path);
      return next;
    }
    return current;
  }

  async function readNewestCopy(): Promise<JsonReadResult<Value>> {
    hasCurrentCopy = null;
    const current = await readCurrentCopy();
    if (current.status === 'ok') {
      hasCurrentCopy = true;
      return current;
    }
    if (current.status === 'newerFormat') {
      return current;
    }
    const previous = await readJsonDocument(files, previousPath, format);
    if (previous.status === 'newerFormat') {
      return previous;
    }
    if (current.status === 'unreadable') {
      await quarantineFile(files, path);
    }
    if (previous.status === 'unreadable') {
      await quarantineFile(files, previousPath);
    }
    hasCurrentCopy = false;
    if (previous.status === 'ok') {
      return {status: 'recovered', value: previous.value};
    }
    return previous.status === 'unreadable' ? previous : current;
  }

  async function readAndCleanUp(): Promise<JsonReadResult<Value>> {
    const mayHaveTornWrite = hasCurrentCopy === null;
    const result = await readNewestCopy();
    if (mayHaveTornWrite && result.status !== 'newerFormat') {
      // A torn write is harmless, so failing to remove it is too.
      await files.remove(nextPath).catch(() => undefined);
    }
    return result;
  }

  async function replaceCurrentCopy(text: string): Promise<void> {
    if (
      hasCurrentCopy === null &&
      (await readNewestCopy()).status === 'newerFormat'
    ) {
      throw new Error(`File ${path} has a newer format version`);
    }
    const isReplacement = hasCurrentCopy;
    hasCurrentCopy = null;
    await files.writeText(nextPath, text);
    if (isReplacement && keepsPreviousCopy) {
      await files.remove(previousPath);
      await files.move(path, previousPath);
    } else if (isReplacement) {
      await files.remove(path);
    }
    await files.move(nextPath, path);
    hasCurrentCopy = true;
  }

  // `path` goes last, so that an interruption cannot expose an older value.
  async function removeCopies(): Promise<void> {
    hasCurrentCopy = null;
    for (const copyPath of [previousPath, nextPath, path]) {
      await files.remove(copyPath);
    }
    hasCurrentCopy = false;
  }

  return {
    read: () => enqueue(readAndCleanUp),
    write(value) {
      const text = serializeJsonDocument(format, value);
      return enqueue(() => replaceCurrentCopy(text));
    },
    remove: () => enqueue(removeCopies),
  };
}
