import type {Disc, Footprint, Rectangle} from './types';

/** Tracks the parts of the viewport that controls, pins and labels cover. */
export interface Occupancy {
  isFree(footprint: Footprint): boolean;
  add(footprint: Footprint): void;
}

function intersectsDisc(first: Disc, second: Disc): boolean {
  const xDistance = first.center.x - second.center.x;
  const yDistance = first.center.y - second.center.y;
  const reach = first.radius + second.radius;
  return xDistance * xDistance + yDistance * yDistance < reach * reach;
}

function intersectsRectangle(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function overlapsRectangle(
  {center: {x, y}, radius}: Disc,
  rectangle: Rectangle,
): boolean {
  const distance = Math.hypot(
    Math.max(rectangle.x - x, 0, x - rectangle.x - rectangle.width),
    Math.max(rectangle.y - y, 0, y - rectangle.y - rectangle.height),
  );
  return distance < radius;
}

export function createOccupancy(obstacles: readonly Rectangle[]): Occupancy {
  const rectangles = [...obstacles];
  const discs: Disc[] = [];

  function isDiscCovered(disc: Disc): boolean {
    return (
      rectangles.some(rectangle => overlapsRectangle(disc, rectangle)) ||
      discs.some(other => intersectsDisc(disc, other))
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
