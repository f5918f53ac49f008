import {groupBy} from '../../domain/collections';
import {
  assignWeight,
  drawSample,
  sumWeighted,
  type Weighted,
} from '../../domain/estimate/sampling';
import {FALLBACK_LANGUAGE, getPlaceKey} from '../../domain/place/identity';
import type {PlaceEntry} from '../../domain/place/types';
import {compareNotability} from '../../domain/ranking/compareNotability';
import {isRequestError} from '../api/RequestError';
import type {RequestOptions} from '../api/types';
import {
  MAX_PAGES_PER_REQUEST,
  MAX_SUMMARIES_PER_REQUEST,
} from '../api/wikipedia/types';
import type {Runtime} from '../createRuntime';
import type {AreaSurvey, RegionEstimate} from './types';

type PlaceSources = Pick<Runtime, 'wikipedia' | 'photos'>;
type EntrySample = ReadonlyArray<Weighted<PlaceEntry>>;

const ENTRY_SAMPLE_COUNT = 2 * MAX_PAGES_PER_REQUEST;
const THUMBNAIL_SAMPLE_COUNT = 8;

/** Returns a sample of the articles that a download stores, most notable first. */
async function fetchEntrySample(
  {wikipedia}: PlaceSources,
  {hits, lang}: AreaSurvey,
  options: RequestOptions,
): Promise<EntrySample> {
  const hitsByWiki = [...groupBy(hits, ({item}) => item.lang).values()];
  const sample = hitsByWiki.flatMap(wikiHits =>
    drawSample(wikiHits, ENTRY_SAMPLE_COUNT / hitsByWiki.length),
  );
  const entries = await wikipedia.fetchEntries(
    sample.map(({item}) => item),
    lang,
    options,
  );
  return sample
    .flatMap(({item: hit, weight}) => {
      const entry = entries.get(getPlaceKey(hit));
      // A local article with an English version is counted through the English hit.
      const isDuplicate = hit.lang !== FALLBACK_LANGUAGE && entry?.englishTitle;
      return entry && !isDuplicate ? assignWeight([entry], weight) : [];
    })
    .sort((first, second) => compareNotability(first.item, second.item));
}

/** A place is stored once in full, and once as an entry of the index. */
async function estimateTextBytes(
  {wikipedia}: PlaceSources,
  entries: EntrySample,
  options: RequestOptions,
): Promise<number> {
  const sample = drawSample(entries, MAX_SUMMARIES_PER_REQUEST);
  const places = await wikipedia.fetchPlaces(
    sample.map(({item}) => item),
    options,
  );
  return sumWeighted(sample, entry => {
    const place = places.find(item => getPlaceKey(item) === getPlaceKey(entry));
    return JSON.stringify([entry, place]).length;
  });
}

/** The sampled thumbnails stay in the photo cache, from which a download copies them. */
async function estimatePhotoBytes(
  {photos}: PlaceSources,
  entries: EntrySample,
  options: RequestOptions,
): Promise<number> {
  const urls = entries.flatMap(({item: {thumbUrl}, weight}) =>
    thumbUrl ? assignWeight([thumbUrl], weight) : [],
  );
  let photoBytes = 0;
  for (const {item: url, weight} of drawSample(urls, THUMBNAIL_SAMPLE_COUNT)) {
    try {
      const {sizeBytes} = await photos.storePhoto('cache', url, options);
      photoBytes += weight * sizeBytes;
    } catch (error) {
      // A download skips such a photo too.
      if (!isRequestError(error, 'notFound', 'refused')) {
        throw error;
      }
    }
  }
  return photoBytes;
}

/** The result's `sizeBytes` covers text and photos, but not the map. */
export async function estimatePlaces(
  sources: PlaceSources,
  survey: AreaSurvey,
  options: RequestOptions,
): Promise<RegionEstimate> {
  const entries = await fetchEntrySample(sources, survey, options);
  const [textBytes, photoBytes] = await Promise.all([
    estimateTextBytes(sources, entries, options),
    estimatePhotoBytes(sources, entries, options),
  ]);
  return {
    placeCount: Math.round(sumWeighted(entries)),
    sizeBytes: textBytes + photoBytes,
  };
}
