import type {Region} from '../../domain/region/types';
import type {TilePacks, TilePackStatus} from '../platform/tilePacks';
import type {Services} from '../Services';
import {getDirectoryBytes} from '../storage/getDirectoryBytes';
import type {RegionManifest} from '../storage/regionManifest';

/** Resolves to null unless the pack exists and holds tile data. */
export async function getUsablePackStatus(
  tilePacks: TilePacks,
  packId: string | null,
): Promise<TilePackStatus | null> {
  const status = packId === null ? null : await tilePacks.getStatus(packId);
  return status !== null && status.completedTileBytes > 0 ? status : null;
}

/** `photoSizes` maps each stored photo's key to its bytes. */
export function measureRegion(
  manifest: RegionManifest,
  packStatus: TilePackStatus | null,
  photoKeys: ReadonlySet<string>,
  photoSizes: ReadonlyMap<string, number>,
): Pick<Region, 'sizeBytes' | 'missingPhotoCount'> {
  let sizeBytes = manifest.textBytes + (packStatus?.completedBytes ?? 0);
  let missingPhotoCount = 0;
  photoKeys.forEach(photoKey => {
    const photoBytes = photoSizes.get(photoKey) ?? 0;
    sizeBytes += photoBytes;
    missingPhotoCount += photoBytes === 0 ? 1 : 0;
  });
  return {sizeBytes, missingPhotoCount};
}

/** Packs report shared tiles and glyphs separately, so those count once per pack. */
export async function getUsedBytes({
  files,
  tilePacks,
}: Services): Promise<number> {
  let usedBytes = 0;
  // Files at the top level, such as the map source, belong to no region.
  for (const {name, isDirectory} of await files.listDirectory('downloads')) {
    if (isDirectory) {
      usedBytes += await getDirectoryBytes(files, `downloads/${name}`);
    }
  }
  for (const {id} of await tilePacks.list()) {
    usedBytes += (await tilePacks.getStatus(id))?.completedBytes ?? 0;
  }
  return usedBytes;
}
