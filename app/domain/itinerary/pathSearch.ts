import {getDistanceM} from '../geo/sphere';
import type {Coordinate} from '../geo/types';

/** Symmetric. Node 0 is the start, the last node is the end, and the stops lie between. */
export type DistanceMatrix = ReadonlyArray<readonly number[]>;

/** Node indexes. The first is the start and the last is the end. */
export type Path = number[];

// Smaller gains are floating-point noise, on which 2-opt could cycle.
const MIN_GAIN_M = 1e-6;

/** Without `end`, the end node is at distance 0 from every node, so that a path can finish at any stop. */
export function createDistanceMatrix(
  start: Coordinate,
  stops: readonly Coordinate[],
  end?: Coordinate,
): DistanceMatrix {
  const nodes = [start, ...stops, end];
  return nodes.map(from =>
    nodes.map(to => (from && to ? getDistanceM(from, to) : 0)),
  );
}

export function getPathLength(path: Path, distances: DistanceMatrix): number {
  let length = 0;
  for (let index = 1; index < path.length; index++) {
    length += distances[path[index - 1]][path[index]];
  }
  return length;
}

export function buildNearestNeighbourPath(distances: DistanceMatrix): Path {
  const endNode = distances.length - 1;
  const unvisited = Array.from({length: endNode - 1}, (_, index) => index + 1);
  const path = [0];
  while (unvisited.length > 0) {
    const row = distances[path[path.length - 1]];
    const nearest = unvisited.reduce((a, b) => (row[b] < row[a] ? b : a));
    unvisited.splice(unvisited.indexOf(nearest), 1);
    path.push(nearest);
  }
  return [...path, endNode];
}

function reverseSegment(path: Path, firstIndex: number, lastIndex: number) {
  for (let low = firstIndex, high = lastIndex; low < high; low++, high--) {
    const node = path[low];
    path[low] = path[high];
    path[high] = node;
  }
}

/** Reverses segments of a copy of `initialPath` until no reversal shortens it. */
export function applyTwoOpt(
  initialPath: Path,
  distances: DistanceMatrix,
): Path {
  const path = initialPath.slice();
  const endIndex = path.length - 1;
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let first = 1; first < endIndex - 1; first++) {
      const beforeRow = distances[path[first - 1]];
      for (let last = first + 1; last < endIndex; last++) {
        const afterRow = distances[path[last + 1]];
        const firstNode = path[first];
        const lastNode = path[last];
        const removedM = beforeRow[firstNode] + afterRow[lastNode];
        const addedM = beforeRow[lastNode] + afterRow[firstNode];
        if (removedM - addedM > MIN_GAIN_M) {
          reverseSegment(path, first, last);
          hasImproved = true;
        }
      }
    }
  }
  return path;
}

/** Returns `path` with two random adjacent segments of stops exchanged. `path` needs 2 or more stops. */
export function swapAdjacentSegments(
  path: Path,
  getRandom: () => number,
): Path {
  const pickInteger = (min: number, max: number): number =>
    min + Math.floor(getRandom() * (max - min + 1));
  const endIndex = path.length - 1;
  const middle = pickInteger(2, endIndex - 1);
  const from = pickInteger(1, middle - 1);
  const to = pickInteger(middle + 1, endIndex);
  return path
    .slice(0, from)
    .concat(path.slice(middle, to), path.slice(from, middle), path.slice(to));
}
