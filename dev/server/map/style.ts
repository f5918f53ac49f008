import type {Dataset} from '../dataset/types';
import {createJsonReply, type Reply} from '../http/reply';
import {DEFAULT_FONT, listFonts} from './glyphs';
import {MAX_TILE_ZOOM} from './vectorTiles';

const SOURCE_ID = 'openmaptiles';
const SOURCE_LAYERS = [
  'water',
  'waterway',
  'landcover',
  'landuse',
  'park',
  'boundary',
  'building',
  'transportation',
  'transportation_name',
  'place',
];

function createLayer(sourceLayer: string, type: string, style: object): object {
  return {
    id: sourceLayer,
    type,
    source: SOURCE_ID,
    'source-layer': sourceLayer,
    ...style,
  };
}

function createLabelLayer(
  sourceLayer: string,
  font: string,
  placement: 'point' | 'line',
): object {
  return createLayer(sourceLayer, 'symbol', {
    layout: {
      'symbol-placement': placement,
      'text-field': ['coalesce', ['get', 'name:latin'], ['get', 'name']],
      'text-font': [font],
      'text-size': 12,
    },
  });
}

function createStyle(serverUrl: string, dataset: Dataset): object {
  const placeFont =
    listFonts(dataset).find(font => font.endsWith('Bold')) ?? DEFAULT_FONT;
  return {
    version: 8,
    name: 'Fake map provider',
    sources: {
      [SOURCE_ID]: {type: 'vector', url: `${serverUrl}/map/tiles.json`},
    },
    glyphs: `${serverUrl}/map/fonts/{fontstack}/{range}.pbf`,
    layers: [
      {id: 'land', type: 'background', paint: {'background-color': '#f8f4f0'}},
      createLayer('landcover', 'fill', {paint: {'fill-color': '#d8e8c8'}}),
      createLayer('water', 'fill', {paint: {'fill-color': '#a0c8f0'}}),
      createLayer('building', 'fill', {paint: {'fill-color': '#e4dcd4'}}),
      createLayer('transportation', 'line', {paint: {'line-color': '#b8b0a8'}}),
      createLayer('boundary', 'line', {paint: {'line-color': '#9e9cab'}}),
      createLabelLayer('transportation_name', DEFAULT_FONT, 'line'),
      createLabelLayer('place', placeFont, 'point'),
    ],
  };
}

function createTileJson(serverUrl: string): object {
  return {
    tilejson: '3.0.0',
    tiles: [`${serverUrl}/map/tiles/{z}/{x}/{y}.pbf`],
    minzoom: 0,
    maxzoom: MAX_TILE_ZOOM,
    bounds: [-180, -85.0511, 180, 85.0511],
    attribution:
      '<a href="https://www.openmaptiles.org/">&copy; OpenMapTiles</a> <a href="https://www.openstreetmap.org/copyright">&copy; OpenStreetMap contributors</a>',
    vector_layers: SOURCE_LAYERS.map(id => ({id, fields: {}})),
  };
}

export function answerStyleRequest(
  path: string,
  serverUrl: string,
  dataset: Dataset,
): Reply {
  return createJsonReply(
    path === '/map/style.json'
      ? createStyle(serverUrl, dataset)
      : createTileJson(serverUrl),
  );
}
