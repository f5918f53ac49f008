import {getPlaceKey} from '../../domain/place/identity';
import type {PlaceReference} from '../../domain/place/types';
import type {Region} from '../../domain/region/types';
import {readMembership, type Membership} from '../storage/readMembership';
import type {RegionManifest} from '../storage/regionManifest';
import type {RegionContext} from './context';
import {readPendingPhotoKeys} from './job/pendingPhotos';

export interface RegionContents extends Membership {
  manifest: RegionManifest;
  /** How many of `placeKeys` the shards hold. */
  storedPlaceCount: number;
}

export interface RegionInventory {
  region: Region;
  hasDirectory: boolean;
  /** Null if the region has no readable membership list. */
  contents: RegionContents | null;
}

export interface StorageInventory {
  regions: RegionInventory[];
  /** Not referenced by any readable membership list. */
  unusedPlaces: PlaceReference[];
  usedPhotoKeys: Set<string>;
}

async function readContents(
  {placeStore, services}: RegionContext,
  regionId: string,
): Promise<RegionContents | null> {
  const manifest = await placeStore.getManifest(regionId);
  const membership = manifest && (await readMembership(services, manifest));
  return manifest && membership
    ? {...membership, manifest, storedPlaceCount: 0}
    : null;
}

/** Compares every membership list with the shards. Deletes nothing. */
export async function inspectStorage(
  context: RegionContext,
): Promise<StorageInventory> {
  const {registry, placeStore} = context;
  const directoryIds = await placeStore.listRegionIds();
  const regions: RegionInventory[] = [];
  const usedPhotoKeys = new Set<string>();
  for (const region of registry.getRegions()) {
    const hasDirectory = directoryIds.includes(region.id);
    const contents = await readContents(context, region.id);
    const pendingKeys = await readPendingPhotoKeys(context, region);
    pendingKeys.forEach(photoKey => usedPhotoKeys.add(photoKey));
    contents?.photoKeys.forEach(photoKey => usedPhotoKeys.add(photoKey));
    regions.push({region, hasDirectory, contents});
  }

  const allContents = regions.flatMap(({contents}) => contents ?? []);
  const unusedPlaces: PlaceReference[] = [];
  await placeStore.scanPlaces(places =>
    places.forEach(({lang, pageId, photoKey}) => {
      const key = getPlaceKey({lang, pageId});
      const holders = allContents.filter(({placeKeys}) => placeKeys.has(key));
      holders.forEach(holder => {
        holder.storedPlaceCount += 1;
      });
      if (holders.length === 0) {
        unusedPlaces.push({lang, pageId});
      } else if (photoKey !== null) {
        // An overlapping region's update can give a place a photo that this index lacks.
        usedPhotoKeys.add(photoKey);
      }
    }),
  );
  return {regions, unusedPlaces, usedPhotoKeys};
}
