import {
  DAY_MS,
  HOUR_MS,
  startDailyPhone,
} from '../../test/daily/startDailyPhone';
import {updateSettings} from '../redux/settingsSlice';

test('schedules one notification for today and each of the next 14 days', async () => {
  const phone = await startDailyPhone();

  expect(phone.getPendingInstants()).toEqual(
    Array.from({length: 15}, (_, offset) => `2027-01-${11 + offset}T10:00`),
  );
});

test('a notification names its place', async () => {
  const phone = await startDailyPhone();

  expect(phone.fake.getPendingNotifications()[0].payload).toEqual({
    id: 'daily-2027-01-11',
    title: `Today's place: ${phone.getPicks()[0].title}`,
    body: 'Distant landmark',
  });
});

test('replenishes the schedule on return to the foreground', async () => {
  const phone = await startDailyPhone();
  phone.fake.device.setState({isForeground: false});
  phone.clock.skipTime(5 * DAY_MS);

  await phone.changeDevice({});

  expect(phone.getPendingInstants()).toHaveLength(15);
  expect(phone.getPendingInstants()[14]).toBe('2027-01-30T10:00');
});

test('replenishes the schedule at midnight while the app is open', async () => {
  const phone = await startDailyPhone();

  phone.clock.skipTime(15 * HOUR_MS);
  await phone.waitForSync();

  expect(phone.getPendingInstants()[14]).toBe('2027-01-26T10:00');
});

test('a later time after a restart does not repeat the delivered date', async () => {
  const phone = await startDailyPhone();
  await phone.restart(() => phone.clock.skipTime(2 * HOUR_MS));

  await phone.changeSettings({notifyTime: '18:00'});

  expect(phone.getPendingInstants()[0]).toBe('2027-01-12T18:00');
});

test('a new time zone moves the notifications', async () => {
  const phone = await startDailyPhone();

  await phone.changeDevice({timeZone: 'America/New_York'});

  expect(phone.getPendingInstants().slice(0, 2)).toEqual([
    '2027-01-11T15:00',
    '2027-01-12T15:00',
  ]);
});

test('turning the setting off cancels every notification', async () => {
  const phone = await startDailyPhone();

  await phone.changeSettings({notifyEnabled: false});

  expect(phone.getPendingInstants()).toEqual([]);
});

test('a launch restores notifications that the system dropped', async () => {
  const phone = await startDailyPhone();
  await phone.fake.services.notifier.cancel();

  await phone.restart();

  expect(phone.getPendingInstants()).toHaveLength(15);
});

test('a failed save keeps the previous notifications', async () => {
  const phone = await startDailyPhone();
  const expectedInstants = phone.getPendingInstants();
  phone.fake.disk.injectFault = ({name}) =>
    name === 'files.writeText' ? 'fail' : undefined;

  await phone.changeSettings({notifyTime: '18:00'});

  expect(phone.getPendingInstants()).toEqual(expectedInstants);
  expect(phone.session.store.getState().daily.syncStatus).toBe('failed');
});

test.each(['notifier.cancel', 'files.writeText', 'notifier.schedule'])(
  'a kill in %s during a change of time leaves at most one notification that day',
  async operationName => {
    const phone = await startDailyPhone();
    phone.fake.disk.injectFault = ({name, target}) =>
      name === operationName && target.includes('daily') ? 'kill' : undefined;
    void phone.session.store.dispatch(updateSettings({notifyTime: '18:00'}));
    await phone.fake.whenKilled;
    phone.fake.disk.injectFault = null;

    await phone.restart(() => phone.clock.skipTime(2 * HOUR_MS));

    const todayNotifications = [
      ...phone.fake.getDeliveredNotifications(),
      ...phone.fake.getPendingNotifications(),
    ].filter(({payload}) => payload.id === 'daily-2027-01-11');
    expect(todayNotifications.length).toBeLessThanOrEqual(1);
    expect(phone.getPendingInstants().length).toBeGreaterThanOrEqual(14);
  },
);

test('stopping the session ends a running fetch without scheduling', async () => {
  const phone = await startDailyPhone({settings: {notifyEnabled: false}});
  const isRequested = new Promise(resolve =>
    phone.server.setInterceptor(() => {
      resolve(true);
      return {type: 'noResponse'};
    }),
  );
  await phone.session.store.dispatch(updateSettings({notifyEnabled: true}));
  await isRequested;

  await phone.session.stop();

  expect(phone.getPendingInstants()).toEqual([]);
});
