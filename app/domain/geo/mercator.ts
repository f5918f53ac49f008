import {createBoundingBox, getLongitudeSpan} from './boundingBox';
import {RADIANS_PER_DEGREE, wrapDegrees} from './sphere';
import type {BoundingBox, Camera, Coordinate, Point, Viewport} from './types';

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_LATITUDE = 85.051129;

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Returns the width of the world in points. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Maps -180° to 0 and 180° to 1. */
export function projectLongitude(lon: number): number {
  return lon / 360 + 0.5;
}

/** Maps the northern edge of the Web Mercator world to 0 and the southern to 1. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const sine = Math.sin(clampedLat * RADIANS_PER_DEGREE);
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
}

export function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;
}

/** Returns the position of `coordinate` from the viewport's top left corner. */
export type Projection = (coordinate: Coordinate) => Point;

export function createProjection({
  center,
  zoom,
  width,
  height,
}: Viewport): Projection {
  const worldSize = getWorldSize(zoom);
  const centerLon = center.lon;
  const centerY = projectLatitude(center.lat);
  return ({lat, lon}) => ({
    x: width / 2 + (wrapDegrees(lon - centerLon) / 360) * worldSize,
    y: height / 2 + (projectLatitude(lat) - centerY) * worldSize,
  });
}

/** Projects one coordinate. For many, `createProjection` is faster. */
export function getViewportPoint(
  viewport: Viewport,
  coordinate: Coordinate,
): Point {
  return createProjection(viewport)(coordinate);
}

export function getViewportCoordinate(
  {center, zoom, width, height}: Viewport,
  {x, y}: Point,
): Coordinate {
  const worldSize = getWorldSize(zoom);
  return {
    lat: unprojectLatitude(
      projectLatitude(center.lat) + (y - height / 2) / worldSize,
    ),
    lon: wrapDegrees(center.lon + ((x - width / 2) / worldSize) * 360),
  };
}

/** Returns the visible area, extended by `margin` points on each side. */
export function getViewportBoundingBox(
  {center, zoom, width, height}: Viewport,
  margin: number = 0,
): BoundingBox {
  const worldSize = getWorldSize(zoom);
  const lonDelta = ((width / 2 + margin) / worldSize) * 360;
  const yDelta = (height / 2 + margin) / worldSize;
  const centerY = projectLatitude(center.lat);
  return createBoundingBox(
    center.lon - lonDelta,
    unprojectLatitude(centerY + yDelta),
    center.lon + lonDelta,
    unprojectLatitude(centerY - yDelta),
  );
}

/** Returns the camera that centres `bbox` in the area that `padding` leaves free. */
export function getCameraForBoundingBox(
  bbox: BoundingBox,
  {width, height}: Pick<Viewport, 'width' | 'height'>,
  padding: EdgeInsets,
  maxZoom: number,
): Camera {
  const freeWidth = Math.max(1, width - padding.left - padding.right);
  const freeHeight = Math.max(1, height - padding.top - padding.bottom);
  const lonSpan = getLongitudeSpan(bbox);
  const northY = projectLatitude(bbox[3]);
  const southY = projectLatitude(bbox[1]);
  const worldSize = Math.min(
    freeWidth / (lonSpan / 360),
    freeHeight / (southY - northY),
  );
  const zoom = Math.max(
    0,
    Math.min(maxZoom, Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0)),
  );
  const boxCenter = {
    lat: unprojectLatitude((northY + southY) / 2),
    lon: bbox[0] + lonSpan / 2,
  };
  const center = getViewportCoordinate(
    {center: boxCenter, zoom, width, height},
    {
      x: (width + padding.right - padding.left) / 2,
      y: (height + padding.bottom - padding.top) / 2,
    },
  );
  return {center, zoom};
}
