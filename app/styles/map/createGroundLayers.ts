import type {MapPalette} from './mapPalettes';
import {
  createTileLayer,
  interpolateByZoom,
  matchClass,
  type StyleLayer,
} from './styleExpressions';

export function createGroundLayers(palette: MapPalette): StyleLayer[] {
  const parkPaint = {
    'fill-color': palette.park,
    'fill-opacity': interpolateByZoom({6: 0.3, 11: 0.6, 14: 1}),
  };
  return [
    createTileLayer('landcover', {
      id: 'vegetation',
      type: 'fill',
      filter: matchClass('grass', 'wood', 'wetland'),
      paint: parkPaint,
    }),
    createTileLayer('landuse', {
      id: 'green-space',
      type: 'fill',
      filter: matchClass('cemetery', 'pitch', 'playground', 'stadium', 'zoo'),
      paint: parkPaint,
    }),
    createTileLayer('park', {
      id: 'protected-area',
      type: 'fill',
      paint: {'fill-color': palette.park, 'fill-opacity': 0.35},
    }),
    createTileLayer('waterway', {
      id: 'waterway',
      type: 'line',
      minzoom: 6,
      filter: [
        'all',
        matchClass('river', 'canal', 'stream'),
        ['!=', ['get', 'brunnel'], 'tunnel'],
      ],
      layout: {'line-cap': 'round', 'line-join': 'round'},
      paint: {
        'line-color': palette.water,
        'line-width': interpolateByZoom({6: 0.5, 12: 1.5, 19: 8}, 1.3),
      },
    }),
    createTileLayer('water', {
      id: 'water',
      type: 'fill',
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
      paint: {'fill-color': palette.water},
    }),
    createTileLayer('building', {
      id: 'building',
      type: 'fill',
      minzoom: 13,
      paint: {
        'fill-color': palette.building,
        'fill-opacity': interpolateByZoom({13: 0, 15: 1}),
      },
    }),
    createTileLayer('building', {
      id: 'building-outline',
      type: 'line',
      minzoom: 15,
      paint: {
        'line-color': palette.buildingOutline,
        'line-width': interpolateByZoom({15: 0, 18: 1}),
      },
    }),
    createTileLayer('boundary', {
      id: 'country-boundary',
      type: 'line',
      filter: [
        'all',
        ['==', ['get', 'admin_level'], 2],
        ['!=', ['get', 'maritime'], 1],
      ],
      layout: {'line-join': 'round'},
      paint: {
        'line-color': palette.boundary,
        'line-width': interpolateByZoom({0: 0.4, 6: 1, 14: 1.4}),
      },
    }),
  ];
}
