import {getPlaceIdentity} from './identity';
import {findPreferredEntries, isPreferred, mergeSorted} from './mergePlaces';
import type {PlaceEntry} from './types';

export interface IndexedPlaces {
  /** One article per identity, most notable first. */
  places: readonly PlaceEntry[];
  /**
   * Returns, in any order, the items of `places` that have one of `identities`.
   * It may add articles with those identities that lost to a preferred one.
   */
  findByIdentity(identities: readonly string[]): PlaceEntry[];
}

/** Each lookup scans `places`. */
export function createIndexedPlaces(
  places: readonly PlaceEntry[],
): IndexedPlaces {
  return {
    places,
    findByIdentity(identities) {
      const identitySet = new Set(identities);
      return places.filter(place => identitySet.has(getPlaceIdentity(place)));
    },
  };
}

/** Returns the `candidates` that `base` lacks or has in a less preferred language, and the places that they replace. */
export function findNewPlaces(
  base: IndexedPlaces,
  candidates: readonly PlaceEntry[],
  lang: string,
): {newPlaces: PlaceEntry[]; replacedPlaces: Set<PlaceEntry>} {
  const identities = candidates.map(getPlaceIdentity);
  const rivals = findPreferredEntries([base.findByIdentity(identities)], lang);
  const newPlaces: PlaceEntry[] = [];
  const replacedPlaces = new Set<PlaceEntry>();
  candidates.forEach((candidate, index) => {
    const rival = rivals.get(identities[index]);
    if (rival === undefined) {
      newPlaces.push(candidate);
    } else if (isPreferred(candidate, rival, lang)) {
      newPlaces.push(candidate);
      replacedPlaces.add(rival);
    }
  });
  return {newPlaces, replacedPlaces};
}

/**
 * Has the result of `mergePlaces([base.places, additions], lang)`. `additions`
 * must be sorted most notable first and hold one article per identity. Returns
 * `base` itself if they change nothing.
 */
export function addPlaces(
  base: IndexedPlaces,
  additions: readonly PlaceEntry[],
  lang: string,
): IndexedPlaces {
  if (additions.length === 0) {
    return base;
  }
  const {newPlaces, replacedPlaces} = findNewPlaces(base, additions, lang);
  if (newPlaces.length === 0) {
    return base;
  }

  const keptPlaces =
    replacedPlaces.size === 0
      ? base.places
      : base.places.filter(place => !replacedPlaces.has(place));
  const added = createIndexedPlaces(newPlaces);
  return {
    places: mergeSorted(keptPlaces, newPlaces),
    findByIdentity: keys =>
      base.findByIdentity(keys).concat(added.findByIdentity(keys)),
  };
}
