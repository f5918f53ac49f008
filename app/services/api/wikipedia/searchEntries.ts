import {snapToGrid} from '../../../domain/geo/searchArea';
import type {Coordinate} from '../../../domain/geo/types';
import {getSearchLanguages} from '../../../domain/language';
import {
  FALLBACK_LANGUAGE,
  getPlaceIdentity,
} from '../../../domain/place/identity';
import type {PlaceEntry} from '../../../domain/place/types';
import type {QueryParameters} from '../request/transport';
import {isRequestError} from '../RequestError';
import type {RequestOptions} from '../types';
import type {ApiQuery} from './createApiQuery';
import {fetchPages} from './fetchPages';
import {
  convertPagesToLinkedEntries,
  localizeEntries,
  type LinkedEntry,
} from './languageFallback';
import {getEntryParameters} from './pageParameters';
import {MAX_PAGES_PER_REQUEST} from './types';

/** A radius that spans the planet keeps only pages with coordinates on Earth. */
const PLACE_FILTER = 'nearcoord:20100km,0,0';
const BIAS_GRID_CELL_M = 20_000;
const SEARCH_LIMIT = 20;
const MAX_WORD_COUNT = 8;
/** White space and the punctuation that search syntax uses; not the apostrophe. */
const WORD_SEPARATOR = /[\s!-&(-/:-@[-`{-~«»“”„״]+/;

/** Uses `fallback` if the wiki rejects `search` or finds no place with it. */
async function findPlaces(
  query: ApiQuery,
  lang: string,
  readerLang: string,
  generators: {search: QueryParameters; fallback: QueryParameters},
  options: RequestOptions,
): Promise<LinkedEntry[]> {
  async function runGenerator(generator: QueryParameters) {
    const parameters = {...getEntryParameters(lang, readerLang), ...generator};
    const {pages} = await fetchPages(query, lang, parameters, options);
    pages.sort((first, second) => (first.index ?? 0) - (second.index ?? 0));
    return convertPagesToLinkedEntries(pages, lang);
  }
  const items = await runGenerator(generators.search).catch(error => {
    if (isRequestError(error, 'invalidRequest')) {
      return [];
    }
    throw error;
  });
  return items.length > 0 ? items : runGenerator(generators.fallback);
}

function createSearchExpression(
  words: readonly string[],
  near: Coordinate | null,
): string {
  const terms = [...words.map(word => `intitle:${word}*`), PLACE_FILTER];
  if (near) {
    const {lat, lon} = snapToGrid(near, BIAS_GRID_CELL_M);
    terms.push(`boost-nearcoord:50km,${lat},${lon}`);
  }
  return terms.join(' ');
}

export async function searchEntries(
  query: ApiQuery,
  text: string,
  readerLang: string,
  near: Coordinate | null,
  options: RequestOptions,
): Promise<PlaceEntry[]> {
  const words = text
    .toLowerCase()
    .replace(/’/g, "'")
    .split(WORD_SEPARATOR)
    .filter(word => word !== '')
    .slice(0, MAX_WORD_COUNT);
  if (words.length === 0) {
    return [];
  }
  const generators = {
    search: {
      generator: 'search',
      gsrsearch: createSearchExpression(words, near),
      gsrnamespace: 0,
      gsrlimit: SEARCH_LIMIT,
    },
    fallback: {
      generator: 'prefixsearch',
      gpssearch: words.join(' '),
      gpslimit: MAX_PAGES_PER_REQUEST,
    },
  };
  const itemsByWiki = await Promise.all(
    getSearchLanguages(readerLang)
      .reverse()
      .map(lang => findPlaces(query, lang, readerLang, generators, options)),
  );
  const entries = await localizeEntries(
    query,
    itemsByWiki.flat(),
    readerLang,
    options,
  );
  const identities = entries.map(getPlaceIdentity);
  return entries.filter(
    (_, index) => identities.indexOf(identities[index]) === index,
  );
}

export async function fetchRandomEntries(
  query: ApiQuery,
  options: RequestOptions,
): Promise<PlaceEntry[]> {
  const items = await findPlaces(
    query,
    FALLBACK_LANGUAGE,
    FALLBACK_LANGUAGE,
    {
      search: {
        generator: 'search',
        gsrsearch: PLACE_FILTER,
        gsrsort: 'random',
        gsrnamespace: 0,
        gsrlimit: MAX_PAGES_PER_REQUEST,
      },
      fallback: {
        generator: 'random',
        grnnamespace: 0,
        grnlimit: MAX_PAGES_PER_REQUEST,
      },
    },
    options,
  );
  return items.map(({entry}) => entry);
}
