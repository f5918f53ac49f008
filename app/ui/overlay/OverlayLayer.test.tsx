import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {
  openPhotoViewer,
  openPlaceSheet,
  openSettingsRow,
  pressButton,
} from '../../../test/support/overlays';

const sendAccessibilityEvent = jest.mocked(
  AccessibilityInfo.sendAccessibilityEvent,
);

async function expectFocusedText(text) {
  await waitFor(() => expect(sendAccessibilityEvent).toHaveBeenCalled());
  const [view, eventType] = sendAccessibilityEvent.mock.lastCall;
  expect([view.props.children, eventType]).toEqual([text, 'focus']);
}

beforeEach(() => sendAccessibilityEvent.mockClear());

test('a sheet takes the screen reader focus', async () => {
  await openSettingsRow(/Units/);

  await expectFocusedText('Units');
});

test('a dialog takes the screen reader focus', async () => {
  await openSettingsRow(/Clear all data/);

  await expectFocusedText('Clear all data?');
});

test('a sheet hides the screen from screen readers', async () => {
  await openPlaceSheet();

  expect(screen.queryByRole('button', {name: 'Radar'})).toBeNull();
});

test('the photo viewer hides the sheet from screen readers', async () => {
  await openPhotoViewer();

  expect(screen.queryByRole('checkbox', {name: 'Favourite'})).toBeNull();
});

test('the focus returns to the sheet when the photo viewer closes', async () => {
  await openPhotoViewer();

  await pressButton('Close photo');
  await screen.findByRole('checkbox', {name: 'Favourite'});
  sendAccessibilityEvent.mockClear();

  await expectFocusedText('Old Bridge');
});
