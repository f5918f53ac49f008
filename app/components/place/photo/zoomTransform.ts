import type {Point} from '../../../domain/geo/types';

const MAX_SCALE = 6;

/** `x` and `y` translate the view after it is scaled about its centre. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = {scale: 1, x: 0, y: 0};

/** Moves by `delta`, as far as the scaled view still covers `size`. */
export function translateTransform(
  {scale, x, y}: ZoomTransform,
  delta: Point,
  size: Size,
): ZoomTransform {
  'worklet';
  const maxX = ((scale - 1) * size.width) / 2;
  const maxY = ((scale - 1) * size.height) / 2;
  return {
    scale,
    x: Math.min(maxX, Math.max(-maxX, x + delta.x)),
    y: Math.min(maxY, Math.max(-maxY, y + delta.y)),
  };
}

/** Scales by `factor` and keeps `focus`, measured from the top left corner, fixed. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  size: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * factor));
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (transform.x - (focus.x - size.width / 2)) * growth,
    y: (transform.y - (focus.y - size.height / 2)) * growth,
  };
  return translateTransform({...transform, scale}, delta, size);
}
