import * as z from 'zod';

import {languageCodeSchema, placeEntrySchema} from '../place/placeSchema';
import type {PlaceEntry} from '../place/types';

const dailyPickSchema = z.object({
  /** The local date, as yyyy-MM-dd. */
  date: z.iso.date(),
  ...placeEntrySchema.pick({pageId: true, lang: true, title: true}).shape,
  place: placeEntrySchema,
  /** The article language that Wikipedia was asked for; null for a place from a stored region. */
  requestedLang: languageCodeSchema.nullable(),
  /** Null if the date has no notification. */
  notifyAtMs: z.number().nullable(),
  /** `notifyAtMs` has passed. It stays true if the clock is set back. */
  isDelivered: z.boolean(),
});

/** One pick per date, oldest first. */
export const dailyPicksSchema = z.array(dailyPickSchema).readonly();

export type DailyPick = z.infer<typeof dailyPickSchema>;
export type PendingPick = DailyPick & {notifyAtMs: number};

/** Returns a pick without a notification. */
export function createPick(
  date: string,
  place: PlaceEntry,
  requestedLang: string | null,
): DailyPick {
  const {pageId, lang, title} = place;
  return {
    date,
    pageId,
    lang,
    title,
    place,
    requestedLang,
    notifyAtMs: null,
    isDelivered: false,
  };
}

export function isPending(pick: DailyPick): pick is PendingPick {
  return pick.notifyAtMs !== null && !pick.isDelivered;
}

export function findPick(
  picks: readonly DailyPick[],
  date: string | null,
): DailyPick | undefined {
  return picks.find(pick => pick.date === date);
}
