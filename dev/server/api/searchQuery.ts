import type {Article, Position} from '../dataset/types';
import {isOnEarth, measureDistance} from '../geometry';
import {cacheResults} from '../cacheResults';
import {getRelevance} from './ranking';

type Predicate = (article: Article) => boolean;

interface SearchQuery {
  matchesArticle: Predicate;
  getScore(article: Article): number;
}

const TERM_PATTERN = /([-!]?)(?:([a-z-]+):)?(?:"([^"]*)"|(\S+))/g;
const CIRCLE_PATTERN = /^(?:(\d+)(km|m),)?(-?[\d.]+),(-?[\d.]+)$/;
const DEFAULT_RADIUS_METRES = 5000;
const NEARBY_BOOST = 100;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const IDEOGRAPHS_AND_KANA = /[\u3040-\u9fff]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/g;

/** Returns the unaccented lower-case words of `text`, each after a space. */
export const tokenizeText = cacheResults((text: string): string =>
  ` ${text}`
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(IDEOGRAPHS_AND_KANA, ' $& ')
    .replace(SEPARATORS, ' ')
    .toLowerCase()
    .trimEnd(),
);

function parseCircle(value: string): Predicate {
  const match = CIRCLE_PATTERN.exec(value);
  if (!match) {
    return () => false;
  }
  const [, size, unit, lat, lon] = match;
  const radius = size
    ? Number(size) * (unit === 'km' ? 1000 : 1)
    : DEFAULT_RADIUS_METRES;
  const center: Position = {lat: Number(lat), lon: Number(lon)};
  return article =>
    isOnEarth(article) && measureDistance(center, article) <= radius;
}

/** Matches whole words, or a word prefix if `value` ends with `*`. */
function parseWords(
  value: string,
  getText: (article: Article) => string,
): Predicate {
  const words = tokenizeText(value) + (value.endsWith('*') ? '' : ' ');
  return article => `${tokenizeText(getText(article))} `.includes(words);
}

function getFullText({title, description, extract}: Article): string {
  return [title, description, extract].join(' ');
}

function parseFilter(keyword: string | undefined, value: string): Predicate {
  switch (keyword) {
    case 'nearcoord':
      return parseCircle(value);
    case 'intitle':
      return parseWords(value, article => article.title);
    default:
      return parseWords(`${keyword ?? ''} ${value}`, getFullText);
  }
}

/**
 * Parses the subset of CirrusSearch syntax that consists of words, phrases,
 * negation, `intitle`, `nearcoord` and `boost-nearcoord`.
 */
export function parseSearchQuery(text: string): SearchQuery {
  const filters: Predicate[] = [];
  const boosts: Predicate[] = [];
  for (const term of text.matchAll(TERM_PATTERN)) {
    const [, negation, keyword, phrase, word] = term;
    if (keyword === 'boost-nearcoord') {
      boosts.push(parseCircle(phrase ?? word));
    } else {
      const filter = parseFilter(keyword, phrase ?? word);
      filters.push(negation ? article => !filter(article) : filter);
    }
  }
  return {
    matchesArticle: article => filters.every(filter => filter(article)),
    getScore: article =>
      getRelevance(article) *
      (boosts.some(boost => boost(article)) ? NEARBY_BOOST : 1),
  };
}
