import {createEmitter} from '../../app/services/createEmitter';
import type {
  NotificationPayload,
  Notifier,
} from '../../app/services/platform/integrations';
import type {Recorder} from './createRecorder';
import type {StoredNotification} from './disk/tables';
import type {FakeProcess} from './FakeProcess';

const MAX_PENDING_COUNT = 64;

export interface NotificationControls {
  /** Soonest first. */
  getPendingNotifications(): StoredNotification[];
  /** Those that arrived and were neither tapped nor cancelled, oldest first. */
  getDeliveredNotifications(): StoredNotification[];
  /** A tap before the app calls `onOpen` is a cold start. */
  tapNotification(id: string): void;
}

function sortByTime(notifications: StoredNotification[]): StoredNotification[] {
  return notifications.sort((a, b) => a.timeMs - b.timeMs);
}

export function createFakeNotifier(
  appProcess: FakeProcess,
  {record}: Recorder,
): {notifier: Notifier; controls: NotificationControls} {
  const {clock, device, disk} = appProcess;
  const pending = disk.tables.pendingNotifications;
  const delivered = disk.tables.deliveredNotifications;
  const taps = createEmitter();
  const unreportedTaps: NotificationPayload[] = [];
  let cancelTimer = () => {};

  /** Delivers what is due, and sets a timer for the next notification. */
  function deliverNotifications(): void {
    cancelTimer();
    for (const notification of sortByTime(pending.getValues())) {
      const delayMs = notification.timeMs - clock.getTimeMs();
      if (delayMs > 0) {
        cancelTimer = appProcess.startTimer(deliverNotifications, delayMs);
        return;
      }
      pending.delete(notification.payload.id);
      if (device.getState().notificationsPermission === 'granted') {
        delivered.set(notification.payload.id, notification);
      }
    }
  }
  deliverNotifications();

  const notifier: Notifier = {
    schedule: (time, payload) =>
      appProcess.runOperation(
        {name: 'notifier.schedule', target: payload.id},
        () => {
          const timeMs = time.getTime();
          if (!(timeMs > clock.getTimeMs())) {
            throw new Error(`time ${String(time)} is not in the future`);
          }
          pending.set(payload.id, {timeMs, payload});
          sortByTime(pending.getValues())
            .slice(MAX_PENDING_COUNT)
            .forEach(excess => pending.delete(excess.payload.id));
          deliverNotifications();
        },
      ),
    cancel: id =>
      appProcess.runOperation(
        {name: 'notifier.cancel', target: id ?? ''},
        () => {
          if (id === undefined) {
            pending.clear();
            delivered.clear();
          } else {
            pending.delete(id);
          }
          deliverNotifications();
        },
      ),
    onOpen(handler) {
      const reportTaps = () =>
        unreportedTaps.splice(0).forEach(payload => handler(payload));
      void Promise.resolve().then(() => taps.emit());
      return appProcess.addCleanup(taps.subscribe(reportTaps));
    },
    canScheduleExactly: async () => device.getState().canScheduleExactly,
    openExactAlarmSettings: async () =>
      record(records => records.openedSettings.push('exactAlarm')),
  };

  const controls: NotificationControls = {
    getPendingNotifications() {
      deliverNotifications();
      return sortByTime(pending.getValues());
    },
    getDeliveredNotifications() {
      deliverNotifications();
      return sortByTime(delivered.getValues());
    },
    tapNotification(id) {
      deliverNotifications();
      const notification = delivered.get(id);
      if (!notification) {
        throw new Error(`No delivered notification has the id ${id}`);
      }
      delivered.delete(id);
      unreportedTaps.push(notification.payload);
      device.setState({isForeground: true});
      taps.emit();
    },
  };

  return {notifier, controls};
}
