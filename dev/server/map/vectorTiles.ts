import type {Feature} from 'geojson';
import geojsonvt from 'geojson-vt';
import {fromGeojsonVt} from 'vt-pbf';
import type {TileId} from '../dataset/types';
import {cacheResults} from '../cacheResults';

/** The highest zoom of OpenMapTiles; clients overzoom beyond it. */
export const MAX_TILE_ZOOM = 14;

export interface LayerSource {
  /** Name of the OpenMapTiles layer. Several sources can share one. */
  name: string;
  minZoom: number;
  /** Called once, for the first tile at `minZoom` or above. */
  loadFeatures(): Feature[];
}

const getTileIndex = cacheResults((source: LayerSource) =>
  geojsonvt(
    {type: 'FeatureCollection', features: source.loadFeatures()},
    {maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0},
  ),
);

export function encodeTile(
  sources: readonly LayerSource[],
  {z, x, y}: TileId,
): Uint8Array {
  const layers: Record<string, {features: geojsonvt.Feature[]}> = {};
  for (const source of sources.filter(({minZoom}) => z >= minZoom)) {
    const features = getTileIndex(source).getTile(z, x, y)?.features ?? [];
    if (features.length > 0) {
      layers[source.name] = {
        features: [...(layers[source.name]?.features ?? []), ...features],
      };
    }
  }
  // The declarations of vt-pbf name the tile index where it takes a tile.
  return fromGeojsonVt(
    layers as unknown as Parameters<typeof fromGeojsonVt>[0],
    {version: 2},
  );
}
