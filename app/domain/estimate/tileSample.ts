import {groupBy} from '../collections';
import {getTile, getTileIndex, listTiles, type Tile} from '../geo/tiles';
import type {BoundingBox, Coordinate} from '../geo/types';
import {assignWeight, drawSample, type Weighted} from './sampling';

/**
 * How many tiles with and without places to sample, down to `maxDepth` zooms below
 * the highest. Each zoom has up to four times the tiles of the one below.
 */
const STRATA = [
  {maxDepth: 0, occupiedCount: 6, vacantCount: 4},
  {maxDepth: 1, occupiedCount: 3, vacantCount: 1},
  {maxDepth: 4, occupiedCount: 3, vacantCount: 1},
  {maxDepth: Infinity, occupiedCount: 4, vacantCount: 2},
];
/** Bounds the time that sorting places into tiles takes. */
const MAX_PLACE_COUNT = 300;

/** Returns the tiles of one zoom with their place counts, emptiest first. */
function countPlacesPerTile(
  bbox: BoundingBox,
  zoom: number,
  places: readonly Coordinate[],
): Array<Tile & {placeCount: number}> {
  const placesByTile = groupBy(places, place =>
    getTileIndex(getTile(place, zoom)),
  );
  return listTiles(bbox, zoom)
    .map(tile => ({
      ...tile,
      placeCount: placesByTile.get(getTileIndex(tile))?.length ?? 0,
    }))
    .sort((first, second) => first.placeCount - second.placeCount);
}

/**
 * Returns a few tiles that stand for all tiles of `bbox` from zoom 0 to `maxZoom`.
 * Built-up areas have both more places and larger tiles, so tiles with places are
 * sampled apart from the rest, which may be open sea.
 */
export function drawTileSample(
  bbox: BoundingBox,
  maxZoom: number,
  places: readonly Coordinate[],
): Array<Weighted<Tile>> {
  const placeSample = drawSample(assignWeight(places, 1), MAX_PLACE_COUNT).map(
    ({item}) => item,
  );
  const zooms = Array.from({length: maxZoom + 1}, (_, zoom) => zoom);
  const zoomsByStratum = groupBy(zooms, zoom =>
    STRATA.findIndex(({maxDepth}) => maxZoom - zoom <= maxDepth),
  );
  return [...zoomsByStratum].flatMap(([stratumIndex, stratumZooms]) => {
    const {occupiedCount, vacantCount} = STRATA[stratumIndex];
    const tiles = stratumZooms.flatMap(zoom =>
      countPlacesPerTile(bbox, zoom, placeSample),
    );
    const occupied = tiles.filter(({placeCount}) => placeCount > 0);
    const vacant = tiles.filter(({placeCount}) => placeCount === 0);
    return [
      ...drawSample(assignWeight(occupied, 1), occupiedCount),
      ...drawSample(assignWeight(vacant, 1), vacantCount),
    ];
  });
}
