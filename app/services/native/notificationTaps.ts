import notifee, {
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';
import * as z from 'zod';

import type {NotificationPayload, Notifier} from '../platform/integrations';
import type {KeyValueStore} from '../platform/storage';

const LAUNCH_NOTIFICATION_KEY = 'launchNotificationId';

const payloadSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
});

interface NotificationTaps extends Pick<Notifier, 'onOpen'> {
  /** Allows a tap on `id` to be reported again. */
  resetTap(id: string): void;
}

/**
 * Merges the library's three routes for a tap: the launch notification, and the
 * foreground and background events. One tap can arrive by two of them.
 */
export function observeNotificationTaps(
  keyValueStore: KeyValueStore,
): NotificationTaps {
  const handlers = new Set<(payload: NotificationPayload) => void>();
  const tappedIds = new Set<string>();
  const pendingPayloads: NotificationPayload[] = [];
  let hasReadLaunchTap = false;

  function deliverPendingTaps(): void {
    if (handlers.size > 0) {
      for (const payload of pendingPayloads.splice(0)) {
        [...handlers].forEach(handler => handler(payload));
      }
    }
  }

  function recordTap(notification: Notification | undefined): void {
    const {data: payload} = payloadSchema.safeParse(notification?.data);
    if (payload && !tappedIds.has(payload.id)) {
      tappedIds.add(payload.id);
      pendingPayloads.push(payload);
      deliverPendingTaps();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      recordTap(detail.notification);
    }
  }

  async function readLaunchTap(): Promise<void> {
    const notification = (await notifee.getInitialNotification())?.notification;
    // Android repeats the launch tap when it restores the app from Recents.
    if (
      notification?.id &&
      notification.id !== (await keyValueStore.getItem(LAUNCH_NOTIFICATION_KEY))
    ) {
      recordTap(notification);
      await keyValueStore.setItem(LAUNCH_NOTIFICATION_KEY, notification.id);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    onOpen(handler) {
      handlers.add(handler);
      deliverPendingTaps();
      // Android knows the launch notification only once an activity exists.
      if (!hasReadLaunchTap) {
        hasReadLaunchTap = true;
        void readLaunchTap();
      }
      return () => {
        handlers.delete(handler);
      };
    },
    resetTap(id) {
      tappedIds.delete(id);
    },
  };
}
