import {getWorldSize, projectLatitude, projectLongitude} from '../geo/mercator';
import type {PlaceEntry} from '../place/types';
import type {Cluster} from './types';

export const CLUSTER_RADIUS = 48;

/** A cluster as seen from one grid cell. `x` and `y` are Web Mercator coordinates in points. */
interface Candidate {
  x: number;
  y: number;
  members: PlaceEntry[];
}

const NEIGHBOUR_OFFSETS = [-1, 0, 1];
const NO_CANDIDATES: Candidate[] = [];

/**
 * Adds each of `places`, which are sorted most notable first, to the first
 * cluster within CLUSTER_RADIUS at `zoom`, or starts a cluster with it. The
 * result has the same order and does not depend on the camera's centre.
 */
export function clusterPlaces(
  places: readonly PlaceEntry[],
  zoom: number,
): Cluster[] {
  const worldSize = getWorldSize(zoom);
  const columnCount = Math.floor(worldSize / CLUSTER_RADIUS);
  const cellSize = worldSize / columnCount;
  const clusters: Cluster[] = [];
  const candidatesByCell = new Map<number, Candidate[]>();

  // A cluster is listed in its cell and the eight around it, so a place needs one lookup.
  function addCluster(place: PlaceEntry, x: number, y: number): void {
    const members = [place];
    clusters.push({members});
    for (const columnOffset of NEIGHBOUR_OFFSETS) {
      const column = Math.floor(x / cellSize) + columnOffset;
      // -1 or 1 for a column beyond the antimeridian.
      const worldIndex = Math.floor(column / columnCount);
      const candidate = {x: x - worldIndex * worldSize, y, members};
      for (const rowOffset of NEIGHBOUR_OFFSETS) {
        const row = Math.floor(y / cellSize) + rowOffset;
        const cell = (row - worldIndex) * columnCount + column;
        const candidates = candidatesByCell.get(cell) ?? [];
        candidates.push(candidate);
        candidatesByCell.set(cell, candidates);
      }
    }
  }

  // On Hermes, iterators, global lookups and calls dominate the cost of this loop.
  const {floor} = Math;
  const squaredRadius = CLUSTER_RADIUS ** 2;
  for (let placeIndex = 0; placeIndex < places.length; placeIndex++) {
    const place = places[placeIndex];
    const x =
      projectLongitude(place.lon === 180 ? -180 : place.lon) * worldSize;
    const y = projectLatitude(place.lat) * worldSize;
    const cell = floor(y / cellSize) * columnCount + floor(x / cellSize);
    const candidates = candidatesByCell.get(cell) ?? NO_CANDIDATES;
    let members: PlaceEntry[] | null = null;
    for (
      let index = 0;
      members === null && index < candidates.length;
      index++
    ) {
      const candidate = candidates[index];
      const xDistance = x - candidate.x;
      const yDistance = y - candidate.y;
      if (xDistance * xDistance + yDistance * yDistance < squaredRadius) {
        members = candidate.members;
      }
    }
    if (members === null) {
      addCluster(place, x, y);
    } else {
      members.push(place);
    }
  }
  return clusters;
}
