import {getPrefixDistance, isFuzzyPrefix} from './editDistance';
import {findFuzzyMatches} from './findFuzzyMatches';
import {normalizeSearchText} from './normalizeSearchText';
import {
  createSpacelessPattern,
  getQueryWords,
  hasUnspacedScript,
} from './queryText';
import {
  findTitleIndexes,
  getTitleCorpus,
  getTitleIndexAt,
  type TitleCorpus,
} from './titleCorpus';

/** Returns the indexes of one kind of match, best first. It may stop at `limit`. */
type Matcher = (corpus: TitleCorpus, query: string, limit: number) => number[];

/** A shorter run of letters from the middle of one word into the next is a coincidence. */
const MIN_CROSS_WORD_LENGTH = 6;

/** Tests whether each of `words` matches a different word of `title`. */
function hasEveryWord(
  title: string,
  words: readonly string[],
  isMatch: (word: string, titleWord: string) => boolean,
): boolean {
  const titleWords = title.split(' ');
  return words.every(word => {
    const index = titleWords.findIndex(titleWord => isMatch(word, titleWord));
    if (index !== -1) {
      titleWords.splice(index, 1);
    }
    return index !== -1;
  });
}

const findExactMatches: Matcher = (corpus, query, limit) =>
  findTitleIndexes(corpus, `\n ${query}\n`, limit);

const findPrefixMatches: Matcher = (corpus, query, limit) =>
  findTitleIndexes(corpus, `\n ${query}`, limit);

/** Every word starts a word of the title, in any order. */
const findWordPrefixMatches: Matcher = (corpus, query, limit) => {
  const words = getQueryWords(query);
  return findTitleIndexes(
    corpus,
    ` ${words[0]}`,
    limit,
    title =>
      words.every(word => title.includes(word)) &&
      hasEveryWord(title, words, (word, titleWord) =>
        titleWord.startsWith(word),
      ),
  );
};

const findSubstringMatches: Matcher = (corpus, query, limit) =>
  findTitleIndexes(corpus, query, limit);

/** The title holds the query's letters with other spaces. Whole titles come first. */
const findSpacelessMatches: Matcher = (corpus, query) => {
  const pattern = createSpacelessPattern(query);
  const wholeTitles: number[] = [];
  const others: number[] = [];
  for (
    let match = pattern.exec(corpus.text);
    match !== null;
    match = pattern.exec(corpus.text)
  ) {
    const startsWord = corpus.text[match.index - 1] === ' ';
    if (startsWord || query.length >= MIN_CROSS_WORD_LENGTH) {
      const index = getTitleIndexAt(corpus, match.index);
      (corpus.titles[index] === match[0] ? wholeTitles : others).push(index);
    }
  }
  return [...wholeTitles, ...others];
};

/** Every word is somewhere in the title, as in a name that has no spaces. */
const findScatteredMatches: Matcher = (corpus, query, limit) => {
  const words = getQueryWords(query);
  return words.length > 1 && words.every(word => word.length > 1)
    ? findTitleIndexes(corpus, words[0], limit, title =>
        words.every(word => title.includes(word)),
      )
    : [];
};

/** In an unspaced script, three characters can be a name that lacks one. */
const findShortenedNames: Matcher = (corpus, query, limit) => {
  if (query.length !== 3 || !hasUnspacedScript(query)) {
    return [];
  }
  const isMatch = (title: string) =>
    title.length === 4 && getPrefixDistance(query, title, 0, 1) <= 1;
  return findTitleIndexes(corpus, `\n ${query[0]}`, limit, isMatch);
};

const MATCHERS: readonly Matcher[] = [
  findExactMatches,
  findPrefixMatches,
  findWordPrefixMatches,
  findSubstringMatches,
  findSpacelessMatches,
  findScatteredMatches,
  findFuzzyMatches,
  findShortenedNames,
];

/** Every word, with typos, starts a word of the title, in any order. */
function findReorderedFuzzyMatches(
  corpus: TitleCorpus,
  query: string,
): number[] {
  const [longestWord, ...otherWords] = getQueryWords(query);
  return otherWords.length === 0
    ? []
    : findFuzzyMatches(corpus, longestWord).filter(index =>
        hasEveryWord(corpus.titles[index], otherWords, isFuzzyPrefix),
      );
}

/**
 * Returns the indexes of up to `limit` titles that match `query`: exact, prefix,
 * word prefix, substring, then fuzzy matches. `normalizedTitles` must come most
 * notable first, which is then the order within each kind of match.
 */
export function searchTitles(
  normalizedTitles: readonly string[],
  query: string,
  limit: number,
): number[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '' || limit <= 0) {
    return [];
  }
  const corpus = getTitleCorpus(normalizedTitles);
  const indexes = new Set<number>();
  for (const findMatches of MATCHERS) {
    for (const index of findMatches(corpus, normalizedQuery, limit)) {
      if (indexes.add(index).size === limit) {
        return Array.from(indexes);
      }
    }
  }
  // The slowest and least certain kind of match is the last resort.
  return indexes.size > 0
    ? Array.from(indexes)
    : findReorderedFuzzyMatches(corpus, normalizedQuery).slice(0, limit);
}
