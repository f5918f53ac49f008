import type {Region} from '../../domain/region/types';
import {
  getIndexDirectoryName,
  getJournalDirectoryName,
  getRegionDirectory,
  MANIFEST_FILE_NAME,
} from '../storage/paths';
import type {RegionManifest} from '../storage/regionManifest';
import type {RegionContext} from './context';

/** Removes the tile packs and directories of deleted and cancelled regions. */
export async function removeOrphans({
  registry,
  placeStore,
  services: {tilePacks},
}: RegionContext): Promise<void> {
  const regions = registry
    .getRegions()
    .filter(region => region.state !== 'cancelled');
  const orphanPacks = (await tilePacks.list()).filter(
    pack => !regions.some(region => region.tilePackId === pack.id),
  );
  const orphanIds = (await placeStore.listRegionIds()).filter(
    regionId => !regions.some(region => region.id === regionId),
  );
  for (const pack of orphanPacks) {
    await tilePacks.remove(pack.id);
  }
  // The directories go last: after an interruption, they make the next launch clear the cache.
  if (orphanPacks.length > 0 || orphanIds.length > 0) {
    await tilePacks.clearAmbientCache();
  }
  for (const regionId of orphanIds) {
    await placeStore.removeRegion(regionId);
  }
}

/** Removes the indexes and journals of earlier jobs from the region's directory. */
export async function removeObsoleteFiles(
  {services: {files}}: RegionContext,
  {id, job}: Region,
  manifest: RegionManifest,
): Promise<void> {
  const currentNames = [
    MANIFEST_FILE_NAME,
    `${MANIFEST_FILE_NAME}.previous`,
    getIndexDirectoryName(manifest.jobId),
    job && getJournalDirectoryName(job.id),
  ];
  const directory = getRegionDirectory(id);
  for (const {name} of await files.listDirectory(directory)) {
    if (!currentNames.includes(name)) {
      await files.remove(`${directory}/${name}`);
    }
  }
}
