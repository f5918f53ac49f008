import {mergePlaces} from '../../domain/place/mergePlaces';
import type {Place} from '../../domain/place/types';
import {compareNotability} from '../../domain/ranking/compareNotability';
import {createSummaryMatcher} from '../../domain/search/summaryMatch';
import type {StoredPlaces} from '../storage/types';

export const MAX_SUMMARY_MATCH_COUNT = 30;

/** Returns the most notable stored places whose summaries hold every word of `query`. */
export async function searchSummaries(
  storedPlaces: Pick<StoredPlaces, 'scanPlaces'>,
  query: string,
  lang: string,
  signal?: AbortSignal,
): Promise<readonly Place[]> {
  const isMatch = createSummaryMatcher(query);
  let bestMatches: readonly Place[] = [];
  if (isMatch) {
    await storedPlaces.scanPlaces(places => {
      const matches = places
        .filter(place => isMatch(place.summary))
        .sort(compareNotability);
      bestMatches = mergePlaces([bestMatches, matches], lang).slice(
        0,
        MAX_SUMMARY_MATCH_COUNT,
      );
    }, signal);
  }
  return bestMatches;
}
