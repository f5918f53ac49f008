import {getSortKey} from '../ranking/compareNotability';
import {FALLBACK_LANGUAGE, getPlaceIdentity} from './identity';
import type {PlaceEntry} from './types';

/**
 * Returns the first index from `start` at which `entry` precedes the item of
 * `list`. It advances by `step` items, then bisects the last step.
 */
function findInsertionIndex(
  list: readonly PlaceEntry[],
  entry: PlaceEntry,
  start: number,
  step: number,
): number {
  const {length} = list;
  const sortKey = getSortKey(entry);
  let low = start;
  while (low + step <= length && getSortKey(list[low + step - 1]) <= sortKey) {
    low += step;
  }
  let high = Math.min(low + step - 1, length);
  while (low < high) {
    // eslint-disable-next-line no-bitwise
    const middle = (low + high) >> 1;
    if (getSortKey(list[middle]) <= sortKey) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Merges two lists that are sorted most notable first, and keeps duplicates.
 * If `second` is short, it compares few items of `first`.
 */
export function mergeSorted<Entry extends PlaceEntry>(
  first: readonly Entry[],
  second: readonly Entry[],
): readonly Entry[] {
  if (first.length === 0 || second.length === 0) {
    return second.length === 0 ? first : second;
  }
  // On Hermes, overwriting a full array is several times faster than growing one.
  const merged = second.concat(first);
  const step = Math.ceil(first.length / second.length);
  let firstIndex = 0;
  for (let secondIndex = 0; secondIndex < second.length; secondIndex++) {
    const entry = second[secondIndex];
    const insertionIndex = findInsertionIndex(first, entry, firstIndex, step);
    for (; firstIndex < insertionIndex; firstIndex++) {
      merged[firstIndex + secondIndex] = first[firstIndex];
    }
    merged[firstIndex + secondIndex] = entry;
  }
  // The rest of `first` is already at its final indexes.
  return merged;
}

function getLanguagePreference(entry: PlaceEntry, lang: string): number {
  if (entry.lang === lang) {
    return 2;
  }
  return entry.lang === FALLBACK_LANGUAGE ? 1 : 0;
}

/** An article in `lang` is preferred to one in English, and that to any other. */
export function isPreferred(
  entry: PlaceEntry,
  rival: PlaceEntry,
  lang: string,
): boolean {
  return (
    getLanguagePreference(entry, lang) > getLanguagePreference(rival, lang)
  );
}

/** Maps each identity to its preferred article. Among equals, the first one wins. */
export function findPreferredEntries<Entry extends PlaceEntry>(
  lists: ReadonlyArray<readonly Entry[]>,
  lang: string,
): Map<string, Entry> {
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
  return preferredEntries;
}

/**
 * Merges `lists`, each sorted most notable first, into one sorted list with one
 * article per identity, the one that `findPreferredEntries` chooses.
 */
export function mergePlaces<Entry extends PlaceEntry>(
  lists: ReadonlyArray<readonly Entry[]>,
  lang: string,
): readonly Entry[] {
  const preferredEntries = findPreferredEntries(lists, lang);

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
