import {
  FALLBACK_LANGUAGE,
  getPlaceIdentity,
} from '../../../domain/place/identity';
import {mergePlaces} from '../../../domain/place/mergePlaces';
import type {Place, PlaceEntry} from '../../../domain/place/types';
import {compareNotability} from '../../../domain/ranking/compareNotability';
import type {RandomPlaceOptions} from '../types';
import type {WikipediaClient} from '../wikipedia/types';
import {fetchFullPlaces} from './fetchFullPlaces';

/** Most geotagged articles are stubs, so only the best of several candidates is used. */
const CANDIDATES_PER_PLACE = 4;
const MAX_SAMPLE_COUNT = 5;

function selectEntriesWithPhotos(
  entries: Iterable<PlaceEntry>,
  lang: string,
): readonly PlaceEntry[] {
  const withPhotos = Array.from(entries).filter(({photoKey}) => photoKey);
  return mergePlaces([withPhotos.sort(compareNotability)], lang);
}

export async function fetchRandomPlaces(
  wikipedia: WikipediaClient,
  count: number,
  lang: string,
  {excludedIdentities, ...options}: RandomPlaceOptions,
): Promise<Place[]> {
  let candidates: readonly PlaceEntry[] = [];
  for (
    let sampleCount = 0;
    sampleCount < MAX_SAMPLE_COUNT &&
    candidates.length < count * CANDIDATES_PER_PLACE;
    sampleCount++
  ) {
    const sample = await wikipedia.fetchRandomEntries(options);
    const allowedEntries = sample.filter(
      entry => !excludedIdentities?.has(getPlaceIdentity(entry)),
    );
    candidates = selectEntriesWithPhotos(
      [...candidates, ...allowedEntries],
      lang,
    );
  }
  if (lang !== FALLBACK_LANGUAGE) {
    const localized = await wikipedia.fetchEntries(candidates, lang, options);
    candidates = selectEntriesWithPhotos(localized.values(), lang);
  }
  return fetchFullPlaces(wikipedia, candidates.slice(0, count), options);
}
