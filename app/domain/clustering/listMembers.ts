import {mergeSorted} from '../place/mergePlaces';
import type {PlaceEntry} from '../place/types';
import type {Cluster} from './types';

/**
 * Returns the members of `clusters`, most notable first. The order comes from
 * `sortedPlaces`, which is faster than a sort; only the selected place can be
 * missing from it.
 */
export function listMembers(
  clusters: readonly Cluster[],
  sortedPlaces: readonly PlaceEntry[],
): readonly PlaceEntry[] {
  const remaining = new Set<PlaceEntry>();
  clusters.forEach(cluster =>
    cluster.getMembers().forEach(member => remaining.add(member)),
  );
  const members = sortedPlaces.filter(place => remaining.delete(place));
  return mergeSorted(members, Array.from(remaining));
}
