import {createPlace} from '../../../test/fixtures/createPlace';
import {
  createEntry,
  createMark,
  createSavedItems,
  createSavedItinerary,
  getMarkedPageIds,
  MARK_TIME,
} from '../../../test/fixtures/createSavedItems';
import {startUserData} from '../../../test/userData/startUserData';
import {MAX_BACKUP_BYTES} from '../../domain/backup/backupSchema';
import {createDefaultSettings} from '../../domain/settings/settings';
import {exportBackup} from './exportBackup';
import {restoreBackup} from './restoreBackup';

const SETTINGS = {...createDefaultSettings('es', 'mi'), analyticsEnabled: true};
const REGION = {
  name: 'Munich',
  bbox: [11.4, 48, 11.6, 48.2],
  lang: 'de',
  sizeBytes: 5000,
};
const ITEMS = createSavedItems({
  favourites: [createMark(1)],
  visits: [createMark(2)],
  itineraries: [
    createSavedItinerary([createPlace({pageId: 3}), createPlace({pageId: 4})]),
  ],
});

async function exportItems(items = ITEMS) {
  const {userData, fake} = await startUserData();
  await userData.merge(items);
  const regions = {getRegions: () => [{...REGION, id: '1', state: 'ready'}]};
  const status = await exportBackup(
    {services: fake.services, userData, regions},
    SETTINGS,
  );
  return {status, userData, files: fake.records.sharedFiles};
}

async function exportText(items = ITEMS) {
  return (await exportItems(items)).files[0].text;
}

function restoreText({fake, userData}, text) {
  fake.setNextPickedFile({status: 'picked', text});
  return restoreBackup({services: fake.services, userData});
}

test('a restore gives back the exported items', async () => {
  const source = await exportItems();
  const target = await startUserData();

  await restoreText(target, source.files[0].text);

  expect(target.userData.getItems()).toEqual(source.userData.getItems());
});

test.each([1, 2, 3])(
  'a restore gives back the record of place %i',
  async id => {
    const target = await startUserData();

    await restoreText(target, await exportText());

    expect(await target.userData.getPlace(createEntry(id))).toEqual(
      createPlace({pageId: id}),
    );
  },
);

test('a place without a summary survives the round trip', async () => {
  const favourites = [{place: createEntry(1), markedAt: MARK_TIME}];
  const target = await startUserData();

  await restoreText(target, await exportText(createSavedItems({favourites})));

  expect(target.userData.favourites.getAll()).toEqual(favourites);
});

test('a restore reports the regions and the settings, without usage data', async () => {
  const result = await restoreText(await startUserData(), await exportText());

  expect(result.regions).toEqual([REGION]);
  expect(result.settings).toEqual({
    lang: 'es',
    units: 'mi',
    radarRadiusM: 1000,
    notifyEnabled: false,
    notifyTime: '10:00',
  });
});

test('a second restore adds nothing', async () => {
  const target = await startUserData();
  const text = await exportText();
  await restoreText(target, text);

  const result = await restoreText(target, text);

  expect(result.addedCounts).toEqual({
    favourites: 0,
    visits: 0,
    itineraries: 0,
  });
});

test('a restore keeps the marks that the file lacks', async () => {
  const target = await startUserData();
  await target.userData.favourites.add(createMark(9));

  await restoreText(target, await exportText());

  expect(getMarkedPageIds(target.userData.favourites.getAll())).toEqual([1, 9]);
});

test('a restore keeps an existing visit of the same place in another language', async () => {
  const target = await startUserData();
  await target.userData.visits.add({
    place: createPlace({lang: 'es', pageId: 77, wikidataId: 'Q2'}),
    markedAt: '2027-03-01T00:00:00.000Z',
  });

  await restoreText(target, await exportText());

  expect(getMarkedPageIds(target.userData.visits.getAll())).toEqual([77]);
});

test('a file with a BOM and CRLF restores like a clean one', async () => {
  const source = await exportItems();
  const lines = JSON.stringify(JSON.parse(source.files[0].text), null, 2);
  const target = await startUserData();

  await restoreText(target, `\uFEFF${lines.replace(/\n/g, '\r\n')}`);

  expect(target.userData.getItems()).toEqual(source.userData.getItems());
});

test('a date with a UTC offset restores as the same instant', async () => {
  const target = await startUserData();
  const text = await exportText();

  await restoreText(
    target,
    text.replace(MARK_TIME, '2027-01-02T15:30:00+05:30'),
  );

  expect(target.userData.favourites.getAll()[0].markedAt).toBe(MARK_TIME);
});

test.each([
  ['an empty file', 'foreign', () => ''],
  ['a GPX file', 'foreign', () => '<?xml version="1.0"?><gpx/>'],
  ['JSON from another app', 'foreign', () => '{"favourites":[]}'],
  ['JSON null', 'foreign', () => 'null'],
  ['a truncated file', 'damaged', text => text.slice(0, -40)],
  ['an invalid date', 'damaged', text => text.replace(MARK_TIME, 'today')],
  [
    'an invalid summary',
    'damaged',
    text => text.replace('"Summary of place 2."', '2'),
  ],
  [
    'a path as language',
    'damaged',
    text => text.replace('"lang":"en"', '"lang":"../en"'),
  ],
  [
    'a later version',
    'newerVersion',
    text => text.replace('"version":1', '"version":2'),
  ],
  ['over 20 MB', 'tooLarge', text => text.padEnd(MAX_BACKUP_BYTES + 1)],
])('%s is rejected as %s and changes nothing', async (_, status, change) => {
  const target = await startUserData();

  const result = await restoreText(target, change(await exportText()));

  expect(result).toEqual({status});
  expect(target.fake.disk.listFilePaths()).toEqual([]);
});

test('an export that could not be restored is refused', async () => {
  const place = createPlace({summary: 'é'.repeat(MAX_BACKUP_BYTES / 2)});

  const {status, files} = await exportItems(
    createSavedItems({visits: [{place, markedAt: MARK_TIME}]}),
  );

  expect({status, files}).toEqual({status: 'tooLarge', files: []});
});
