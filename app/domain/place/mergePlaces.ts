import {compareNotability} from '../ranking/compareNotability';
import {FALLBACK_LANGUAGE, getPlaceIdentity} from './identity';
import type {PlaceEntry} from './types';

function mergeSorted<Entry extends PlaceEntry>(
  first: readonly Entry[],
  second: readonly Entry[],
): readonly Entry[] {
  const merged: Entry[] = [];
  let secondIndex = 0;
  for (const entry of first) {
    while (
      secondIndex < second.length &&
      compareNotability(second[secondIndex], entry) < 0
    ) {
      merged.push(second[secondIndex++]);
    }
    merged.push(entry);
  }
  return merged.concat(second.slice(secondIndex));
}

function getLanguagePreference(entry: PlaceEntry, lang: string): number {
  if (entry.lang === lang) {
    return 2;
  }
  return entry.lang === FALLBACK_LANGUAGE ? 1 : 0;
}

/**
 * Merges `lists`, each sorted most notable first, into one sorted list with one
 * article per identity: the one in `lang`, else in English, else any. Among
 * equals, the one from the earliest list wins.
 */
export function mergePlaces<Entry extends PlaceEntry>(
  lists: ReadonlyArray<readonly Entry[]>,
  lang: string,
): readonly Entry[] {
  const preferredEntries = new Map<string, Entry>();
  for (const list of lists) {
    for (const entry of list) {
      const identity = getPlaceIdentity(entry);
      const rival = preferredEntries.get(identity);
      if (
        rival === undefined ||
        getLanguagePreference(entry, lang) > getLanguagePreference(rival, lang)
      ) {
        preferredEntries.set(identity, entry);
      }
    }
  }

  // Deleting the key keeps one copy of an object that several lists hold.
  function takePreferredEntry(entry: Entry): boolean {
    const identity = getPlaceIdentity(entry);
    return (
      preferredEntries.get(identity) === entry &&
      preferredEntries.delete(identity)
    );
  }
  return lists.reduce<readonly Entry[]>(
    (merged, list) => mergeSorted(merged, list.filter(takePreferredEntry)),
    [],
  );
}

/**
 * Equals `mergePlaces([places, additions], lang)` for lists that each hold one
 * article per identity, and is faster if `additions` is the shorter list.
 */
export function addPlaces(
  places: readonly PlaceEntry[],
  additions: readonly PlaceEntry[],
  lang: string,
): readonly PlaceEntry[] {
  if (places.length === 0 || additions.length === 0) {
    return additions.length === 0 ? places : additions;
  }
  const addedIdentities = new Set(additions.map(getPlaceIdentity));
  const overlapping: PlaceEntry[] = [];
  const distinct: PlaceEntry[] = [];
  for (const place of places) {
    const isAdded = addedIdentities.has(getPlaceIdentity(place));
    (isAdded ? overlapping : distinct).push(place);
  }
  return mergeSorted(mergePlaces([overlapping, additions], lang), distinct);
}
