import type {Region} from '../region/types';
import type {BackupRegion} from './backupSchema';

/** Returns a key that is equal for regions with the same area and language. */
export function getRegionAreaKey({bbox, lang}: BackupRegion): string {
  return `${lang}:${bbox.join(',')}`;
}

/** Returns each of `backupRegions` that `storedRegions` lack, once. */
export function getMissingRegions(
  backupRegions: readonly BackupRegion[],
  storedRegions: readonly Region[],
): BackupRegion[] {
  const missingRegions = new Map(
    backupRegions.map(region => [getRegionAreaKey(region), region]),
  );
  for (const region of storedRegions) {
    if (region.state !== 'cancelled') {
      missingRegions.delete(getRegionAreaKey(region));
    }
  }
  return [...missingRegions.values()];
}
