/**
 * All titles in one string, each as ` title\n`. On Hermes one `indexOf` over it
 * is several times faster than one `includes` per title.
 */
export interface TitleCorpus {
  titles: readonly string[];
  text: string;
  /** The offset in `text` of each title's leading space, then the length of `text`. */
  offsets: Int32Array;
}

const corpusCache = new WeakMap<readonly string[], TitleCorpus>();

function createTitleCorpus(titles: readonly string[]): TitleCorpus {
  const offsets = new Int32Array(titles.length + 1);
  let offset = 1;
  for (let index = 0; index < titles.length; index++) {
    offsets[index] = offset;
    offset += titles[index].length + 2;
  }
  offsets[titles.length] = offset;
  return {titles, text: `\n ${titles.join('\n ')}\n`, offsets};
}

/** Memoized on the identity of `titles`, so that only the first keystroke joins them. */
export function getTitleCorpus(titles: readonly string[]): TitleCorpus {
  const corpus = corpusCache.get(titles) ?? createTitleCorpus(titles);
  corpusCache.set(titles, corpus);
  return corpus;
}

/** Returns the index of the title that holds `offset`. */
export function getTitleIndexAt(
  {offsets}: TitleCorpus,
  offset: number,
): number {
  let low = 0;
  let high = offsets.length - 1;
  while (high - low > 1) {
    // eslint-disable-next-line no-bitwise
    const middle = (low + high) >> 1;
    if (offsets[middle] <= offset) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns, in order, up to `limit` indexes of titles that contain `needle` and pass `isMatch`. */
export function findTitleIndexes(
  corpus: TitleCorpus,
  needle: string,
  limit: number,
  isMatch: (title: string) => boolean = () => true,
): number[] {
  const indexes: number[] = [];
  let offset = corpus.text.indexOf(needle);
  while (offset !== -1 && indexes.length < limit) {
    // A needle can start with the line break that ends the previous title.
    const index = getTitleIndexAt(corpus, offset + 1);
    if (isMatch(corpus.titles[index])) {
      indexes.push(index);
    }
    offset = corpus.text.indexOf(needle, corpus.offsets[index + 1] - 1);
  }
  return indexes;
}
