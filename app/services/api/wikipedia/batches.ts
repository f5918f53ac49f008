import {groupBy, splitIntoBatches} from '../../../domain/collections';
import type {PlaceReference} from '../../../domain/place/types';
import {MAX_PAGES_PER_REQUEST} from './types';

/** Wikimedia refuses URLs over about 8,000 bytes, which 50 non-Latin titles can exceed. */
const MAX_ENCODED_TITLES_LENGTH = 6500;

interface PageBatch<Reference> {
  lang: string;
  references: Reference[];
  /** The value of the `pageids` parameter. */
  pageids: string;
}

/** Splits `references` into batches of one language each. */
export function createPageBatches<Reference extends PlaceReference>(
  references: readonly Reference[],
  batchSize: number,
): Array<PageBatch<Reference>> {
  const groups = Array.from(groupBy(references, ({lang}) => lang).values());
  const batches = groups.flatMap(group => splitIntoBatches(group, batchSize));
  return batches.map(batch => ({
    lang: batch[0].lang,
    references: batch,
    pageids: batch.map(({pageId}) => pageId).join('|'),
  }));
}

/** Splits the distinct `titles` into batches that fit one request. */
export function createTitleBatches(titles: readonly string[]): string[][] {
  const batches: string[][] = [];
  let encodedLength = Infinity;
  for (const title of new Set(titles)) {
    const titleLength = encodeURIComponent(`${title}|`).length;
    if (
      encodedLength + titleLength > MAX_ENCODED_TITLES_LENGTH ||
      batches[batches.length - 1].length === MAX_PAGES_PER_REQUEST
    ) {
      batches.push([]);
      encodedLength = 0;
    }
    batches[batches.length - 1].push(title);
    encodedLength += titleLength;
  }
  return batches;
}
