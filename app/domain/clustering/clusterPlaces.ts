import {getWorldSize, projectLatitude, projectLongitude} from '../geo/mercator';
import type {PlaceEntry} from '../place/types';
import type {Cluster} from './types';

export const CLUSTER_RADIUS = 48;

/** `x` and `y` are Web Mercator coordinates in points. */
interface GrowingCluster {
  x: number;
  y: number;
  members: PlaceEntry[];
}

const NEIGHBOUR_OFFSETS = [-1, 0, 1];
const NO_CLUSTERS: GrowingCluster[] = [];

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
  const clusters: GrowingCluster[] = [];
  // A cluster is listed in its own cell and the eight around it, so that each
  // place needs one lookup.
  const clustersByCell = new Map<number, GrowingCluster[]>();

  function addCluster(cluster: GrowingCluster, row: number, column: number) {
    clusters.push(cluster);
    for (const rowOffset of NEIGHBOUR_OFFSETS) {
      for (const columnOffset of NEIGHBOUR_OFFSETS) {
        const cell =
          (row + rowOffset) * columnCount +
          ((column + columnOffset + columnCount) % columnCount);
        const cellClusters = clustersByCell.get(cell);
        if (cellClusters === undefined) {
          clustersByCell.set(cell, [cluster]);
        } else {
          cellClusters.push(cluster);
        }
      }
    }
  }

  for (let index = 0; index < places.length; index++) {
    const place = places[index];
    const x = projectLongitude(place.lon) * worldSize;
    const y = projectLatitude(place.lat) * worldSize;
    const row = Math.floor(y / cellSize);
    const column = Math.floor(x / cellSize) % columnCount;
    const candidates =
      clustersByCell.get(row * columnCount + column) ?? NO_CLUSTERS;
    const cluster = findClusterInRange(candidates, x, y, worldSize);
    if (cluster === undefined) {
      addCluster({x, y, members: [place]}, row, column);
    } else {
      cluster.members.push(place);
    }
  }
  return clusters;
}

function findClusterInRange(
  candidates: readonly GrowingCluster[],
  x: number,
  y: number,
  worldSize: number,
): GrowingCluster | undefined {
  for (let index = 0; index < candidates.length; index++) {
    const cluster = candidates[index];
    const xSpan = x > cluster.x ? x - cluster.x : cluster.x - x;
    const xDistance = xSpan > worldSize / 2 ? worldSize - xSpan : xSpan;
    const yDistance = y - cluster.y;
    if (
      xDistance * xDistance + yDistance * yDistance <
      CLUSTER_RADIUS * CLUSTER_RADIUS
    ) {
      return cluster;
    }
  }
  return undefined;
}
