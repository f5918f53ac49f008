import type {MapSource} from '../../services/mapSource/types';
import type {MapPalette} from './mapPalettes';
import {
  createTileLayer,
  interpolateByZoom,
  matchClass,
  type StyleLayer,
} from './styleExpressions';

const NAME = ['coalesce', ['get', 'name:latin'], ['get', 'name']];

/** Later layers win label collisions. Points of interest are left to the pins. */
export function createLabelLayers(
  palette: MapPalette,
  {regular, bold}: MapSource['fontStacks'],
): StyleLayer[] {
  function createLabelLayer(
    sourceLayer: string,
    color: string,
    layer: Omit<StyleLayer, 'type' | 'paint'>,
  ): StyleLayer {
    return createTileLayer(sourceLayer, {
      ...layer,
      type: 'symbol',
      layout: {
        'text-field': NAME,
        'text-font': regular,
        'text-max-width': 7,
        'text-padding': 12,
        ...layer.layout,
      },
      paint: {
        'text-color': color,
        'text-halo-color': palette.land,
        'text-halo-width': color === palette.waterLabel ? 0 : 1.2,
      },
    });
  }

  const streetLayout = {
    'symbol-placement': 'line',
    'symbol-spacing': 400,
    'text-max-angle': 25,
    'text-padding': 6,
    'text-size': interpolateByZoom({14: 10, 19: 14}),
  };
  return [
    createLabelLayer('transportation_name', palette.label, {
      id: 'street-name',
      minzoom: 15.5,
      filter: matchClass('minor', 'pedestrian', 'path'),
      layout: streetLayout,
    }),
    createLabelLayer('transportation_name', palette.label, {
      id: 'road-name',
      minzoom: 14,
      filter: matchClass('trunk', 'primary', 'secondary', 'tertiary'),
      layout: streetLayout,
    }),
    createLabelLayer('water_name', palette.waterLabel, {
      id: 'sea-name',
      minzoom: 1,
      filter: matchClass('ocean', 'sea', 'bay'),
      layout: {'text-size': 12, 'text-letter-spacing': 0.1},
    }),
    createLabelLayer('place', palette.label, {
      id: 'district-name',
      minzoom: 12,
      maxzoom: 15,
      filter: matchClass('suburb', 'quarter', 'neighbourhood'),
      layout: {
        'text-size': 10,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
        'text-padding': 28,
      },
    }),
    createLabelLayer('place', palette.label, {
      id: 'town-name',
      minzoom: 8,
      maxzoom: 15,
      filter: matchClass('town', 'village'),
      layout: {'text-size': interpolateByZoom({8: 11, 14: 14})},
    }),
    createLabelLayer('place', palette.placeLabel, {
      id: 'city-name',
      minzoom: 3,
      maxzoom: 12,
      filter: matchClass('city'),
      layout: {
        'symbol-sort-key': ['coalesce', ['get', 'rank'], 0],
        'text-size': interpolateByZoom({3: 11, 11: 17}),
      },
    }),
    createLabelLayer('place', palette.label, {
      id: 'country-name',
      maxzoom: 7,
      filter: matchClass('country'),
      layout: {
        'symbol-sort-key': ['coalesce', ['get', 'rank'], 0],
        'text-font': bold,
        'text-size': interpolateByZoom({0: 10, 6: 15}),
      },
    }),
  ];
}
