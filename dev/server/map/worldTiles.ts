import type {Feature} from 'geojson';
import {feature, mesh} from 'topojson-client';
import type {TileId} from '../dataset/types';
import {encodeTile, type LayerSource} from './vectorTiles';
import {
  createOcean,
  getCoastlines,
  getPolygons,
  loadAtlas,
  measureRing,
  unwrapRing,
} from './worldAtlas';

export const MAX_WORLD_ZOOM = 5;
/** The least area, in square degrees, of a country labelled at each zoom. */
const MIN_LABEL_AREA_BY_ZOOM = [600, 200, 40, 8, 1, 0];

function createCountryLabel(country: Feature): Feature {
  const {area, centroid} = getPolygons(country)
    .map(([outerRing]) => measureRing(unwrapRing(outerRing)))
    .reduce((largest, ring) => (ring.area > largest.area ? ring : largest));
  return {
    type: 'Feature',
    properties: {
      class: 'country',
      name: country.properties?.name,
      'name:latin': country.properties?.name,
      rank: 1 + MIN_LABEL_AREA_BY_ZOOM.findIndex(minArea => area >= minArea),
    },
    geometry: {type: 'Point', coordinates: centroid},
  };
}

function loadCountryLabels(rank: number): Feature[] {
  const atlas = loadAtlas('countries-50m.json');
  return feature(atlas, atlas.objects.countries)
    .features.map(createCountryLabel)
    .filter(label => label.properties?.rank === rank);
}

function loadBoundaries(): Feature[] {
  const atlas = loadAtlas('countries-50m.json');
  return [
    {
      type: 'Feature',
      properties: {admin_level: 2, maritime: 0, disputed: 0},
      geometry: mesh(
        atlas,
        atlas.objects.countries,
        (first, second) => first !== second,
      ),
    },
  ];
}

const WORLD_LAYERS: LayerSource[] = [
  {
    name: 'water',
    minZoom: 0,
    loadFeatures: () => [
      createOcean(getCoastlines(loadAtlas('countries-50m.json'))),
    ],
  },
  {name: 'boundary', minZoom: 0, loadFeatures: loadBoundaries},
  ...MIN_LABEL_AREA_BY_ZOOM.map((_minArea, zoom) => ({
    name: 'place',
    minZoom: zoom,
    loadFeatures: () => loadCountryLabels(zoom + 1),
  })),
];

/** Oceans, borders and country names from Natural Earth. */
export function readWorldTile(tileId: TileId): Uint8Array | undefined {
  return tileId.z <= MAX_WORLD_ZOOM
    ? encodeTile(WORLD_LAYERS, tileId)
    : undefined;
}
