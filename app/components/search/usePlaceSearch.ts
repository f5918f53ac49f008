import type {PlaceEntry} from '../../domain/place/types';
import {excludePlaces} from './excludePlaces';
import {useLocalMatches} from './useLocalMatches';
import {useOnlineMatches} from './useOnlineMatches';

interface PlaceSearch {
  /** Local matches, then online ones. Empty while `query` is too short. */
  places: readonly PlaceEntry[];
  isLoading: boolean;
  /** The online search is still running, and is taking long. */
  isSlow: boolean;
  /** The online search failed, so `places` holds local matches only. */
  hasFailed: boolean;
  retry(): void;
}

/** Searches place titles as one flat list, for pickers. */
export function usePlaceSearch(query: string): PlaceSearch {
  const local = useLocalMatches(query);
  const online = useOnlineMatches(query);
  const isOnlineLoading =
    online.status === 'loading' || online.status === 'retrying';
  return {
    places: [...local.places, ...excludePlaces(online.places, local.places)],
    isLoading: local.isLoading || isOnlineLoading,
    isSlow: isOnlineLoading && online.isSlow,
    hasFailed: online.status === 'failed',
    retry: online.retry,
  };
}
