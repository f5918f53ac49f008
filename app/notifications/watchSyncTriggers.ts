import {getInstantMs, getLocalDate, shiftDate} from '../domain/daily/localDate';
import {
  selectActiveNotifyTime,
  selectRequestStatus,
  selectSeenPendingCount,
} from '../redux/dailySlice';
import {selectIsOnline} from '../redux/deviceSlice';
import {selectLanguage} from '../redux/settingsSlice';
import type {AppStore} from '../redux/store';
import {watchState} from '../redux/watchState';
import {combineSubscriptions} from '../services/combineSubscriptions';
import type {Runtime} from '../services/createRuntime';
import type {Unsubscribe} from '../services/platform/device';
import type {Services} from '../services/Services';

/** Calls `listener` at the next local midnight. */
export function startMidnightTimer(
  {clock, device}: Services,
  listener: () => void,
): Unsubscribe {
  const nowMs = clock.getTimeMs();
  const timeZone = device.getTimeZone();
  const tomorrow = shiftDate(getLocalDate(nowMs, timeZone), 1);
  return clock.startTimer(
    listener,
    getInstantMs(tomorrow, '00:00', timeZone) - nowMs,
  );
}

/** Calls `listener` now, and after each change that can affect the picks. */
export function watchSyncTriggers(
  store: AppStore,
  {services, storedPlaces}: Runtime,
  listener: () => void,
): Unsubscribe {
  function notifyIf(condition: boolean): void {
    if (condition) {
      listener();
    }
  }
  return combineSubscriptions(
    watchState(store, selectActiveNotifyTime, listener),
    watchState(store, selectLanguage, listener),
    watchState(store, selectIsOnline, listener),
    watchState(store, selectRequestStatus, status =>
      notifyIf(status === 'pending'),
    ),
    watchState(store, selectSeenPendingCount, listener),
    services.lifecycle.subscribe(notifyIf),
    storedPlaces.subscribe(listener),
  );
}
