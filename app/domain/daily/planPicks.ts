import type {PlaceEntry} from '../place/types';
import {type DailyPick, findPick, isPending} from './dailyPick';
import {getInstantMs, getLocalDate, shiftDate} from './localDate';

const DAYS_AHEAD = 14;
/** Past picks are kept so that an old notification still opens its place. */
const MAX_PICK_COUNT = 120;
const CATCH_UP_DELAY_MS = 60_000;

export interface PlanContext {
  nowMs: number;
  /** When the search for new picks began. A time that has passed since then is caught up. */
  startedAtMs: number;
  timeZone: string;
  /** HH:mm; null while notifications are off. */
  notifyTime: string | null;
}

/** Returns the dates that should have a notification, from today on. */
export function getPlannedDates({
  nowMs,
  timeZone,
  notifyTime,
}: PlanContext): string[] {
  const today = getLocalDate(nowMs, timeZone);
  return notifyTime === null
    ? []
    : Array.from({length: DAYS_AHEAD + 1}, (_, offset) =>
        shiftDate(today, offset),
      );
}

function getNotifyAtMs(
  pick: DailyPick,
  {nowMs, startedAtMs, timeZone, notifyTime}: PlanContext,
): number | null {
  if (notifyTime === null) {
    return null;
  }
  const instantMs = getInstantMs(pick.date, notifyTime, timeZone);
  if (instantMs > nowMs) {
    return instantMs;
  }
  if (pick.notifyAtMs === null && instantMs <= startedAtMs) {
    return null;
  }
  // A new time, a new time zone or a slow search has missed the instant, but the date still needs its notification.
  const fallbacksMs = [pick.notifyAtMs, nowMs + CATCH_UP_DELAY_MS].filter(
    timeMs => timeMs !== null,
  );
  return (
    fallbacksMs.find(timeMs => getLocalDate(timeMs, timeZone) === pick.date) ??
    null
  );
}

function updatePick(
  pick: DailyPick,
  today: string,
  context: PlanContext,
): DailyPick {
  if (pick.isDelivered) {
    return pick;
  }
  if (isPending(pick) && pick.notifyAtMs <= context.nowMs) {
    return {...pick, isDelivered: true};
  }
  const notifyAtMs = pick.date < today ? null : getNotifyAtMs(pick, context);
  return notifyAtMs === pick.notifyAtMs ? pick : {...pick, notifyAtMs};
}

/** `additions` replace the undelivered picks of their dates, and inherit their notifications. */
function mergePicks(
  picks: readonly DailyPick[],
  additions: readonly DailyPick[],
): DailyPick[] {
  const picksByDate = new Map(picks.map(pick => [pick.date, pick]));
  for (const addition of additions) {
    const previous = findPick(picks, addition.date);
    if (!previous?.isDelivered) {
      picksByDate.set(addition.date, {
        ...addition,
        notifyAtMs: previous?.notifyAtMs ?? null,
      });
    }
  }
  return [...picksByDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

/**
 * Returns the picks with `additions` and with the notification times that
 * `context` calls for. A delivered pick never changes, and an unchanged pick
 * keeps its object identity.
 */
export function planPicks(
  picks: readonly DailyPick[],
  context: PlanContext,
  additions: readonly DailyPick[] = [],
): DailyPick[] {
  const today = getLocalDate(context.nowMs, context.timeZone);
  const lastDate = getPlannedDates(context).pop() ?? today;
  const currentPicks = picks.map(pick => updatePick(pick, today, context));
  return mergePicks(currentPicks, additions)
    .map(pick =>
      findPick(additions, pick.date) ? updatePick(pick, today, context) : pick,
    )
    .filter(
      pick => pick.isDelivered || (pick.date >= today && pick.date <= lastDate),
    )
    .slice(-MAX_PICK_COUNT);
}

/** Returns those of `dates` that have no pick, or a pending one that the user has since seen. */
export function getVacantDates(
  picks: readonly DailyPick[],
  dates: readonly string[],
  isSeen: (place: PlaceEntry) => boolean,
): string[] {
  return dates.filter(date => {
    const pick = findPick(picks, date);
    return !pick || (isPending(pick) && isSeen(pick.place));
  });
}

/** Returns the dates after `today` whose picks came from a stored region or are for another language. */
export function getOutdatedDates(
  picks: readonly DailyPick[],
  today: string,
  lang: string,
): string[] {
  return picks
    .filter(
      pick =>
        pick.date > today && isPending(pick) && pick.requestedLang !== lang,
    )
    .map(pick => pick.date);
}
