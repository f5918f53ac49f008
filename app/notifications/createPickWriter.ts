import {
  type DailyPick,
  isPending,
  type PendingPick,
} from '../domain/daily/dailyPick';
import {getPlaceIdentity} from '../domain/place/identity';
import {
  picksChanged,
  selectActiveNotifyTime,
  selectPicks,
} from '../redux/dailySlice';
import {selectSeenIdentities} from '../redux/savedSlice';
import type {AppStore} from '../redux/store';
import type {Services} from '../services/Services';
import type {UserDocument} from '../services/userData/types';
import {
  createNotificationPayload,
  getNotificationId,
} from './dailyNotification';

export type PickWriter = (picks: readonly DailyPick[]) => Promise<void>;

/**
 * Returns a function that stores picks and makes the system's notifications match.
 * It cancels, then saves, then schedules, so a kill cannot cause a second
 * notification on one date. Its first call schedules every pending pick again,
 * because Android drops alarms when the exact-alarm permission changes.
 */
export function createPickWriter(
  store: AppStore,
  {notifier, clock}: Services,
  document: UserDocument<readonly DailyPick[]>,
): PickWriter {
  const scheduledPicks = new Set<DailyPick>();

  function getUpcomingPicks(): PendingPick[] {
    return selectPicks(store.getState())
      .filter(isPending)
      .filter(pick => pick.notifyAtMs > clock.getTimeMs());
  }

  function shouldAnnounce({place}: DailyPick): boolean {
    const state = store.getState();
    return (
      selectActiveNotifyTime(state) !== null &&
      !selectSeenIdentities(state).has(getPlaceIdentity(place))
    );
  }

  async function cancelObsoleteNotifications(
    nextPicks: readonly DailyPick[],
  ): Promise<void> {
    for (const pick of getUpcomingPicks()) {
      if (!nextPicks.includes(pick) || !shouldAnnounce(pick)) {
        await notifier.cancel(getNotificationId(pick));
        scheduledPicks.delete(pick);
      }
    }
  }

  async function savePicks(nextPicks: readonly DailyPick[]): Promise<void> {
    const picks = selectPicks(store.getState());
    const hasChanged =
      nextPicks.length !== picks.length ||
      nextPicks.some((pick, index) => pick !== picks[index]);
    if (hasChanged) {
      await document.save(nextPicks);
      store.dispatch(picksChanged(nextPicks));
    }
  }

  async function scheduleNotifications(): Promise<void> {
    for (const pick of getUpcomingPicks()) {
      if (shouldAnnounce(pick) && !scheduledPicks.has(pick)) {
        await notifier.schedule(
          new Date(pick.notifyAtMs),
          createNotificationPayload(pick),
        );
        scheduledPicks.add(pick);
      }
    }
  }

  return async nextPicks => {
    try {
      await cancelObsoleteNotifications(nextPicks);
      await savePicks(nextPicks);
    } finally {
      // After a failed save this restores the previous notifications.
      await scheduleNotifications();
    }
  };
}
