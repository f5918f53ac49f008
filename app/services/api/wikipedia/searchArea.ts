import {wrapDegrees} from '../../../domain/geo/sphere';
import type {Circle} from '../../../domain/geo/types';
import type {RequestOptions} from '../types';
import type {ApiQuery} from './createApiQuery';
import {geosearchReplySchema} from './replySchemas';
import type {GeosearchResult, GeosearchSort} from './types';

const MIN_RADIUS_M = 10;
const MAX_RADIUS_M = 10_000;
const MAX_HIT_COUNT = 500;
/** The service removes stale hits after its cut, so a full reply can be under the maximum. */
const TRUNCATED_HIT_COUNT = 490;

export async function searchArea(
  query: ApiQuery,
  {center, radiusM}: Circle,
  lang: string,
  sort: GeosearchSort,
  options: RequestOptions,
): Promise<GeosearchResult> {
  const reply = await query(
    lang,
    {
      list: 'geosearch',
      gscoord: [center.lat, wrapDegrees(center.lon)]
        .map(degrees => degrees.toFixed(6))
        .join('|'),
      gsradius: Math.min(
        MAX_RADIUS_M,
        Math.max(MIN_RADIUS_M, Math.ceil(radiusM)),
      ),
      gslimit: MAX_HIT_COUNT,
      gssort: sort === 'distance' ? undefined : sort,
    },
    geosearchReplySchema,
    options,
  );
  const hits = reply.query.geosearch.map(({pageid, lat, lon}) => ({
    pageId: pageid,
    lang,
    lat,
    lon,
  }));
  return {hits, isTruncated: hits.length >= TRUNCATED_HIT_COUNT};
}
