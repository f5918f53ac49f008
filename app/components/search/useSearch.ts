import {useDeferredValue, useState} from 'react';
import {Keyboard} from 'react-native';

import type {PlaceEntry} from '../../domain/place/types';
import {isSearchable} from '../../domain/search/queryText';
import {useShowOnMap} from '../place/useShowOnMap';
import {createSearchRows, type SearchRow} from './createSearchRows';
import {useLocalMatches} from './useLocalMatches';
import {useOnlineMatches} from './useOnlineMatches';
import {type RecentSearches, useRecentSearches} from './useRecentSearches';
import {useSummaryMatches} from './useSummaryMatches';

export interface Search {
  /** The field's text. */
  text: string;
  /** The text that `rows` answer, which can lag behind the field. */
  query: string;
  /** Null while the query is too short. */
  rows: SearchRow[] | null;
  recentSearches: RecentSearches;
  setText(text: string): void;
  submit(): void;
  showMore(): void;
  retryOnline(): void;
  retryStorage(): void;
  /** `recentQuery` is the search that finds `place` again. */
  openPlace(place: PlaceEntry, recentQuery: string): void;
}

export function useSearch(): Search {
  const showOnMap = useShowOnMap();
  const [text, setText] = useState('');
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  // The field shows a keystroke before the list does.
  const query = useDeferredValue(text);
  const hasQuery = isSearchable(query);
  const recentSearches = useRecentSearches();
  const local = useLocalMatches(query);
  const online = useOnlineMatches(query);
  const summaries = useSummaryMatches(
    query,
    hasQuery &&
      local.hasStoredPlaces &&
      (online.isSlow ||
        online.status === 'offline' ||
        online.status === 'failed'),
  );
  const isExpanded = expandedQuery === query;

  return {
    text,
    query,
    rows: hasQuery
      ? createSearchRows({local, online, summaries, isExpanded})
      : null,
    recentSearches,
    setText,
    submit() {
      if (isSearchable(text)) {
        recentSearches.add(text);
      }
    },
    showMore: () => setExpandedQuery(query),
    retryOnline: () => online.retry(),
    retryStorage: () => local.retry(),
    openPlace(place, recentQuery) {
      Keyboard.dismiss();
      recentSearches.add(recentQuery);
      showOnMap(place);
    },
  };
}
