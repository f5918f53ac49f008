import {splitAtAntimeridian} from '../../../app/domain/geo/boundingBox';
import {
  projectLatitude,
  projectLongitude,
} from '../../../app/domain/geo/mercator';
import type {TilePackRequest} from '../../../app/services/platform/tilePacks';

// MapLibre Native fetches 130 ranges per font stack; these cover European scripts.
export const GLYPH_RANGE_STARTS = [0, 256, 512, 768, 1024, 7680, 8192];

export interface TileSource {
  url?: string;
  tiles?: string[];
  minzoom?: number;
  maxzoom?: number;
}

export interface StyleDocument {
  sources?: Record<string, TileSource>;
  glyphs?: string;
  layers?: Array<{layout?: {'text-font'?: string[]}}>;
}

function getIndexRange(start: number, end: number, zoom: number): number[] {
  const getIndex = (fraction: number) =>
    Math.max(0, Math.min(2 ** zoom - 1, Math.floor(fraction * 2 ** zoom)));
  const firstIndex = getIndex(start);
  const length = getIndex(end) - firstIndex + 1;
  return Array.from({length}, (_, offset) => firstIndex + offset);
}

export function getTileUrls(
  {tiles = [], minzoom = 0, maxzoom = 22}: TileSource,
  {bbox, minZoom, maxZoom}: TilePackRequest,
): string[] {
  const urls = new Set<string>();
  const lastZoom = tiles.length > 0 ? Math.min(maxZoom, maxzoom) : -1;
  for (let zoom = Math.max(minZoom, minzoom); zoom <= lastZoom; zoom += 1) {
    for (const [west, south, east, north] of splitAtAntimeridian(bbox)) {
      const columns = getIndexRange(
        projectLongitude(west),
        projectLongitude(east),
        zoom,
      );
      const rows = getIndexRange(
        projectLatitude(north),
        projectLatitude(south),
        zoom,
      );
      for (const x of columns) {
        rows.forEach(y =>
          urls.add(
            tiles[0]
              .replace('{z}', String(zoom))
              .replace('{x}', String(x))
              .replace('{y}', String(y)),
          ),
        );
      }
    }
  }
  return [...urls];
}

export function getGlyphUrls({glyphs, layers = []}: StyleDocument): string[] {
  if (!glyphs) {
    return [];
  }
  const fontStacks = new Set(
    layers.flatMap(({layout}) => layout?.['text-font']?.join(',') ?? []),
  );
  return [...fontStacks].flatMap(fontStack =>
    GLYPH_RANGE_STARTS.map(start =>
      encodeURI(
        glyphs
          .replace('{fontstack}', fontStack)
          .replace('{range}', `${start}-${start + 255}`),
      ),
    ),
  );
}
