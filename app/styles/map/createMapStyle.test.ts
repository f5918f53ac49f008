import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';

import {createMapStyle} from './createMapStyle';
import {DARK_MAP_PALETTE, LIGHT_MAP_PALETTE} from './mapPalettes';

const source = {
  tileTemplate: 'https://tiles.example/{z}/{x}/{y}.pbf',
  maxZoom: 14,
  glyphsUrl: 'https://tiles.example/{fontstack}/{range}.pbf',
  fontStacks: {regular: ['Sans Regular'], bold: ['Sans Bold']},
  attribution: '© OpenStreetMap',
};

test.each([
  ['light', LIGHT_MAP_PALETTE, source],
  ['dark', DARK_MAP_PALETTE, source],
  ['sourceless', LIGHT_MAP_PALETTE, null],
])('the %s style is valid', (_name, palette, mapSource) => {
  const style = JSON.parse(JSON.stringify(createMapStyle(palette, mapSource)));

  expect(validateStyleMin(style)).toEqual([]);
});

test('inlines the tile template', () => {
  const {sources} = createMapStyle(LIGHT_MAP_PALETTE, source);

  expect(Object.values(sources)).toEqual([
    {type: 'vector', tiles: [source.tileTemplate], maxzoom: 14},
  ]);
});

test("labels use only the source's font stacks", () => {
  const fontStacks = createMapStyle(LIGHT_MAP_PALETTE, source)
    .layers.filter(layer => layer.type === 'symbol')
    .map(layer => layer.layout?.['text-font']);

  expect(new Set(fontStacks)).toEqual(
    new Set(Object.values(source.fontStacks)),
  );
});
