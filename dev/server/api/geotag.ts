import type {Article} from '../dataset/types';
import type {JsonObject} from './types';

export const GEOTAG_PROPERTIES = [
  'type',
  'name',
  'dim',
  'country',
  'region',
  'globe',
];

const DEFAULT_DIMENSION = 1000;
const DIMENSION_BY_TYPE: Record<string, number> = {
  country: 1000000,
  adm1st: 1000000,
  adm2nd: 30000,
  adm3rd: 10000,
  city: 10000,
  isle: 10000,
  mountain: 10000,
  waterbody: 10000,
  event: 5000,
};

/** Returns the approximate size of the object in metres. */
export function getDimension(article: Article): number {
  return (
    article.dim ?? DIMENSION_BY_TYPE[article.type ?? ''] ?? DEFAULT_DIMENSION
  );
}

export function formatGeotag(
  article: Article,
  properties: readonly string[],
): JsonObject {
  return {
    lat: article.lat,
    lon: article.lon,
    primary: true,
    ...(properties.includes('type') && {type: article.type}),
    ...(properties.includes('dim') && {dim: String(getDimension(article))}),
    ...(properties.includes('globe') && {globe: article.globe ?? 'earth'}),
  };
}
