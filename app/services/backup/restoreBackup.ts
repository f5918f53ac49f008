import {MAX_BACKUP_BYTES} from '../../domain/backup/backupSchema';
import {parseBackup, type Backup} from '../../domain/backup/backupText';
import {mapItemPlaces} from '../../domain/saved/savedItems';
import type {SavedItemCounts} from '../../domain/saved/types';
import type {Runtime} from '../createRuntime';
import {sanitizePlace} from './sanitizePlace';

/** After each of these, nothing has changed. */
export type BackupRejection =
  'foreign' | 'damaged' | 'newerVersion' | 'tooLarge' | 'unreadable';

export interface RestoredBackup extends Omit<Backup, 'items'> {
  status: 'restored';
  addedCounts: SavedItemCounts;
}

export type RestoreResult =
  RestoredBackup | {status: BackupRejection | 'cancelled'};

/**
 * Lets the user pick a file and merges its saved items. The caller applies the
 * settings and offers the regions. Rejects if the items cannot be written.
 */
export async function restoreBackup({
  services,
  userData,
}: Pick<Runtime, 'services' | 'userData'>): Promise<RestoreResult> {
  const file = await services.sharing.pickTextFile(MAX_BACKUP_BYTES);
  if (file.status !== 'picked') {
    return file;
  }
  const parsed = parseBackup(file.text);
  if (parsed.status !== 'valid') {
    return parsed;
  }
  const {items, ...backup} = parsed.backup;
  const addedCounts = await userData.merge(
    mapItemPlaces(items, place =>
      sanitizePlace(place, services.config.wikipediaApiUrl),
    ),
  );
  return {status: 'restored', ...backup, addedCounts};
}
