import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {openRegionsTab} from '../../../test/support/regionsScreen';
import {pressControl} from '../../../test/userData/pressControl';

const SIZE_PATTERN = /^[\d.]+ × [\d.]+ km$/;

async function openPicker(options = {}) {
  const app = await openRegionsTab(options);
  await pressControl('button', 'Download region');
  await screen.findByPlaceholderText('Find a city');
  return app;
}

function findDownloadButton() {
  return screen.findByRole('button', {name: 'Download'});
}

function findName(name) {
  return screen.findByRole('button', {name: `Region name: ${name}. Edit`});
}

function searchCity(query) {
  fireEvent.changeText(screen.getByPlaceholderText('Find a city'), query);
}

async function getWidthKm() {
  return parseFloat((await screen.findByText(SIZE_PATTERN)).props.children);
}

function interceptRequests(faultyKind, fault) {
  return ({server}) =>
    server.setInterceptor(({kind}) =>
      kind === faultyKind ? fault : undefined,
    );
}

test('shows the estimated place count and size', async () => {
  await openPicker();
  expect(await screen.findByText('≈ 3')).toBeOnTheScreen();
  expect(screen.getByText(/^≈ [\d.]+ MB$/)).toBeOnTheScreen();
});

test('without a position it invites a search instead of reporting the area cap', async () => {
  await openPicker({device: {locationPermission: 'blocked'}});
  expect(await screen.findByText(/^Find a city, or zoom in/)).toBeOnTheScreen();
});

test('downloads the area under the suggested name', async () => {
  await openPicker();
  fireEvent.press(await findDownloadButton());
  await screen.findByText('Ready offline');
  expect(
    screen.getByRole('button', {name: 'Actions for Oldtown'}),
  ).toBeOnTheScreen();
});

test('shows the size in miles if the user chose them', async () => {
  await openPicker({settings: {units: 'mi'}});
  expect(await screen.findByText(/ × [\d.]+ mi$/)).toBeOnTheScreen();
});

test('a button enlarges the area without a gesture', async () => {
  await openPicker();
  const widthKm = await getWidthKm();
  await pressControl('button', 'Make the area larger');
  await waitFor(async () =>
    expect(await getWidthKm()).toBeGreaterThan(widthKm),
  );
});

test('an area without a town is named after its best-known place', async () => {
  await openPicker({device: {position: {lat: 55, lon: 5}}});
  expect(await findName('Around Lone Lighthouse')).toBeOnTheScreen();
});

test('"Find a city" frames the city and names the region', async () => {
  const app = await openPicker();
  searchCity('Farp');
  await pressControl('button', /Farport/);
  await findName('Farport');
  expect(app.map.getViewport().center.lon).toBeCloseTo(20, 1);
});

test('a typed name survives the choice of a city', async () => {
  await openPicker();
  await pressControl('button', /^Region name/);
  fireEvent.changeText(await screen.findByLabelText('Region name'), 'Our trip');
  await pressControl('button', 'Save');
  searchCity('Farp');
  await pressControl('button', /Farport/);
  await screen.findByText('≈ 1');
  expect(await findName('Our trip')).toBeOnTheScreen();
});

test('offline, "Find a city" says that it needs a connection', async () => {
  await openPicker({device: {isAirplaneMode: true}});
  searchCity('Farp');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('"Find a city" says so while Wikipedia is slow to answer', async () => {
  const app = await openPicker();
  app.server.setMode('unresponsive');
  searchCity('Farp');
  expect(await screen.findByText(/slow to answer/)).toBeOnTheScreen();
});

test('an area above 2,500 km² is explained and blocked', async () => {
  const app = await openPicker();
  app.map.setCamera({zoom: 6});
  await screen.findByText(/up to 2,500 km²/);
  expect(await findDownloadButton()).toBeDisabled();
});

test('too little free space blocks the start', async () => {
  await openPicker({prepare: ({fake}) => fake.disk.setFreeBytes(5_100_000)});
  await screen.findByText(/^Not enough space \(need \d+ MB\)$/);
  expect(await findDownloadButton()).toBeDisabled();
});

test('space that runs out after the estimate also prevents the start', async () => {
  const app = await openPicker();
  const button = await findDownloadButton();
  app.disk.setFreeBytes(1000);
  fireEvent.press(button);
  expect(await screen.findByText(/^Not enough space/)).toBeOnTheScreen();
});

test('warns above 500 MB', async () => {
  const body = 'x'.repeat(1_000_000);
  const app = await openPicker({
    prepare: interceptRequests('tile', {type: 'response', body}),
  });
  app.map.setCamera({zoom: 8.7});
  expect(await screen.findByText(/^Over 500 MB/)).toBeOnTheScreen();
});

test('after the mobile data warning the download starts without a question', async () => {
  await openPicker({device: {isCellular: true}});
  await screen.findByText('You are on mobile data');
  fireEvent.press(await findDownloadButton());
  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('offline, the download is queued for later', async () => {
  await openPicker({device: {isAirplaneMode: true}});
  await screen.findByText(SIZE_PATTERN);
  await pressControl('button', 'Download when online');
  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
});

test('Retry repeats a failed estimate', async () => {
  const app = await openPicker({
    prepare: interceptRequests('tile', {type: 'status', status: 410}),
  });
  await screen.findByText("Couldn't estimate the size.");
  app.server.setInterceptor(() => undefined);
  await pressControl('button', 'Retry');
  expect(await screen.findByText('≈ 3')).toBeOnTheScreen();
});

test('a slow estimate stops blocking the download', async () => {
  const app = await openPicker({
    prepare: interceptRequests('tile', {type: 'noResponse'}),
  });
  await findName('Oldtown');
  app.clock.skipTime(15_000);
  expect(await findDownloadButton()).toBeEnabled();
});
