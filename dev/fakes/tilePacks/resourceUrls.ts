import {getTileUrl, listTiles} from '../../../app/domain/geo/tiles';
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

export function getTileUrls(
  {tiles = [], minzoom = 0, maxzoom = 22}: TileSource,
  {bbox, minZoom, maxZoom}: TilePackRequest,
): string[] {
  const urls = new Set<string>();
  const lastZoom = tiles.length > 0 ? Math.min(maxZoom, maxzoom) : -1;
  for (let zoom = Math.max(minZoom, minzoom); zoom <= lastZoom; zoom += 1) {
    listTiles(bbox, zoom).forEach(tile => urls.add(getTileUrl(tiles[0], tile)));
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
