import {splitIntoBatches} from '../../domain/collections';
import {
  containsCoordinate,
  intersectsBoundingBox,
  splitAtAntimeridian,
} from '../../domain/geo/boundingBox';
import type {BoundingBox} from '../../domain/geo/types';
import {getPlaceIdentity} from '../../domain/place/identity';
import {createTimeSlicer} from '../createTimeSlicer';
import {getChunkEntry, type IndexEntry} from './indexChunk';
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

/** `chunkBox` never crosses the antimeridian. */
function containsChunk(
  bbox: BoundingBox,
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
): boolean {
  return splitAtAntimeridian(bbox).some(
    half =>
      containsCoordinate(half, {lat: minLat, lon: minLon}) &&
      containsCoordinate(half, {lat: maxLat, lon: maxLon}),
  );
}

export function openRegionIndex(
  {files, clock}: StorageServices,
  manifest: RegionManifest,
  onDamage: () => void,
): RegionIndex {
  const {chunkBoxes, region} = manifest;
  const chunkNumbers = chunkBoxes.map((_, chunkNumber) => chunkNumber);
  const entriesByRank = new Array<IndexEntry>(region.placeCount);
  /** The ranks in each loaded chunk, by chunk number. */
  const chunkRanks: Array<readonly number[] | undefined> = [];
  /** Filled on demand, from the chunks in `identifiedChunks`. */
  const entriesByIdentity = new Map<string, IndexEntry>();
  const identifiedChunks = new Set<number>();
  let allEntries: readonly IndexEntry[] | null = null;

  async function loadChunk(chunkNumber: number): Promise<void> {
    const chunk = await readIndexChunk(files, manifest, chunkNumber);
    // A concurrent query may have loaded it, and entries must keep their identity.
    if (chunkRanks[chunkNumber] !== undefined) {
      return;
    }
    chunkRanks[chunkNumber] = chunk?.rank ?? [];
    if (chunk === null) {
      onDamage();
      return;
    }
    chunk.rank.forEach((rank, row) => {
      entriesByRank[rank] = getChunkEntry(chunk, row);
    });
  }

  async function loadChunks(numbers: readonly number[]): Promise<void> {
    const yieldIfDue = createTimeSlicer(clock);
    const unloaded = numbers.filter(number => !chunkRanks[number]);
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
    if (
      numbers.length === chunkBoxes.length &&
      chunkBoxes.every(chunkBox => containsChunk(bbox, chunkBox))
    ) {
      return collectAllEntries();
    }
    // Flagging the matches by rank orders them without a sort.
    const isMatch = new Uint8Array(numbers.length > 0 ? region.placeCount : 0);
    for (const chunkNumber of numbers) {
      const isContained = containsChunk(bbox, chunkBoxes[chunkNumber]);
      const ranks = chunkRanks[chunkNumber] ?? [];
      for (let row = 0; row < ranks.length; row++) {
        const rank = ranks[row];
        if (isContained || containsCoordinate(bbox, entriesByRank[rank])) {
          isMatch[rank] = 1;
        }
      }
    }
    const matches: IndexEntry[] = [];
    let matchCount = 0;
    for (
      let rank = isMatch.indexOf(1);
      rank !== -1;
      rank = isMatch.indexOf(1, rank + 1)
    ) {
      // On Hermes, this is faster than `push`.
      matches[matchCount++] = entriesByRank[rank];
    }
    return matches;
  }

  function indexIdentities(chunkNumber: number): void {
    const ranks = chunkRanks[chunkNumber];
    if (ranks !== undefined && !identifiedChunks.has(chunkNumber)) {
      identifiedChunks.add(chunkNumber);
      ranks.forEach(rank => {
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
      return numbers.every(number => chunkRanks[number])
        ? collectMatches(bbox, numbers)
        : null;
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
