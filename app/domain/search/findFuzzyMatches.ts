import {getMaxTypoCount, getPrefixDistance} from './editDistance';
import {hasUnspacedScript} from './queryText';
import {getTitleIndexAt, type TitleCorpus} from './titleCorpus';

const SPACE = 32;

interface Fragment {
  text: string;
  /** Where the fragment starts in the query. */
  offset: number;
}

/**
 * Returns fragments of which every match contains one unchanged. Of n + 1 parts
 * of the query, n typos leave one intact, unless a transposition spans two
 * parts; so each boundary adds a transposed fragment.
 */
function createFragments(query: string, maxTypoCount: number): Fragment[] {
  const partCount = maxTypoCount + 1;
  const fragments: Fragment[] = [];
  for (let part = 0; part < partCount; part++) {
    const start = Math.floor((query.length * part) / partCount);
    const end = Math.floor((query.length * (part + 1)) / partCount);
    fragments.push({text: query.slice(start, end), offset: start});
    if (part > 0) {
      const [before, left, right, after] = query.slice(start - 2).split('');
      fragments.push({text: before + right + left + after, offset: start - 2});
    }
  }
  return fragments;
}

/** Maps the index of each matching title to its number of typos. */
function measureTypoCounts(
  corpus: TitleCorpus,
  query: string,
): Map<number, number> {
  const {text} = corpus;
  const maxTypoCount = getMaxTypoCount(query);
  const canStartInsideWord = hasUnspacedScript(query);
  const typoCounts = new Map<number, number>();

  function checkMatchAt(start: number): void {
    const typoCount = getPrefixDistance(query, text, start, maxTypoCount);
    if (typoCount <= maxTypoCount) {
      const index = getTitleIndexAt(corpus, start);
      typoCounts.set(
        index,
        Math.min(typoCount, typoCounts.get(index) ?? typoCount),
      );
    }
  }

  for (const fragment of createFragments(query, maxTypoCount)) {
    // Typos before the fragment move the start of the match.
    const maxShift = Math.min(fragment.offset, maxTypoCount);
    let found = text.indexOf(fragment.text);
    while (found !== -1) {
      const lastStart = found - fragment.offset + maxShift;
      for (let start = lastStart - 2 * maxShift; start <= lastStart; start++) {
        if (canStartInsideWord || text.charCodeAt(start - 1) === SPACE) {
          checkMatchAt(start);
        }
      }
      found = text.indexOf(fragment.text, found + 1);
    }
  }
  return typoCounts;
}

/**
 * Returns the indexes of the titles that hold `query`, with typos, from the
 * start of a word: fewest typos first, then whole titles, then in index order.
 */
export function findFuzzyMatches(corpus: TitleCorpus, query: string): number[] {
  const maxTypoCount = getMaxTypoCount(query);
  if (maxTypoCount === 0) {
    return [];
  }
  const indexesByRank = Array.from(
    {length: 2 * (maxTypoCount + 1)},
    (): number[] => [],
  );
  measureTypoCounts(corpus, query).forEach((typoCount, index) => {
    const isWholeTitle =
      corpus.titles[index].length <= query.length + typoCount;
    indexesByRank[2 * typoCount + (isWholeTitle ? 0 : 1)].push(index);
  });
  return indexesByRank.flatMap(indexes =>
    Array.from(Int32Array.from(indexes).sort()),
  );
}
