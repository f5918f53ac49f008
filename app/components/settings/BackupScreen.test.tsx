import {screen, waitFor} from '@testing-library/react-native';

import {createDataset} from '../../../dev/server/startFakeServer';
import {
  createMark,
  createSavedItems,
  MARK_TIME,
} from '../../../test/fixtures/createSavedItems';
import {renderApp} from '../../../test/renderApp';
import {openMainTab, pressControl} from '../../../test/userData/pressControl';
import {serializeBackup} from '../../domain/backup/backupText';
import {createDefaultSettings} from '../../domain/settings/settings';

const dataset = createDataset({
  places: [{title: 'Old Bridge', lat: 48.1, lon: 11.5}],
});
const REGION = {
  name: 'Centre',
  bbox: [11.495, 48.095, 11.505, 48.105],
  lang: 'en',
  sizeBytes: 5_000_000,
};
const SETTINGS = {
  ...createDefaultSettings('es', 'mi'),
  analyticsEnabled: true,
  notifyEnabled: true,
};
const BACKUP_TEXT = serializeBackup({
  createdAt: MARK_TIME,
  settings: SETTINGS,
  regions: [REGION],
  items: createSavedItems({favourites: [createMark(1)]}),
});

async function openBackup(options = {}) {
  const app = await renderApp({dataset, ...options});
  await openMainTab('Settings');
  await pressControl('button', /Back up or restore/);
  return app;
}

async function restoreText(app, text) {
  app.setNextPickedFile({status: 'picked', text});
  await pressControl('button', 'Choose a backup file');
}

async function restoreSettings(app) {
  // An export omits the usage-data setting, so it is added here.
  const file = {...JSON.parse(BACKUP_TEXT), settings: SETTINGS};
  await restoreText(app, JSON.stringify(file));
  await screen.findByText('Backup restored');
  return JSON.parse(await app.services.keyValueStore.getItem('settings'));
}

test('an export shares one dated JSON file', async () => {
  const app = await openBackup({timeMs: new Date(2027, 2, 4, 12).getTime()});

  await pressControl('button', 'Export backup');

  await waitFor(() =>
    expect(app.records.sharedFiles).toMatchObject([
      {
        fileName: 'wayside-backup-2027-03-04.json',
        mimeType: 'application/json',
      },
    ]),
  );
});

test('a restore applies the settings but never turns usage data on', async () => {
  expect(await restoreSettings(await openBackup())).toMatchObject({
    lang: 'es',
    units: 'mi',
    analyticsEnabled: false,
    onboardingDone: true,
  });
});

test('a restore leaves the notification off without its permission', async () => {
  const settings = await restoreSettings(await openBackup());

  expect(settings.notifyEnabled).toBe(false);
});

test('a restored region can be downloaded again', async () => {
  const app = await openBackup();
  await restoreText(app, BACKUP_TEXT);

  await pressControl('button', 'Download Centre');

  await screen.findByText('Added to Regions');
  await waitFor(async () =>
    expect(await app.services.tilePacks.list()).toHaveLength(1),
  );
});

test('a restored region that does not fit is refused', async () => {
  const app = await openBackup();
  app.disk.setFreeBytes(1_000_000);
  await restoreText(app, BACKUP_TEXT);

  await pressControl('button', 'Download Centre');

  expect(await screen.findByText(/^Not enough space/)).toBeOnTheScreen();
});

test('a stored region is not offered', async () => {
  const app = await openBackup({regions: [REGION]});

  await restoreText(app, BACKUP_TEXT);

  await screen.findByText('Backup restored');
  expect(screen.queryByLabelText('Download Centre')).toBeNull();
});

test('a rejected file gets a message that names the cause', async () => {
  await restoreText(await openBackup(), BACKUP_TEXT.slice(0, 200));

  expect(await screen.findByText(/damaged or incomplete/)).toBeOnTheScreen();
});

test('a restore onto a full disk is reported', async () => {
  const app = await openBackup();
  app.disk.setFreeBytes(0);

  await restoreText(app, BACKUP_TEXT);

  expect(await screen.findByText(/^Couldn't finish/)).toBeOnTheScreen();
});
