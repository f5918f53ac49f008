import {act, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {
  openPhotoViewer,
  openPlaceSheet,
  openSettingsRow,
} from '../../../test/support/overlays';

function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('the back button closes the Place sheet', async () => {
  await openPlaceSheet();

  pressBackButton();

  expect(await screen.findByRole('button', {name: 'Radar'})).toBeVisible();
});

test('the back button closes only the top overlay', async () => {
  await openPhotoViewer();

  pressBackButton();

  expect(
    await screen.findByRole('checkbox', {name: 'Favourite'}),
  ).toBeOnTheScreen();
});

test.each([
  ['a sheet', /Units/, 'Close'],
  ['a dialog', /Clear all data/, 'Cancel'],
  ['the time picker', /^Time/, 'Done'],
])(
  'the back button closes %s and stays on the screen',
  async (_name, row, button) => {
    await openSettingsRow(row);
    await screen.findByRole('button', {name: button});

    pressBackButton();

    await waitFor(() =>
      expect(screen.queryByRole('button', {name: button})).toBeNull(),
    );
    expect(
      await screen.findByRole('heading', {name: 'Settings'}),
    ).toBeVisible();
  },
);
