import {fireEvent, screen} from '@testing-library/react-native';

import {
  createPlaceAt,
  createStops,
  getOffsetCoordinate,
  TEN_MINUTES_M,
} from '../../../test/fixtures/createRoute';
import {
  getStopRows,
  openTab,
  pressButton,
  renderRoute,
  waitForRows,
} from '../../../test/route/renderRoute';

const FULL_STOPS = createStops(
  ...Array.from({length: 25}, (_, index) => index + 1),
);

async function pickPlace(title: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), title);
  await pressButton(new RegExp(`^${title}`));
}

describe('order', () => {
  test('stays as entered until Optimize is pressed', async () => {
    await renderRoute({draft: {stops: createStops(2, 1)}});
    expect(getStopRows()).toEqual(['10:20 Place 2', '10:50 Place 1']);

    await pressButton('Optimize');

    await waitForRows(['10:10 Place 1', '10:40 Place 2']);
  });

  test('returns to the entered one after Undo', async () => {
    await renderRoute({draft: {stops: createStops(2, 1)}});
    await pressButton('Optimize');

    await pressButton('Undo');

    await waitForRows(['10:20 Place 2', '10:50 Place 1']);
  });

  test("changes through a screen reader's move action", async () => {
    await renderRoute();

    fireEvent(
      screen.getByLabelText(/^Stop 1, Place 1, arrive/),
      'accessibilityAction',
      {nativeEvent: {actionName: 'moveDown'}},
    );

    await waitForRows(['10:20 Place 2', '10:50 Place 1']);
  });
});

describe('times', () => {
  test('follow a longer stay', async () => {
    await renderRoute();
    await pressButton(/^Stop 1, Place 1, arrive/);

    await pressButton('Longer stay');
    await pressButton('Close');

    await waitForRows(['10:10 Place 1', '10:45 Place 2']);
  });

  test("follow the user's position", async () => {
    const app = await renderRoute();

    app.device.setState({position: getOffsetCoordinate(TEN_MINUTES_M / 2)});

    await waitForRows(['10:05 Place 1', '10:35 Place 2']);
  });

  test('include the return to the start', async () => {
    await renderRoute();

    fireEvent.press(screen.getByRole('switch', {name: /Return to start/}));

    expect(
      await screen.findByText('20 min walk, back at 11:20'),
    ).toBeOnTheScreen();
  });

  test('past midnight are marked as the next day', async () => {
    await renderRoute({draft: {startTime: '23:30'}});

    expect(
      screen.getByLabelText(/Place 2, arrive at 00:10 \+1 day/),
    ).toBeOnTheScreen();
  });
});

describe('over time', () => {
  const draft = {stops: createStops(1, 2, 3, 4), availableMinutes: 60};

  test('marks the stops that do not fit', async () => {
    await renderRoute({draft});

    expect(screen.getByText('1 h over your time')).toBeOnTheScreen();
    expect(
      screen.getAllByLabelText(/^Stop [34], .*over your time$/),
    ).toHaveLength(2);
  });

  test('drops them in one press', async () => {
    await renderRoute({draft});

    await pressButton('Drop last 2 stops');

    await waitForRows(['10:10 Place 1', '10:40 Place 2']);
  });

  test('offers more time if dropping would leave one stop', async () => {
    await renderRoute({draft: {availableMinutes: 30}});

    expect(
      screen.getByRole('button', {name: 'Allow more time'}),
    ).toBeOnTheScreen();
  });
});

describe('limits', () => {
  test('one stop cannot be optimized', async () => {
    await renderRoute({draft: {stops: createStops(1)}});

    expect(
      screen.getByText(/^A route needs at least 2 stops/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Optimize'})).toBeDisabled();
  });

  test('the Place sheet refuses a 26th stop', async () => {
    await renderRoute({draft: {stops: FULL_STOPS}});
    await openTab('Map');
    await pressButton(/^Old Castle/);

    await pressButton('Add to route');

    expect(await screen.findByText(/up to 25 stops/)).toBeOnTheScreen();
  });

  test('a place is not added twice', async () => {
    await renderRoute();
    await pressButton(/Add a stop/);
    await pickPlace('Old Castle');
    await pressButton(/Add a stop/);

    await pickPlace('Old Castle');

    expect(
      await screen.findByText('Old Castle is already on your route.'),
    ).toBeOnTheScreen();
  });

  test('a stop in another city is reported as too far to walk', async () => {
    const farStop = {place: createPlaceAt(9, 200_000), dwellMin: 20};
    await renderRoute({draft: {stops: [...createStops(1), farStop]}});

    expect(
      screen.getByText('Place 9 is 259 km away, too far to walk.'),
    ).toBeOnTheScreen();
  });

  test('a stop that is too far to walk has no arrival time', async () => {
    const farStop = {place: createPlaceAt(9, 200_000), dwellMin: 20};
    await renderRoute({draft: {stops: [...createStops(1), farStop]}});

    expect(
      screen.getByLabelText('Stop 2, Place 9, 259 km away · stay 20 min'),
    ).toBeOnTheScreen();
  });
});

describe('start', () => {
  test('must be chosen before optimizing if location is denied', async () => {
    await renderRoute({device: {locationPermission: 'blocked'}});

    await pressButton('Optimize');
    await pickPlace('Old Castle');

    expect(
      await screen.findByRole('button', {name: 'Start point: Old Castle'}),
    ).toBeOnTheScreen();
  });

  test('moves to the first stop for a user in another city', async () => {
    await renderRoute({device: {position: getOffsetCoordinate(900_000)}});

    await pressButton('Start there');

    await waitForRows(['10:00 Place 1', '10:30 Place 2']);
  });
});

test("the Place sheet's button removes a place that is on the route", async () => {
  await renderRoute();
  await pressButton('Stop 1, Place 1');

  await pressButton('On your route. Remove from route');

  expect(
    await screen.findByRole('button', {name: 'Add to route'}),
  ).toBeOnTheScreen();
});

describe('the draft', () => {
  test('survives a restart', async () => {
    const app = await renderRoute({draft: {stops: createStops(2, 1)}});
    await pressButton('Optimize');
    await screen.findByText(/^New order/);

    await app.restart();
    await openTab('Route');

    await waitForRows(['10:10 Place 1', '10:40 Place 2']);
  });

  test('reports a failed write and keeps the edit', async () => {
    const app = await renderRoute({draft: {stops: createStops(2, 1)}});
    app.disk.setFreeBytes(0);

    await pressButton('Optimize');

    await screen.findByText(/^Couldn't store your latest changes/);
    expect(getStopRows()).toEqual(['10:10 Place 1', '10:40 Place 2']);
  });
});
