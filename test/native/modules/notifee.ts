import {AppRegistry, DeviceEventEmitter, Platform} from 'react-native';

import {EVENT_EMITTER_METHODS} from './events';

const PRESS_EVENT_TYPE = 1;
const EVENT_NAME = 'app.notifee.notification-event';

/** By notification id. */
export const pendingNotifications = new Map();

const headlessTasks = new Map();
AppRegistry.registerHeadlessTask = (name, getTask) => {
  headlessTasks.set(name, getTask);
};

export const notifeeModule = {
  ...EVENT_EMITTER_METHODS,
  async createTriggerNotification(notification, {timestamp}) {
    pendingNotifications.set(notification.id, {notification, timestamp});
  },
  cancelTriggerNotification: async id => pendingNotifications.delete(id),
  cancelAllNotificationsWithIds: async ids =>
    ids.forEach(id => pendingNotifications.delete(id)),
  cancelAllNotifications: async () => pendingNotifications.clear(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(async () => ({android: {alarm: 1}})),
  openAlarmPermissionSettings: jest.fn(async () => {}),
};

/** Reports a tap on the scheduled notification `id` by one of the library's routes. */
export function tapNotification(
  id: string,
  route: 'launch' | 'foreground' | 'background',
): void {
  const {notification} = pendingNotifications.get(id);
  const event = {type: PRESS_EVENT_TYPE, detail: {notification}};
  if (route === 'launch') {
    notifeeModule.getInitialNotification.mockResolvedValue({notification});
  } else if (route === 'foreground') {
    DeviceEventEmitter.emit(EVENT_NAME, event);
  } else if (Platform.OS === 'ios') {
    DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
  } else {
    headlessTasks.get(EVENT_NAME)()(event);
  }
}

beforeEach(() => {
  pendingNotifications.clear();
  notifeeModule.getInitialNotification.mockResolvedValue(null);
});
