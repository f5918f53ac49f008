import * as z from 'zod';

import {getPlaceIdentity} from '../place/identity';
import {placeEntrySchema} from '../place/placeSchema';
import type {Place, PlaceEntry} from '../place/types';
import type {Mark} from './types';

export const markSchema = z.object({
  place: placeEntrySchema,
  markedAt: z.iso.datetime(),
}) satisfies z.ZodType<Mark>;

export function getMarkIdentity(mark: Mark): string {
  return getPlaceIdentity(mark.place);
}

/** Returns `mark` without the summary and the other fields of a full Place. */
export function compactMark(mark: Mark): Mark {
  return markSchema.parse(mark);
}

export function isFullPlace(place: PlaceEntry): place is Place {
  return 'summary' in place;
}

export function compareNewestFirst(first: Mark, second: Mark): number {
  if (first.markedAt === second.markedAt) {
    return 0;
  }
  return first.markedAt > second.markedAt ? -1 : 1;
}

/** `marks` and the result are sorted newest first. */
export function insertMark(marks: readonly Mark[], mark: Mark): Mark[] {
  const olderIndex = marks.findIndex(other => other.markedAt <= mark.markedAt);
  const index = olderIndex === -1 ? marks.length : olderIndex;
  return marks.slice(0, index).concat(mark, marks.slice(index));
}
