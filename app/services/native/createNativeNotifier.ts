import {Platform} from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  TriggerType,
} from 'react-native-notify-kit';

import type {Notifier} from '../platform/integrations';
import type {KeyValueStore} from '../platform/storage';
import {observeNotificationTaps} from './notificationTaps';

/** MainApplication.kt creates this channel, with a name in the system's language. */
const CHANNEL_ID = 'daily-place';

/** The library renders a notification's title and body as HTML on Android. */
function formatDisplayText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

export function createNativeNotifier(keyValueStore: KeyValueStore): Notifier {
  const taps = observeNotificationTaps(keyValueStore);
  return {
    async schedule(time, {id, title, body}) {
      await notifee.createTriggerNotification(
        {
          id,
          title: formatDisplayText(title),
          body: formatDisplayText(body),
          data: {id, title, body},
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            color: '#FF7F50',
          },
        },
        {type: TriggerType.TIMESTAMP, timestamp: time.getTime()},
      );
      taps.resetTap(id);
    },
    cancel: id =>
      id === undefined
        ? notifee.cancelAllNotifications()
        : notifee.cancelTriggerNotification(id),
    onOpen: taps.onOpen,
    async canScheduleExactly() {
      const {android} = await notifee.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
