import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {openPlace} from './support/openPlace';
import {
  chooseRegionAction,
  getDownloadButton,
  openRegionPicker,
} from './support/regions';
import {
  getButton,
  getPlacePosition,
  planDay,
  readStopTitles,
  saveRoute,
  setAvailableTime,
} from './support/route';
import {
  exportBackupText,
  openMainTab,
  openSavedTab,
  openSettingsRow,
  restoreBackupText,
} from './support/savedItems';
import {translateRegion} from './support/translateRegion';

const FAVOURITE_TITLE = 'Painted Ladies';

async function pressButtons(page: Page, names: string[]): Promise<void> {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

test('a whole trip, from the first launch to a restored backup', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  const {extract} = server.dataset.places.find(
    place => place.title === FAVOURITE_TITLE,
  )!;

  await test.step('finish onboarding', async () => {
    await app.launch({isOnboarded: false});
    await pressButtons(page, [
      'Continue',
      'Allow location',
      'Turn on notifications',
    ]);
  });

  const regionName = await test.step('download the neighbourhood', async () => {
    await openRegionPicker(app);
    await getDownloadButton(page).click();
    await expect(page.getByText('Ready offline')).toBeVisible();
    const label = await getButton(page, /^Actions for /).getAttribute(
      'aria-label',
    );
    return label!.replace('Actions for ', '');
  });

  await test.step('restart in airplane mode and translate the region', async () => {
    await app.setDevice({isAirplaneMode: true});
    await app.restart();
    server.clearRequests();
    await translateRegion(page, regionName);
    await expect(page.getByText(/^Translated to /)).toBeVisible();
  });

  await test.step('find a place and make it a favourite', async () => {
    await openMainTab(page, 'Map');
    const sheet = await openPlace(page, FAVOURITE_TITLE);
    await expect(sheet.getByText(`[es] ${extract}`)).toBeVisible();
    await sheet.getByRole('checkbox', {name: 'Favourite'}).click();
    await getButton(page, 'Close').click();
  });

  const stopTitles = await test.step('plan and save a day', async () => {
    await openMainTab(page, 'Route');
    await setAvailableTime(page, '2 h');
    await planDay(page);
    await saveRoute(page, 'Sunday');
    return readStopTitles(page);
  });
  expect(stopTitles).toContain(FAVOURITE_TITLE);

  await test.step('walk it and mark each stop seen', async () => {
    await getButton(page, 'Start walk').click();
    for (const title of stopTitles) {
      await app.setDevice({position: getPlacePosition(server, title)});
      await getButton(page, 'Mark seen').click();
      await expect(getButton(page, 'Mark seen')).toBeHidden();
      await getButton(page, 'Continue').click();
    }
    await getButton(page, 'Done').click();
  });

  const backupText = await test.step('export a backup', async () => {
    await openSettingsRow(page, 'Back up or restore');
    const text = await exportBackupText(app);
    await getButton(page, 'Back').click();
    return text;
  });

  await test.step('delete the region, then all data', async () => {
    await openMainTab(page, 'Regions');
    await chooseRegionAction(page, regionName, /^Delete$/);
    await page
      .getByRole('dialog', {name: `Delete ${regionName}?`})
      .getByRole('button', {name: 'Delete'})
      .click();
    await expect(page.getByText('No regions yet')).toBeVisible();
    await openSettingsRow(page, 'Clear all data');
    await pressButtons(page, ['Clear data', 'Continue', 'Not now', 'Not now']);
  });

  await test.step('restore the backup', async () => {
    await openSettingsRow(page, 'Back up or restore');
    await restoreBackupText(app, backupText);
    await expect(getButton(page, `Download ${regionName}`)).toBeVisible();
    await getButton(page, 'Done').click();
  });

  await test.step('read the restored items, still offline', async () => {
    await openSavedTab(page, 'Itineraries');
    await expect(page.getByText('Sunday')).toBeVisible();
    await openSavedTab(page, 'Seen');
    await expect(
      page.getByText(`${stopTitles.length} places seen`),
    ).toBeVisible();
    await openSavedTab(page, 'Favourites');
    await page.getByRole('button', {name: FAVOURITE_TITLE}).last().click();
    await expect(page.getByText(extract, {exact: true})).toBeVisible();
  });

  expect(server.requests).toEqual([]);
});
