import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {VectorTile} from '@mapbox/vector-tile';
import type {Feature} from 'geojson';
import Pbf from 'pbf';
import {getPackagePath} from '../server/map/packageFiles';
import {cacheResults} from '../server/cacheResults';

/** The fixtures are zoom 15 tiles in the Mapbox Streets schema. */
const loadFixtureTiles = cacheResults(() => {
  const directory = getPackagePath(
    '@mapbox/mvt-fixtures',
    'real-world/sanfrancisco',
  );
  return readdirSync(directory).map(fileName => {
    const [z, x, y] = fileName.split(/[-.]/).map(Number);
    const pbf = new Pbf(readFileSync(join(directory, fileName)));
    return {z, x, y, layers: new VectorTile(pbf).layers};
  });
});

/** Returns the features of one Mapbox Streets layer from all fixtures. */
export function readStreetFeatures(layerName: string): Feature[] {
  return loadFixtureTiles().flatMap(({z, x, y, layers}) =>
    Array.from({length: layers[layerName]?.length ?? 0}, (_item, index) => {
      const {geometry, properties} = layers[layerName]
        .feature(index)
        .toGeoJSON(x, y, z);
      return {type: 'Feature' as const, geometry, properties};
    }),
  );
}
