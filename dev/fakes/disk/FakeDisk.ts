import type {DiskTable} from './DiskTable';
import {createDiskTables, type DiskTables} from './tables';

const DEFAULT_CAPACITY_BYTES = 32_000_000_000;

export interface Operation {
  /** Such as `files.writeText`, `keyValueStore.setItem`, `tilePacks.create` or `request`. */
  name: string;
  /** The path, key, pack id or URL. */
  target: string;
}

/** `kill` ends the process and tears a write in flight; `fail` rejects the operation. */
type FaultInjector = (operation: Operation) => 'kill' | 'fail' | void;

/** The phone's storage. It outlives the services, so an app can restart on it. */
export class FakeDisk {
  readonly tables: DiskTables = createDiskTables();
  /** Totals over all files; tests may reset them. */
  bytesWritten = 0;
  bytesRead = 0;
  /** Called before every storage operation and every request. */
  injectFault: FaultInjector | null = null;
  private capacityBytes = DEFAULT_CAPACITY_BYTES;
  private containerNumber = 1;

  getUsedBytes(): number {
    const {files, keyValues, mapResources} = this.tables;
    return files.sizeBytes + keyValues.sizeBytes + mapResources.sizeBytes;
  }

  getFreeBytes(): number {
    return Math.max(0, this.capacityBytes - this.getUsedBytes());
  }

  /** Later writes use up `freeBytes`, and removals add to it. */
  setFreeBytes(freeBytes: number): void {
    this.capacityBytes = this.getUsedBytes() + freeBytes;
  }

  /** Returns the sorted paths of all files under `directory`, or of all files. */
  listFilePaths(directory?: string): string[] {
    return this.tables.files
      .getKeys()
      .filter(path => !directory || path.startsWith(`${directory}/`))
      .sort();
  }

  /** Bypasses faults and counters, like `writeText`. */
  readText(path: string): string | null {
    const file = this.tables.files.get(path);
    return file ? new TextDecoder().decode(file.bytes) : null;
  }

  writeText(path: string, text: string): void {
    this.putFile(path, new TextEncoder().encode(text), Date.now());
  }

  /** Stores a file and its parent directories, whatever the free space. */
  putFile(path: string, bytes: Uint8Array, modifiedAtMs: number): void {
    const segments = path.split('/');
    for (let count = 1; count < segments.length; count += 1) {
      const directory = segments.slice(0, count).join('/');
      if (!this.tables.directories.has(directory)) {
        this.tables.directories.set(directory, modifiedAtMs);
      }
    }
    this.tables.files.set(path, {bytes, modifiedAtMs});
  }

  removeTree(path: string): void {
    const {files, directories} = this.tables;
    files.delete(path);
    if (directories.has(path)) {
      this.listFilePaths(path).forEach(filePath => files.delete(filePath));
      directories
        .getKeys()
        .filter(directory => `${directory}/`.startsWith(`${path}/`))
        .forEach(directory => directories.delete(directory));
    }
  }

  getUri(path: string): string {
    return `file:///containers/${this.containerNumber}/${path}`;
  }

  /** Returns the bytes that an `Image` would load from `uri`, or null. */
  readUri(uri: string): Uint8Array | null {
    const prefix = this.getUri('');
    const file = uri.startsWith(prefix)
      ? this.tables.files.get(uri.slice(prefix.length))
      : undefined;
    return file?.bytes ?? null;
  }

  /** Invalidates every earlier URI, as an iOS update can. */
  moveDataDirectory(): void {
    this.containerNumber += 1;
  }

  clearCache(): void {
    this.removeTree('cache');
  }

  /** Leaves only what a cloud backup restores: the `user` root and the key-value store. */
  dropDownloads(): void {
    this.clearCache();
    this.removeTree('downloads');
    this.tables.packs.clear();
    this.tables.mapResources.clear();
    this.tables.pendingNotifications.clear();
    this.tables.deliveredNotifications.clear();
  }

  getTablesByName(): Map<string, DiskTable<unknown>> {
    return new Map(Object.entries(this.tables));
  }

  /** Returns an independent copy, without the fault injector and the counters. */
  clone(): FakeDisk {
    const copy = new FakeDisk();
    const tables = this.getTablesByName();
    copy.getTablesByName().forEach((table, name) => {
      tables
        .get(name)
        ?.getEntries()
        .forEach(([key, value]) => table.set(key, value));
    });
    copy.setFreeBytes(this.getFreeBytes());
    return copy;
  }
}
