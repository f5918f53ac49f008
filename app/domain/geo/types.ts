export interface Coordinate {
  lat: number;
  lon: number;
}

/** In degrees. `minLon > maxLon` means that the box crosses the antimeridian. */
export type BoundingBox = readonly [
  minLon: number,
  minLat: number,
  maxLon: number,
  maxLat: number,
];

export interface Circle {
  center: Coordinate;
  radiusM: number;
}

/** At `zoom` 0 the world is 512 points wide. */
export interface Camera {
  center: Coordinate;
  zoom: number;
}

/** A north-up view of the map; `width` and `height` are in points. */
export interface Viewport extends Camera {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}
