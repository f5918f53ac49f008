import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp} from '../../test/renderApp';

test('a failed start offers a restart that leads to the map', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp({
    prepare({fake}) {
      fake.disk.injectFault = ({name}) =>
        name === 'keyValueStore.getItem' ? 'fail' : undefined;
    },
  });
  const restartButton = await screen.findByRole('button', {
    name: 'Restart Wayside',
  });
  expect(errorLog.mock.calls).toEqual([
    ['startSession failed', expect.any(Error)],
  ]);
  errorLog.mockRestore();
  app.disk.injectFault = null;
  fireEvent.press(restartButton);
  expect(await screen.findByRole('button', {name: 'Radar'})).toBeVisible();
});

test('a failed start stops watching the position', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp({
    prepare({fake}) {
      jest
        .spyOn(fake.services.lifecycle, 'isForeground')
        .mockImplementation(() => {
          throw new Error('isForeground failed');
        });
    },
  });
  await screen.findByRole('button', {name: 'Restart Wayside'});
  errorLog.mockRestore();

  expect(app.records.locationSubscriberCount).toBe(0);
});

test('a render error offers a restart that leads to the map', async () => {
  const app = await renderApp();
  const radarButton = await screen.findByRole('button', {name: 'Radar'});
  // React logs each error that a boundary catches.
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const clockSetting = jest
    .spyOn(app.services.device, 'uses24HourClock')
    .mockImplementation(() => {
      throw new Error('uses24HourClock failed');
    });
  fireEvent.press(radarButton);
  const restartButton = await screen.findByRole('button', {
    name: 'Restart Wayside',
  });
  clockSetting.mockRestore();
  errorLog.mockRestore();
  fireEvent.press(restartButton);
  expect(await screen.findByRole('button', {name: 'Radar'})).toBeVisible();
});
