import {screen, waitFor} from '@testing-library/react-native';

import {createWorld} from '../../../test/daily/createWorld';
import {renderApp} from '../../../test/renderApp';
import {openMainTab, pressControl} from '../../../test/userData/pressControl';

const SWITCH_NAME = /Daily notification/;
const DENIED_HINT = /Notifications are turned off/;

async function openSettings(options = {}) {
  const app = await renderApp({dataset: createWorld(), ...options});
  await openMainTab('Settings');
  return app;
}

function openEnabledSettings(device = {}) {
  return openSettings({
    settings: {notifyEnabled: true},
    device: {notificationsPermission: 'granted', ...device},
  });
}

function findSwitch(checked: boolean) {
  return screen.findByRole('switch', {name: SWITCH_NAME, checked});
}

test('the switch requests the permission and schedules notifications', async () => {
  const app = await openSettings();

  await pressControl('switch', SWITCH_NAME);

  await findSwitch(true);
  await waitFor(() =>
    expect(app.getPendingNotifications().length).toBeGreaterThanOrEqual(14),
  );
});

test('a refusal leaves the switch off, with a hint', async () => {
  await openSettings({device: {promptAnswer: 'deny'}});

  await pressControl('switch', SWITCH_NAME);

  await screen.findByText(DENIED_HINT);
  expect(await findSwitch(false)).toBeOnTheScreen();
});

test('a blocked permission links to the system settings', async () => {
  const app = await openEnabledSettings({notificationsPermission: 'blocked'});

  await pressControl('button', 'Open Settings');

  await waitFor(() => expect(app.records.openedSettings).toHaveLength(1));
});

test('granting the permission in the system settings turns the switch on', async () => {
  const app = await openEnabledSettings({notificationsPermission: 'blocked'});
  await screen.findByText(DENIED_HINT);

  app.device.setState({
    isForeground: false,
    notificationsPermission: 'granted',
  });
  app.device.setState({isForeground: true});

  expect(await findSwitch(true)).toBeOnTheScreen();
});

test('offers the exact-alarm permission until it is granted', async () => {
  const app = await openEnabledSettings({canScheduleExactly: false});
  await pressControl('button', 'Allow');
  await waitFor(() =>
    expect(app.records.openedSettings).toEqual(['exactAlarm']),
  );

  app.device.setState({isForeground: false, canScheduleExactly: true});
  app.device.setState({isForeground: true});

  await waitFor(() => expect(screen.queryByText(/may arrive/)).toBeNull());
});

test('explains that there is nothing to suggest offline', async () => {
  await openEnabledSettings({isAirplaneMode: true});

  expect(await screen.findByText(/Nothing to suggest yet/)).toBeOnTheScreen();
});

test("today's place opens while the notification is off, and schedules nothing", async () => {
  const app = await openSettings();

  await pressControl('button', /Discover somewhere new/);

  expect(await screen.findByText(/^The story of landmark/)).toBeOnTheScreen();
  expect(app.getPendingNotifications()).toEqual([]);
});

test("today's place says what to do if none can be found", async () => {
  await openSettings({device: {isAirplaneMode: true}});

  await pressControl('button', /Discover somewhere new/);

  expect(await screen.findByText(/then try again/)).toBeOnTheScreen();
});
