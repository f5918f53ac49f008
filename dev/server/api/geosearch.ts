import type {StoredArticle} from '../dataset/ArticleStore';
import {isOnEarth, measureDistance} from '../geometry';
import {formatGeotag, GEOTAG_PROPERTIES, getDimension} from './geotag';
import type {ParameterReader} from './ParameterReader';
import {getRelevance, sortByScore} from './ranking';
import {readSearchArea} from './searchArea';
import type {GeneratorModule, JsonObject, QueryContext} from './types';

interface Match {
  article: StoredArticle;
  distance: number;
}

/** Truncates at the limit with no continuation and no flag. */
function findMatches(reader: ParameterReader, context: QueryContext): Match[] {
  const area = readSearchArea(reader);
  const limit = reader.readLimit(10, 500);
  const sort = reader.readChoice('sort', ['distance', 'relevance']);
  const maxDimension = reader.readInteger('maxdim') ?? Infinity;
  reader.readChoice('primary', ['primary', 'all']);
  reader.readChoice('globe', ['earth']);
  reader.readChoice('namespace', ['0']);

  const matches = context.store
    .getArticles(context.lang)
    .filter(isOnEarth)
    .filter(area.containsPosition)
    .filter(article => getDimension(article) <= maxDimension)
    .map(article => ({
      article,
      distance: measureDistance(area.center, article),
    }));
  if (context.partialResultCount !== undefined) {
    reader.addWarning(
      'geodata-search-timeout',
      'The search timed out, only partial results are available.',
    );
  }
  return sortByScore(matches, ({article, distance}) =>
    sort === 'relevance' ? getRelevance(article) : -distance,
  ).slice(0, Math.min(limit, context.partialResultCount ?? limit));
}

export function listGeosearch(
  reader: ParameterReader,
  context: QueryContext,
): JsonObject[] {
  // The list omits `globe` for positions on Earth.
  const properties = reader
    .readChoices('prop', GEOTAG_PROPERTIES)
    .filter(property => property !== 'globe');
  return findMatches(reader, context).map(({article, distance}) => ({
    pageid: article.pageId,
    ns: 0,
    title: article.title,
    dist: Math.round(distance * 10) / 10,
    ...formatGeotag(article, properties),
  }));
}

export const geosearchGenerator: GeneratorModule = {
  prefix: 'ggs',
  findArticles(reader, context) {
    reader.readChoices('prop', GEOTAG_PROPERTIES);
    const articles = findMatches(reader, context).map(match => match.article);
    // The index is the database order, not the rank.
    articles.sort((first, second) => first.pageId - second.pageId);
    return {articles, firstIndex: 0};
  },
};
