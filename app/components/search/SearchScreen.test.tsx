import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createDataset} from '../../../dev/server/startFakeServer';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../../../test/renderApp';
import {pressButton} from '../../../test/support/overlays';

const TOWN = {lat: 41.9, lon: 12.5};
const PARIS = {lat: 48.86, lon: 2.35};
const dataset = createDataset({
  places: [
    {title: 'Trevi Fountain', ...TOWN, description: 'Baroque fountain'},
    {title: 'Colosseum', ...TOWN},
    {title: 'Triton', ...TOWN, extract: 'A work by Gian Lorenzo Bernini.'},
    ...Array.from({length: 8}, (_, index) => ({
      title: `Gate ${index}`,
      ...TOWN,
    })),
    {title: 'Fountain', ...PARIS},
    {title: 'Louvre', ...PARIS},
  ],
});
const WITH_REGION: RenderAppOptions = {
  regions: [{name: 'Town', bbox: [12.49, 41.89, 12.51, 41.91]}],
};
const OFFLINE = {device: {isAirplaneMode: true, position: TOWN}};

async function openSearch(options: RenderAppOptions = {}) {
  const app = await renderApp({dataset, device: {position: TOWN}, ...options});
  await pressButton('Search places');
  return app;
}

async function typeQuery(text: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

function failSearches({server}: RenderedApp) {
  server.setInterceptor(({params}) =>
    params.generator ? {type: 'apiError', code: 'badvalue'} : undefined,
  );
}

test('shows the hint until the second character', async () => {
  await openSearch(WITH_REGION);
  await typeQuery('c');
  expect(await screen.findByText('Find a place')).toBeOnTheScreen();
  await typeQuery('co');
  expect(await screen.findByText('Colosseum')).toBeOnTheScreen();
});

test('a row shows the highlighted match, the description and the distance', async () => {
  await openSearch({...WITH_REGION, ...OFFLINE});
  await typeQuery('trev');
  expect(await screen.findByText('Trev')).toHaveStyle({color: '#C2410C'});
  expect(screen.getByRole('button', {name: /Trevi/})).toHaveTextContent(
    /Baroque fountain.*\d+ m/,
  );
});

test('stored matches show at once, and online ones follow without duplicates', async () => {
  const app = await openSearch(WITH_REGION);
  let releaseReply = () => {};
  const heldReply = new Promise<void>(resolve => (releaseReply = resolve));
  app.server.setInterceptor(() => heldReply);
  await typeQuery('fountain');
  await screen.findByText('Trevi Fountain');
  releaseReply();
  await screen.findByText('From Wikipedia');
  const rows = screen.getAllByRole('button', {name: /Fountain/});
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Trevi Fountain/);
});

test('a late reply does not replace the results of a newer query', async () => {
  const app = await openSearch();
  let releaseReply: (() => void) | undefined;
  app.server.setInterceptor(({params}) =>
    params.gsrsearch?.includes('fountain')
      ? new Promise<void>(resolve => (releaseReply = resolve))
      : undefined,
  );
  await typeQuery('fountain');
  await waitFor(() => expect(releaseReply).toBeDefined());
  await typeQuery('louvre');
  releaseReply!();
  await screen.findByRole('button', {name: /Louvre/});
  expect(screen.queryByRole('button', {name: /Fountain/})).toBeNull();
});

test('quick typing sends one search', async () => {
  const {server} = await openSearch();
  const field = await screen.findByRole('searchbox');
  ['lo', 'lou', 'louv'].forEach(text => fireEvent.changeText(field, text));
  await screen.findByText('Louvre');
  expect(server.requests.filter(({params}) => params.generator)).toHaveLength(
    1,
  );
});

test('a tap opens the place and centres the map on it', async () => {
  const app = await openSearch();
  await typeQuery('louvre');
  await pressButton(/Louvre/);
  expect(
    await screen.findByRole('heading', {name: 'Louvre'}),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.map.getViewport().center.lon).toBeCloseTo(PARIS.lon, 3),
  );
});

test('Show more lists the remaining stored matches', async () => {
  await openSearch({...WITH_REGION, ...OFFLINE});
  await typeQuery('gate');
  await pressButton('Show 2 more');
  expect(await screen.findByText('Gate 7')).toBeOnTheScreen();
});

