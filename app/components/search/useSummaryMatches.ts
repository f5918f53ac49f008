import {useQuery} from '@tanstack/react-query';

import type {Place} from '../../domain/place/types';
import {useRevision, useRuntime} from '../../providers/hooks';
import {useAppSelector} from '../../redux/hooks';
import {selectLanguage} from '../../redux/settingsSlice';
import {searchSummaries} from '../../services/search/searchSummaries';
import {waitForDelay} from '../../services/timing';
import {DEBOUNCE_MS} from './useOnlineMatches';

export interface SummaryMatches {
  places: readonly Place[];
  isLoading: boolean;
}

/** Scans the stored summaries once typing pauses. */
export function useSummaryMatches(
  query: string,
  isEnabled: boolean,
): SummaryMatches {
  const {storedPlaces, services} = useRuntime();
  const lang = useAppSelector(selectLanguage);
  const text = query.trim();
  const {data, isLoading} = useQuery({
    queryKey: ['summaryMatches', lang, useRevision(storedPlaces), text],
    enabled: isEnabled,
    queryFn: async ({signal}) => {
      await waitForDelay(services.clock, DEBOUNCE_MS, signal);
      return searchSummaries(storedPlaces, text, lang, signal);
    },
  });
  return {places: isEnabled && data ? data : [], isLoading};
}
