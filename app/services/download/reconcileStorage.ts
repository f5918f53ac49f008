import {markDataMissing} from '../../domain/region/transitions';
import type {Region} from '../../domain/region/types';
import type {RegionContext} from './context';
import {
  inspectStorage,
  type RegionInventory,
  type StorageInventory,
} from './inspectStorage';
import {getUsablePackStatus, measureRegion} from './measureStorage';
import {removeObsoleteFiles, removeOrphans} from './removeOrphans';

/** Fails a usable region that lost data, and otherwise corrects its totals. */
async function verifyRegion(
  {registry, services}: RegionContext,
  {region, hasDirectory, contents}: RegionInventory,
  photoSizes: ReadonlyMap<string, number>,
): Promise<void> {
  const pack = await getUsablePackStatus(services.tilePacks, region.tilePackId);
  const measured =
    contents &&
    measureRegion(contents.manifest, pack, contents.photoKeys, photoSizes);
  const isWhole =
    pack !== null &&
    contents !== null &&
    measured !== null &&
    contents.storedPlaceCount === contents.placeKeys.size &&
    (region.job !== null ||
      measured.missingPhotoCount <= region.missingPhotoCount);

  if (!isWhole) {
    const remains = {
      isMapComplete: pack !== null,
      placeCount: hasDirectory ? region.placeCount : 0,
      sizeBytes: measured?.sizeBytes ?? pack?.completedBytes ?? 0,
    };
    await registry.forceChange(region.id, current => ({
      ...markDataMissing(current),
      ...remains,
    }));
    return;
  }
  const {lang, placeCount} = contents.manifest.region;
  const totals = {lang, placeCount, ...measured};
  const fields = Object.keys(totals) as Array<keyof typeof totals>;
  await registry.forceChange(region.id, (current): Region =>
    fields.every(field => current[field] === totals[field])
      ? current
      : {...current, ...totals},
  );
}

function isMembershipUnreadable({
  region,
  hasDirectory,
  contents,
}: RegionInventory): boolean {
  return contents === null && hasDirectory && region.placeCount > 0;
}

// Photos go first: rewriting a shard needs free space.
async function removeUnusedData(
  {photos, placeStore, registry}: RegionContext,
  {unusedPlaces, usedPhotoKeys}: StorageInventory,
  storedPhotoKeys: Iterable<string>,
): Promise<void> {
  await photos.removePhotos(
    'downloads',
    [...storedPhotoKeys].filter(photoKey => !usedPhotoKeys.has(photoKey)),
  );
  await placeStore.shards.removePlaces(unusedPlaces);
  // An invalid shard is kept only until the regions that lost it are repaired or deleted.
  if (!registry.getRegions().some(({state}) => state === 'failed')) {
    await placeStore.shards.removeQuarantinedCopies();
  }
}

async function reconcileStorage(context: RegionContext): Promise<void> {
  const {registry, photos} = context;
  if (registry.isComplete) {
    await removeOrphans(context);
  }
  const inventory = await inspectStorage(context);
  const photoSizes = await photos.listPhotos('downloads');
  for (const entry of inventory.regions) {
    if (entry.region.isUsableOffline) {
      await verifyRegion(context, entry, photoSizes);
    }
    // An update may have been queued since the inventory.
    const region = registry.getRegion(entry.region.id);
    if (region && entry.contents !== null) {
      await removeObsoleteFiles(context, region, entry.contents.manifest);
    }
  }
  if (registry.isComplete && !inventory.regions.some(isMembershipUnreadable)) {
    await removeUnusedData(context, inventory, photoSizes.keys());
  }
}

/**
 * Makes the stored data match the region list: fails regions that lost data and
 * removes what no region references. No job may write meanwhile. A failure is
 * reported as a problem, because the next call repeats the remaining work.
 */
export async function tryReconcileStorage(
  context: RegionContext,
): Promise<void> {
  try {
    await reconcileStorage(context);
  } catch {
    context.registry.reportProblem('cleanupFailed');
  }
}
