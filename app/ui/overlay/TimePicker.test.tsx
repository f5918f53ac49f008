import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {View} from 'react-native';

import {renderApp} from '../../../test/renderApp';
import {openMainTab, pressControl} from '../../../test/userData/pressControl';

const AFTERNOON = new Date(2001, 0, 15, 15, 30);

async function openTimePicker(timePicker) {
  await renderApp({
    prepare: ({fake}) => Object.assign(fake.services, {timePicker}),
  });
  await openMainTab('Settings');
  await pressControl('button', /^Time/);
}

describe('with an inline wheel', () => {
  async function turnWheel() {
    await openTimePicker({
      presentation: 'inline',
      Wheel: props => <View testID="wheel" {...props} />,
    });
    fireEvent(await screen.findByTestId('wheel'), 'change', AFTERNOON);
    await waitFor(() =>
      expect(screen.getByTestId('wheel')).toHaveProp('value', AFTERNOON),
    );
  }

  test('Done saves the time', async () => {
    await turnWheel();

    await pressControl('button', 'Done');

    expect(await screen.findByText('15:30')).toBeOnTheScreen();
  });

  test('Cancel keeps the previous time', async () => {
    await turnWheel();

    await pressControl('button', 'Cancel');

    expect(await screen.findByText('10:00')).toBeOnTheScreen();
  });
});

describe("with the system's dialog", () => {
  function openDialog(requestTime) {
    return openTimePicker({presentation: 'dialog', requestTime});
  }

  test('a confirmed time is saved', async () => {
    await openDialog(async () => AFTERNOON);

    expect(await screen.findByText('15:30')).toBeOnTheScreen();
  });

  test('it opens again after a dismissal', async () => {
    await openDialog(
      jest.fn().mockResolvedValueOnce(null).mockResolvedValue(AFTERNOON),
    );

    await waitFor(async () => {
      await pressControl('button', /^Time/);
      expect(screen.getByText('15:30')).toBeOnTheScreen();
    });
  });

  test('a failure to open it is reported', async () => {
    await openDialog(() => Promise.reject(new Error('No activity')));

    expect(await screen.findByText(/^Couldn't open/)).toBeOnTheScreen();
  });
});
