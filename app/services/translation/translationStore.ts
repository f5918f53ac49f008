import * as z from 'zod';

import {groupBy} from '../../domain/collections';
import type {PlaceReference, Translation} from '../../domain/place/types';
import type {FileSystem} from '../platform/storage';
import {
  createJsonFile,
  type FilePath,
  type JsonFile,
  readJsonValue,
} from '../storage/jsonFile';
import {SHARD_COUNT} from '../storage/placeShards';

const TRANSLATIONS_DIRECTORY = 'downloads/translations';

const shardSchema = z.array(
  z.object({
    pageId: z.number(),
    sourceLang: z.string(),
    targetLang: z.string(),
    text: z.string(),
    sourceHash: z.string(),
    createdAt: z.string(),
  }),
);

const reportSchema = z.object({
  /** Identifies the download jobs that stored the summaries which were translated. */
  sourceRevision: z.string(),
  totalCount: z.number(),
  translatedCount: z.number(),
  failedCount: z.number(),
});

export type TranslationReport = z.infer<typeof reportSchema>;

/** The translations of one region. A damaged file reads as absent. */
export interface RegionTranslations {
  find(place: PlaceReference): Promise<Translation | null>;
  add(translations: readonly Translation[]): Promise<void>;
  /** Removes each translation that `isCurrent` rejects, one shard at a time. */
  prune(isCurrent: (translation: Translation) => boolean): Promise<void>;
  readReport(): Promise<TranslationReport | null>;
  writeReport(report: TranslationReport): Promise<void>;
}

export interface TranslationStore {
  openRegion(regionId: string): RegionTranslations;
  removeOtherRegions(regionIds: readonly string[]): Promise<void>;
}

function createRegionTranslations(
  files: FileSystem,
  directory: FilePath,
): RegionTranslations {
  function createFile<Value>(
    name: string,
    schema: z.ZodType<Value>,
  ): JsonFile<Value> {
    const path: FilePath = `${directory}/${name}.json`;
    return createJsonFile({files, path, schema, keepsPreviousCopy: false});
  }

  const report = createFile('report', reportSchema);
  const shards = Array.from({length: SHARD_COUNT}, (_, shardNumber) =>
    createFile(String(shardNumber), shardSchema),
  );

  return {
    async find({pageId, lang}) {
      const rows = await readJsonValue(shards[pageId % SHARD_COUNT]);
      return (
        rows?.find(row => row.pageId === pageId && row.sourceLang === lang) ??
        null
      );
    },
    async add(translations) {
      const groups = groupBy(translations, ({pageId}) => pageId % SHARD_COUNT);
      for (const [shardNumber, additions] of groups) {
        const rows = (await readJsonValue(shards[shardNumber])) ?? [];
        await shards[shardNumber].write([...rows, ...additions]);
      }
    },
    async prune(isCurrent) {
      const names = (await files.listDirectory(directory)).map(
        ({name}) => name,
      );
      const shardNumbers = new Set(names.map(name => parseInt(name, 10)));
      for (const shard of shards.filter((_, index) =>
        shardNumbers.has(index),
      )) {
        const rows = (await readJsonValue(shard)) ?? [];
        const currentRows = rows.filter(isCurrent);
        if (currentRows.length < rows.length) {
          await shard.write(currentRows);
        }
      }
    },
    readReport: () => readJsonValue(report),
    writeReport: report.write,
  };
}

export function createTranslationStore(files: FileSystem): TranslationStore {
  const openRegions = new Map<string, RegionTranslations>();
  return {
    openRegion(regionId) {
      const translations =
        openRegions.get(regionId) ??
        createRegionTranslations(
          files,
          `${TRANSLATIONS_DIRECTORY}/${regionId}`,
        );
      openRegions.set(regionId, translations);
      return translations;
    },
    async removeOtherRegions(regionIds) {
      for (const {name} of await files.listDirectory(TRANSLATIONS_DIRECTORY)) {
        if (!regionIds.includes(name)) {
          openRegions.delete(name);
          await files.remove(`${TRANSLATIONS_DIRECTORY}/${name}`);
        }
      }
    },
  };
}
