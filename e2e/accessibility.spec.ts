import type {Page} from '@playwright/test';

import {
  expectAccessible,
  findAccessibilityProblems,
} from './support/accessibility';
import {crashApp} from './support/crashApp';
import {expect, test} from './support/fixtures';
import {openPlace} from './support/openPlace';
import {
  chooseRegionAction,
  getDownloadButton,
  openRegionPicker,
} from './support/regions';
import {
  getButton,
  moveFirstStopLater,
  planDay,
  saveRoute,
} from './support/route';
import {openMainTab, openSavedTab, openSettingsRow} from './support/savedItems';
import {translateRegion} from './support/translateRegion';

// Each feature's own spec checks its screens. This one checks their sheets and
// dialogs, the remaining screens, and the check itself.

/** Checks the top overlay, then closes it with its button `closeLabel`. */
async function checkOverlay(page: Page, closeLabel = 'Close'): Promise<void> {
  const closeButton = page
    .getByRole('dialog')
    .getByRole('button', {name: closeLabel, exact: true});
  await expect(closeButton).toBeVisible();
  await expectAccessible(page);
  await closeButton.click();
  await expect(closeButton).toBeHidden();
}

test.describe('the check', () => {
  test('reports a control under 44 points', async ({page}) => {
    await page.setContent(
      '<button style="width: 44px; height: 43px">Go</button>',
    );

    expect(await findAccessibilityProblems(page)).toContainEqual(
      expect.objectContaining({problem: 'target of 44 x 43 is under 44 pt'}),
    );
  });

  test('reports a control whose only name is an icon', async ({page}) => {
    await page.setContent('<button>\uf101</button>');

    expect(await findAccessibilityProblems(page)).toContainEqual(
      expect.objectContaining({problem: 'control has no accessible name'}),
    );
  });
});

test('the overlays of the map and Radar are accessible', async ({
  app,
  page,
}) => {
  await app.launch();
  await getButton(page, 'Type').click();
  await checkOverlay(page);
  await getButton(page, 'Radar').click();
  await getButton(page, /Sort by/).click();
  await checkOverlay(page);
});

test('the photo viewer and a toast are accessible', async ({app, page}) => {
  await app.launch();
  const sheet = await openPlace(page, 'Painted Ladies');
  await getButton(page, /full screen/).click();
  await checkOverlay(page, 'Close photo');
  const seenToggle = sheet.getByRole('checkbox', {name: 'Seen'});
  await seenToggle.click();
  await expect(seenToggle).toBeChecked();
  await seenToggle.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessible(page);
});

test('the overlays of a region are accessible', async ({app, page, server}) => {
  await app.launch({
    regions: [{name: 'Haight', bbox: server.dataset.boundingBox}],
  });
  await openMainTab(page, 'Regions');
  await getButton(page, 'Actions for Haight').click();
  await checkOverlay(page);
  await chooseRegionAction(page, 'Haight', 'Rename');
  await checkOverlay(page, 'Cancel');
  await chooseRegionAction(page, 'Haight', 'Delete');
  await checkOverlay(page, 'Cancel');
  await chooseRegionAction(page, 'Haight', /Translate summaries/);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await checkOverlay(page);
});

test('the dialogs of a download are accessible', async ({
  app,
  page,
  server,
}) => {
  await app.launch();
  await openRegionPicker(app);
  await expect(getDownloadButton(page)).toBeEnabled();
  await getButton(page, /^Region name/).click();
  await checkOverlay(page, 'Cancel');
  server.setInterceptor(({kind}) =>
    kind === 'thumbnail' ? {type: 'noResponse'} : undefined,
  );
  await getDownloadButton(page).click();
  await expect(page.getByText(/^Saving photos/)).toBeVisible();
  await getButton(page, /^Cancel ./).click();
  await checkOverlay(page, 'Keep downloading');
  await app.setDevice({isCellular: true});
  await checkOverlay(page, 'Wait for Wi-Fi');
});

test('the dialogs of a translation are accessible', async ({
  app,
  page,
  server,
}) => {
  await app.launch({
    regions: [{name: 'Haight', bbox: server.dataset.boundingBox}],
    device: {translationAvailability: 'notInstalled'},
  });
  await translateRegion(page, 'Haight');
  await checkOverlay(page, 'Cancel');
  await app.setDevice({translationAvailability: 'installed'});
  await translateRegion(page, 'Haight');
  await expect(page.getByText('Translated to Spanish')).toBeVisible();
  await chooseRegionAction(page, 'Haight', 'Delete translation');
  await checkOverlay(page, 'Cancel');
});

test('the city search is accessible', async ({app, page}) => {
  await app.launch();
  await openRegionPicker(app);
  await page.getByRole('searchbox', {name: 'Find a city'}).fill('San');
  await expect(getButton(page, /^San/).first()).toBeVisible();
  await expectAccessible(page);
});

test('the sheets of the route options are accessible', async ({app, page}) => {
  await app.launch();
  await openMainTab(page, 'Route');
  for (const name of [
    /^Start point/,
    /^Start time/,
    /^Available time/,
    'Choose stops',
  ]) {
    await getButton(page, name).click();
    await checkOverlay(page);
  }
});

test('saving and listing an itinerary are accessible', async ({app, page}) => {
  await app.launch();
  await openMainTab(page, 'Route');
  await planDay(page);
  await getButton(page, 'Save route').click();
  await checkOverlay(page, 'Cancel');
  await saveRoute(page);
  await getButton(page, 'More route actions').click();
  await checkOverlay(page);
  await openSavedTab(page, 'Itineraries');
  await expectAccessible(page);
});

test('the dialogs that end or replace a route are accessible', async ({
  app,
  page,
}) => {
  await app.launch();
  await openMainTab(page, 'Route');
  await planDay(page);
  await getButton(page, 'Start walk').click();
  await getButton(page, 'End walk').click();
  await checkOverlay(page, 'Keep walking');
  await getButton(page, 'Back').click();
  await moveFirstStopLater(page);
  await getButton(page, 'Start walk').click();
  await checkOverlay(page, 'Cancel');
  await getButton(page, 'More route actions').click();
  await getButton(page, 'New route').click();
  await checkOverlay(page, 'Keep editing');
});

test('the overlays of Settings are accessible', async ({app, page}) => {
  await app.launch();
  for (const row of ['Article language', 'Units', 'Radar radius']) {
    await openSettingsRow(page, row);
    await checkOverlay(page);
  }
  for (const row of ['Time', 'Clear all data']) {
    await openSettingsRow(page, row);
    await checkOverlay(page, 'Cancel');
  }
  await openSettingsRow(page, 'About and licences');
  await getButton(page, /Open-source libraries/).click();
  await checkOverlay(page);
});

test('the crash screen is accessible', async ({app, page}) => {
  await app.launch();
  await crashApp(page);
  await expectAccessible(page);
});
