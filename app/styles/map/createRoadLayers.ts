import type {MapPalette} from './mapPalettes';
import {
  createTileLayer,
  interpolateByZoom,
  matchClass,
  type StyleLayer,
  type ZoomStops,
} from './styleExpressions';

interface RoadKind {
  id: string;
  classNames: string[];
  minzoom: number;
  widths: ZoomStops;
  isMajor: boolean;
}

const WIDTH_BASE = 1.5;

/** In drawing order. */
const ROAD_KINDS: RoadKind[] = [
  {
    id: 'path',
    classNames: ['path', 'track', 'service'],
    minzoom: 14,
    widths: {14: 0.5, 16: 2, 19: 8},
    isMajor: false,
  },
  {
    id: 'street',
    classNames: ['minor', 'pedestrian'],
    minzoom: 12,
    widths: {12: 0.4, 14: 2, 16: 6, 19: 26},
    isMajor: false,
  },
  {
    id: 'secondary-road',
    classNames: ['secondary', 'tertiary'],
    minzoom: 9,
    widths: {9: 0.4, 12: 1.4, 14: 3.5, 16: 9, 19: 36},
    isMajor: true,
  },
  {
    id: 'main-road',
    classNames: ['motorway', 'trunk', 'primary'],
    minzoom: 5,
    widths: {5: 0.4, 9: 1.2, 12: 2.4, 14: 5, 16: 12, 19: 44},
    isMajor: true,
  },
];

const IS_LINE = ['==', ['geometry-type'], 'LineString'];
const IS_ABOVE_GROUND = ['!=', ['get', 'brunnel'], 'tunnel'];

function createRoadLayer(
  id: string,
  {classNames, minzoom}: RoadKind,
  paint: StyleLayer['paint'],
): StyleLayer {
  return createTileLayer('transportation', {
    id,
    type: 'line',
    minzoom,
    filter: ['all', IS_LINE, IS_ABOVE_GROUND, matchClass(...classNames)],
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint,
  });
}

export function createRoadLayers(palette: MapPalette): StyleLayer[] {
  const casings = ROAD_KINDS.filter(kind => kind.isMajor).map(kind =>
    createRoadLayer(`${kind.id}-casing`, kind, {
      'line-color': palette.roadCasing,
      'line-gap-width': interpolateByZoom(kind.widths, WIDTH_BASE),
      'line-width': interpolateByZoom({5: 0.3, 14: 0.7, 19: 1}),
    }),
  );
  const surfaces = ROAD_KINDS.map(kind =>
    createRoadLayer(kind.id, kind, {
      'line-color': kind.isMajor ? palette.majorRoad : palette.road,
      'line-width': interpolateByZoom(kind.widths, WIDTH_BASE),
    }),
  );
  return [
    createTileLayer('aeroway', {
      id: 'runway',
      type: 'line',
      minzoom: 10,
      filter: ['all', IS_LINE, matchClass('runway')],
      paint: {
        'line-color': palette.road,
        'line-width': interpolateByZoom({10: 1.5, 19: 160}, WIDTH_BASE),
      },
    }),
    createTileLayer('transportation', {
      id: 'railway',
      type: 'line',
      minzoom: 11,
      filter: ['all', IS_LINE, IS_ABOVE_GROUND, matchClass('rail')],
      paint: {
        'line-color': palette.railway,
        'line-width': interpolateByZoom({11: 0.4, 19: 2}),
      },
    }),
    ...casings,
    ...surfaces,
  ];
}
