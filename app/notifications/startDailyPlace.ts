import {dailyPicksSchema} from '../domain/daily/dailyPick';
import {
  notificationOpened,
  picksChanged,
  selectPicks,
} from '../redux/dailySlice';
import {placeSelected} from '../redux/selectionSlice';
import type {AppStore} from '../redux/store';
import type {Runtime} from '../services/createRuntime';
import {createSerialQueue} from '../services/createSerialQueue';
import type {Unsubscribe} from '../services/platform/device';
import {createPickWriter} from './createPickWriter';
import {getNotificationId} from './dailyNotification';
import {synchronizePicks} from './synchronizePicks';
import {startMidnightTimer, watchSyncTriggers} from './watchSyncTriggers';

/** Resolves once no notification is scheduled or saved any more. */
export type StopDailyPlace = () => Promise<void>;

function openNotification(store: AppStore, notificationId: string): void {
  const pick = selectPicks(store.getState()).find(
    candidate => getNotificationId(candidate) === notificationId,
  );
  if (pick) {
    store.dispatch(placeSelected(pick.place));
    store.dispatch(notificationOpened());
  }
}

/** Loads the picks, keeps their notifications scheduled, and opens a tapped one. */
export async function startDailyPlace(
  store: AppStore,
  runtime: Runtime,
): Promise<StopDailyPlace> {
  const {services, userData} = runtime;
  const document = userData.openDocument({
    name: 'daily',
    schema: dailyPicksSchema,
    getPlaces: picks => picks.map(pick => pick.place),
  });
  store.dispatch(picksChanged((await document.load()) ?? []));

  const enqueue = createSerialQueue();
  let controller = new AbortController();
  let cancelMidnightTimer: Unsubscribe | undefined;
  let stopTriggers: Unsubscribe | undefined;

  /** Supersedes the synchronization that is running or queued. */
  function requestSync(): void {
    controller.abort();
    controller = new AbortController();
    const {signal} = controller;
    void enqueue(async () => {
      if (!signal.aborted) {
        cancelMidnightTimer?.();
        cancelMidnightTimer = startMidnightTimer(services, requestSync);
        const writePicks = createPickWriter(store, services, document);
        await synchronizePicks({
          store,
          runtime,
          writePicks,
          signal,
          startedAtMs: services.clock.getTimeMs(),
        });
      }
    });
  }

  // Deferred, so that the first synchronization does not delay the first screen.
  const cancelStart = services.clock.startTimer(() => {
    stopTriggers = watchSyncTriggers(store, runtime, requestSync);
  }, 0);
  const stopTaps = services.notifier.onOpen(({id}) =>
    openNotification(store, id),
  );

  return () => {
    stopTaps();
    cancelStart();
    stopTriggers?.();
    cancelMidnightTimer?.();
    controller.abort();
    return enqueue(() => Promise.resolve());
  };
}
