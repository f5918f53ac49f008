import {PIN_DIAMETERS} from '../../../domain/clustering/pinGeometry';
import type {Point} from '../../../domain/geo/types';

export const NUMBER_DIAMETER = 22;
const NUMBER_GAP = 2;
/** How far a photo's number extends beyond it. */
const BADGE_OVERHANG = 5;
const MAX_ITERATION_COUNT = 100;
/** In points. A smaller overlap is not visible. */
const OVERLAP_TOLERANCE = 0.5;

const RADII = {
  selected: PIN_DIAMETERS.selected / 2,
  photo: PIN_DIAMETERS.photo / 2 + BADGE_OVERHANG,
  number: (NUMBER_DIAMETER + NUMBER_GAP) / 2,
};

export interface MarkerLayout extends Point {
  variant: keyof typeof RADII;
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getOverlap(first: MarkerLayout, second: MarkerLayout): number {
  return (
    RADII[first.variant] + RADII[second.variant] - getDistance(first, second)
  );
}

/** Moves `marker` away from `obstacle`. `fallbackAngle`, in radians, applies if their centres are equal. */
function moveAway(
  marker: MarkerLayout,
  obstacle: Point,
  distance: number,
  fallbackAngle: number,
): void {
  const xOffset = marker.x - obstacle.x;
  const yOffset = marker.y - obstacle.y;
  const angle =
    xOffset === 0 && yOffset === 0
      ? fallbackAngle
      : Math.atan2(yOffset, xOffset);
  marker.x += distance * Math.cos(angle);
  marker.y += distance * Math.sin(angle);
}

/** Moves each number by half of each of its overlaps. Returns false if none overlapped. */
function reduceOverlaps(markers: readonly MarkerLayout[]): boolean {
  let hasMoved = false;
  markers.forEach((marker, index) => {
    if (marker.variant !== 'number') {
      return;
    }
    for (const other of markers) {
      const overlap = getOverlap(marker, other);
      if (other !== marker && overlap > OVERLAP_TOLERANCE) {
        moveAway(marker, other, overlap / 2, index);
        hasMoved = true;
      }
    }
  });
  return hasMoved;
}

/**
 * Returns a marker for each of `points`. Stops are never clustered, as each must
 * show its number: a photo that would overlap another becomes a number, and
 * numbers move apart. `selectedIndex` is -1 if no stop is selected.
 */
export function getMarkerLayouts(
  points: readonly Point[],
  selectedIndex: number,
): MarkerLayout[] {
  const photos = points.map((point, index): MarkerLayout => ({
    ...point,
    variant: index === selectedIndex ? 'selected' : 'photo',
  }));
  const markers = photos.map((photo): MarkerLayout => {
    const isOverlapping = photos.some(
      other => other !== photo && getOverlap(photo, other) > 0,
    );
    return photo.variant === 'photo' && isOverlapping
      ? {...photo, variant: 'number'}
      : photo;
  });
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    if (!reduceOverlaps(markers)) {
      break;
    }
  }
  return markers;
}

/** Returns the indexes of the `points` whose photo overlaps that of no earlier index in the result. */
export function getNonOverlappingIndexes(points: readonly Point[]): number[] {
  const indexes: number[] = [];
  points.forEach((point, index) => {
    if (
      indexes.every(
        other => getDistance(point, points[other]) >= PIN_DIAMETERS.photo,
      )
    ) {
      indexes.push(index);
    }
  });
  return indexes;
}
