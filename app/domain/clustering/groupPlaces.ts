/* eslint-disable no-bitwise -- On Hermes, `&` truncates and wraps faster than `Math.floor` and `%`. */
import {RADIANS_PER_DEGREE} from '../geo/sphere';
import type {PlaceColumns} from './placeColumns';
import type {PlaceMatcher} from './placeFilter';

/** The grid repeats after this many cells, more than a phone's clustering area has. */
const SIDE_LENGTH = 32;
const SIDE_MASK = SIDE_LENGTH - 1;

/** A linked list of indexes into the places. */
export interface Group {
  firstIndex: number;
  lastIndex: number;
  count: number;
}

export interface Grouping {
  groups: Group[];
  /** By index: the index of the next member of the same group. */
  nextIndexes: Int32Array;
}

/** A group's circle in the linked list of one cell. `x` and `y` are in degrees. */
interface Circle {
  x: number;
  y: number;
  /** The on-screen length of a degree of latitude here, in degrees of longitude. */
  yScale: number;
  group: Group;
  next: Circle | null;
}

type Cells = Array<Circle | null>;

function appendCircle(cells: Cells, cellIndex: number, circle: Circle): void {
  let last = cells[cellIndex];
  if (last === null) {
    cells[cellIndex] = circle;
    return;
  }
  while (last.next !== null) {
    last = last.next;
  }
  last.next = circle;
}

/** Every cell that the circle reaches lists it, so that a search reads one cell. */
function addCircle(
  cells: Cells,
  x: number,
  y: number,
  radius: number,
  group: Group,
): void {
  const yScale = 1 / Math.cos(y * RADIANS_PER_DEGREE);
  const firstRow = ((y - radius / yScale) / radius) | 0;
  const lastRow = ((y + radius / yScale) / radius) | 0;
  const firstColumn = ((x - radius) / radius) | 0;
  const lastColumn = ((x + radius) / radius) | 0;
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cellIndex = (row & SIDE_MASK) * SIDE_LENGTH + (column & SIDE_MASK);
      appendCircle(cells, cellIndex, {x, y, yScale, group, next: null});
    }
  }
}

/**
 * Adds each place that passes `isIncluded` to the first group whose first member
 * is within `radius` on screen, or starts a group with it. `radius` is in degrees
 * of longitude. Distances use the map's scale at the first member, which avoids
 * projecting every place.
 */
export function groupPlaces(
  {places, lats, lons}: PlaceColumns,
  radius: number,
  isIncluded: PlaceMatcher | null,
): Grouping {
  const {length} = places;
  const squaredRadius = radius * radius;
  const cells: Cells = new Array(SIDE_LENGTH * SIDE_LENGTH).fill(null);
  const groups: Group[] = [];
  const nextIndexes = new Int32Array(length);
  for (let index = 0; index < length; index++) {
    if (isIncluded !== null && !isIncluded(places[index])) {
      continue;
    }
    const lat = lats[index];
    const lon = lons[index];
    const row = (lat / radius) & SIDE_MASK;
    const column = (lon / radius) & SIDE_MASK;
    let circle = cells[row * SIDE_LENGTH + column];
    while (circle !== null) {
      const xDistance = lon - circle.x;
      const yDistance = (lat - circle.y) * circle.yScale;
      if (xDistance * xDistance + yDistance * yDistance < squaredRadius) {
        break;
      }
      circle = circle.next;
    }
    if (circle === null) {
      const group = {firstIndex: index, lastIndex: index, count: 1};
      groups.push(group);
      addCircle(cells, lon, lat, radius, group);
      if (Math.abs(lon) + radius > 180) {
        addCircle(cells, lon - Math.sign(lon) * 360, lat, radius, group);
      }
    } else {
      const {group} = circle;
      nextIndexes[group.lastIndex] = index;
      group.lastIndex = index;
      group.count += 1;
    }
  }
  return {groups, nextIndexes};
}
