import {
  containsCoordinate,
  intersectsBoundingBox,
  splitAtAntimeridian,
} from '../../domain/geo/boundingBox';
import type {BoundingBox} from '../../domain/geo/types';
import {createTimeSlicer} from '../createTimeSlicer';
import {getChunkEntry, type IndexEntry} from './indexChunk';
import {readIndexChunk, type RegionManifest} from './regionManifest';
import type {StorageServices} from './types';

/** One region's entries, most notable first. Chunks load on first use and stay in memory. */
export interface RegionIndex {
  manifest: RegionManifest;
  queryBoundingBox(bbox: BoundingBox): Promise<readonly IndexEntry[]>;
  getAllEntries(): Promise<readonly IndexEntry[]>;
}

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
    for (const chunkNumber of unloaded) {
      await yieldIfDue();
      await loadChunk(chunkNumber);
    }
  }

  async function getAllEntries(): Promise<readonly IndexEntry[]> {
    await loadChunks(chunkNumbers);
    // A damaged chunk leaves holes.
    allEntries ??= entriesByRank.filter(Boolean);
    return allEntries;
  }

  /** Flagging the matches by rank orders them without a sort. */
  function collectMatches(
    bbox: BoundingBox,
    numbers: readonly number[],
  ): IndexEntry[] {
    const {placeCount} = region;
    const isMatch = new Uint8Array(placeCount);
    for (const chunkNumber of numbers) {
      const isContained = containsChunk(bbox, chunkBoxes[chunkNumber]);
      chunkRanks[chunkNumber]?.forEach(rank => {
        if (isContained || containsCoordinate(bbox, entriesByRank[rank])) {
          isMatch[rank] = 1;
        }
      });
    }
    const matches: IndexEntry[] = [];
    for (let rank = 0; rank < placeCount; rank++) {
      if (isMatch[rank] === 1) {
        matches.push(entriesByRank[rank]);
      }
    }
    return matches;
  }

  return {
    manifest,
    getAllEntries,
    async queryBoundingBox(bbox) {
      if (chunkBoxes.every(chunkBox => containsChunk(bbox, chunkBox))) {
        return getAllEntries();
      }
      const numbers = chunkNumbers.filter(chunkNumber =>
        intersectsBoundingBox(chunkBoxes[chunkNumber], bbox),
      );
      await loadChunks(numbers);
      return collectMatches(bbox, numbers);
    },
  };
}
