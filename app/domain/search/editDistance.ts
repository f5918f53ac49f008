const LINE_BREAK = 10;

/** One typo is tolerated from 4 letters, and two from 8. */
export function getMaxTypoCount(query: string): number {
  return Math.min(2, Math.floor(query.replace(/ /g, '').length / 4));
}

/**
 * Returns the number of insertions, deletions, substitutions and transpositions
 * that turn `query` into a prefix of the line of `text` at `textOffset`. Any
 * result above `maxDistance` means no match.
 */
export function getPrefixDistance(
  query: string,
  text: string,
  textOffset: number,
  maxDistance: number,
  queryOffset: number = 0,
): number {
  let queryIndex = queryOffset;
  let textIndex = textOffset;
  while (query.charCodeAt(queryIndex) === text.charCodeAt(textIndex)) {
    queryIndex += 1;
    textIndex += 1;
  }
  if (queryIndex === query.length) {
    return 0;
  }
  if (maxDistance === 0) {
    return 1;
  }
  if (textIndex === text.length || text.charCodeAt(textIndex) === LINE_BREAK) {
    return query.length - queryIndex;
  }
  const remaining = maxDistance - 1;
  const isTransposed =
    query[queryIndex] === text[textIndex + 1] &&
    query[queryIndex + 1] === text[textIndex];
  const replacedLength = isTransposed ? 2 : 1;
  return (
    1 +
    Math.min(
      getPrefixDistance(
        query,
        text,
        textIndex + replacedLength,
        remaining,
        queryIndex + replacedLength,
      ),
      getPrefixDistance(query, text, textIndex + 1, remaining, queryIndex),
      getPrefixDistance(query, text, textIndex, remaining, queryIndex + 1),
    )
  );
}

/** Tests whether `word`, with the typos that its length allows, is a prefix of `titleWord`. */
export function isFuzzyPrefix(word: string, titleWord: string): boolean {
  const maxTypoCount = getMaxTypoCount(word);
  return getPrefixDistance(word, titleWord, 0, maxTypoCount) <= maxTypoCount;
}
