import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import type {PlaceEntry} from '../../domain/place/types';
import {isSearchable} from '../../domain/search/queryText';
import {rankByTitleMatch} from '../../domain/search/searchPlaces';
import {useRuntime} from '../../providers/hooks';
import {useIsSlow} from '../../providers/useIsSlow';
import {selectIsOnline} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {selectLastCamera} from '../../redux/mapSlice';
import {selectLanguage} from '../../redux/settingsSlice';
import {waitForDelay} from '../../services/timing';

export interface OnlineMatches {
  status: 'offline' | 'loading' | 'retrying' | 'failed' | 'done';
  places: readonly PlaceEntry[];
  /** This query has been slow. It stays true after a late reply. */
  isSlow: boolean;
  retry(): void;
}

/** The online and the summary search wait this long for the next keystroke, which aborts them. */
export const DEBOUNCE_MS = 300;

/** Each query has its own cache entry, so a late reply cannot replace a newer one. */
export function useOnlineMatches(query: string): OnlineMatches {
  const {onlinePlaces, services} = useRuntime();
  const lang = useAppSelector(selectLanguage);
  const isOnline = useAppSelector(selectIsOnline);
  const near = useAppSelector(selectLastCamera)?.center ?? null;
  const [isRetrying, setIsRetrying] = useState(false);
  const text = query.trim();
  const {data, isError, isFetching, refetch} = useQuery({
    queryKey: ['onlineMatches', lang, text],
    enabled: isOnline && isSearchable(text),
    queryFn: async ({signal}) => {
      setIsRetrying(false);
      await waitForDelay(services.clock, DEBOUNCE_MS, signal);
      const entries = await onlinePlaces.searchPlaces(text, lang, near, {
        signal,
        onRetry: () => setIsRetrying(true),
      });
      return rankByTitleMatch(entries, text);
    },
  });
  const isSlow = useIsSlow(text, isFetching);

  function getStatus(): OnlineMatches['status'] {
    if (!isOnline) {
      return 'offline';
    }
    if (isFetching) {
      return isRetrying ? 'retrying' : 'loading';
    }
    return isError ? 'failed' : 'done';
  }

  return {
    status: getStatus(),
    places: isOnline && data ? data : [],
    isSlow,
    retry: refetch,
  };
}
