import {markDataMissing} from '../../domain/region/transitions';
import type {Region} from '../../domain/region/types';
import type {RegionContext} from './context';
import type {RegionInventory} from './inspectStorage';
import {getUsablePackStatus, measureRegion} from './measureStorage';

interface Verification {
  hasLostData: boolean;
  /** The fields of the region that follow from the data that is left. */
  fields: Partial<Region>;
}

async function compareWithStorage(
  {services}: RegionContext,
  {region, hasDirectory, contents}: RegionInventory,
  photoSizes: ReadonlyMap<string, number>,
): Promise<Verification> {
  const pack = await getUsablePackStatus(services.tilePacks, region.tilePackId);
  const isMapComplete = pack !== null;
  if (contents === null) {
    return {
      hasLostData: true,
      fields: {
        isMapComplete,
        isUsableOffline: false,
        // A count above 0 keeps shared places while the membership list is unreadable.
        placeCount: hasDirectory ? region.placeCount : 0,
        sizeBytes: pack?.completedBytes ?? 0,
      },
    };
  }
  const {manifest, placeKeys, photoKeys, storedPlaceCount} = contents;
  const measured = measureRegion(manifest, pack, photoKeys, photoSizes);
  const hasLostPlaces = storedPlaceCount < placeKeys.size;
  const hasLostPhotos =
    region.job === null &&
    measured.missingPhotoCount > region.missingPhotoCount;
  return {
    hasLostData: !isMapComplete || hasLostPlaces || hasLostPhotos,
    fields: {
      ...measured,
      lang: manifest.region.lang,
      placeCount: storedPlaceCount,
      isMapComplete,
      isUsableOffline:
        isMapComplete && !(hasLostPlaces && storedPlaceCount === 0),
    },
  };
}

function applyFields(region: Region, fields: Partial<Region>): Region {
  const names = Object.keys(fields) as Array<keyof Region>;
  return names.every(name => region[name] === fields[name])
    ? region
    : {...region, ...fields};
}

/** Corrects the totals of a usable region, and fails it if it has lost data. */
export async function verifyRegion(
  context: RegionContext,
  inventory: RegionInventory,
  photoSizes: ReadonlyMap<string, number>,
): Promise<void> {
  const {hasLostData, fields} = await compareWithStorage(
    context,
    inventory,
    photoSizes,
  );
  const committedJobId = inventory.contents?.manifest.jobId;
  await context.registry.forceChange(inventory.region.id, region => {
    const {job, failure} = region;
    // A repair that has not committed yet restores whatever is missing.
    const isLossHandled =
      failure?.cause === 'dataMissing' ||
      (job?.kind === 'repair' && job.id !== committedJobId);
    return applyFields(
      hasLostData && !isLossHandled ? markDataMissing(region) : region,
      fields,
    );
  });
}
