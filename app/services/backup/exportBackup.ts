import {lightFormat} from 'date-fns/lightFormat';

import {MAX_BACKUP_BYTES} from '../../domain/backup/backupSchema';
import {serializeBackup} from '../../domain/backup/backupText';
import {getPlaceKey} from '../../domain/place/identity';
import type {PlaceEntry} from '../../domain/place/types';
import {getItemPlaces, mapItemPlaces} from '../../domain/saved/savedItems';
import type {SavedItems} from '../../domain/saved/types';
import type {Settings} from '../../domain/settings/settings';
import type {Runtime} from '../createRuntime';
import {getIsoTimestamp} from '../timing';
import {mapInBatches} from '../userData/mapInBatches';
import type {UserData} from '../userData/types';

// Hermes provides it, but React Native's types do not declare it.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

/** `tooLarge`: the file could not be restored, so none was shared. */
export type ExportStatus = 'shared' | 'tooLarge';

async function loadFullItems(userData: UserData): Promise<SavedItems> {
  const items = userData.getItems();
  const entries = new Map(
    getItemPlaces(items).map(entry => [getPlaceKey(entry), entry]),
  );
  const copies = new Map(
    await mapInBatches(
      [...entries],
      async ([key, entry]) => [key, await userData.getPlace(entry)] as const,
    ),
  );
  return mapItemPlaces(items, (entry): PlaceEntry => {
    const copy = copies.get(getPlaceKey(entry));
    // The identity stays that of the entry, even if the article changed since.
    const {title, englishTitle, wikidataId} = entry;
    return copy ? {...copy, title, englishTitle, wikidataId} : entry;
  });
}

/** Opens the share sheet with one JSON file. Rejects on an I/O error. */
export async function exportBackup(
  {
    services,
    userData,
    regions,
  }: Pick<Runtime, 'services' | 'userData' | 'regions'>,
  settings: Settings,
): Promise<ExportStatus> {
  const createdAt = getIsoTimestamp(services.clock);
  const text = serializeBackup({
    createdAt,
    settings,
    regions: regions.getRegions().filter(({state}) => state !== 'cancelled'),
    items: await loadFullItems(userData),
  });
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
    return 'tooLarge';
  }
  await services.sharing.shareFile({
    fileName: `wayside-backup-${lightFormat(createdAt, 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    text,
  });
  return 'shared';
}
