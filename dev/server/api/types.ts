import type {ArticleStore, StoredArticle} from '../dataset/ArticleStore';
import type {ParameterReader} from './ParameterReader';

export type JsonObject = Record<string, unknown>;

export interface WikiContext {
  lang: string;
  store: ArticleStore;
  /** Origin of the fake server, for image URLs. */
  serverUrl: string;
  /** Determines the order of random results. */
  randomSeed: number;
  /** If set, geosearch times out and returns at most this many results. */
  partialResultCount?: number;
}

export interface QueryContext extends WikiContext {
  variant?: string;
}

/** An entry of `query.pages`; property modules add their fields to `json`. */
export interface Page {
  json: JsonObject;
  article?: StoredArticle;
  /** Set for a title in the File namespace. */
  fileName?: string;
}

export interface ArticlePage extends Page {
  article: StoredArticle;
}

/** The value of the module's `continue` parameter, if it has more to return. */
export type Continuation = string | number | undefined;

export interface PropertyModule {
  prefix: string;
  addFields(
    pages: Page[],
    reader: ParameterReader,
    context: QueryContext,
  ): Continuation | void | Promise<Continuation | void>;
}

export interface GeneratorResult {
  articles: StoredArticle[];
  /** The `index` of `articles[0]`; absent if the pages carry no `index`. */
  firstIndex?: number;
  /** Parameters, without the prefix, that request the next batch. */
  continuation?: Record<string, string | number>;
}

export interface GeneratorModule {
  prefix: string;
  findArticles(reader: ParameterReader, context: QueryContext): GeneratorResult;
}
