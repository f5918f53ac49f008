import type {DailyPick} from '../domain/daily/dailyPick';
import {getLocalDate} from '../domain/daily/localDate';
import {
  getOutdatedDates,
  getPlannedDates,
  getVacantDates,
  type PlanContext,
  planPicks,
} from '../domain/daily/planPicks';
import {getPlaceIdentity} from '../domain/place/identity';
import {
  selectActiveNotifyTime,
  selectPicks,
  selectRequestStatus,
  selectTodayPick,
  syncEnded,
  syncStarted,
} from '../redux/dailySlice';
import {selectIsOnline} from '../redux/deviceSlice';
import {selectSeenIdentities} from '../redux/savedSlice';
import {placeSelected} from '../redux/selectionSlice';
import {selectLanguage} from '../redux/settingsSlice';
import type {AppStore} from '../redux/store';
import type {Runtime} from '../services/createRuntime';
import {throwIfAborted} from '../services/timing';
import type {PickWriter} from './createPickWriter';
import {fetchWorldwidePicks, loadStoredPicks} from './findPicks';

interface SyncOptions {
  store: AppStore;
  runtime: Runtime;
  writePicks: PickWriter;
  signal: AbortSignal;
  startedAtMs: number;
}

function getPlanContext({
  store,
  startedAtMs,
  runtime: {services},
}: SyncOptions): PlanContext {
  return {
    nowMs: services.clock.getTimeMs(),
    startedAtMs,
    timeZone: services.device.getTimeZone(),
    notifyTime: selectActiveNotifyTime(store.getState()),
  };
}

/** Reads the clock anew, because a notification can arrive while `additions` are fetched. */
function applyPlan(
  options: SyncOptions,
  additions: readonly DailyPick[] = [],
): Promise<void> {
  throwIfAborted(options.signal);
  const picks = selectPicks(options.store.getState());
  return options.writePicks(
    planPicks(picks, getPlanContext(options), additions),
  );
}

async function replenishPicks(
  options: SyncOptions,
  today: string,
): Promise<void> {
  const {
    store: {getState},
    runtime,
    signal,
  } = options;
  const isRequested = selectRequestStatus(getState()) === 'pending';
  const plannedDates = getPlannedDates(getPlanContext(options));
  const dates =
    plannedDates.length === 0 && isRequested ? [today] : plannedDates;

  function findVacantDates(): string[] {
    const seenIdentities = selectSeenIdentities(getState());
    return getVacantDates(selectPicks(getState()), dates, place =>
      seenIdentities.has(getPlaceIdentity(place)),
    );
  }

  const worldwideDates = [
    ...new Set([
      ...findVacantDates(),
      ...getOutdatedDates(
        selectPicks(getState()),
        today,
        selectLanguage(getState()),
      ),
    ]),
  ];
  if (worldwideDates.length > 0 && selectIsOnline(getState())) {
    const priority = isRequested ? 'user' : 'download';
    // The retries of an unanswered request take over a minute, longer than the app may stay open.
    const allowsRetries = !runtime.regions
      .getRegions()
      .some(region => region.isUsableOffline);
    await applyPlan(
      options,
      await fetchWorldwidePicks(runtime, getState(), worldwideDates, {
        priority,
        allowsRetries,
        signal,
      }),
    );
  }
  const vacantDates = findVacantDates();
  if (vacantDates.length > 0) {
    await applyPlan(
      options,
      await loadStoredPicks(runtime, getState(), vacantDates),
    );
  }
}

/**
 * Brings the picks and their notifications up to date, and opens today's place
 * if the user asked for it. It never rejects: a failure sets `syncStatus`.
 */
export async function synchronizePicks(options: SyncOptions): Promise<void> {
  const {store, signal} = options;
  const {nowMs, timeZone} = getPlanContext(options);
  const today = getLocalDate(nowMs, timeZone);
  store.dispatch(syncStarted({today}));
  let hasFailed = false;
  try {
    // A change of settings takes effect before the network is waited for.
    await applyPlan(options);
    await replenishPicks(options, today);
  } catch {
    hasFailed = true;
  }
  if (signal.aborted) {
    return;
  }
  const todayPick = selectTodayPick(store.getState());
  if (todayPick && selectRequestStatus(store.getState()) === 'pending') {
    store.dispatch(placeSelected(todayPick.place));
  }
  store.dispatch(syncEnded({hasFailed}));
}
