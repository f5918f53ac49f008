import {getCityArea} from '../../domain/estimate/cityArea';
import {findNamesake} from '../../domain/estimate/regionName';
import {FALLBACK_LANGUAGE} from '../../domain/place/identity';
import {createCachedAreaSearch} from '../api/online/createCachedAreaSearch';
import type {RequestOptions} from '../api/types';
import type {Runtime} from '../createRuntime';
import {createResourceMeter} from './createResourceMeter';
import {estimateMapBytes} from './estimateMapBytes';
import {estimatePlaces} from './estimatePlaces';
import {surveyArea} from './surveyArea';
import type {RegionEstimator} from './types';

/** The largest radius that geosearch accepts. */
const CITY_SEARCH_RADIUS_M = 10_000;

function getRequestOptions(signal: AbortSignal | undefined): RequestOptions {
  return {priority: 'user', signal};
}

/** The estimator caches geosearch replies and tile sizes for as long as it lives. */
export function createRegionEstimator(runtime: Runtime): RegionEstimator {
  const {wikipedia, services} = runtime;
  const searchArea = createCachedAreaSearch(wikipedia);
  const measureResource = createResourceMeter(services);
  return {
    surveyArea: (bbox, lang, signal) =>
      surveyArea(searchArea, bbox, lang, getRequestOptions(signal)),
    async estimateRegion(survey, signal) {
      const options = getRequestOptions(signal);
      const [{placeCount, sizeBytes}, mapBytes] = await Promise.all([
        estimatePlaces(runtime, survey, options),
        estimateMapBytes(runtime, measureResource, survey, options),
      ]);
      return {placeCount, sizeBytes: Math.round(sizeBytes + mapBytes)};
    },
    async fetchNamesake({topHits, lang}, signal) {
      const options = getRequestOptions(signal);
      const entries = await wikipedia.fetchEntries(topHits, lang, options);
      return findNamesake([...entries.values()]);
    },
    async fetchCityArea(city, signal) {
      const {hits} = await searchArea(
        {center: city, radiusM: CITY_SEARCH_RADIUS_M},
        FALLBACK_LANGUAGE,
        'relevance',
        getRequestOptions(signal),
      );
      return getCityArea(city, hits);
    },
  };
}
