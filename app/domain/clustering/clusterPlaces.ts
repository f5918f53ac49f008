import {getWorldSize} from '../geo/mercator';
import type {PlaceEntry} from '../place/types';
import {type Group, groupPlaces} from './groupPlaces';
import type {PlaceColumns} from './placeColumns';
import type {PlaceMatcher} from './placeFilter';
import type {Cluster} from './types';

export const CLUSTER_RADIUS = 48;

/**
 * Adds each place, most notable first, to the first cluster within
 * CLUSTER_RADIUS at `zoom`, or starts a cluster with it. The result has the same
 * order and does not depend on the camera's centre. From zoom 5 the error of a
 * distance is under a point.
 */
export function clusterPlaces(
  columns: PlaceColumns,
  zoom: number,
  isIncluded: PlaceMatcher | null = null,
): Cluster[] {
  const {places} = columns;
  const radiusDegrees = (360 * CLUSTER_RADIUS) / getWorldSize(zoom);
  const {groups, nextIndexes} = groupPlaces(columns, radiusDegrees, isIncluded);

  function getMembers({firstIndex, count}: Group): PlaceEntry[] {
    const members = new Array<PlaceEntry>(count);
    let placeIndex = firstIndex;
    for (let memberIndex = 0; memberIndex < count; memberIndex++) {
      members[memberIndex] = places[placeIndex];
      placeIndex = nextIndexes[placeIndex];
    }
    return members;
  }

  return groups.map(group => ({
    place: places[group.firstIndex],
    count: group.count,
    getMembers: () => getMembers(group),
  }));
}
