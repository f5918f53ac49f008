import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createStops, ROUTE_ORIGIN} from '../../../../test/fixtures/createRoute';
import {
  getStopRows,
  pressButton,
  renderRoute,
  waitForRows,
} from '../../../../test/route/renderRoute';
import {getCircleBoundingBox} from '../../../domain/geo/boundingBox';

describe('Plan my day', () => {
  const draft = {stops: []};

  test('fills an empty route from Wikipedia', async () => {
    await renderRoute({draft});

    await pressButton('Plan my day');

    await waitForRows(['10:05 Stone Bridge', '10:30 Old Castle']);
  });

  test('without location, continues from a start that a region suggests', async () => {
    const bbox = getCircleBoundingBox({center: ROUTE_ORIGIN, radiusM: 1000});
    await renderRoute({
      draft,
      regions: [{name: 'Town', bbox}],
      device: {locationPermission: 'blocked', isAirplaneMode: true},
    });
    await pressButton('Plan my day');
    await screen.findByText('Suggestions');

    fireEvent.press(screen.getByText('Stone Bridge'));

    await waitForRows(['10:00 Stone Bridge', '10:25 Old Castle']);
  });

  test('explains that an area is not downloaded when offline', async () => {
    await renderRoute({draft, device: {isAirplaneMode: true}});

    await pressButton('Plan my day');

    expect(
      await screen.findByText(/this area isn't downloaded/),
    ).toBeOnTheScreen();
  });

  test('reports a failing Wikipedia', async () => {
    const app = await renderRoute({draft, device: {isAirplaneMode: true}});
    app.server.setMode('failing');
    app.device.setState({isAirplaneMode: false});

    await pressButton('Plan my day');

    expect(
      await screen.findByText("Couldn't load the places around your start."),
    ).toBeOnTheScreen();
  });
});

test('the stop picker says so while Wikipedia is slow to answer', async () => {
  const app = await renderRoute({draft: {stops: []}});
  await pressButton('Choose stops');
  app.server.setMode('unresponsive');

  fireEvent.changeText(await screen.findByRole('searchbox'), 'Louvre');

  expect(await screen.findByText(/slow to answer/)).toBeOnTheScreen();
});

test('Route from favourites takes one press', async () => {
  await renderRoute({
    draft: {stops: []},
    favourites: createStops(2, 1).map(stop => stop.place),
  });

  await pressButton('Route from favourites');

  await waitFor(() =>
    expect(getStopRows()).toEqual([
      expect.stringContaining('Place 1'),
      expect.stringContaining('Place 2'),
    ]),
  );
});
