import {screen, waitFor} from '@testing-library/react-native';

import {
  getOffsetCoordinate,
  TEN_MINUTES_M,
} from '../../../test/fixtures/createRoute';
import {pressButton, renderRoute} from '../../../test/route/renderRoute';

const MINUTE_MS = 60_000;

async function startWalk(options: Parameters<typeof renderRoute>[0] = {}) {
  const app = await renderRoute(options);
  await pressButton('Start walk');
  await screen.findByText('Stop 1 of 2');
  return app;
}

function startWalkWithoutLocation() {
  return startWalk({
    device: {locationPermission: 'blocked'},
    draft: {start: {kind: 'point', coordinate: getOffsetCoordinate(0)}},
  });
}

async function startWalkAndReorder() {
  await startWalk();
  await pressButton('Back');
  await pressButton(/^Stop 1, Place 1, arrive/);
  await pressButton('Move later');
  await pressButton('Close');
}

async function passStop() {
  await pressButton("I'm here");
  await pressButton('Continue');
}

test('shows the distance and the direction of the next stop', async () => {
  await startWalk();

  expect(screen.getByText('580 m')).toBeOnTheScreen();
  expect(screen.getByText('east')).toBeOnTheScreen();
});

test('offers Mark seen only within 50 m', async () => {
  const app = await startWalk();
  app.device.setState({position: getOffsetCoordinate(TEN_MINUTES_M - 60)});
  await screen.findByText('60 m');
  expect(screen.queryByRole('button', {name: 'Mark seen'})).toBeNull();

  app.device.setState({position: getOffsetCoordinate(TEN_MINUTES_M - 45)});

  expect(
    await screen.findByRole('button', {name: 'Mark seen'}),
  ).toBeOnTheScreen();
});

test('falls behind schedule as time passes', async () => {
  const app = await startWalk();

  app.clock.skipTime(15 * MINUTE_MS);

  expect(await screen.findByText('15 min behind schedule')).toBeOnTheScreen();
});

test('is on schedule again after Re-time', async () => {
  const app = await startWalk();
  app.clock.skipTime(15 * MINUTE_MS);

  await pressButton('Re-time');

  expect(await screen.findByText('Planned for 10:25')).toBeOnTheScreen();
  expect(screen.getByText('On schedule')).toBeOnTheScreen();
});

test('re-times the next stop after a skip', async () => {
  await startWalk();

  await pressButton('Skip');

  expect(await screen.findByText('Planned for 10:20')).toBeOnTheScreen();
});

test('opens directions to the next stop in the maps app', async () => {
  const app = await startWalk();

  await pressButton('Directions');

  await waitFor(() =>
    expect(app.records.openedDirections).toEqual([
      {destination: getOffsetCoordinate(TEN_MINUTES_M), label: 'Place 1'},
    ]),
  );
});

test('can be completed with location denied', async () => {
  await startWalkWithoutLocation();

  await passStop();
  await passStop();

  expect(
    await screen.findByText('You reached 2 stops and walked about 1.5 km.'),
  ).toBeOnTheScreen();
});

test('with location denied, a confirmed arrival is compared with the schedule', async () => {
  await startWalkWithoutLocation();

  await pressButton("I'm here");

  expect(await screen.findByText('10 min ahead of schedule')).toBeOnTheScreen();
});

test('leads back to the start of a loop', async () => {
  await startWalk({draft: {returnsToStart: true}});

  await passStop();
  await passStop();

  expect(await screen.findByText('Back to the start')).toBeOnTheScreen();
});

test('resumes from the map after a restart', async () => {
  const app = await startWalk();
  await passStop();
  await screen.findByText('Stop 2 of 2');

  await app.restart();
  await pressButton('Walk in progress, Next: Place 2');

  expect(await screen.findByText('Stop 2 of 2')).toBeOnTheScreen();
});

test('ends after a confirmation', async () => {
  await startWalk();
  await pressButton('End walk');
  await screen.findByText('End this walk?');

  await pressButton('End walk');

  await screen.findByRole('button', {name: 'Start walk'});
  expect(screen.queryByText('Walk in progress')).toBeNull();
});

test('the builder resumes the walk of an unchanged route', async () => {
  await startWalk();
  await passStop();
  await pressButton('Back');

  await pressButton('Resume walk');

  expect(await screen.findByText('Stop 2 of 2')).toBeOnTheScreen();
});

test('asks before a new walk replaces the one in progress', async () => {
  await startWalkAndReorder();

  await pressButton('Start walk');

  expect(await screen.findByText('Start a new walk?')).toBeOnTheScreen();
});

test('the builder links to the walk of a route that has since changed', async () => {
  await startWalkAndReorder();

  await pressButton('Walk in progress, Next: Place 1');

  expect(await screen.findByText('Planned for 10:10')).toBeOnTheScreen();
});
