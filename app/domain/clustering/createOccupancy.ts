import type {Disc, Footprint, Rectangle} from './types';

/** Tracks the parts of the viewport that controls, pins and labels cover. */
export interface Occupancy {
  isFree(footprint: Footprint): boolean;
  add(footprint: Footprint): void;
}

function intersectsAnyDisc(
  {center: {x, y}, radius}: Disc,
  others: readonly Disc[],
): boolean {
  for (let index = 0; index < others.length; index++) {
    const other = others[index];
    const xDistance = x - other.center.x;
    const yDistance = y - other.center.y;
    const reach = radius + other.radius;
    if (xDistance * xDistance + yDistance * yDistance < reach * reach) {
      return true;
    }
  }
  return false;
}

function intersectsRectangle(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Returns the distance from `position` to the interval that begins at `start`. */
function getGap(position: number, start: number, length: number): number {
  if (position < start) {
    return start - position;
  }
  return position > start + length ? position - start - length : 0;
}

function overlapsRectangle(
  {center: {x, y}, radius}: Disc,
  rectangle: Rectangle,
): boolean {
  const xDistance = getGap(x, rectangle.x, rectangle.width);
  const yDistance = getGap(y, rectangle.y, rectangle.height);
  return xDistance * xDistance + yDistance * yDistance < radius * radius;
}

export function createOccupancy(obstacles: readonly Rectangle[]): Occupancy {
  const rectangles = [...obstacles];
  const discs: Disc[] = [];

  function isDiscCovered(disc: Disc): boolean {
    return (
      rectangles.some(rectangle => overlapsRectangle(disc, rectangle)) ||
      intersectsAnyDisc(disc, discs)
    );
  }

  function isRectangleCovered(rectangle: Rectangle): boolean {
    return (
      rectangles.some(other => intersectsRectangle(rectangle, other)) ||
      discs.some(disc => overlapsRectangle(disc, rectangle))
    );
  }

  return {
    isFree: footprint =>
      !footprint.discs.some(isDiscCovered) &&
      !footprint.rectangles.some(isRectangleCovered),
    add(footprint) {
      discs.push(...footprint.discs);
      rectangles.push(...footprint.rectangles);
    },
  };
}
