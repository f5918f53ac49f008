import type {Feature} from 'geojson';
import type {BoundingBox, TileId} from '../server/dataset/types';
import {
  encodeTile,
  MAX_TILE_ZOOM,
  type LayerSource,
} from '../server/map/vectorTiles';
import {createOcean, getCoastlines, loadAtlas} from '../server/map/worldAtlas';
import {MAX_WORLD_ZOOM} from '../server/map/worldTiles';
import {readStreetFeatures} from './streetFeatures';

type Properties = Record<string, string | number>;

export const STREET_BOUNDING_BOX: BoundingBox = [
  -122.4646, 37.7534, -122.4317, 37.7793,
];
/** The zoom 14 tiles that the bounding box touches. */
const STREET_TILE_RANGE = {minX: 2618, maxX: 2619, minY: 6332, maxY: 6333};
/** Up to this zoom, two more tiles on each side show the coast. */
const MAX_COAST_ZOOM = 12;

// Each table maps a Mapbox Streets class to OpenMapTiles properties.
const LANDCOVER: Record<string, Properties> = {
  park: {class: 'grass', subclass: 'park'},
  grass: {class: 'grass', subclass: 'grass'},
  wood: {class: 'wood', subclass: 'wood'},
  rock: {class: 'rock', subclass: 'bare_rock'},
};
const LANDUSE: Record<string, Properties> = {
  pitch: {class: 'pitch'},
  school: {class: 'school'},
  hospital: {class: 'hospital'},
};
const MAJOR_ROADS: Record<string, Properties> = {
  primary: {class: 'primary'},
  secondary: {class: 'secondary'},
};
const MINOR_ROADS: Record<string, Properties> = {
  tertiary: {class: 'tertiary'},
  link: {class: 'tertiary', ramp: 1},
  street: {class: 'minor'},
  street_limited: {class: 'minor'},
  service: {class: 'service'},
  track: {class: 'track'},
  path: {class: 'path', subclass: 'footway'},
  pedestrian: {class: 'path', subclass: 'pedestrian'},
  minor_rail: {class: 'transit', subclass: 'light_rail'},
};

function getNameProperties(name: unknown): Properties {
  return typeof name === 'string' ? {name, 'name:latin': name} : {};
}

/** `getProperties` returns undefined to drop a feature of that class. */
function remapLayer(
  name: string,
  minZoom: number,
  streetsLayer: string,
  getProperties: (streetsClass: string) => Properties | undefined,
): LayerSource {
  function remapFeature(feature: Feature): Feature[] {
    const {
      class: streetsClass,
      name: label,
      structure,
    } = feature.properties ?? {};
    const properties = getProperties(streetsClass);
    const brunnel = ['bridge', 'tunnel'].includes(structure) && {
      brunnel: structure,
    };
    return properties
      ? [
          {
            ...feature,
            properties: {
              ...properties,
              ...getNameProperties(label),
              ...brunnel,
            },
          },
        ]
      : [];
  }
  return {
    name,
    minZoom,
    loadFeatures: () => readStreetFeatures(streetsLayer).flatMap(remapFeature),
  };
}

function loadPacificOcean(): Feature[] {
  const coastlines = getCoastlines(loadAtlas('land-10m.json')).filter(ring =>
    ring.some(
      ([lon, lat]) => Math.abs(lon + 122) < 6 && Math.abs(lat - 38) < 6,
    ),
  );
  return [createOcean(coastlines)];
}

function loadCityLabel(): Feature[] {
  return [
    {
      type: 'Feature',
      properties: {
        class: 'city',
        rank: 2,
        ...getNameProperties('San Francisco'),
      },
      geometry: {type: 'Point', coordinates: [-122.4194, 37.7749]},
    },
  ];
}

const STREET_LAYERS: LayerSource[] = [
  {name: 'water', minZoom: 0, loadFeatures: loadPacificOcean},
  {name: 'place', minZoom: 0, loadFeatures: loadCityLabel},
  remapLayer('water', 12, 'water', () => ({class: 'lake'})),
  remapLayer('waterway', 13, 'waterway', () => ({class: 'stream'})),
  remapLayer('landcover', 10, 'landuse', name => LANDCOVER[name]),
  remapLayer('landuse', 12, 'landuse', name => LANDUSE[name]),
  remapLayer('building', 13, 'building', () => ({})),
  remapLayer('transportation', 10, 'road', name => MAJOR_ROADS[name]),
  remapLayer('transportation', 12, 'road', name => MINOR_ROADS[name]),
  remapLayer(
    'transportation_name',
    12,
    'road_label',
    name => MAJOR_ROADS[name],
  ),
  remapLayer(
    'transportation_name',
    14,
    'road_label',
    name => MINOR_ROADS[name],
  ),
  remapLayer('place', 12, 'place_label', () => ({
    class: 'neighbourhood',
    rank: 20,
  })),
];

function isCovered({z, x, y}: TileId): boolean {
  const scale = 2 ** (MAX_TILE_ZOOM - z);
  const margin = z <= MAX_COAST_ZOOM ? 2 : 0;
  const {minX, maxX, minY, maxY} = STREET_TILE_RANGE;
  return (
    z > MAX_WORLD_ZOOM &&
    z <= MAX_TILE_ZOOM &&
    x >= Math.floor(minX / scale) - margin &&
    x <= Math.floor(maxX / scale) + margin &&
    y >= Math.floor(minY / scale) - margin &&
    y <= Math.floor(maxY / scale) + margin
  );
}

/** Covers the tiles around the bounding box, above the world view's zooms. */
export function readStreetTile(tileId: TileId): Uint8Array | undefined {
  return isCovered(tileId) ? encodeTile(STREET_LAYERS, tileId) : undefined;
}
