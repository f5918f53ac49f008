import {getBearing, RADIANS_PER_DEGREE} from '../geo/sphere';
import type {Circle, Point} from '../geo/types';
import type {PlaceEntry} from '../place/types';
import type {RadarHit} from './findPlacesInRange';

const MAX_PHOTO_COUNT = 10;
const MAX_POINT_COUNT = 90;

/** Points are measured from the dial's centre, with north up. */
export interface DialLayout {
  photos: Array<Point & {place: PlaceEntry}>;
  dots: Point[];
}

/**
 * Gives photos to the first of `hits` that have one and overlap neither another
 * photo nor the centre. `dialRadius` and `photoSize` are in points.
 */
export function layOutDial(
  hits: readonly RadarHit[],
  range: Circle,
  dialRadius: number,
  photoSize: number,
): DialLayout {
  const layout: DialLayout = {photos: [], dots: []};
  for (const {place, distanceM} of hits.slice(0, MAX_POINT_COUNT)) {
    const angle = getBearing(range.center, place) * RADIANS_PER_DEGREE;
    const offset = (distanceM / range.radiusM) * dialRadius;
    const point = {x: offset * Math.sin(angle), y: -offset * Math.cos(angle)};
    const fitsPhoto =
      place.photoKey !== null &&
      layout.photos.length < MAX_PHOTO_COUNT &&
      offset >= photoSize * 0.8 &&
      layout.photos.every(
        ({x, y}) => Math.hypot(x - point.x, y - point.y) >= photoSize,
      );
    if (fitsPhoto) {
      layout.photos.push({...point, place});
    } else if (offset >= photoSize / 3) {
      layout.dots.push(point);
    }
  }
  return layout;
}
