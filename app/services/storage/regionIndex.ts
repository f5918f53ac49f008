import {splitIntoBatches} from '../../domain/collections';
import {
  containsCoordinate,
  intersectsBoundingBox,
} from '../../domain/geo/boundingBox';
import type {BoundingBox} from '../../domain/geo/types';
import {getPlaceIdentity} from '../../domain/place/identity';
import type {PlaceEntry} from '../../domain/place/types';
import {createTimeSlicer} from '../createTimeSlicer';
import {
  type ChunkPositions,
  containsChunk,
  findMatchingEntries,
} from './findMatchingEntries';
import {unpackChunk} from './indexChunk';
import {
  OVERVIEW_CHUNK_NUMBER,
  readIndexChunk,
  type RegionManifest,
} from './regionManifest';
import {readTitleList} from './titleList';
import type {StorageServices, TitleIndex} from './types';

/** One region's entries, most notable first. Chunks load on first use and stay in memory. */
export interface RegionIndex {
  manifest: RegionManifest;
  queryBoundingBox(bbox: BoundingBox): Promise<readonly PlaceEntry[]>;
  /** Returns null if a chunk that intersects `bbox` is not in memory. */
  queryLoadedEntries(bbox: BoundingBox): readonly PlaceEntry[] | null;
  /** Reads only the chunk of the most notable places. */
  queryOverview(bbox: BoundingBox): Promise<readonly PlaceEntry[]>;
  /** Returns the loaded entries in `bbox` that have one of `identities`. */
  findByIdentity(
    bbox: BoundingBox,
    identities: readonly string[],
  ): PlaceEntry[];
  getAllEntries(): Promise<readonly PlaceEntry[]>;
  readTitleIndex(): Promise<TitleIndex>;
}

/** Reading several files at once hides the latency of each. */
const CONCURRENT_READ_COUNT = 8;

export function openRegionIndex(
  services: StorageServices,
  manifest: RegionManifest,
  onDamage: () => void,
): RegionIndex {
  const {files, clock} = services;
  const {chunkBoxes, region} = manifest;
  const chunkNumbers = chunkBoxes.map((_, chunkNumber) => chunkNumber);
  const entriesByRank = new Array<PlaceEntry>(region.placeCount);
  /** By chunk number, with holes for the chunks that are not loaded. */
  const loadedChunks: ChunkPositions[] = [];
  /** Filled on demand, from the chunks in `identifiedChunks`. */
  const entriesByIdentity = new Map<string, PlaceEntry>();
  const identifiedChunks = new Set<number>();
  let allEntries: readonly PlaceEntry[] | null = null;

  function isLoaded(chunkNumber: number): boolean {
    return loadedChunks[chunkNumber] !== undefined;
  }

  async function loadChunk(chunkNumber: number): Promise<void> {
    const chunk = await readIndexChunk(files, manifest, chunkNumber);
    // A concurrent query may have loaded it, and entries must keep their identity.
    if (isLoaded(chunkNumber)) {
      return;
    }
    const {rank = [], lat = [], lon = []} = chunk ?? {};
    loadedChunks[chunkNumber] = {
      rank,
      lat,
      lon,
      extent: chunkBoxes[chunkNumber],
    };
    if (chunk === null) {
      onDamage();
    } else {
      unpackChunk(chunk, entriesByRank);
    }
  }

  async function loadChunks(numbers: readonly number[]): Promise<void> {
    const yieldIfDue = createTimeSlicer(clock);
    const unloaded = numbers.filter(number => !isLoaded(number));
    for (const batch of splitIntoBatches(unloaded, CONCURRENT_READ_COUNT)) {
      await yieldIfDue();
      await Promise.all(batch.map(loadChunk));
    }
  }

  function findChunks(bbox: BoundingBox): number[] {
    return chunkNumbers.filter(chunkNumber =>
      intersectsBoundingBox(chunkBoxes[chunkNumber], bbox),
    );
  }

  function collectAllEntries(): readonly PlaceEntry[] {
    // A damaged chunk leaves holes.
    allEntries ??= entriesByRank.filter(Boolean);
    return allEntries;
  }

  /** The chunks `numbers` must be loaded. */
  function collectMatches(
    bbox: BoundingBox,
    numbers: readonly number[],
  ): readonly PlaceEntry[] {
    const chunks = numbers.map(chunkNumber => loadedChunks[chunkNumber]);
    const matchesAll =
      chunks.length === chunkBoxes.length &&
      chunks.every(chunk => containsChunk(bbox, chunk));
    return matchesAll
      ? collectAllEntries()
      : findMatchingEntries(entriesByRank, chunks, bbox);
  }

  function indexIdentities(chunkNumber: number): void {
    if (isLoaded(chunkNumber) && !identifiedChunks.has(chunkNumber)) {
      identifiedChunks.add(chunkNumber);
      loadedChunks[chunkNumber].rank.forEach(rank => {
        const entry = entriesByRank[rank];
        entriesByIdentity.set(getPlaceIdentity(entry), entry);
      });
    }
  }

  async function queryChunks(
    bbox: BoundingBox,
    numbers: readonly number[],
  ): Promise<readonly PlaceEntry[]> {
    await loadChunks(numbers);
    return collectMatches(bbox, numbers);
  }

  async function readTitleIndex(): Promise<TitleIndex> {
    const titles = await readTitleList(services, manifest);
    const getChunkNumbers = (ranks: readonly number[]) =>
      Array.from(new Set(ranks.map(rank => titles.chunkNumbers[rank])));
    const getEntries = (ranks: readonly number[]) =>
      ranks.map(rank => entriesByRank[rank]).filter(Boolean);
    return {
      normalizedTitles: titles.normalizedTitles,
      getLoadedEntries: ranks =>
        getChunkNumbers(ranks).every(isLoaded) ? getEntries(ranks) : null,
      async loadEntries(ranks) {
        await loadChunks(getChunkNumbers(ranks));
        return getEntries(ranks);
      },
    };
  }

  return {
    manifest,
    readTitleIndex,
    queryBoundingBox: bbox => queryChunks(bbox, findChunks(bbox)),
    queryLoadedEntries(bbox) {
      const numbers = findChunks(bbox);
      return numbers.every(isLoaded) ? collectMatches(bbox, numbers) : null;
    },
    queryOverview: bbox =>
      queryChunks(
        bbox,
        findChunks(bbox).filter(number => number === OVERVIEW_CHUNK_NUMBER),
      ),
    findByIdentity(bbox, identities) {
      if (identities.length > 0) {
        findChunks(bbox).forEach(indexIdentities);
      }
      return identities
        .map(identity => entriesByIdentity.get(identity))
        .filter(
          (entry): entry is PlaceEntry =>
            entry !== undefined && containsCoordinate(bbox, entry),
        );
    },
    async getAllEntries() {
      await loadChunks(chunkNumbers);
      return collectAllEntries();
    },
  };
}
