import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createDataset} from '../../../dev/server/startFakeServer';
import {renderApp} from '../../../test/renderApp';

const BRIDGE = {
  title: 'Old Bridge & Gate?',
  lat: 48.101,
  lon: 11.5,
  description: 'stone bridge',
  extract: 'The bridge has seven arches.',
  photo: {author: 'Example Author', license: 'CC BY 4.0'},
};
const REGION = {name: 'Town', bbox: [11.49, 48.09, 11.51, 48.11]};

async function renderMap({place = BRIDGE, device = {}, ...options} = {}) {
  const app = await renderApp({
    dataset: createDataset({places: [place]}),
    device: {position: {lat: 48.1, lon: 11.5}, ...device},
    ...options,
  });
  return {app, pin: await screen.findByRole('button', {name: /Old Bridge/})};
}

async function openSheet(options = {}) {
  const {app, pin} = await renderMap(options);
  fireEvent.press(pin);
  await screen.findByRole('heading', {name: BRIDGE.title});
  return app;
}

test('shows the description, the distance and the summary', async () => {
  await openSheet();
  expect(await screen.findByText(BRIDGE.extract)).toBeOnTheScreen();
  expect(screen.getByText('Stone bridge')).toBeOnTheScreen();
  expect(screen.getByText('110 m')).toBeOnTheScreen();
});

test('credits the photo and the text offline', async () => {
  await openSheet({regions: [REGION], device: {isAirplaneMode: true}});
  expect(
    await screen.findByText('Example Author · CC BY 4.0'),
  ).toBeOnTheScreen();
  expect(screen.getByText('From Wikipedia · CC BY-SA 4.0')).toBeOnTheScreen();
});

test('credits the photo while its author is unknown', async () => {
  const {app, pin} = await renderMap();
  app.server.setInterceptor(({kind}) =>
    kind === 'api' ? {type: 'status', status: 403} : undefined,
  );
  fireEvent.press(pin);
  expect(await screen.findByText('Wikimedia Commons')).toBeOnTheScreen();
});

test('the article link escapes the title', async () => {
  const app = await openSheet();
  fireEvent.press(screen.getByRole('link', {name: 'Read full article'}));
  await waitFor(() =>
    expect(app.records.openedUrls).toEqual([
      'https://en.wikipedia.org/wiki/Old_Bridge_%26_Gate%3F',
    ]),
  );
});

test("Read aloud speaks in the article's language, not the chosen one", async () => {
  const app = await openSheet({settings: {lang: 'es'}});
  fireEvent.press(await screen.findByRole('button', {name: 'Read aloud'}));
  await waitFor(() =>
    expect(app.records.utterances).toEqual([
      {text: BRIDGE.extract, lang: 'en'},
    ]),
  );
});

test('an English fallback article is labelled', async () => {
  await openSheet({settings: {lang: 'es'}});
  expect(screen.getByText('Article in English')).toBeOnTheScreen();
});

test('an article without a summary says so', async () => {
  await openSheet({place: {...BRIDGE, extract: ''}});
  expect(await screen.findByText(/has no summary/)).toBeOnTheScreen();
});

test('a summary that is missing offline loads on reconnect', async () => {
  const {app, pin} = await renderMap();
  app.device.setState({isAirplaneMode: true});
  fireEvent.press(pin);
  await screen.findByText(/isn't downloaded/);
  app.device.setState({isAirplaneMode: false});
  expect(await screen.findByText(BRIDGE.extract)).toBeOnTheScreen();
});

test('says so while Wikipedia is slow to send the summary', async () => {
  const {app, pin} = await renderMap();
  app.server.setMode('unresponsive');
  fireEvent.press(pin);
  expect(await screen.findByText(/slow to answer/)).toBeOnTheScreen();
});

test('Retry loads a summary whose request failed', async () => {
  const {app, pin} = await renderMap();
  app.server.setInterceptor(() => ({type: 'status', status: 403}));
  fireEvent.press(pin);
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  app.server.setInterceptor(() => undefined);
  fireEvent.press(retryButton);
  expect(await screen.findByText(BRIDGE.extract)).toBeOnTheScreen();
});

test('the full-screen photo requests a sharper image', async () => {
  const app = await openSheet();
  fireEvent.press(await screen.findByRole('button', {name: /full screen/}));
  await waitFor(() =>
    expect(app.server.requests).toContainEqual(
      expect.objectContaining({url: expect.stringContaining('1280px-')}),
    ),
  );
});

test('Close returns to the map', async () => {
  await openSheet();
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  expect(await screen.findByRole('button', {name: 'Radar'})).toBeOnTheScreen();
});
