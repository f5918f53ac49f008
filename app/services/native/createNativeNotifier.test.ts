import '../../../test/native/nativeModules';

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import {flushEvents} from '../../../test/contracts/flushEvents';
import {
  notifeeModule,
  pendingNotifications,
  tapNotification,
} from '../../../test/native/modules/notifee';
import {createNativeNotifier} from './createNativeNotifier';

const PAYLOAD = {id: 'daily-1', title: 'V&A <East>', body: 'A museum'};
const TOMORROW = new Date(Date.now() + 24 * 3_600_000);
const isAndroid = Platform.OS === 'android';

let notifier;

function launchNotifier() {
  return createNativeNotifier(createAsyncStorage('test'));
}

async function collectTaps(source) {
  const payloads = [];
  source.onOpen(payload => payloads.push(payload));
  await flushEvents();
  return payloads;
}

beforeEach(async () => {
  notifier = launchNotifier();
  await notifier.schedule(TOMORROW, PAYLOAD);
});

it('escapes the text that Android renders as HTML', () => {
  expect(pendingNotifications.get('daily-1').notification.title).toBe(
    isAndroid ? 'V&amp;A &lt;East>' : 'V&A <East>',
  );
});

it('rejects a time in the past, for which the library throws synchronously', async () => {
  await expect(
    notifier.schedule(new Date(Date.now() - 1), PAYLOAD),
  ).rejects.toThrow('must be in the future');
});

it.each(['launch', 'foreground', 'background'])(
  'holds a tap from the %s route until a handler exists',
  async route => {
    tapNotification('daily-1', route);

    expect(await collectTaps(notifier)).toEqual([PAYLOAD]);
  },
);

it('reports a tap once when it arrives by two routes', async () => {
  tapNotification('daily-1', 'launch');
  tapNotification('daily-1', 'background');

  expect(await collectTaps(notifier)).toEqual([PAYLOAD]);
});

it('ignores the launch tap that Android repeats on the next start', async () => {
  tapNotification('daily-1', 'launch');
  await collectTaps(notifier);

  expect(await collectTaps(launchNotifier())).toEqual([]);
});

it('reports a tap on an id that was scheduled again', async () => {
  const payloads = await collectTaps(notifier);
  tapNotification('daily-1', 'foreground');
  await notifier.schedule(TOMORROW, PAYLOAD);
  tapNotification('daily-1', 'foreground');

  expect(payloads).toEqual([PAYLOAD, PAYLOAD]);
});

it('reports a missing exact-alarm permission on Android only', async () => {
  notifeeModule.getNotificationSettings.mockResolvedValueOnce({
    android: {alarm: 0},
  });

  expect(await notifier.canScheduleExactly()).toBe(!isAndroid);
});
