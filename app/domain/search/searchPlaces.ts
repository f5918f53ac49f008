import {mergePlaces} from '../place/mergePlaces';
import type {PlaceEntry} from '../place/types';
import {compareNotability} from '../ranking/compareNotability';
import {normalizeSearchText} from './normalizeSearchText';
import {searchTitles} from './searchTitles';

/** Parallel arrays, most notable first. */
interface SearchablePlaces {
  entries: readonly PlaceEntry[];
  normalizedTitles: readonly string[];
}

export function createSearchablePlaces(
  entries: readonly PlaceEntry[],
): SearchablePlaces {
  return {
    entries,
    normalizedTitles: entries.map(({title}) => normalizeSearchText(title)),
  };
}

function findEntries(
  {entries, normalizedTitles}: SearchablePlaces,
  query: string,
  limit: number,
): PlaceEntry[] {
  return searchTitles(normalizedTitles, query, limit).map(
    index => entries[index],
  );
}

/** Returns the best title matches over all `sources`, one article per place. */
export function searchPlaces(
  sources: readonly SearchablePlaces[],
  query: string,
  lang: string,
  limit: number,
): PlaceEntry[] {
  const matchesBySource = sources.map(source =>
    findEntries(source, query, limit).sort(compareNotability),
  );
  const candidates = createSearchablePlaces(mergePlaces(matchesBySource, lang));
  return findEntries(candidates, query, limit);
}

/**
 * Orders `entries` by the kind of title match. Those that the service matched
 * in another way, such as through a redirect, follow in their given order.
 */
export function rankByTitleMatch(
  entries: readonly PlaceEntry[],
  query: string,
): PlaceEntry[] {
  const matches = findEntries(
    createSearchablePlaces(entries),
    query,
    entries.length,
  );
  return Array.from(new Set([...matches, ...entries]));
}
