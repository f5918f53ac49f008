import {regionSchema, storageIdSchema} from '../../domain/region/regionSchema';
import type {Region} from '../../domain/region/types';
import type {FileSystem} from '../platform/storage';
import {createJsonFile, isQuarantinedCopy, type JsonFile} from './jsonFile';
import {REGION_RECORDS_DIRECTORY} from './paths';

/** `lost`: every copy is invalid. `readError`: a later read may succeed. */
export type RegionRecord =
  | {status: 'ok'; region: Region}
  | {status: 'lost' | 'newerFormat' | 'readError'; regionId: string};

/** One file per region, so that damage to one record affects no other. */
export interface RegionRecords {
  readAll(): Promise<RegionRecord[]>;
  write(region: Region): Promise<void>;
  /** Also removes quarantined copies. */
  remove(regionId: string): Promise<void>;
}

export function createRegionRecords(files: FileSystem): RegionRecords {
  const recordFiles = new Map<string, JsonFile<Region>>();

  function getRecordFile(regionId: string): JsonFile<Region> {
    const file =
      recordFiles.get(regionId) ??
      createJsonFile({
        files,
        path: `${REGION_RECORDS_DIRECTORY}/${regionId}.json`,
        schema: regionSchema,
      });
    recordFiles.set(regionId, file);
    return file;
  }

  async function listFileNames(): Promise<string[]> {
    const entries = await files.listDirectory(REGION_RECORDS_DIRECTORY);
    return entries.map(({name}) => name);
  }

  function getQuarantinedNames(names: string[], regionId: string): string[] {
    return names.filter(
      name => name.startsWith(`${regionId}.`) && isQuarantinedCopy(name),
    );
  }

  async function readRecord(
    regionId: string,
    hasQuarantinedCopy: boolean,
  ): Promise<RegionRecord | null> {
    const result = await getRecordFile(regionId).read();
    if ('value' in result) {
      return {status: 'ok', region: result.value};
    }
    if (result.status === 'newerFormat') {
      return {status: 'newerFormat', regionId};
    }
    if (result.status === 'unreadable' || hasQuarantinedCopy) {
      return {status: 'lost', regionId};
    }
    // Only a torn first write existed.
    return null;
  }

  return {
    async readAll() {
      const names = await listFileNames();
      const regionIds = [...new Set(names.map(name => name.split('.')[0]))];
      const records = await Promise.all(
        regionIds
          .filter(regionId => storageIdSchema.safeParse(regionId).success)
          .map(regionId =>
            readRecord(
              regionId,
              getQuarantinedNames(names, regionId).length > 0,
            ).catch((): RegionRecord => ({status: 'readError', regionId})),
          ),
      );
      return records.filter(record => record !== null);
    },
    write: region => getRecordFile(region.id).write(region),
    async remove(regionId) {
      for (const name of getQuarantinedNames(await listFileNames(), regionId)) {
        await files.remove(`${REGION_RECORDS_DIRECTORY}/${name}`);
      }
      await getRecordFile(regionId).remove();
    },
  };
}
