import type {MapSource} from '../../services/mapSource/types';
import {createGroundLayers} from './createGroundLayers';
import {createLabelLayers} from './createLabelLayers';
import {createRoadLayers} from './createRoadLayers';
import type {MapPalette} from './mapPalettes';
import {TILE_SOURCE_ID, type StyleLayer} from './styleExpressions';

export interface MapStyle {
  version: 8;
  glyphs?: string;
  sources: Record<string, {type: 'vector'; tiles: string[]; maxzoom: number}>;
  layers: StyleLayer[];
}

/**
 * Returns a style for tiles in the OpenMapTiles schema, or a plain background
 * if `source` is null. The tile template is inline: a TileJSON URL would be
 * refreshed while online, and a changed template orphans the offline packs.
 */
export function createMapStyle(
  palette: MapPalette,
  source: MapSource | null,
): MapStyle {
  const background: StyleLayer = {
    id: 'land',
    type: 'background',
    paint: {'background-color': palette.land},
  };
  if (source === null) {
    return {version: 8, sources: {}, layers: [background]};
  }
  return {
    version: 8,
    glyphs: source.glyphsUrl,
    sources: {
      [TILE_SOURCE_ID]: {
        type: 'vector',
        tiles: [source.tileTemplate],
        maxzoom: source.maxZoom,
      },
    },
    layers: [
      background,
      ...createGroundLayers(palette),
      ...createRoadLayers(palette),
      ...createLabelLayers(palette, source.fontStacks),
    ],
  };
}
