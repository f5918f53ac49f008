import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createDataset} from '../../../dev/server/startFakeServer';
import {renderApp} from '../../../test/renderApp';
import {METRES_PER_DEGREE} from '../../domain/geo/sphere';

const REGION = {name: 'Town', bbox: [9.98, -0.02, 10.02, 0.02]};

function getPointNorth(distanceM) {
  return {lat: distanceM / METRES_PER_DEGREE, lon: 10};
}

const PLACES = [
  {title: 'Near Well', ...getPointNorth(200), langlinkscount: 1},
  {title: 'Famous Temple', ...getPointNorth(800), langlinkscount: 90},
  {title: 'Distant Mill', ...getPointNorth(1500), langlinkscount: 5},
];

async function openRadar({places = PLACES, device = {}, ...options} = {}) {
  const app = await renderApp({
    dataset: createDataset({places}),
    device: {position: getPointNorth(0), heading: 0, ...device},
    ...options,
  });
  fireEvent.press(await screen.findByRole('button', {name: 'Radar'}));
  await screen.findByRole('heading', {name: 'Radar'});
  return app;
}

function getRowTitles() {
  return screen
    .queryAllByText(/Near Well|Famous Temple|Distant Mill/)
    .map(title => title.props.children);
}

test('lists the places within 1 km, nearest first', async () => {
  await openRadar();
  await screen.findByText('2 places');
  expect(getRowTitles()).toEqual(['Near Well', 'Famous Temple']);
});

test('starts with the radius from the settings', async () => {
  await openRadar({settings: {radarRadiusM: 2000}});
  expect(await screen.findByText('3 places')).toBeVisible();
});

test('refreshes after a move of over 50 m', async () => {
  const app = await openRadar();
  await screen.findByText('200 m');
  app.device.setState({position: getPointNorth(60)});
  expect(await screen.findByText('140 m')).toBeVisible();
});

test('keeps its distances after a move of under 50 m', async () => {
  const app = await openRadar();
  await screen.findByText('200 m');
  app.device.setState({position: getPointNorth(40)});
  fireEvent.press(screen.getByRole('radio', {name: '2 km'}));
  await screen.findByText('3 places');
  expect(screen.getByText('200 m')).toBeVisible();
});

test('a photo on the dial opens its place', async () => {
  await openRadar({places: [{...PLACES[1], photo: {}}]});
  fireEvent.press(await screen.findByTestId('dial-photo', {hidden: true}));
  expect(
    await screen.findByRole('heading', {name: 'Famous Temple'}),
  ).toBeOnTheScreen();
});

test('without a compass the direction is text', async () => {
  await openRadar({places: [PLACES[0]], device: {heading: null}});
  expect(await screen.findByText('north')).toBeVisible();
});

test("a place at the user's position has no direction", async () => {
  await openRadar({
    places: [PLACES[0]],
    device: {heading: null, position: getPointNorth(200)},
  });
  await screen.findByText('0 m');
  expect(screen.queryByText('north')).toBeNull();
});

test('an arrow turns by 2° when the heading goes from 359° to 1°', async () => {
  const app = await openRadar({places: [PLACES[0]], device: {heading: 359}});
  const arrow = await screen.findByTestId('bearing-arrow', {hidden: true});
  await waitFor(() =>
    expect(arrow).toHaveAnimatedStyle({transform: [{rotate: '1deg'}]}),
  );
  app.device.setState({heading: 1});
  await waitFor(() =>
    expect(arrow).toHaveAnimatedStyle({transform: [{rotate: '-1deg'}]}),
  );
});

test('a truncated geosearch is shown as a lower bound', async () => {
  const places = Array.from({length: 600}, (_, index) => ({
    title: `House ${index}`,
    ...getPointNorth(index),
  }));
  await openRadar({places});
  expect(await screen.findByText('At least 500 places')).toBeVisible();
});

test('an exact count stays exact in the other order', async () => {
  const farPlaces = Array.from({length: 600}, (_, index) => ({
    title: `House ${index}`,
    ...getPointNorth(1200),
  }));
  await openRadar({places: [...PLACES, ...farPlaces]});
  await screen.findByText('2 places');

  fireEvent.press(screen.getByRole('button', {name: 'Sort by: Nearest first'}));
  fireEvent.press(await screen.findByText('Best first'));

  await screen.findByRole('button', {name: 'Sort by: Best first'});
  expect(screen.getByText('2 places')).toBeVisible();
});

test('with nothing in range it offers the next radius', async () => {
  await openRadar({places: [PLACES[2]]});
  fireEvent.press(
    await screen.findByRole('button', {name: 'Search within 2 km'}),
  );
  expect(await screen.findByText('Distant Mill')).toBeVisible();
});

test('offline it lists the stored places', async () => {
  await openRadar({regions: [REGION], device: {isAirplaneMode: true}});
  expect(await screen.findByText('2 places')).toBeVisible();
});

test('inside a region the count is complete while Wikipedia does not answer', async () => {
  await openRadar({
    regions: [REGION],
    prepare: ({server}) => server.setMode('unresponsive'),
  });
  expect(await screen.findByText('2 places')).toBeVisible();
});

test('a range that leaves the region is searched online', async () => {
  await openRadar({
    regions: [{name: 'Square', bbox: [9.995, -0.005, 10.005, 0.005]}],
  });
  expect(await screen.findByText('Famous Temple')).toBeVisible();
});

test('without a region it says that Wikipedia is slow to answer', async () => {
  await openRadar({prepare: ({server}) => server.setMode('unresponsive')});
  expect(await screen.findByText(/slow to answer/)).toBeVisible();
});

test("a place's sheet leads to its position on the map", async () => {
  const app = await openRadar();
  fireEvent.press(await screen.findByText('Famous Temple'));

  fireEvent.press(await screen.findByRole('button', {name: 'Show on map'}));

  await waitFor(() =>
    expect(screen.queryByRole('heading', {name: 'Radar'})).toBeNull(),
  );
  await waitFor(() => expect(app.map.getViewport().zoom).toBe(16));
  expect(
    screen.getByRole('heading', {name: 'Famous Temple'}),
  ).toBeOnTheScreen();
});

test('offline outside every region it says so', async () => {
  await openRadar({device: {isAirplaneMode: true}});
  expect(await screen.findByText("You're offline here")).toBeVisible();
});

test('reports no fix after the first-fix timeout', async () => {
  const app = await openRadar({device: {position: null}});
  await screen.findByText('Finding your location…');
  app.clock.skipTime(15_000);
  expect(await screen.findByText("Can't find your location")).toBeVisible();
});

test('allowing location from the permission message starts Radar', async () => {
  await openRadar({device: {locationPermission: 'requestable'}});
  fireEvent.press(await screen.findByRole('button', {name: 'Allow location'}));
  expect(await screen.findByText('2 places')).toBeVisible();
});
