import {readFileSync} from 'node:fs';
import type {Feature, MultiPolygon, Polygon, Position} from 'geojson';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import {cacheResults} from '../cacheResults';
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

export const loadAtlas = cacheResults(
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

/** The area is in square degrees. */
export function measureRing(ring: Position[]): {
  area: number;
  centroid: Position;
} {
  let doubleArea = 0;
  let lonMoment = 0;
  let latMoment = 0;
  ring.slice(1).forEach(([lon, lat], index) => {
    const [previousLon, previousLat] = ring[index];
    const cross = previousLon * lat - lon * previousLat;
    doubleArea += cross;
    lonMoment += (previousLon + lon) * cross;
    latMoment += (previousLat + lat) * cross;
  });
  return {
    area: Math.abs(doubleArea / 2),
    centroid: [lonMoment / (3 * doubleArea), latMoment / (3 * doubleArea)],
  };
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
  // Rounding can reverse the winding of a tiny ring, which a renderer then
  // takes for the start of a new polygon. So the large holes come first.
  const holes = coastlines
    .flatMap(splitAtAntimeridian)
    .map(ring => ({ring, area: measureRing(ring).area}))
    .sort((first, second) => second.area - first.area)
    .map(({ring}) => ring);
  return {
    type: 'Feature',
    properties: {class: 'ocean'},
    geometry: {
      type: 'Polygon',
      coordinates: [WORLD_RING, ...holes],
    },
  };
}