test('offline, a misspelt stored title is found without a request', async () => {
  const {server} = await openSearch({...WITH_REGION, ...OFFLINE});
  await typeQuery('colloseum');
  expect(
    await screen.findByRole('button', {name: /Colosseum/}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Offline – searching downloads')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('Retry reads the stored matches after a read error', async () => {
  const app = await openSearch({
    ...WITH_REGION,
    // The map then reads no index chunk.
    device: {isAirplaneMode: true, position: PARIS},
  });
  app.disk.injectFault = ({name}) =>
    name === 'files.readText' ? 'fail' : undefined;
  await typeQuery('colos');
  await screen.findByText("Couldn't read your downloaded regions");
  app.disk.injectFault = null;

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', {name: /Colosseum/}),
  ).toBeOnTheScreen();
});

test('offline, summary matches have their own section', async () => {
  await openSearch({...WITH_REGION, ...OFFLINE});
  await typeQuery('bernini');
  await screen.findByRole('heading', {name: 'Mentioned in summaries'});
  expect(screen.getByRole('button', {name: /Triton/})).toHaveTextContent(
    /Gian Lorenzo Bernini/,
  );
});

test('offline, a favourite outside every region is found', async () => {
  const app = await openSearch();
  await typeQuery('louvre');
  await pressButton(/Louvre/);
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Favourite'}));
  await waitFor(() =>
    expect(
      app.disk.listFilePaths('user').map(path => app.disk.readText(path)),
    ).toContainEqual(expect.stringContaining('Louvre')),
  );
  await app.restart(fake => fake.device.setState({isAirplaneMode: true}));
  await pressButton('Search places');
  await typeQuery('luovre');
  expect(await screen.findByRole('button', {name: /Louvre/})).toBeOnTheScreen();
});

test('offline without regions, it offers the Regions tab', async () => {
  await openSearch(OFFLINE);
  await typeQuery('louvre');
  await pressButton('Open Regions');
  expect(await screen.findByText('No regions yet')).toBeOnTheScreen();
});

test('searches Wikipedia when the connection returns', async () => {
  const app = await openSearch(OFFLINE);
  await typeQuery('louvre');
  await screen.findByText("You're offline");
  app.device.setState({isAirplaneMode: false});
  expect(await screen.findByRole('button', {name: /Louvre/})).toBeOnTheScreen();
});

test('names the query that has no results', async () => {
  await openSearch();
  await typeQuery('<x&y> {{z}}');
  expect(await screen.findByText(/“<x&y> \{\{z\}\}”/)).toBeOnTheScreen();
});

test('says that it is retrying while Wikipedia fails', async () => {
  const {server} = await openSearch();
  server.setMode('failing');
  await typeQuery('louvre');
  expect(
    await screen.findByText("Couldn't reach Wikipedia; retrying"),
  ).toBeOnTheScreen();
});

test('searches the stored summaries while Wikipedia does not answer', async () => {
  const app = await openSearch(WITH_REGION);
  app.server.setMode('unresponsive');
  await typeQuery('bernini');
  expect(await screen.findByText(/slow to answer/)).toBeOnTheScreen();
  expect(await screen.findByText('Triton')).toBeOnTheScreen();
});

test('Retry repeats a failed search', async () => {
  const app = await openSearch();
  failSearches(app);
  await typeQuery('louvre');
  await screen.findByText("Couldn't search Wikipedia");
  app.server.setInterceptor(undefined);
  await pressButton('Retry');
  expect(await screen.findByRole('button', {name: /Louvre/})).toBeOnTheScreen();
});

test('keeps stored matches when Wikipedia fails', async () => {
  failSearches(await openSearch(WITH_REGION));
  await typeQuery('trevi');
  await screen.findByText("Couldn't search Wikipedia");
  expect(screen.getByText('Trevi Fountain')).toBeOnTheScreen();
});

describe('recent searches', () => {
  async function submitSearch(text: string) {
    await typeQuery(text);
    await screen.findByDisplayValue(text);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    await typeQuery('');
    await screen.findByText('Recent searches');
  }

  test('survive a restart and fill the field', async () => {
    const app = await openSearch();
    await submitSearch('louvre');
    await app.restart();
    await pressButton('Search places');
    await pressButton('louvre');
    expect(await screen.findByDisplayValue('louvre')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await openSearch();
    await submitSearch('louvre');
    await pressButton('Clear recent searches');
    expect(await screen.findByText('Find a place')).toBeOnTheScreen();
  });
});
