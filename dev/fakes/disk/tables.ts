import type {NotificationPayload} from '../../../app/services/platform/integrations';
import type {TilePackRequest} from '../../../app/services/platform/tilePacks';
import {DiskTable} from './DiskTable';

export interface StoredFile {
  bytes: Uint8Array;
  modifiedAtMs: number;
}

export interface StoredPack extends TilePackRequest {
  requiredResourceCount: number | null;
  isComplete: boolean;
}

/** A style, TileJSON, tile or glyph range. With no `packIds` it is in the ambient cache. */
export interface MapResource {
  bytes: Uint8Array;
  isTile: boolean;
  packIds: readonly string[];
}

export interface StoredNotification {
  timeMs: number;
  payload: NotificationPayload;
}

export interface DiskTables {
  /** Keyed by storage path. */
  files: DiskTable<StoredFile>;
  /** Maps a storage path to its creation time. */
  directories: DiskTable<number>;
  keyValues: DiskTable<string>;
  packs: DiskTable<StoredPack>;
  /** Keyed by URL. */
  mapResources: DiskTable<MapResource>;
  pendingNotifications: DiskTable<StoredNotification>;
  deliveredNotifications: DiskTable<StoredNotification>;
}

export function createDiskTables(): DiskTables {
  return {
    files: new DiskTable(file => file.bytes.length),
    directories: new DiskTable(),
    keyValues: new DiskTable(value => value.length),
    packs: new DiskTable(),
    mapResources: new DiskTable(resource => resource.bytes.length),
    pendingNotifications: new DiskTable(),
    deliveredNotifications: new DiskTable(),
  };
}
