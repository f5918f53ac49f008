import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createDataset} from '../../../dev/server/startFakeServer';
import {createMark} from '../../../test/fixtures/createSavedItems';
import {renderApp} from '../../../test/renderApp';
import {openMainTab, pressControl} from '../../../test/userData/pressControl';
import {seedSavedItems} from '../../../test/userData/seedSavedItems';

const dataset = createDataset({
  places: [{title: 'Old Bridge', lat: 48.1, lon: 11.5, photo: true}],
});
const REGION = {name: 'Centre', bbox: [11.495, 48.095, 11.505, 48.105]};

async function openSettings(options = {}) {
  const app = await renderApp({dataset, ...options});
  await openMainTab('Settings');
  return app;
}

async function readSettings({services}) {
  return JSON.parse(await services.keyValueStore.getItem('settings'));
}

async function expectStoredSettings(app, expectedSettings) {
  await waitFor(async () =>
    expect(await readSettings(app)).toMatchObject(expectedSettings),
  );
}

test.each(['spanish', 'espanol'])(
  'the search "%s" finds Spanish',
  async query => {
    const app = await openSettings();
    await pressControl('button', /Article language/);

    fireEvent.changeText(
      await screen.findByLabelText('Search languages'),
      query,
    );
    await pressControl('radio', /Español/);

    await expectStoredSettings(app, {lang: 'es'});
  },
);

test('a language search without a match says so', async () => {
  await openSettings();
  await pressControl('button', /Article language/);

  fireEvent.changeText(await screen.findByLabelText('Search languages'), 'qqq');

  expect(await screen.findByText('No language found')).toBeOnTheScreen();
});

test('miles apply to the radar radius', async () => {
  await openSettings();
  await pressControl('button', /Units/);

  await pressControl('radio', /Miles/);

  expect(await screen.findByText('0.6 mi')).toBeOnTheScreen();
});

test('the radar radius is saved', async () => {
  const app = await openSettings();
  await pressControl('button', /Radar radius/);

  await pressControl('radio', /5 km/);

  await expectStoredSettings(app, {radarRadiusM: 5000});
});

test('usage data is off until the user turns it on', async () => {
  const app = await openSettings();
  const name = /Share anonymous usage data/;
  expect(await screen.findByRole('switch', {name})).not.toBeChecked();

  await pressControl('switch', name);

  await expectStoredSettings(app, {analyticsEnabled: true});
});

test('a credit opens its licence', async () => {
  const app = await openSettings();
  await pressControl('button', /About and licences/);

  await pressControl('link', /OpenStreetMap/);

  expect(app.records.openedUrls).toEqual([
    'https://www.openstreetmap.org/copyright',
  ]);
});

test('Clear all data removes files, packs, notifications and settings', async () => {
  const app = await openSettings({
    regions: [REGION],
    prepare: seedSavedItems({favourites: [createMark(1)]}),
  });
  await app.services.notifier.schedule(new Date(app.clock.getTimeMs() + 1e7), {
    id: 'pending',
    title: 'Title',
    body: 'Body',
  });
  await pressControl('button', /Clear all data/);

  await pressControl('button', 'Clear data');

  await waitFor(async () => expect(await readSettings(app)).toBeNull());
  expect(app.disk.listFilePaths('user')).toEqual([]);
  expect(app.disk.listFilePaths('downloads')).toEqual([]);
  expect(await app.services.tilePacks.list()).toEqual([]);
  expect(app.getPendingNotifications()).toEqual([]);
});

test('a failure to clear the data is reported', async () => {
  const app = await openSettings();
  app.disk.injectFault = ({name, target}) =>
    name === 'files.remove' && target === 'user' ? 'fail' : undefined;
  await pressControl('button', /Clear all data/);

  await pressControl('button', 'Clear data');

  expect(
    await screen.findByText(/^Couldn't remove everything/),
  ).toBeOnTheScreen();
});
