import {splitAtAntimeridian} from './boundingBox';
import {projectLatitude, projectLongitude} from './mercator';
import type {BoundingBox, Coordinate} from './types';

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

export function getTile({lat, lon}: Coordinate, zoom: number): Tile {
  const getIndex = (fraction: number) =>
    Math.max(0, Math.min(2 ** zoom - 1, Math.floor(fraction * 2 ** zoom)));
  return {
    zoom,
    x: getIndex(projectLongitude(lon)),
    y: getIndex(projectLatitude(lat)),
  };
}

/** Unique within one zoom. */
export function getTileIndex({zoom, x, y}: Tile): number {
  return y * 2 ** zoom + x;
}

/** Returns the tiles of one zoom that `bbox` touches. */
export function listTiles(bbox: BoundingBox, zoom: number): Tile[] {
  const tiles = new Map<number, Tile>();
  for (const [west, south, east, north] of splitAtAntimeridian(bbox)) {
    const first = getTile({lat: north, lon: west}, zoom);
    const last = getTile({lat: south, lon: east}, zoom);
    for (let y = first.y; y <= last.y; y += 1) {
      for (let x = first.x; x <= last.x; x += 1) {
        tiles.set(getTileIndex({zoom, x, y}), {zoom, x, y});
      }
    }
  }
  return [...tiles.values()];
}

export function getTileUrl(template: string, {zoom, x, y}: Tile): string {
  return template
    .replace('{z}', String(zoom))
    .replace('{x}', String(x))
    .replace('{y}', String(y));
}
