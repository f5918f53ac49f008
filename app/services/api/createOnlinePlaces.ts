import {getDistanceM} from '../../domain/geo/sphere';
import type {Circle} from '../../domain/geo/types';
import {getSearchLanguages} from '../../domain/language';
import {getPlaceKey} from '../../domain/place/identity';
import type {Place} from '../../domain/place/types';
import {createEmitter} from '../createEmitter';
import {createLruCache} from '../createLruCache';
import {throwIfAborted} from '../timing';
import {createCachedAreaSearch} from './online/createCachedAreaSearch';
import {createEntryCache} from './online/createEntryCache';
import {fetchFullPlaces} from './online/fetchFullPlaces';
import {fetchRandomPlaces} from './online/fetchRandomPlaces';
import type {OnlinePlaces, RequestOptions, UserRequestOptions} from './types';
import {
  MAX_PAGES_PER_REQUEST,
  type GeoHit,
  type GeosearchResult,
  type WikipediaClient,
} from './wikipedia/types';

const MAX_CACHED_PLACE_COUNT = 100;

function getUserOptions(options: UserRequestOptions): RequestOptions {
  return {...options, priority: 'user'};
}

/** A reply sorted by distance is complete up to its last hit. */
function getCompleteRadiusM(
  area: Circle,
  {hits, isTruncated}: GeosearchResult,
): number {
  return isTruncated
    ? getDistanceM(area.center, hits[hits.length - 1])
    : area.radiusM;
}

export function createOnlinePlaces({
  wikipedia,
}: {
  wikipedia: WikipediaClient;
}): OnlinePlaces {
  const searchArea = createCachedAreaSearch(wikipedia);
  const entryCache = createEntryCache();
  const placeCache = createLruCache<Place>(MAX_CACHED_PLACE_COUNT);
  const emitter = createEmitter();
  let revision = 0;

  // One batch at a time leaves the queue free for the place that the user opens.
  async function loadEntries(
    hits: readonly GeoHit[],
    lang: string,
    options: RequestOptions,
  ): Promise<void> {
    let pendingHits = hits.filter(hit => !entryCache.has(hit, lang));
    while (pendingHits.length > 0) {
      const batch = pendingHits.slice(0, MAX_PAGES_PER_REQUEST);
      const entries = await wikipedia.fetchEntries(batch, lang, options);
      entryCache.add(batch, entries, lang);
      revision += 1;
      emitter.emit();
      pendingHits = pendingHits.filter(hit => !entryCache.has(hit, lang));
    }
  }

  return {
    async loadArea(area, lang, sort, userOptions) {
      const options = getUserOptions(userOptions);
      const results: GeosearchResult[] = [];
      for (const wikiLang of getSearchLanguages(lang)) {
        const result = await searchArea(area, wikiLang, sort, options);
        await loadEntries(result.hits, lang, options);
        results.push(result);
      }
      throwIfAborted(options.signal);
      const isTruncated = results.some(result => result.isTruncated);
      return {
        isTruncated,
        completeRadiusM:
          isTruncated && sort === 'relevance'
            ? 0
            : Math.min(
                ...results.map(result => getCompleteRadiusM(area, result)),
              ),
      };
    },
    queryBoundingBox: entryCache.queryBoundingBox,
    async fetchPlace(entry, options) {
      const key = getPlaceKey(entry);
      const cachedPlace = placeCache.get(key);
      if (cachedPlace) {
        return cachedPlace;
      }
      const [place] = await fetchFullPlaces(
        wikipedia,
        [entry],
        getUserOptions(options),
      );
      if (!place) {
        return null;
      }
      placeCache.set(key, place);
      return place;
    },
    searchPlaces: (query, lang, near, options) =>
      wikipedia.searchEntries(query, lang, near, getUserOptions(options)),
    fetchRandomPlaces: (count, lang, options) =>
      fetchRandomPlaces(wikipedia, count, lang, options),
    getRevision: () => revision,
    subscribe: emitter.subscribe,
  };
}
