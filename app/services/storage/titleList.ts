import * as z from 'zod';

import {normalizeSearchText} from '../../domain/search/normalizeSearchText';
import {createTimeSlicer} from '../createTimeSlicer';
import {createColumnSchema, type IndexChunk} from './indexChunk';
import {type JsonFormat, readJsonDocument} from './jsonDocument';
import type {FilePath} from './jsonFile';
import {getIndexDirectory} from './paths';
import {readIndexChunk, type RegionManifest} from './regionManifest';
import type {StorageServices} from './types';

/** What a search of one region reads first. Both arrays are indexed by rank. */
export interface TitleList {
  normalizedTitles: string[];
  /** The chunk that holds each place. */
  chunkNumbers: number[];
}

export const TITLE_LIST_FORMAT: JsonFormat<TitleList> = {
  schema: z
    .object({
      normalizedTitles: createColumnSchema<string>(),
      chunkNumbers: createColumnSchema<number>(),
    })
    .refine(list => list.normalizedTitles.length === list.chunkNumbers.length),
};

export function getTitleListPath(regionId: string, jobId: string): FilePath {
  return `${getIndexDirectory(regionId, jobId)}/titles.json`;
}

/** An empty title matches no query. */
export function createEmptyTitleList(placeCount: number): TitleList {
  return {
    normalizedTitles: new Array<string>(placeCount).fill(''),
    chunkNumbers: new Array<number>(placeCount).fill(0),
  };
}

export function addChunkTitles(
  list: TitleList,
  {rank, title}: IndexChunk,
  chunkNumber: number,
): void {
  rank.forEach((placeRank, row) => {
    list.normalizedTitles[placeRank] = normalizeSearchText(title[row]);
    list.chunkNumbers[placeRank] = chunkNumber;
  });
}

async function rebuildTitleList(
  {files, clock}: StorageServices,
  manifest: RegionManifest,
): Promise<TitleList> {
  const yieldIfDue = createTimeSlicer(clock);
  const list = createEmptyTitleList(manifest.region.placeCount);
  for (const chunkNumber of manifest.chunkBoxes.keys()) {
    const chunk = await readIndexChunk(files, manifest, chunkNumber);
    if (chunk !== null) {
      addChunkTitles(list, chunk, chunkNumber);
    }
    await yieldIfDue();
  }
  return list;
}

/** The file is a cache: if it is missing or invalid, the list comes from the chunks. */
export async function readTitleList(
  services: StorageServices,
  manifest: RegionManifest,
): Promise<TitleList> {
  const path = getTitleListPath(manifest.region.id, manifest.jobId);
  const result = await readJsonDocument(
    services.files,
    path,
    TITLE_LIST_FORMAT,
  );
  return result.status === 'ok'
    ? result.value
    : rebuildTitleList(services, manifest);
}
