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
  // On Hermes, iterators, global lookups and calls dominate the cost of these loops.
  const {floor} = Math;
  const worldSize = getWorldSize(zoom);
  const columnCount = floor(worldSize / CLUSTER_RADIUS);
  const cellSize = worldSize / columnCount;
  const clusters: Cluster[] = [];
  const candidatesByCell = new Map<number, Candidate[]>();

  // A cluster is listed in its cell and the eight around it, so a place needs one lookup.
  function addCluster(place: PlaceEntry, x: number, y: number): void {
    const members = [place];
    clusters.push({members});
    const centerColumn = floor(x / cellSize);
    const centerRow = floor(y / cellSize);
    for (let column = centerColumn - 1; column <= centerColumn + 1; column++) {
      // -1 or 1 for a column beyond the antimeridian.
      const worldIndex = floor(column / columnCount);
      const candidate = {x: x - worldIndex * worldSize, y, members};
      for (let row = centerRow - 1; row <= centerRow + 1; row++) {
        const cell = (row - worldIndex) * columnCount + column;
        const candidates = candidatesByCell.get(cell);
        if (candidates === undefined) {
          candidatesByCell.set(cell, [candidate]);
        } else {
          candidates.push(candidate);
        }
      }
    }
  }

  const squaredRadius = CLUSTER_RADIUS ** 2;
  for (let placeIndex = 0; placeIndex < places.length; placeIndex++) {
    const place = places[placeIndex];
    const x =
      projectLongitude(place.lon === 180 ? -180 : place.lon) * worldSize;
    const y = projectLatitude(place.lat) * worldSize;
    const cell = floor(y / cellSize) * columnCount + floor(x / cellSize);
    const candidates = candidatesByCell.get(cell) ?? NO_CANDIDATES;
    let members: PlaceEntry[] | null = null;
    for (let index = 0; index < candidates.length; index++) {
      const candidate = candidates[index];
      const xDistance = x - candidate.x;
      const yDistance = y - candidate.y;
      if (xDistance * xDistance + yDistance * yDistance < squaredRadius) {
        members = candidate.members;
        break;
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
