import {findMatchRanges} from './findMatchRanges';
import {normalizeSearchText} from './normalizeSearchText';
import {getQueryWords, hasUnspacedScript} from './queryText';

/** A shorter word starts a word of nearly every summary. */
const MIN_WORD_LENGTH = 3;
const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 160;

/**
 * Returns a test of whether every word of `query` starts a word of a summary,
 * or null if `query` is too short to search summaries with.
 */
export function createSummaryMatcher(
  query: string,
): ((summary: string) => boolean) | null {
  const words = getQueryWords(normalizeSearchText(query));
  if (words[0].length < MIN_WORD_LENGTH && !hasUnspacedScript(words[0])) {
    return null;
  }
  const needles = words.map(word =>
    hasUnspacedScript(word) ? word : ` ${word}`,
  );
  const normalizeWords = (text: string) => ` ${normalizeSearchText(text)}`;
  // Summaries share most of their tokens, so each is normalized only once.
  const resultsByToken = new Map<string, boolean>();

  function hasLongestWord(token: string): boolean {
    let result = resultsByToken.get(token);
    if (result === undefined) {
      result = normalizeWords(token).includes(needles[0]);
      resultsByToken.set(token, result);
    }
    return result;
  }

  function hasOtherWords(summary: string): boolean {
    const text = normalizeWords(summary);
    return needles.every(needle => text.includes(needle));
  }

  return summary =>
    summary.split(' ').some(hasLongestWord) &&
    (needles.length === 1 || hasOtherWords(summary));
}

/** Returns one line of `summary` that starts shortly before the match of `query`. */
export function createExcerpt(summary: string, query: string): string {
  const text = summary.replace(/\n+/g, ' ');
  const [longestWord] = getQueryWords(normalizeSearchText(query));
  const matchStart = findMatchRanges(text, longestWord)[0]?.start ?? 0;
  const leadStart = matchStart - EXCERPT_LEAD_LENGTH;
  if (leadStart <= 0) {
    return text.slice(0, EXCERPT_LENGTH);
  }
  const spaceOffset = text.slice(leadStart, matchStart).indexOf(' ');
  const start = spaceOffset === -1 ? matchStart : leadStart + spaceOffset + 1;
  return `…${text.slice(start, start + EXCERPT_LENGTH)}`;
}
