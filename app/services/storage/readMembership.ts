import {getPlaceKey} from '../../domain/place/identity';
import {createTimeSlicer} from '../createTimeSlicer';
import {readIndexChunk, type RegionManifest} from './regionManifest';
import type {StorageServices} from './types';

/** The shared data that one region references. */
export interface Membership {
  placeKeys: Set<string>;
  photoKeys: Set<string>;
}

/** Reads the files, not the loaded index. Resolves to null if a chunk is missing or invalid. */
export async function readMembership(
  {files, clock}: StorageServices,
  manifest: RegionManifest,
): Promise<Membership | null> {
  const yieldIfDue = createTimeSlicer(clock);
  const placeKeys = new Set<string>();
  const photoKeys = new Set<string>();
  for (const chunkNumber of manifest.chunkBoxes.keys()) {
    const chunk = await readIndexChunk(files, manifest, chunkNumber);
    if (chunk === null) {
      return null;
    }
    chunk.pageId.forEach((pageId, row) =>
      placeKeys.add(getPlaceKey({pageId, lang: chunk.lang[row]})),
    );
    chunk.photoKey
      .filter(photoKey => photoKey !== null)
      .forEach(photoKey => photoKeys.add(photoKey));
    await yieldIfDue();
  }
  return {placeKeys, photoKeys};
}
