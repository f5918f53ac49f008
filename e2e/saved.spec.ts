import {createMark} from '../test/fixtures/createSavedItems';
import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {openPlace} from './support/openPlace';
import {
  launchWithMarks,
  openMainTab,
  openSavedTab,
  openSettingsRow,
} from './support/savedItems';

test('a favourite outside any region keeps its summary and photo offline', async ({
  app,
  page,
}) => {
  await app.launch();
  await openPlace(page, 'Haight-Ashbury');
  await page.getByRole('checkbox', {name: 'Favourite'}).click();
  await expect.poll(() => app.listFilePaths('user/photos')).toHaveLength(1);

  await app.setDevice({isAirplaneMode: true});
  await app.prepareData(({services}) => services.files.remove('cache'));
  await openSavedTab(page, 'Favourites');
  await page.getByRole('button', {name: /^Haight-Ashbury .*\d+ m/}).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('From Wikipedia')).toBeVisible();
  await expect(sheet.locator('img').first()).toBeAttached();
});

test('a favourite stays marked after a language change', async ({
  app,
  page,
}) => {
  const favouriteToggle = page.getByRole('checkbox', {name: 'Favourite'});
  await app.launch();
  await openPlace(page, 'Conservatory of Flowers');
  await favouriteToggle.click();
  await page.getByRole('button', {name: 'Close'}).click();

  await openSettingsRow(page, 'Article language');
  await page.getByRole('searchbox').fill('Spanish');
  await page.getByRole('radio', {name: 'Español'}).click();
  await openMainTab(page, 'Map');
  await openPlace(page, 'Conservatorio de Flores');

  await expect(favouriteToggle).toBeChecked();
});

test('a list of thousands of favourites renders only the rows in view', async ({
  app,
  page,
}) => {
  const favourites = Array.from({length: 2000}, (_, index) =>
    createMark(index + 1),
  );
  await app.launch();
  await app.prepareData(
    ({userData}, marks) =>
      userData.merge({favourites: marks, visits: [], itineraries: []}),
    favourites,
  );

  await openSavedTab(page, 'Favourites');

  await expect(page.getByText('2,000 favourites')).toBeVisible();
  const rows = page.getByRole('button', {name: /^Place \d+ /});
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});

test('the Saved tabs have no serious accessibility violation', async ({
  app,
  page,
}) => {
  await launchWithMarks(app, {favouriteCount: 3, visitCount: 2});

  for (const [tab, text] of [
    ['Favourites', '3 favourites'],
    ['Seen', '2 places seen'],
    ['Unseen nearby', 'Top sights:'],
  ]) {
    await openSavedTab(page, tab);
    await expect(page.getByText(text)).toBeVisible();
    await expectAccessible(page);
  }
});

test('Settings and About have no serious accessibility violation', async ({
  app,
  page,
}) => {
  await app.launch();
  await openMainTab(page, 'Settings');
  await expectAccessible(page);

  await openSettingsRow(page, 'About and licences');
  await expect(page.getByText('What leaves your phone')).toBeVisible();
  await expectAccessible(page);
});
