import {getPlaceIdentity} from './identity';
import {findPreferredEntries, isPreferred, mergeSorted} from './mergePlaces';
import type {PlaceEntry} from './types';

export interface IndexedPlaces<Entry = PlaceEntry> {
  /** One article per identity, most notable first. */
  places: readonly Entry[];
  /**
   * Returns, in any order, the items of `places` that have one of `identities`.
   * It may add articles with those identities that lost to a preferred one.
   */
  findByIdentity(identities: readonly string[]): Entry[];
}

/** Each lookup scans `places`. */
export function createIndexedPlaces<Entry extends PlaceEntry>(
  places: readonly Entry[],
): IndexedPlaces<Entry> {
  return {
    places,
    findByIdentity(identities) {
      const identitySet = new Set(identities);
      return places.filter(place => identitySet.has(getPlaceIdentity(place)));
    },
  };
}

/**
 * Has the result of `mergePlaces([base.places, additions], lang)` without a
 * scan of `base.places`. `additions` must hold one article per identity.
 * Returns `base` itself if they change nothing.
 */
export function addPlaces<Entry extends PlaceEntry>(
  base: IndexedPlaces<Entry>,
  additions: readonly Entry[],
  lang: string,
): IndexedPlaces<Entry> {
  if (additions.length === 0) {
    return base;
  }
  const identities = additions.map(getPlaceIdentity);
  const rivals = findPreferredEntries([base.findByIdentity(identities)], lang);
  const newPlaces: Entry[] = [];
  const replacedPlaces = new Set<Entry>();
  additions.forEach((addition, index) => {
    const rival = rivals.get(identities[index]);
    if (rival === undefined) {
      newPlaces.push(addition);
    } else if (isPreferred(addition, rival, lang)) {
      newPlaces.push(addition);
      replacedPlaces.add(rival);
    }
  });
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
