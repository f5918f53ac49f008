import type {Circle, Coordinate} from '../../../domain/geo/types';
import type {
  Place,
  PlaceEntry,
  PlaceReference,
} from '../../../domain/place/types';
import type {RequestOptions} from '../types';

/** The number of pages, or files, that one API request accepts. */
export const MAX_PAGES_PER_REQUEST = 50;
/** The number of summaries that one API reply holds. */
export const MAX_SUMMARIES_PER_REQUEST = 20;

export type GeosearchSort = 'distance' | 'relevance';

/** An article and its position. */
export interface GeoHit extends PlaceReference, Coordinate {}

export interface GeosearchResult {
  hits: GeoHit[];
  /** The reply was full, so the area can hold more articles. */
  isTruncated: boolean;
}

export type ArticleEntry = PlaceEntry & Pick<Place, 'lastRevisionId'>;

export type PhotoDetails = Pick<Place, 'photoCredit' | 'imageUrl'>;

/**
 * The MediaWiki API behind the request queue and the retry policy. Methods take
 * lists of any length and mix of languages, and send one request after another.
 * They reject with RequestError or AbortError.
 */
export interface WikipediaClient {
  /**
   * Searches one wiki in one request. The radius is rounded up and limited to
   * 10 to 10,000 m. Call it for each of `getSearchLanguages(lang)`.
   */
  searchArea(
    area: Circle,
    lang: string,
    sort: GeosearchSort,
    options: RequestOptions,
  ): Promise<GeosearchResult>;
  /**
   * Applies the language fallback: maps the place key of each hit to its article
   * in `lang`, or to the English one if there is none. Deleted articles are
   * absent, and an English hit and a hit in `lang` can map to the same article.
   * Takes one request per 50 hits, and a second for English hits with links.
   */
  fetchEntries(
    hits: readonly GeoHit[],
    lang: string,
    options: RequestOptions,
  ): Promise<Map<string, ArticleEntry>>;
  /**
   * Fetches each article in its own language, 20 per request, without the photo
   * details. An entry passes on what it took from its English article. Deleted
   * articles are absent, and a redirect gives its target's page id.
   */
  fetchPlaces(
    articles: ReadonlyArray<GeoHit | PlaceEntry>,
    options: RequestOptions,
  ): Promise<Place[]>;
  /** Maps place keys to `lastRevisionId`, 50 per request. Deleted articles and redirects are absent. */
  fetchRevisions(
    references: readonly PlaceReference[],
    options: RequestOptions,
  ): Promise<Map<string, number>>;
  /** Maps each `photoFileName` to its details, 50 per request. Deleted files are absent. */
  fetchPhotoDetails(
    fileNames: readonly string[],
    lang: string,
    options: RequestOptions,
  ): Promise<Map<string, PhotoDetails>>;
  /** Searches the titles of places, with the language fallback, best match first. */
  searchEntries(
    query: string,
    lang: string,
    near: Coordinate | null,
    options: RequestOptions,
  ): Promise<PlaceEntry[]>;
  /** Returns a random sample of English articles about places, which can be empty. */
  fetchRandomEntries(options: RequestOptions): Promise<PlaceEntry[]>;
}
