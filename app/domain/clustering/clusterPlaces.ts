import {getWorldSize} from '../geo/mercator';
import {RADIANS_PER_DEGREE} from '../geo/sphere';
import type {PlaceEntry} from '../place/types';
import type {Cluster} from './types';

export const CLUSTER_RADIUS = 48;

/** A cluster as seen from one grid cell. */
interface Candidate {
  lat: number;
  lon: number;
  /** The on-screen length of a degree of latitude here, in degrees of longitude. */
  latScale: number;
  members: PlaceEntry[];
}

const NO_CANDIDATES: Candidate[] = [];

/**
 * Adds each of `places`, which are sorted most notable first, to the first
 * cluster within CLUSTER_RADIUS at `zoom`, or starts a cluster with it. The
 * result has the same order and does not depend on the camera's centre.
 *
 * Distances use the map's scale at the cluster, which avoids projecting every
 * place. From zoom 5 the error is under a point.
 */
export function clusterPlaces(
  places: readonly PlaceEntry[],
  zoom: number,
): Cluster[] {
  // On Hermes, iterators, global lookups and calls dominate the cost of these loops.
  const {floor} = Math;
  const radiusDegrees = (360 * CLUSTER_RADIUS) / getWorldSize(zoom);
  const columnCount = floor(360 / radiusDegrees);
  const cellDegrees = 360 / columnCount;
  const clusters: Cluster[] = [];
  const candidatesByCell = new Map<number, Candidate[]>();

  // A cluster is listed in every cell that it reaches, so a place needs one lookup.
  function addCluster(place: PlaceEntry, lat: number, lon: number): void {
    const members = [place];
    clusters.push({members});
    const latScale = 1 / Math.cos(lat * RADIANS_PER_DEGREE);
    const firstRow = floor((lat - radiusDegrees / latScale) / cellDegrees);
    const lastRow = floor((lat + radiusDegrees / latScale) / cellDegrees);
    const centerColumn = floor(lon / cellDegrees);
    for (let column = centerColumn - 1; column <= centerColumn + 1; column++) {
      // -1 or 1 for a column beyond the antimeridian.
      const worldIndex = floor(column / columnCount);
      const candidate = {lat, lon: lon - worldIndex * 360, latScale, members};
      for (let row = firstRow; row <= lastRow; row++) {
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

  const squaredRadius = radiusDegrees ** 2;
  for (let placeIndex = 0; placeIndex < places.length; placeIndex++) {
    const place = places[placeIndex];
    const {lat} = place;
    // Degrees east of the antimeridian, in [0, 360).
    const lon = place.lon === 180 ? 0 : place.lon + 180;
    const cell =
      floor(lat / cellDegrees) * columnCount + floor(lon / cellDegrees);
    const candidates = candidatesByCell.get(cell) ?? NO_CANDIDATES;
    let members: PlaceEntry[] | null = null;
    for (let index = 0; index < candidates.length; index++) {
      const candidate = candidates[index];
      const xDistance = lon - candidate.lon;
      const yDistance = (lat - candidate.lat) * candidate.latScale;
      if (xDistance * xDistance + yDistance * yDistance < squaredRadius) {
        members = candidate.members;
        break;
      }
    }
    if (members === null) {
      addCluster(place, lat, lon);
    } else {
      members.push(place);
    }
  }
  return clusters;
}
