import * as z from 'zod';

import {getPlaceKey} from '../../domain/place/identity';
import type {Place, PlaceReference} from '../../domain/place/types';
import {createTimeSlicer, type YieldIfDue} from '../createTimeSlicer';
import {groupInSlices} from '../groupInSlices';
import {throwIfAborted} from '../timing';
import {createJsonFile, isQuarantinedCopy, type JsonFile} from './jsonFile';
import {SHARDS_DIRECTORY} from './paths';
import type {StorageServices} from './types';

/** Part of the storage format. */
export const SHARD_COUNT = 128;

// The rows passed `placeSchema` when they were fetched. Checking every field again would cost more than parsing them.
function isPlaceRow(row: Partial<Place> | null): boolean {
  return (
    typeof row?.pageId === 'number' &&
    typeof row.lang === 'string' &&
    typeof row.title === 'string' &&
    typeof row.summary === 'string'
  );
}

const shardSchema = z.custom<Place[]>(
  rows => Array.isArray(rows) && rows.every(isPlaceRow),
);

/** The full places that all regions share, in one file per `pageId % SHARD_COUNT`. */
export interface PlaceShards {
  /** Maps place keys to places. Articles that are not stored are absent. */
  readPlaces(
    references: readonly PlaceReference[],
  ): Promise<Map<string, Place>>;
  /** Adds or replaces `places`, writing each of their shards once. */
  savePlaces(places: readonly Place[]): Promise<void>;
  removePlaces(references: readonly PlaceReference[]): Promise<void>;
  scanPlaces(
    visit: (places: readonly Place[]) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  removeQuarantinedCopies(): Promise<void>;
}

function groupByShard<Item extends PlaceReference>(
  items: readonly Item[],
  yieldIfDue: YieldIfDue,
): Promise<Map<number, Item[]>> {
  return groupInSlices(items, ({pageId}) => pageId % SHARD_COUNT, yieldIfDue);
}

export function createPlaceShards(
  {files, clock}: StorageServices,
  onDamage: () => void,
): PlaceShards {
  const shardFiles: JsonFile<Place[]>[] = [];

  function getShardFile(shardNumber: number): JsonFile<Place[]> {
    shardFiles[shardNumber] ??= createJsonFile({
      files,
      path: `${SHARDS_DIRECTORY}/${shardNumber}.json`,
      schema: shardSchema,
      keepsPreviousCopy: false,
    });
    return shardFiles[shardNumber];
  }

  async function readShard(shardNumber: number): Promise<Place[]> {
    const result = await getShardFile(shardNumber).read();
    if (result.status === 'newerFormat') {
      throw new Error(`Shard ${shardNumber} has a newer format version`);
    }
    if (result.status === 'unreadable') {
      onDamage();
    }
    return 'value' in result ? result.value : [];
  }

  /** Removes `items` from their shards, and adds `getAdditions` of each shard's items. */
  async function rewriteShards<Item extends PlaceReference>(
    items: readonly Item[],
    getAdditions: (shardItems: Item[]) => Place[],
  ): Promise<void> {
    const yieldIfDue = createTimeSlicer(clock);
    const itemsByShard = await groupByShard(items, yieldIfDue);
    for (const [shardNumber, shardItems] of itemsByShard) {
      const keys = new Set(shardItems.map(getPlaceKey));
      const places = (await readShard(shardNumber))
        .filter(place => !keys.has(getPlaceKey(place)))
        .concat(getAdditions(shardItems));
      const file = getShardFile(shardNumber);
      await (places.length > 0 ? file.write(places) : file.remove());
      await yieldIfDue();
    }
  }

  async function listShardNumbers(): Promise<Set<number>> {
    const shardNumbers = (await files.listDirectory(SHARDS_DIRECTORY))
      .map(({name}) => parseInt(name, 10))
      .filter(shardNumber => shardNumber < SHARD_COUNT);
    return new Set(shardNumbers.sort((first, second) => first - second));
  }

  return {
    async readPlaces(references) {
      const yieldIfDue = createTimeSlicer(clock);
      const placesByKey = new Map<string, Place>();
      const itemsByShard = await groupByShard(references, yieldIfDue);
      for (const [shardNumber, shardItems] of itemsByShard) {
        if (placesByKey.size > 0) {
          await yieldIfDue();
        }
        const keys = new Set(shardItems.map(getPlaceKey));
        (await readShard(shardNumber))
          .filter(place => keys.has(getPlaceKey(place)))
          .forEach(place => placesByKey.set(getPlaceKey(place), place));
      }
      return placesByKey;
    },
    savePlaces: places => rewriteShards(places, shardPlaces => shardPlaces),
    removePlaces: references => rewriteShards(references, () => []),
    async scanPlaces(visit, signal) {
      const yieldIfDue = createTimeSlicer(clock);
      for (const shardNumber of await listShardNumbers()) {
        const places = await readShard(shardNumber);
        throwIfAborted(signal);
        visit(places);
        await yieldIfDue();
      }
    },
    async removeQuarantinedCopies() {
      for (const {name} of await files.listDirectory(SHARDS_DIRECTORY)) {
        if (isQuarantinedCopy(name)) {
          await files.remove(`${SHARDS_DIRECTORY}/${name}`);
        }
      }
    },
  };
}
