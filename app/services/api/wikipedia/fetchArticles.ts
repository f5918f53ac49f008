import {getPlaceKey} from '../../../domain/place/identity';
import type {Place, PlaceReference} from '../../../domain/place/types';
import type {RequestOptions} from '../types';
import {createPageBatches} from './batches';
import {convertPageToPlace} from './convertPage';
import type {ApiQuery} from './createApiQuery';
import {fetchPages} from './fetchPages';
import {convertPagesToLinkedEntries, localizeEntries} from './languageFallback';
import {getEntryParameters, getPlaceParameters} from './pageParameters';
import {
  MAX_PAGES_PER_REQUEST,
  MAX_SUMMARIES_PER_REQUEST,
  type ArticleEntry,
  type GeoHit,
} from './types';

export async function fetchEntries(
  query: ApiQuery,
  hits: readonly PlaceReference[],
  readerLang: string,
  options: RequestOptions,
): Promise<Map<string, ArticleEntry>> {
  const items = [];
  for (const {lang, pageids} of createPageBatches(
    hits,
    MAX_PAGES_PER_REQUEST,
  )) {
    const {pages} = await fetchPages(
      query,
      lang,
      {...getEntryParameters(lang, readerLang), pageids},
      options,
    );
    items.push(...convertPagesToLinkedEntries(pages, lang));
  }
  const entries = await localizeEntries(query, items, readerLang, options);
  return new Map(
    items.map(({entry}, index) => [getPlaceKey(entry), entries[index]]),
  );
}

export async function fetchPlaces(
  query: ApiQuery,
  articles: readonly GeoHit[],
  fetchedAt: string,
  options: RequestOptions,
): Promise<Place[]> {
  const places: Place[] = [];
  const batches = createPageBatches(articles, MAX_SUMMARIES_PER_REQUEST);
  for (const {lang, pageids, references} of batches) {
    const {pages} = await fetchPages(
      query,
      lang,
      {...getPlaceParameters(lang), pageids},
      options,
    );
    for (const page of pages) {
      const known = references.find(({pageId}) => pageId === page.pageid);
      const place = convertPageToPlace(page, lang, fetchedAt, known);
      if (place) {
        places.push(place);
      }
    }
  }
  return places;
}

export async function fetchRevisions(
  query: ApiQuery,
  references: readonly PlaceReference[],
  options: RequestOptions,
): Promise<Map<string, number>> {
  const revisions = new Map<string, number>();
  const batches = createPageBatches(references, MAX_PAGES_PER_REQUEST);
  for (const {lang, pageids} of batches) {
    const {pages} = await fetchPages(
      query,
      lang,
      {prop: 'info', pageids},
      options,
    );
    for (const {pageid, lastrevid, redirect} of pages) {
      if (!redirect) {
        revisions.set(getPlaceKey({lang, pageId: pageid}), lastrevid ?? 0);
      }
    }
  }
  return revisions;
}
