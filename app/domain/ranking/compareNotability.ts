import type {PlaceEntry} from '../place/types';

/** MediaWiki stores a page id as an unsigned 32-bit integer. */
const PAGE_ID_RANGE = 2 ** 32;

/** Lower for a more notable place. Ties go to the lower `pageId`, so that the order is reproducible. */
export function getSortKey({notability, pageId}: PlaceEntry): number {
  return pageId - notability * PAGE_ID_RANGE;
}

/** Sorts the most notable first. */
export function compareNotability(
  first: PlaceEntry,
  second: PlaceEntry,
): number {
  return getSortKey(first) - getSortKey(second);
}
