import {createBoundingBox} from '../geo/boundingBox';
import {
  getWorldSize,
  projectLatitude,
  projectLongitude,
  unprojectLatitude,
} from '../geo/mercator';
import type {BoundingBox, Viewport} from '../geo/types';

/** A place this many points outside the view practically never alters a cluster inside it. */
const MARGIN = 256;
const GRID_SIZE = 128;

/** Rounds away the floating-point noise that a map reports during a pan. */
export function getClusteringZoom(zoom: number): number {
  return Math.round(zoom * 100) / 100;
}

/** Returns the viewport plus a margin, snapped to a grid so that a short pan yields an equal box. */
export function getClusteringArea({
  center,
  zoom,
  width,
  height,
}: Viewport): BoundingBox {
  const worldSize = getWorldSize(getClusteringZoom(zoom));

  function getSnappedRange(fraction: number, size: number): number[] {
    const position = fraction * worldSize;
    const reach = size / 2 + MARGIN;
    return [
      Math.floor((position - reach) / GRID_SIZE),
      Math.ceil((position + reach) / GRID_SIZE),
    ].map(gridLine => (gridLine * GRID_SIZE) / worldSize);
  }

  const [west, east] = getSnappedRange(projectLongitude(center.lon), width);
  const [north, south] = getSnappedRange(projectLatitude(center.lat), height);
  return createBoundingBox(
    (west - 0.5) * 360,
    unprojectLatitude(south),
    (east - 0.5) * 360,
    unprojectLatitude(north),
  );
}
