import {readFileSync} from 'node:fs';
import type {Feature, MultiPolygon, Polygon, Position} from 'geojson';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import {memoize} from '../memoize';
import {getPackagePath} from './packageFiles';

type Atlas = Topology<{
  land: GeometryCollection;
  countries: GeometryCollection<{name: string}>;
}>;

const WORLD_RING = [
  [-180, -90],
  [180, -90],
  [180, 90],
  [-180, 90],
  [-180, -90],
];

export const loadAtlas = memoize(
  (fileName: 'countries-50m.json' | 'land-10m.json'): Atlas =>
    JSON.parse(readFileSync(getPackagePath('world-atlas', fileName), 'utf8')),
);

export function getPolygons({geometry}: Feature): Position[][][] {
  const shape = geometry as Polygon | MultiPolygon;
  return shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates;
}

/** Returns the outer ring of every land mass. */
export function getCoastlines(atlas: Atlas): Position[][] {
  return feature(atlas, atlas.objects.land)
    .features.flatMap(getPolygons)
    .map(([outerRing]) => outerRing);
}

/** Removes the jumps of 360 degrees at the antimeridian. */
export function unwrapRing(ring: Position[]): Position[] {
  let previousLon = ring[0][0];
  return ring.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

/** Converts a ring on the sphere to rings within longitudes [-180, 180]. */
function splitAtAntimeridian(sphericalRing: Position[]): Position[][] {
  const ring = unwrapRing(sphericalRing);
  const [startLon] = ring[0];
  const [endLon] = ring[ring.length - 1];
  const enclosesPole = Math.abs(endLon - startLon) > 180;
  if (enclosesPole) {
    ring.push([endLon, -90], [startLon, -90], ring[0]);
  }
  return [-360, 0, 360]
    .filter(shift => ring.some(([lon]) => Math.abs(lon + shift) < 180))
    .map(shift =>
      ring.map(([lon, lat]) => [
        Math.max(-180, Math.min(180, lon + shift)),
        lat,
      ]),
    );
}

/** OpenMapTiles has no land layer: land is a hole in the ocean. */
export function createOcean(coastlines: Position[][]): Feature {
  return {
    type: 'Feature',
    properties: {class: 'ocean'},
    geometry: {
      type: 'Polygon',
      coordinates: [WORLD_RING, ...coastlines.flatMap(splitAtAntimeridian)],
    },
  };
}
