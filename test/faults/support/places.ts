import {getCircleBoundingBox} from '../../../app/domain/geo/boundingBox';
import {wrapDegrees} from '../../../app/domain/geo/sphere';
import type {BoundingBox, Coordinate} from '../../../app/domain/geo/types';
import {createSeededRandom} from '../../../app/domain/random';
import {SHARD_COUNT} from '../../../app/services/storage/placeShards';
import type {PlaceInput} from '../../../dev/server/dataset/createDataset';
import {SEED} from './seed';

export const TOWN: BoundingBox = [11.5, 48.1, 11.506, 48.103];
/** WEST and EAST overlap in the middle third of TOWN. */
export const WEST: BoundingBox = [11.5, 48.1, 11.504, 48.103];
export const EAST: BoundingBox = [11.502, 48.1, 11.506, 48.103];

export function getBoxAround(center: Coordinate, radiusM: number): BoundingBox {
  return getCircleBoundingBox({center, radiusM});
}

/**
 * Spreads `count` places from west to east across `bbox`, most notable first.
 * Every third has a photo. Their ids fall in three shards, which keeps a crash
 * sweep short.
 */
export function generatePlaces(
  count: number,
  [west, south, east, north]: BoundingBox = TOWN,
): Array<PlaceInput & {pageId: number; lat: number; lon: number}> {
  const getRandom = createSeededRandom(SEED);
  const lonSpan = (east - west + 360) % 360;
  return Array.from({length: count}, (_, index) => ({
    pageId: (index + 1) * SHARD_COUNT + (Math.floor(index / 2) % 3),
    title: `Place ${index}`,
    lat: south + (0.05 + 0.9 * getRandom()) * (north - south),
    lon: wrapDegrees(west + ((index + 0.5) / count) * lonSpan),
    // Multi-byte text lets a torn write end inside a character.
    extract: `Summary ${index} ${'é語🏛'.repeat(5 + Math.floor(getRandom() * 20))}`,
    langlinkscount: count - index,
    photo: index % 3 === 0,
  }));
}

/** Two summary requests and eight photos. */
export const TOWN_PLACES = generatePlaces(24);
export const TOWN_PHOTO_COUNT = 8;
