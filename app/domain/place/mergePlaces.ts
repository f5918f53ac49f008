import {compareNotability} from '../ranking/compareNotability';
import {FALLBACK_LANGUAGE, getPlaceIdentity} from './identity';
import type {PlaceEntry} from './types';

/** Merges two lists that are sorted most notable first, and keeps duplicates. */
export function mergeSorted<Entry extends PlaceEntry>(
  first: readonly Entry[],
  second: readonly Entry[],
): readonly Entry[] {
  if (first.length === 0 || second.length === 0) {
    return second.length === 0 ? first : second;
  }
  // On Hermes, overwriting a full array is several times faster than growing one.
  const merged = first.concat(second);
  const firstCount = first.length;
  let secondIndex = 0;
  let nextNotability = second[0].notability;
  for (let firstIndex = 0; firstIndex < firstCount; firstIndex++) {
    const entry = first[firstIndex];
    while (
      nextNotability >= entry.notability &&
      compareNotability(second[secondIndex], entry) < 0
    ) {
      merged[firstIndex + secondIndex] = second[secondIndex];
      secondIndex += 1;
      nextNotability = second[secondIndex]?.notability ?? -Infinity;
    }
    merged[firstIndex + secondIndex] = entry;
  }
  // The rest of `second` is already in place.
  return merged;
}

function getLanguagePreference(entry: PlaceEntry, lang: string): number {
  if (entry.lang === lang) {
    return 2;
  }
  return entry.lang === FALLBACK_LANGUAGE ? 1 : 0;
}

function isPreferred(
  entry: PlaceEntry,
  rival: PlaceEntry,
  lang: string,
): boolean {
  return (
    getLanguagePreference(entry, lang) > getLanguagePreference(rival, lang)
  );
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
  lists.forEach(list =>
    list.forEach(entry => {
      const identity = getPlaceIdentity(entry);
      const rival = preferredEntries.get(identity);
      if (rival === undefined || isPreferred(entry, rival, lang)) {
        preferredEntries.set(identity, entry);
      }
    }),
  );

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
 * article per identity, and is faster if `additions` is the shorter list. It
 * returns `places` itself if `additions` change nothing.
 */
export function addPlaces<Entry extends PlaceEntry>(
  places: readonly Entry[],
  additions: readonly Entry[],
  lang: string,
): readonly Entry[] {
  if (places.length === 0 || additions.length === 0) {
    return additions.length === 0 ? places : additions;
  }
  // A Map keeps the order of insertion, so its values stay sorted.
  const newEntries = new Map<string, Entry>();
  additions.forEach(entry => newEntries.set(getPlaceIdentity(entry), entry));
  const replacedPlaces = new Set<Entry>();
  for (let index = 0; index < places.length; index++) {
    const place = places[index];
    const identity = getPlaceIdentity(place);
    const addition = newEntries.get(identity);
    if (addition === undefined) {
      continue;
    }
    if (isPreferred(addition, place, lang)) {
      replacedPlaces.add(place);
    } else {
      newEntries.delete(identity);
    }
  }
  const keptPlaces =
    replacedPlaces.size === 0
      ? places
      : places.filter(place => !replacedPlaces.has(place));
  return mergeSorted(keptPlaces, Array.from(newEntries.values()));
}
