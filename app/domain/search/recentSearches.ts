import {normalizeSearchText} from './normalizeSearchText';

export const MAX_RECENT_SEARCH_COUNT = 8;

/** Puts `query` first, in place of any earlier spelling of it. */
export function addRecentSearch(
  recentSearches: readonly string[],
  query: string,
): string[] {
  const normalizedQuery = normalizeSearchText(query);
  const others = recentSearches.filter(
    recent => normalizeSearchText(recent) !== normalizedQuery,
  );
  return [query.trim(), ...others].slice(0, MAX_RECENT_SEARCH_COUNT);
}
