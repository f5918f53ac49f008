import type {PlaceEntry} from '../place/types';

/** Sorts the most notable first. Ties go to the lower `pageId`, so that the order is reproducible. */
export function compareNotability(
  first: PlaceEntry,
  second: PlaceEntry,
): number {
  return second.notability - first.notability || first.pageId - second.pageId;
}
