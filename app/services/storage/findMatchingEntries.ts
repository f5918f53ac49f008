import {
  containsBoundingBox,
  splitAtAntimeridian,
} from '../../domain/geo/boundingBox';
import type {BoundingBox} from '../../domain/geo/types';
import type {PlaceEntry} from '../../domain/place/types';
import type {IndexChunk} from './indexChunk';

/** What a query reads of a loaded chunk. `extent` never crosses the antimeridian. */
export interface ChunkPositions extends Pick<
  IndexChunk,
  'rank' | 'lat' | 'lon'
> {
  extent: BoundingBox;
}

export function containsChunk(
  bbox: BoundingBox,
  {extent}: ChunkPositions,
): boolean {
  return splitAtAntimeridian(bbox).some(half =>
    containsBoundingBox(half, extent),
  );
}

/** `box` must not cross the antimeridian. */
function flagMatches(
  isMatchByRank: Uint8Array,
  {rank, lat, lon, extent}: ChunkPositions,
  box: BoundingBox,
): void {
  const [west, south, east, north] = box;
  const isContained = containsBoundingBox(box, extent);
  const {length} = rank;
  for (let row = 0; row < length; row++) {
    if (
      isContained ||
      (lat[row] >= south &&
        lat[row] <= north &&
        lon[row] >= west &&
        lon[row] <= east)
    ) {
      isMatchByRank[rank[row]] = 1;
    }
  }
}

/** Returns the entries of `chunks` in `bbox`. Flagging them by rank orders them without a sort. */
export function findMatchingEntries(
  entriesByRank: readonly PlaceEntry[],
  chunks: readonly ChunkPositions[],
  bbox: BoundingBox,
): PlaceEntry[] {
  const isMatchByRank = new Uint8Array(
    chunks.length > 0 ? entriesByRank.length : 0,
  );
  splitAtAntimeridian(bbox).forEach(half =>
    chunks.forEach(chunk => flagMatches(isMatchByRank, chunk, half)),
  );
  const matches: PlaceEntry[] = [];
  let matchCount = 0;
  for (
    let rank = isMatchByRank.indexOf(1);
    rank !== -1;
    rank = isMatchByRank.indexOf(1, rank + 1)
  ) {
    // On Hermes, this is faster than `push`.
    matches[matchCount++] = entriesByRank[rank];
  }
  return matches;
}
