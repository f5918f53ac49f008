import * as z from 'zod';

import type {BoundingBox} from '../../domain/geo/types';
import {boundingBoxSchema} from '../../domain/place/placeSchema';
import {regionSchema, storageIdSchema} from '../../domain/region/regionSchema';
import type {Region} from '../../domain/region/types';
import type {FileSystem} from '../platform/storage';
import {INDEX_CHUNK_FORMAT, type IndexChunk} from './indexChunk';
import {readJsonDocument} from './jsonDocument';
import {createJsonFile, type FilePath, type JsonFile} from './jsonFile';
import {
  getIndexDirectory,
  getRegionDirectory,
  MANIFEST_FILE_NAME,
} from './paths';
import {writeBothCopies} from './writeBothCopies';

/** This chunk holds the region's most notable places. Each other chunk holds neighbouring places. */
export const OVERVIEW_CHUNK_NUMBER = 0;

/** Names a region's current index, which is also its membership list. Writing it commits a job's text. */
export interface RegionManifest {
  /** The job that wrote the index. */
  jobId: string;
  /** The region at the commit. It replaces a record that becomes unreadable. */
  region: Region;
  /** The approximate size of the region's share of the shards, plus its index. */
  textBytes: number;
  /** The extent of each index chunk, by chunk number. */
  chunkBoxes: BoundingBox[];
}

const manifestSchema = z.object({
  jobId: storageIdSchema,
  region: regionSchema,
  textBytes: z.number(),
  chunkBoxes: z.array(boundingBoxSchema),
});

export function createManifestFile(
  files: FileSystem,
  regionId: string,
): JsonFile<RegionManifest> {
  const file = createJsonFile({
    files,
    path: `${getRegionDirectory(regionId)}/${MANIFEST_FILE_NAME}`,
    schema: manifestSchema,
  });
  // An earlier manifest names an index that no longer exists, so both copies hold the current one.
  return {
    ...file,
    async read() {
      const result = await file.read();
      return 'value' in result ? {status: 'ok', value: result.value} : result;
    },
    write: manifest => writeBothCopies(file, manifest),
  };
}

export function getChunkPath(
  regionId: string,
  jobId: string,
  chunkNumber: number,
): FilePath {
  return `${getIndexDirectory(regionId, jobId)}/${chunkNumber}.json`;
}

/** Resolves to null if the chunk is missing or invalid. */
export async function readIndexChunk(
  files: FileSystem,
  {region, jobId}: RegionManifest,
  chunkNumber: number,
): Promise<IndexChunk | null> {
  const path = getChunkPath(region.id, jobId, chunkNumber);
  const result = await readJsonDocument(files, path, INDEX_CHUNK_FORMAT);
  return result.status === 'ok' ? result.value : null;
}
