import {containsCircle} from '../../../domain/geo/searchArea';
import {getDistanceM} from '../../../domain/geo/sphere';
import type {Circle} from '../../../domain/geo/types';
import {createLruCache} from '../../createLruCache';
import type {RequestOptions} from '../types';
import type {
  GeosearchResult,
  GeosearchSort,
  WikipediaClient,
} from '../wikipedia/types';

const MAX_AREA_COUNT = 60;

interface CachedArea extends GeosearchResult {
  area: Circle;
  lang: string;
}

/** Returns a `searchArea` that sends no request for an area that an earlier reply covers. */
export function createCachedAreaSearch(
  wikipedia: WikipediaClient,
): WikipediaClient['searchArea'] {
  const cache = createLruCache<CachedArea>(MAX_AREA_COUNT);

  function findCoveringResult(
    area: Circle,
    lang: string,
  ): GeosearchResult | undefined {
    const covering = cache
      .getValues()
      .find(
        cached =>
          cached.lang === lang &&
          !cached.isTruncated &&
          containsCircle(cached.area, area),
      );
    return (
      covering && {
        hits: covering.hits.filter(
          hit => getDistanceM(area.center, hit) <= area.radiusM,
        ),
        isTruncated: false,
      }
    );
  }

  return async (
    area: Circle,
    lang: string,
    sort: GeosearchSort,
    options: RequestOptions,
  ) => {
    const {center, radiusM} = area;
    const key = [lang, sort, center.lat, center.lon, radiusM].join('|');
    const cachedResult = cache.get(key) ?? findCoveringResult(area, lang);
    if (cachedResult) {
      return cachedResult;
    }
    const result = await wikipedia.searchArea(area, lang, sort, options);
    cache.set(key, {...result, area, lang});
    return result;
  };
}
