import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {addRecentSearch} from '../../domain/search/recentSearches';
import {useServices} from '../../providers/hooks';
import {
  loadRecentSearches,
  saveRecentSearches,
} from '../../services/search/recentSearchStorage';
import {showToast} from '../../ui/toast';

export interface RecentSearches {
  /** Newest first; null until they are loaded. */
  queries: readonly string[] | null;
  add(query: string): void;
  clear(): void;
}

const QUERY_KEY = ['recentSearches'];

export function useRecentSearches(): RecentSearches {
  const {t} = useTranslation();
  const {keyValueStore} = useServices();
  const queryClient = useQueryClient();
  const {data, isPending} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadRecentSearches(keyValueStore),
  });

  function saveQueries(queries: string[]): void {
    saveRecentSearches(keyValueStore, queries).then(
      () => queryClient.setQueryData(QUERY_KEY, queries),
      () => showToast(t('saveFailed')),
    );
  }

  return {
    queries: isPending ? null : (data ?? []),
    add: query => saveQueries(addRecentSearch(data ?? [], query)),
    clear: () => saveQueries([]),
  };
}
