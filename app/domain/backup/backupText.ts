import type {SavedItems} from '../saved/types';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
  type BackupRegion,
  type BackupSettings,
} from './backupSchema';

const BYTE_ORDER_MARK = /^\uFEFF/;

export interface Backup {
  /** ISO 8601. */
  createdAt: string;
  settings: BackupSettings;
  regions: readonly BackupRegion[];
  items: SavedItems;
}

type ParsedBackup =
  | {status: 'valid'; backup: Backup}
  | {status: 'foreign' | 'damaged' | 'newerVersion'};

/** Omits every field that the format does not list, such as the usage-data setting. */
export function serializeBackup({items, ...backup}: Backup): string {
  return JSON.stringify(
    backupSchema.parse({
      ...backup,
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      favourites: items.favourites.map(({markedAt, place}) => ({
        createdAt: markedAt,
        place,
      })),
      visits: items.visits.map(({markedAt, place}) => ({
        visitedAt: markedAt,
        place,
      })),
      itineraries: items.itineraries,
    }),
  );
}

function validateBackup(json: unknown): ParsedBackup {
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) {
    return {status: 'foreign'};
  }
  const {version} = header.data;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    return {status: 'newerVersion'};
  }
  const {data} = backupSchema.safeParse(json);
  if (!data) {
    return {status: 'damaged'};
  }
  const items = {
    favourites: data.favourites.map(({createdAt, place}) => ({
      markedAt: createdAt,
      place,
    })),
    visits: data.visits.map(({visitedAt, place}) => ({
      markedAt: visitedAt,
      place,
    })),
    itineraries: data.itineraries,
  };
  const {createdAt, settings, regions} = data;
  return {status: 'valid', backup: {createdAt, settings, regions, items}};
}

/** Checks the structure only; pass each place through `sanitizePlace` before use. */
export function parseBackup(text: string): ParsedBackup {
  let json: unknown;
  try {
    json = JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch {
    return {status: text.includes(BACKUP_FORMAT) ? 'damaged' : 'foreign'};
  }
  return validateBackup(json);
}
