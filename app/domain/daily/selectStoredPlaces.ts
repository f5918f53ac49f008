import {isSight} from '../itinerary/selectSights';
import {getPlaceIdentity} from '../place/identity';
import type {PlaceEntry} from '../place/types';

/** The choice is random among this many of the most notable unseen places. */
const POOL_SIZE = 100;

interface StoredPlaceQuery {
  /** Most notable first. */
  entries: readonly PlaceEntry[];
  count: number;
  seenIdentities: ReadonlySet<string>;
  pickedIdentities: ReadonlySet<string>;
  random(): number;
}

/**
 * Returns `count` unseen places, or none if all are seen. Places that were never
 * picked come first, and among them the sights with a photo. A short list repeats.
 */
export function selectStoredPlaces({
  entries,
  count,
  seenIdentities,
  pickedIdentities,
  random,
}: StoredPlaceQuery): PlaceEntry[] {
  const pool: Array<{place: PlaceEntry; rank: number}> = [];
  for (const place of entries) {
    const identity = getPlaceIdentity(place);
    if (!seenIdentities.has(identity)) {
      const repeatPenalty = pickedIdentities.has(identity) ? 2 : 0;
      const plainPenalty = isSight(place) && place.photoKey !== null ? 0 : 1;
      pool.push({place, rank: repeatPenalty + plainPenalty + random()});
    }
    if (pool.length === POOL_SIZE + pickedIdentities.size) {
      break;
    }
  }
  pool.sort((a, b) => a.rank - b.rank);
  return pool.length === 0
    ? []
    : Array.from(
        {length: count},
        (_, index) => pool[index % pool.length].place,
      );
}
