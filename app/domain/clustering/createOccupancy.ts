import type {Point} from '../geo/types';
import {getRectangleDistance, intersectsRectangle} from './pinGeometry';
import type {Rectangle} from './types';

/** Tracks the parts of the viewport that controls, pins and labels cover. */
export interface Occupancy {
  isCircleFree(center: Point, radius: number): boolean;
  isRectangleFree(rectangle: Rectangle): boolean;
  addCircle(center: Point, radius: number): void;
  addRectangle(rectangle: Rectangle): void;
}

export function createOccupancy(obstacles: readonly Rectangle[]): Occupancy {
  const rectangles = [...obstacles];
  const circles: Array<{center: Point; radius: number}> = [];
  return {
    isCircleFree: (center, radius) =>
      rectangles.every(
        rectangle => getRectangleDistance(center, rectangle) >= radius,
      ) &&
      circles.every(
        circle =>
          Math.hypot(circle.center.x - center.x, circle.center.y - center.y) >=
          circle.radius + radius,
      ),
    isRectangleFree: rectangle =>
      !rectangles.some(other => intersectsRectangle(rectangle, other)) &&
      circles.every(
        ({center, radius}) => getRectangleDistance(center, rectangle) >= radius,
      ),
    addCircle(center, radius) {
      circles.push({center, radius});
    },
    addRectangle(rectangle) {
      rectangles.push(rectangle);
    },
  };
}
