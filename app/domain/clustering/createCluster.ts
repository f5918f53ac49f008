import type {PlaceEntry} from '../place/types';
import type {Cluster} from './types';

/** `members` must be sorted most notable first and must not be empty. */
export function createCluster(members: readonly PlaceEntry[]): Cluster {
  return {place: members[0], count: members.length, getMembers: () => members};
}
