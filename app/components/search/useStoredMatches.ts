import {skipToken, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {PlaceEntry} from '../../domain/place/types';
import {isSearchable} from '../../domain/search/queryText';
import {searchTitles} from '../../domain/search/searchTitles';
import {useRevision, useRuntime} from '../../providers/hooks';
import type {TitleIndex} from '../../services/storage/types';

type PlaceList = readonly PlaceEntry[];

interface StoredMatches {
  /** Each region's matches, most notable first. Null while loading; empty after a failure. */
  matchLists: readonly PlaceList[] | null;
  hasFailed: boolean;
  hasStoredPlaces: boolean;
  retry(): void;
}

const NO_MATCH_LISTS: readonly PlaceList[] = [];

function findRanks(index: TitleIndex, query: string, limit: number): number[] {
  return isSearchable(query)
    ? searchTitles(index.normalizedTitles, query, limit).sort(
        (first, second) => first - second,
      )
    : [];
}

/** Returns up to `limit` title matches per region, in the same render if their index chunks are in memory. */
export function useStoredMatches(query: string, limit: number): StoredMatches {
  const {storedPlaces} = useRuntime();
  const revision = useRevision(storedPlaces);
  const indexQuery = useQuery({
    queryKey: ['titleIndexes', revision],
    queryFn: () => storedPlaces.getTitleIndexes(),
    gcTime: 0,
  });
  const indexes = indexQuery.data;
  const searches = useMemo(
    () =>
      indexes?.map(index => ({index, ranks: findRanks(index, query, limit)})),
    [indexes, limit, query],
  );
  const loadedLists = useMemo(() => {
    const lists = searches?.map(({index, ranks}) =>
      index.getLoadedEntries(ranks),
    );
    return lists?.every(list => list !== null) ? lists : null;
  }, [searches]);

  const unloadedSearches = loadedLists === null ? searches : undefined;
  const entryQuery = useQuery({
    queryKey: ['storedMatches', unloadedSearches && query, limit, revision],
    queryFn: unloadedSearches
      ? () =>
          Promise.all(
            unloadedSearches.map(({index, ranks}) => index.loadEntries(ranks)),
          )
      : skipToken,
    // The store caches its entries.
    gcTime: 0,
  });

  const hasFailed = indexQuery.isError || entryQuery.isError;
  return {
    matchLists:
      loadedLists ?? entryQuery.data ?? (hasFailed ? NO_MATCH_LISTS : null),
    hasFailed,
    hasStoredPlaces: Boolean(
      indexes?.some(index => index.normalizedTitles.length > 0),
    ),
    retry: indexQuery.isError ? indexQuery.refetch : entryQuery.refetch,
  };
}
