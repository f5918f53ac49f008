import {splitIntoBatches} from '../../domain/collections';
import {
  containsCoordinate,
  intersectsBoundingBox,
} from '../../domain/geo/boundingBox';
import type {BoundingBox} from '../../domain/geo/types';
import {getPlaceIdentity} from '../../domain/place/identity';
import {createTimeSlicer} from '../createTimeSlicer';
import {
  type ChunkPositions,
  containsChunk,
  findMatchingEntries,
} from './findMatchingEntries';
import {type IndexEntry, unpackChunk} from './indexChunk';
import {
  OVERVIEW_CHUNK_NUMBER,
  readIndexChunk,
  type RegionManifest,
} from './regionManifest';
import type {StorageServices} from './types';

/** One region's entries, most notable first. Chunks load on first use and stay in memory. */
export interface RegionIndex {
  manifest: RegionManifest;
  queryBoundingBox(bbox: BoundingBox): Promise<readonly IndexEntry[]>;
  /** Returns null if a chunk that intersects `bbox` is not in memory. */
  queryLoadedEntries(bbox: BoundingBox): readonly IndexEntry[] | null;
  /** Reads only the chunk of the most notable places. */
  queryOverview(bbox: BoundingBox): Promise<readonly IndexEntry[]>;
  /** Returns the loaded entries in `bbox` that have one of `identities`. */
  findByIdentity(
    bbox: BoundingBox,
    identities: readonly string[],
  ): IndexEntry[];
  getAllEntries(): Promise<readonly IndexEntry[]>;
}

/** Reading several files at once hides the latency of each. */
const CONCURRENT_READ_COUNT = 8;

export function openRegionIndex(
  {files, clock}: StorageServices,
  manifest: RegionManifest,
  onDamage: () => void,
): RegionIndex {
  const {chunkBoxes, region} = manifest;
  const chunkNumbers = chunkBoxes.map((_, chunkNumber) => chunkNumber);
  const entriesByRank = new Array<IndexEntry>(region.placeCount);
  /** By chunk number, with holes for the chunks that are not loaded. */
  const loadedChunks: ChunkPositions[] = [];
  /** Filled on demand, from the chunks in `identifiedChunks`. */
  const entriesByIdentity = new Map<string, IndexEntry>();
  const identifiedChunks = new Set<number>();
  let allEntries: readonly IndexEntry[] | null = null;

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

  function collectAllEntries(): readonly IndexEntry[] {
    // A damaged chunk leaves holes.
    allEntries ??= entriesByRank.filter(Boolean);
    return allEntries;
  }

  /** The chunks `numbers` must be loaded. */
  function collectMatches(
    bbox: BoundingBox,
    numbers: readonly number[],
  ): readonly IndexEntry[] {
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
  ): Promise<readonly IndexEntry[]> {
    await loadChunks(numbers);
    return collectMatches(bbox, numbers);
  }

  return {
    manifest,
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
      findChunks(bbox).forEach(indexIdentities);
      return identities
        .map(identity => entriesByIdentity.get(identity))
        .filter(
          (entry): entry is IndexEntry =>
            entry !== undefined && containsCoordinate(bbox, entry),
        );
    },
    async getAllEntries() {
      await loadChunks(chunkNumbers);
      return collectAllEntries();
    },
  };
}
