import {isFuzzyPrefix} from './editDistance';
import {normalizeSearchText} from './normalizeSearchText';
import {
  createSpacelessPattern,
  getQueryWords,
  hasUnspacedScript,
} from './queryText';

/** Offsets into a text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface MappedText {
  normalized: string;
  /** The source offset of each character of `normalized`, then the source's length. */
  sourceOffsets: number[];
}

const normalizedCharacters = new Map<string, string>();

function normalizeCharacter(character: string): string {
  // The digits around it keep a separator from being trimmed.
  const normalized =
    normalizedCharacters.get(character) ??
    normalizeSearchText(`0${character}0`).slice(1, -1);
  normalizedCharacters.set(character, normalized);
  return normalized;
}

/** The result starts with a space, so that every word follows one. */
function mapText(text: string): MappedText {
  const characters = [' '];
  const sourceOffsets = [0];
  let sourceOffset = 0;
  for (const character of text) {
    for (const unit of normalizeCharacter(character).split('')) {
      if (unit !== ' ' || characters[characters.length - 1] !== ' ') {
        characters.push(unit);
        sourceOffsets.push(sourceOffset);
      }
    }
    sourceOffset += character.length;
  }
  sourceOffsets.push(text.length);
  return {normalized: characters.join(''), sourceOffsets};
}

/** Prefers a match that starts a word, and requires one below `minInnerLength`. */
function findLiteralRange(
  text: string,
  query: string,
  minInnerLength = 0,
): TextRange | null {
  const wordStart = text.indexOf(` ${query}`) + 1;
  if (wordStart > 0) {
    return {start: wordStart, end: wordStart + query.length};
  }
  if (query.length < minInnerLength) {
    return null;
  }
  const match = createSpacelessPattern(query).exec(text);
  return match && {start: match.index, end: match.index + match[0].length};
}

/** A word with a typo marks the whole word that it resembles. */
function findFuzzyRange(text: string, word: string): TextRange | null {
  let start = 0;
  for (const textWord of text.split(' ')) {
    if (isFuzzyPrefix(word, textWord)) {
      return {start, end: start + textWord.length};
    }
    start += textWord.length + 1;
  }
  return null;
}

function findWordRanges(text: string, query: string): TextRange[] {
  const ranges: TextRange[] = [];
  let remainingText = text;
  for (const word of getQueryWords(query)) {
    // Two letters of an alphabet occur inside some word by chance.
    const minInnerLength = hasUnspacedScript(word) ? 0 : 3;
    const range =
      findLiteralRange(remainingText, word, minInnerLength) ??
      findFuzzyRange(remainingText, word);
    if (range) {
      ranges.push(range);
      // Masked, so that the next word matches elsewhere.
      remainingText =
        remainingText.slice(0, range.start).padEnd(range.end, '-') +
        remainingText.slice(range.end);
    }
  }
  return ranges.sort((first, second) => first.start - second.start);
}

/** Returns the parts of `text` that `query` matches, in order, for highlighting. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return [];
  }
  const {normalized, sourceOffsets} = mapText(text);
  const phrase = findLiteralRange(normalized, normalizedQuery);
  const ranges = phrase
    ? [phrase]
    : findWordRanges(normalized, normalizedQuery);
  return ranges.map(({start, end}) => {
    // A range can end inside the expansion of one character, such as ß or 한.
    let next = end;
    while (sourceOffsets[next] === sourceOffsets[end - 1]) {
      next += 1;
    }
    return {start: sourceOffsets[start], end: sourceOffsets[next]};
  });
}
