import type {RegionContext} from './context';
import {
  inspectStorage,
  type RegionInventory,
  type StorageInventory,
} from './inspectStorage';
import {removeObsoleteFiles, removeOrphans} from './removeOrphans';
import {verifyRegion} from './verifyRegion';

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
  // The cheap step goes first, so that at launch the first pins do not wait for the parsing.
  const photoSizes = await photos.listPhotos('downloads');
  const inventory = await inspectStorage(context);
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
