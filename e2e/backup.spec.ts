import {expectAccessible} from './support/accessibility';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {
  exportBackupText,
  launchWithMarks,
  openSavedTab,
  openSettingsRow,
  restoreBackupText,
} from './support/savedItems';

async function skipOnboarding(app: AppDriver): Promise<void> {
  await app.stop();
  await app.page.evaluate(() => window.wayside.seedDisk({settings: {}}));
  await app.restart();
}

test('export, Clear all data and restore give back the saved places offline, and their photos online', async ({
  app,
  page,
}) => {
  await launchWithMarks(app, {favouriteCount: 3, visitCount: 2});
  const photoPaths = await app.listFilePaths('user/photos');
  await openSettingsRow(page, 'Back up or restore');
  const text = await exportBackupText(app);
  const {title, summary} = JSON.parse(text).favourites[0].place;
  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await app.setDevice({isAirplaneMode: true});
  await openSettingsRow(page, 'Clear all data');
  await page.getByRole('button', {name: 'Clear data'}).click();
  await expect.poll(() => app.listFilePaths('downloads')).toEqual([]);
  await expect(page.getByRole('tab', {name: 'Settings'})).toBeHidden();
  await skipOnboarding(app);
  await openSavedTab(page, 'Favourites');
  await expect(page.getByText('No favourites yet')).toBeVisible();

  await openSettingsRow(page, 'Back up or restore');
  await restoreBackupText(app, text);
  await expect(
    page.getByRole('button', {name: 'Download Haight'}),
  ).toBeVisible();
  await expectAccessible(page);

  await app.restart();
  await openSavedTab(page, 'Seen');
  await expect(page.getByText('2 places seen')).toBeVisible();
  await openSavedTab(page, 'Favourites');
  await expect(page.getByText('3 favourites')).toBeVisible();
  await page.getByRole('button', {name: title}).last().click();
  await expect(page.getByText(summary.slice(0, 40))).toBeVisible();
  expect(await app.listFilePaths('user/photos')).toEqual([]);

  await app.setDevice({isAirplaneMode: false});
  expect(photoPaths).toHaveLength(3);
  await expect
    .poll(() => app.listFilePaths('user/photos'))
    .toEqual(expect.arrayContaining(photoPaths));
});
