import {fireEvent, screen} from '@testing-library/react-native';

import {openSettingsRow, pressButton} from '../../../test/support/overlays';

async function adjustTime(actionName) {
  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

test.each([
  ['increment', /10:15/],
  ['decrement', /9:45/],
])('a screen reader can %s the time', async (actionName, expectedTime) => {
  await openSettingsRow(/^Time/);

  await adjustTime(actionName);
  await pressButton('Done');

  expect(await screen.findByRole('button', {name: expectedTime})).toBeVisible();
});

test('Cancel keeps the previous time', async () => {
  await openSettingsRow(/^Time/);

  await adjustTime('increment');
  await pressButton('Cancel');

  expect(await screen.findByRole('button', {name: /10:00/})).toBeVisible();
});
