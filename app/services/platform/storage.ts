/**
 * `user` is backed up by the OS. `downloads` is persistent and excluded from
 * backups. The OS may clear `cache` at any time.
 */
export type StorageRoot = 'user' | 'downloads' | 'cache';
export type StoragePath = StorageRoot | `${StorageRoot}/${string}`;

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface FileDownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: StoragePath;
  /** The only way to time out: a stalled transfer never ends by itself. */
  signal: AbortSignal;
}

export interface FileDownloadResponse {
  status: number;
  /** Names are in lower case. Any header can be absent on iOS. */
  headers: Record<string, string>;
}

/** Every operation that creates a file also creates its parent directories. */
export interface FileSystem {
  /** Resolves to null if the file is missing; rejects if it is unreadable. */
  readText(path: StoragePath): Promise<string | null>;
  /** Returns `byteCount` bytes from `offset`, or fewer at the end of the file. */
  readBytes(
    path: StoragePath,
    offset: number,
    byteCount: number,
  ): Promise<number[]>;
  /** Not atomic: an interruption can leave the file empty or truncated. */
  writeText(path: StoragePath, text: string): Promise<void>;
  /** Resolves to null if the file is missing. */
  getSizeBytes(path: StoragePath): Promise<number | null>;
  /** Resolves to an empty list if the directory is missing. */
  listDirectory(path: StoragePath): Promise<DirectoryEntry[]>;
  /** Rejects if `target` exists. */
  move(source: StoragePath, target: StoragePath): Promise<void>;
  /** Rejects if `target` exists. */
  copy(source: StoragePath, target: StoragePath): Promise<void>;
  /** Removes a file or a directory tree; resolves if it is missing. */
  remove(path: StoragePath): Promise<void>;
  /**
   * Saves the response body at `path` whatever the status. A failure leaves the
   * partial file, and a full disk can truncate the file without an error.
   */
  download(request: FileDownloadRequest): Promise<FileDownloadResponse>;
  /** Returns a URI for `Image`. It is valid for this launch only. */
  getUri(path: StoragePath): string;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}
