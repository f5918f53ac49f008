export const TILE_SOURCE_ID = 'openmaptiles';

type Expression = readonly unknown[];

/** A layer of a MapLibre style document. */
export interface StyleLayer {
  id: string;
  type: 'background' | 'fill' | 'line' | 'symbol';
  source?: string;
  'source-layer'?: string;
  minzoom?: number;
  maxzoom?: number;
  filter?: Expression;
  layout?: Record<string, unknown>;
  paint: Record<string, unknown>;
}

/** Maps integer zoom levels to values. */
export type ZoomStops = Record<number, number>;

export function createTileLayer(
  sourceLayer: string,
  layer: StyleLayer,
): StyleLayer {
  return {...layer, source: TILE_SOURCE_ID, 'source-layer': sourceLayer};
}

export function matchClass(...classNames: string[]): Expression {
  return ['match', ['get', 'class'], classNames, true, false];
}

export function interpolateByZoom(
  stops: ZoomStops,
  base: number = 1,
): Expression {
  return [
    'interpolate',
    ['exponential', base],
    ['zoom'],
    ...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
  ];
}
