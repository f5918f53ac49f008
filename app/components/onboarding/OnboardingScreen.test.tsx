import {screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {createWorld} from '../../../test/daily/createWorld';
import {renderApp} from '../../../test/renderApp';
import {pressControl} from '../../../test/userData/pressControl';

function renderOnboarding(device = {}) {
  return renderApp({isOnboarded: false, dataset: createWorld(), device});
}

async function finishOnboarding(
  locationButton: string,
  notificationsButton: string,
) {
  await pressControl('button', 'Continue');
  await screen.findByText(/Your exact position/);
  await pressControl('button', locationButton);
  await screen.findByText(/One notification a day/);
  await pressControl('button', notificationsButton);
  await screen.findByRole('button', {name: 'Search places'});
}

async function readSettings({services}) {
  return JSON.parse(await services.keyValueStore.getItem('settings'));
}

afterEach(() => jest.restoreAllMocks());

test('the language defaults to the device locale', async () => {
  await renderOnboarding({localeTags: ['es-MX']});

  expect(
    await screen.findByLabelText('Idioma de los artículos: Español'),
  ).toBeOnTheScreen();
});

test('accepting both permissions turns the daily place on', async () => {
  const app = await renderOnboarding();

  await finishOnboarding('Allow location', 'Turn on notifications');

  expect(app.device.getState().locationPermission).toBe('granted');
  await waitFor(() =>
    expect(app.getPendingNotifications().length).toBeGreaterThanOrEqual(14),
  );
});

test('declining shows no system prompt', async () => {
  const app = await renderOnboarding();

  await finishOnboarding('Not now', 'Not now');

  expect(app.device.getState()).toMatchObject({
    locationPermission: 'requestable',
    notificationsPermission: 'requestable',
  });
});

test('refusing both prompts offline still finishes, with the daily place off', async () => {
  const app = await renderOnboarding({
    promptAnswer: 'deny',
    isAirplaneMode: true,
  });

  await finishOnboarding('Allow location', 'Turn on notifications');

  expect(await readSettings(app)).toMatchObject({
    onboardingDone: true,
    notifyEnabled: false,
  });
});

test('makes no request before it is finished', async () => {
  const app = await renderOnboarding();

  await pressControl('button', 'Continue');
  await pressControl('button', 'Allow location');
  await screen.findByText(/One notification a day/);

  expect(app.server.requests).toEqual([]);
});

test('the Android back button returns to the previous panel', async () => {
  await renderOnboarding();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('button', 'Continue');
  await waitFor(() => expect(addListener).toHaveBeenCalled());

  addListener.mock.lastCall[1]();

  expect(await screen.findByLabelText('Step 1 of 3')).toBeOnTheScreen();
});
