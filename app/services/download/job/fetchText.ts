import * as z from 'zod';

import {FALLBACK_LANGUAGE, getPlaceKey} from '../../../domain/place/identity';
import {mergePlaces} from '../../../domain/place/mergePlaces';
import {placeEntrySchema, placeSchema} from '../../../domain/place/placeSchema';
import type {Place, PlaceEntry} from '../../../domain/place/types';
import {
  MAX_PAGES_PER_REQUEST,
  MAX_SUMMARIES_PER_REQUEST,
  type GeoHit,
} from '../../api/wikipedia/types';
import {getPhotoPath} from '../../photos/photoPaths';
import {addPhotoDetails} from './addPhotoDetails';
import {fetchInBatches} from './fetchInBatches';
import type {JobContext} from './JobContext';

type Article = (GeoHit | PlaceEntry) & {lastRevisionId?: number};

interface RegionText {
  /** One article per identity. */
  places: readonly Place[];
  /** The members of `places` that the shards lack or hold in an older revision. */
  fetchedPlaces: readonly Place[];
}

/** Replaces each English hit with its article in the job's language, if there is one. */
async function applyLanguage(
  context: JobContext,
  hits: GeoHit[],
): Promise<Article[]> {
  const {job, wikipedia, requestOptions} = context;
  if (job.lang === FALLBACK_LANGUAGE) {
    return hits;
  }
  const entries = await fetchInBatches<GeoHit, Article>(context, {
    phase: 'languages',
    items: hits.filter(hit => hit.lang === FALLBACK_LANGUAGE),
    getKey: getPlaceKey,
    batchSize: MAX_PAGES_PER_REQUEST,
    resultSchema: placeEntrySchema.extend({lastRevisionId: z.number()}),
    fetchBatch: async batch => [
      ...(
        await wikipedia.fetchEntries(batch, job.lang, requestOptions)
      ).values(),
    ],
  });
  const localHits = hits.filter(hit => hit.lang === job.lang);
  // An entry replaces the hit of the same article, because it also holds what the English one passed on.
  const articlesByKey = new Map(
    [...localHits, ...entries].map(article => [getPlaceKey(article), article]),
  );
  return [...articlesByKey.values()];
}

/** Removes each place that was edited or deleted since it was stored from `storedPlaces`. */
async function dropOutdatedPlaces(
  context: JobContext,
  articles: Article[],
  storedPlaces: Map<string, Place>,
): Promise<void> {
  const {wikipedia, requestOptions} = context;
  const storedArticles = articles.filter(article =>
    storedPlaces.has(getPlaceKey(article)),
  );
  const revisionIds = new Map(
    await fetchInBatches(context, {
      phase: 'changes',
      items: storedArticles.filter(item => item.lastRevisionId === undefined),
      getKey: getPlaceKey,
      batchSize: MAX_PAGES_PER_REQUEST,
      resultSchema: z.tuple([z.string(), z.number()]),
      fetchBatch: async batch => [
        ...(await wikipedia.fetchRevisions(batch, requestOptions)),
      ],
    }),
  );
  for (const article of storedArticles) {
    const key = getPlaceKey(article);
    const revisionId = article.lastRevisionId ?? revisionIds.get(key);
    if (revisionId !== storedPlaces.get(key)?.lastRevisionId) {
      storedPlaces.delete(key);
    }
  }
}

/** Obtains the full place of each hit, from the shards if possible. Writes only the journal. */
export async function fetchText(
  context: JobContext,
  hits: GeoHit[],
): Promise<RegionText> {
  const {region, job, wikipedia, placeStore, requestOptions} = context;
  const articles = await applyLanguage(context, hits);
  const storedPlaces = await placeStore.shards.readPlaces(articles);
  if (job.kind === 'update') {
    await dropOutdatedPlaces(context, articles, storedPlaces);
  }
  const summaries = await fetchInBatches<Article, Place>(context, {
    phase: 'summaries',
    items: articles.filter(article => !storedPlaces.has(getPlaceKey(article))),
    getKey: getPlaceKey,
    batchSize: MAX_SUMMARIES_PER_REQUEST,
    resultSchema: placeSchema,
    fetchBatch: batch => wikipedia.fetchPlaces(batch, requestOptions),
  });
  const fetchedPlaces = (await addPhotoDetails(context, summaries)).map(
    (place): Place => ({
      ...place,
      regionId: region.id,
      thumbLocalPath:
        place.photoKey && getPhotoPath('downloads', place.photoKey),
    }),
  );
  const places = mergePlaces(
    [[...fetchedPlaces, ...storedPlaces.values()]],
    job.lang,
  );
  const fetchedSet = new Set(fetchedPlaces);
  return {
    places,
    fetchedPlaces: places.filter(place => fetchedSet.has(place)),
  };
}
