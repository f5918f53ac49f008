import type {StoredArticle} from '../dataset/ArticleStore';
import {normalizeTitle} from '../dataset/titles';
import {GENERATORS} from './generators';
import type {ParameterReader} from './ParameterReader';
import type {ArticlePage, JsonObject, Page, QueryContext} from './types';

const INVALID_TITLE_CHARACTER = /[<>[\]{}|]/;
const FILE_NAMESPACE = 'File:';

export interface PageSet {
  pages: Page[];
  normalized: JsonObject[];
  redirects: JsonObject[];
  /** Parameters that request the generator's next batch. */
  continuation?: JsonObject;
}

export function hasArticle(page: Page): page is ArticlePage {
  return page.article !== undefined;
}

function createPage(article: StoredArticle, index?: unknown): Page {
  return {
    article,
    json: {pageid: article.pageId, ns: 0, title: article.title, index},
  };
}

function findPageById(pageId: number, {store, lang}: QueryContext): Page {
  const article = store.findById(lang, pageId);
  return article
    ? createPage(article)
    : {json: {pageid: pageId, missing: true}};
}

function findPageByTitle(text: string, {store, lang}: QueryContext): Page {
  const [title] = normalizeTitle(text).split('#');
  const invalidCharacter = INVALID_TITLE_CHARACTER.exec(title)?.[0];
  if (invalidCharacter) {
    const invalidreason = `The requested page title contains invalid characters: "${invalidCharacter}".`;
    return {json: {title: text, invalidreason, invalid: true}};
  }
  if (title.startsWith(FILE_NAMESPACE)) {
    // Files live on Commons, so the wiki itself reports them as missing.
    return {
      fileName: title.slice(FILE_NAMESPACE.length),
      json: {ns: 6, title, missing: true},
    };
  }
  const article = store.findByTitle(lang, title);
  return article ? createPage(article) : {json: {ns: 0, title, missing: true}};
}

function runGenerator(
  name: string,
  queryReader: ParameterReader,
  context: QueryContext,
): PageSet {
  const {prefix, findArticles} = GENERATORS[name];
  const reader = queryReader.createSubmoduleReader(name, prefix);
  const {articles, firstIndex, continuation} = findArticles(reader, context);
  return {
    pages: articles.map((article, index) =>
      createPage(
        article,
        firstIndex === undefined ? undefined : firstIndex + index,
      ),
    ),
    normalized: [],
    redirects: [],
    continuation:
      continuation &&
      Object.fromEntries(
        Object.entries(continuation).map(([key, value]) => [
          prefix + key,
          value,
        ]),
      ),
  };
}

function findRequestedPages(
  reader: ParameterReader,
  context: QueryContext,
): PageSet {
  const titles = reader.readList('titles');
  const pageIds = reader
    .readList('pageids')
    .map(text => reader.parseInteger('pageids', text));
  if (titles.length > 0 && pageIds.length > 0) {
    throw reader.createError(
      'multisource',
      'The "pageids" parameter cannot be used at the same time as "titles".',
    );
  }
  const titlePages = titles.map(title => findPageByTitle(title, context));
  return {
    pages: [...titlePages, ...pageIds.map(id => findPageById(id, context))],
    normalized: titles
      .map((from, index) => ({
        fromencoded: false,
        from,
        to: titlePages[index].json.title,
      }))
      .filter(({from, to}) => from !== to),
    redirects: [],
  };
}

function followRedirects(pageSet: PageSet, context: QueryContext): PageSet {
  const redirects: JsonObject[] = [];
  const pages = pageSet.pages.map(page => {
    if (!page.article?.redirectTo) {
      return page;
    }
    const {index} = page.json;
    const [to, tofragment] = page.article.redirectTo.split('#');
    redirects.push({index, from: page.article.title, to, tofragment});
    const target = findPageByTitle(to, context);
    return {...target, json: {...target.json, index}};
  });
  return {...pageSet, pages, redirects};
}

/** Returns each page once, in the order of page ids and not of the request. */
function deduplicateAndSort(pages: Page[]): Page[] {
  const pagesByKey = new Map<unknown, Page>();
  for (const page of pages) {
    const key = page.json.pageid ?? page.json.title;
    pagesByKey.set(key, pagesByKey.get(key) ?? page);
  }
  return Array.from(pagesByKey.values()).sort(
    (first, second) =>
      Number(first.json.pageid ?? 0) - Number(second.json.pageid ?? 0),
  );
}

export function readPageSet(
  reader: ParameterReader,
  context: QueryContext,
): PageSet {
  const generator = reader.readChoice('generator', Object.keys(GENERATORS));
  const found = generator
    ? runGenerator(generator, reader, context)
    : findRequestedPages(reader, context);
  const pageSet = reader.readFlag('redirects')
    ? followRedirects(found, context)
    : found;
  return {...pageSet, pages: deduplicateAndSort(pageSet.pages)};
}
