import {createBoundingBox} from '../../../domain/geo/boundingBox';
import {
  type EdgeInsets,
  getViewportCoordinate,
  getWorldSize,
} from '../../../domain/geo/mercator';
import type {
  BoundingBox,
  Camera,
  Coordinate,
  Point,
  Viewport,
} from '../../../domain/geo/types';

/** The edges of a rectangle, in points from the map's top left corner. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Corner {
  xEdge: 'left' | 'right';
  yEdge: 'top' | 'bottom';
}

/** Keeps the touch areas of the handles apart. */
export const MIN_FRAME_SIDE = 72;
const MAX_DEFAULT_ASPECT_RATIO = 1.1;

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Returns the part of `viewport` that `padding` leaves free, at least as large as the smallest frame. */
export function getFrameLimits(viewport: Viewport, padding: EdgeInsets): Frame {
  const {left, top} = padding;
  return {
    left,
    top,
    right: Math.max(left + MIN_FRAME_SIDE, viewport.width - padding.right),
    bottom: Math.max(top + MIN_FRAME_SIDE, viewport.height - padding.bottom),
  };
}

export function getFramePadding(viewport: Viewport, frame: Frame): EdgeInsets {
  return {
    ...frame,
    right: viewport.width - frame.right,
    bottom: viewport.height - frame.bottom,
  };
}

/** Fills the width of `limits`, and is centred in their height. */
export function getDefaultFrame(limits: Frame): Frame {
  const maxHeight = (limits.right - limits.left) * MAX_DEFAULT_ASPECT_RATIO;
  const margin = Math.max(0, limits.bottom - limits.top - maxHeight) / 2;
  return {...limits, top: limits.top + margin, bottom: limits.bottom - margin};
}

export function clampFrame(frame: Frame, limits: Frame): Frame {
  const left = clampValue(
    frame.left,
    limits.left,
    limits.right - MIN_FRAME_SIDE,
  );
  const top = clampValue(frame.top, limits.top, limits.bottom - MIN_FRAME_SIDE);
  return {
    left,
    top,
    right: clampValue(frame.right, left + MIN_FRAME_SIDE, limits.right),
    bottom: clampValue(frame.bottom, top + MIN_FRAME_SIDE, limits.bottom),
  };
}

/** Moves one corner by `offset` while the opposite corner stays. */
export function moveCorner(
  frame: Frame,
  {xEdge, yEdge}: Corner,
  offset: Point,
  limits: Frame,
): Frame {
  const ranges: Record<keyof Frame, [min: number, max: number]> = {
    left: [limits.left, frame.right - MIN_FRAME_SIDE],
    right: [frame.left + MIN_FRAME_SIDE, limits.right],
    top: [limits.top, frame.bottom - MIN_FRAME_SIDE],
    bottom: [frame.top + MIN_FRAME_SIDE, limits.bottom],
  };
  return {
    ...frame,
    [xEdge]: clampValue(frame[xEdge] + offset.x, ...ranges[xEdge]),
    [yEdge]: clampValue(frame[yEdge] + offset.y, ...ranges[yEdge]),
  };
}

export function getFrameBoundingBox(
  viewport: Viewport,
  {left, top, right, bottom}: Frame,
): BoundingBox {
  const northWest = getViewportCoordinate(viewport, {x: left, y: top});
  const southWest = getViewportCoordinate(viewport, {x: left, y: bottom});
  const lonSpan = ((right - left) / getWorldSize(viewport.zoom)) * 360;
  return createBoundingBox(
    northWest.lon,
    southWest.lat,
    northWest.lon + lonSpan,
    northWest.lat,
  );
}

/** Returns the camera that shows `target` in the middle of the area that `padding` leaves free. */
export function getPaddedCamera(
  target: Coordinate,
  zoom: number,
  padding: EdgeInsets,
): Camera {
  const center = getViewportCoordinate(
    {center: target, zoom, width: 0, height: 0},
    {
      x: (padding.right - padding.left) / 2,
      y: (padding.bottom - padding.top) / 2,
    },
  );
  return {center, zoom};
}

/** Returns the camera that multiplies the sides of the framed area by `factor`, around its centre. */
export function getScaledCamera(
  viewport: Viewport,
  frame: Frame,
  factor: number,
): Camera {
  const target = getViewportCoordinate(viewport, {
    x: (frame.left + frame.right) / 2,
    y: (frame.top + frame.bottom) / 2,
  });
  return getPaddedCamera(
    target,
    viewport.zoom - Math.log2(factor),
    getFramePadding(viewport, frame),
  );
}
