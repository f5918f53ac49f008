import type {StoredArticle} from '../dataset/ArticleStore';
import {geosearchGenerator} from './geosearch';
import type {ParameterReader} from './ParameterReader';
import {getRelevance, shuffleArticles, sortByScore} from './ranking';
import {parseSearchQuery, tokenizeText} from './searchQuery';
import type {GeneratorModule, GeneratorResult, QueryContext} from './types';

const MAX_QUERY_LENGTH = 300;

function getContentPages({store, lang}: QueryContext): StoredArticle[] {
  return store.getArticles(lang).filter(article => !article.redirectTo);
}

function selectBatch(
  articles: StoredArticle[],
  reader: ParameterReader,
): GeneratorResult {
  reader.readChoice('namespace', ['0']);
  const offset = reader.readInteger('offset') ?? 0;
  const end = offset + reader.readLimit(10, 500);
  return {
    articles: articles.slice(offset, end),
    firstIndex: offset + 1,
    continuation: end < articles.length ? {offset: end} : undefined,
  };
}

const search: GeneratorModule = {
  prefix: 'gsr',
  findArticles(reader, context) {
    const text = reader.readRequiredString('search');
    if (text.length > MAX_QUERY_LENGTH) {
      throw reader.createError(
        'cirrussearch-query-too-long',
        `Search request is longer than the maximum allowed length. (Actual: ${text.length}; allowed: ${MAX_QUERY_LENGTH})`,
      );
    }
    const query = parseSearchQuery(text);
    const matches = getContentPages(context).filter(query.matchesArticle);
    return selectBatch(
      reader.readChoice('sort', ['relevance', 'random']) === 'random'
        ? shuffleArticles(matches, context.randomSeed)
        : sortByScore(matches, query.getScore),
      reader,
    );
  },
};

const prefixsearch: GeneratorModule = {
  prefix: 'gps',
  findArticles(reader, {store, lang}) {
    const prefix = tokenizeText(reader.readRequiredString('search'));
    const matches = store
      .getArticles(lang)
      .filter(article => tokenizeText(article.title).startsWith(prefix));
    return selectBatch(sortByScore(matches, getRelevance), reader);
  },
};

const random: GeneratorModule = {
  prefix: 'grn',
  findArticles(reader, context) {
    reader.readChoice('namespace', ['0']);
    const limit = reader.readLimit(1, 500);
    const [seed, offset] = reader
      .readString('continue')
      ?.split('|')
      .map(Number) ?? [context.randomSeed, 0];
    const articles = shuffleArticles(getContentPages(context), seed);
    const end = offset + limit;
    return {
      articles: articles.slice(offset, end),
      continuation:
        end < articles.length ? {continue: `${seed}|${end}`} : undefined,
    };
  },
};

export const GENERATORS: Record<string, GeneratorModule> = {
  geosearch: geosearchGenerator,
  search,
  prefixsearch,
  random,
};
