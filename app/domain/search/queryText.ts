import {normalizeSearchText} from './normalizeSearchText';

const MIN_QUERY_LENGTH = 2;
/** Thai, Lao, Tibetan, Myanmar, Hangul, Khmer, kana and ideographs. */
const UNSPACED_SCRIPT =
  /[\u0e00-\u109f\u1100-\u11ff\u1780-\u17ff\u3040-\u9fff]/;

/** In these scripts a name has no spaces between its parts. */
export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_SCRIPT.test(text);
}

/** Returns the words of a normalized query, longest first: a long word is the most selective. */
export function getQueryWords(query: string): string[] {
  return query.split(' ').sort((first, second) => second.length - first.length);
}

/**
 * Returns a global pattern that matches a normalized query whatever its spaces.
 * Normalization has removed every character that is special in a pattern.
 */
export function createSpacelessPattern(query: string): RegExp {
  return new RegExp(query.replace(/ /g, '').split('').join(' ?'), 'g');
}

/** Type-ahead starts at two characters, unless they are all punctuation. */
export function isSearchable(text: string): boolean {
  return (
    text.trim().length >= MIN_QUERY_LENGTH && normalizeSearchText(text) !== ''
  );
}
