import {screen, waitFor} from '@testing-library/react-native';

import {createDataset} from '../../../dev/server/startFakeServer';
import {createMark} from '../../../test/fixtures/createSavedItems';
import {renderApp} from '../../../test/renderApp';
import {openMainTab, pressControl} from '../../../test/userData/pressControl';
import {seedSavedItems} from '../../../test/userData/seedSavedItems';

const dataset = createDataset({
  places: [
    {title: 'Old Bridge', lat: 48.1, lon: 11.5, wikidataId: 'Q1'},
    {title: 'Town Hall', lat: 48.101, lon: 11.501, wikidataId: 'Q2'},
    {title: 'North Gate', lat: 48.13, lon: 11.5, wikidataId: 'Q3'},
  ],
});
const CENTRE = {name: 'Centre', bbox: [11.495, 48.095, 11.505, 48.105]};
const NORTH = {name: 'North', bbox: [11.495, 48.125, 11.505, 48.135]};
const device = {position: {lat: 48.1, lon: 11.5}};

async function openSavedTab(name, options = {}) {
  const app = await renderApp({dataset, device, ...options});
  await openMainTab('Saved');
  await pressControl('tab', name);
  return app;
}

test.each([
  ['Favourites', 'No favourites yet'],
  ['Seen', 'Nothing seen yet'],
  ['Unseen nearby', 'No regions to explore yet'],
  ['Itineraries', 'No itineraries yet'],
])('%s starts empty', async (tab, title) => {
  await openSavedTab(tab);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('Undo brings a visit back with its original date', async () => {
  const visits = [createMark(1, '2026-05-04T12:00:00.000Z')];
  await openSavedTab('Seen', {prepare: seedSavedItems({visits})});
  await pressControl('button', /Place 1/);
  await pressControl('checkbox', 'Seen');

  await pressControl('button', 'Undo');

  await pressControl('button', 'Close');
  expect(await screen.findByText(/^Seen .*May.* 2026$/)).toBeOnTheScreen();
});

test('marking a place seen raises the count of its region', async () => {
  await openSavedTab('Unseen nearby', {regions: [CENTRE]});

  await pressControl('button', 'Mark Old Bridge as seen');

  expect(await screen.findByText('1 of 2 seen')).toBeOnTheScreen();
  expect(screen.getByText('Top sights: 1 of 2')).toBeOnTheScreen();
});

test('marking a place seen gives haptic feedback', async () => {
  const app = await openSavedTab('Unseen nearby', {regions: [CENTRE]});

  await pressControl('button', 'Mark Old Bridge as seen');

  expect(app.records.hapticCount).toBe(1);
});

test('a failed save is reported and reverted', async () => {
  const app = await openSavedTab('Unseen nearby', {regions: [CENTRE]});
  app.disk.setFreeBytes(0);

  await pressControl('button', 'Mark Old Bridge as seen');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(await screen.findByText('0 of 2 seen')).toBeOnTheScreen();
});

test('selecting another region lists its places', async () => {
  await openSavedTab('Unseen nearby', {regions: [NORTH, CENTRE]});
  await screen.findByLabelText('Mark Old Bridge as seen');

  await pressControl('radio', /North/);

  await screen.findByLabelText('Mark North Gate as seen');
  expect(screen.queryByLabelText('Mark Old Bridge as seen')).toBeNull();
});

test('a region with every place seen says so', async () => {
  await openSavedTab('Unseen nearby', {
    regions: [NORTH],
    prepare: seedSavedItems({visits: [createMark(3)]}),
  });

  expect(await screen.findByText('You have seen it all')).toBeOnTheScreen();
});

test('an unreadable file is reported until the user dismisses it', async () => {
  await openSavedTab('Favourites', {
    prepare: ({fake}) => fake.disk.writeText('user/favourites/0.json', '{'),
  });
  await screen.findByText(/couldn't be read/);

  await pressControl('button', 'Dismiss');

  await waitFor(() =>
    expect(screen.queryByText(/couldn't be read/)).toBeNull(),
  );
});

test('Retry loads a region that could not be read', async () => {
  const app = await openSavedTab('Seen', {
    regions: [CENTRE],
    device: {position: {lat: 10, lon: 10}},
  });
  app.disk.injectFault = ({target}) =>
    target.startsWith('downloads/') ? 'fail' : undefined;
  await pressControl('tab', 'Unseen nearby');
  await screen.findByText("Couldn't read your regions");
  app.disk.injectFault = null;

  await pressControl('button', 'Retry');

  expect(await screen.findByText('0 of 2 seen')).toBeOnTheScreen();
});
