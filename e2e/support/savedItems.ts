import {expect, type Page} from '@playwright/test';

import type {AppDriver} from './AppDriver';

interface MarkCounts {
  favouriteCount: number;
  visitCount: number;
}

export async function openMainTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name, exact: true}).click();
}

export async function openSavedTab(page: Page, name: string): Promise<void> {
  await openMainTab(page, 'Saved');
  await page.getByRole('tab', {name, exact: true}).click();
}

export async function openSettingsRow(page: Page, name: string): Promise<void> {
  await openMainTab(page, 'Settings');
  await page.getByRole('button', {name}).click();
}

/** Marks the most notable places of the first region, one day apart. */
export async function seedMarks(
  app: AppDriver,
  counts: MarkCounts,
): Promise<void> {
  await app.prepareData(async (runtime, {favouriteCount, visitCount}) => {
    const {regions, storedPlaces, userData, photos, services} = runtime;
    await regions.start();
    await userData.start(entry => storedPlaces.getPlace(entry));
    const entries = await storedPlaces.getRegionEntries(
      regions.getRegions()[0].id,
    );
    const marks = [];
    for (const entry of entries.slice(
      0,
      Math.max(favouriteCount, visitCount),
    )) {
      const place = (await storedPlaces.getPlace(entry))!;
      const timeMs: number =
        services.clock.getTimeMs() - marks.length * 86_400_000;
      marks.push({place, markedAt: new Date(timeMs).toISOString()});
      if (place.thumbUrl) {
        await photos.storePhoto('user', place.thumbUrl, {priority: 'user'});
      }
    }
    await userData.merge({
      favourites: marks.slice(0, favouriteCount),
      visits: marks.slice(0, visitCount),
      itineraries: [],
    });
    await Promise.all([regions.stop(), userData.stop()]);
  }, counts);
}

/** Launches with the whole dataset stored as the region "Haight", and marks in it. */
export async function launchWithMarks(
  app: AppDriver,
  counts: MarkCounts,
): Promise<void> {
  const bbox = app.server.dataset.boundingBox;
  await app.launch({regions: [{name: 'Haight', bbox}]});
  await seedMarks(app, counts);
}

/** Presses Export on the Backup screen, and returns the text of the shared file. */
export async function exportBackupText(app: AppDriver): Promise<string> {
  await app.page.getByRole('button', {name: 'Export backup'}).click();
  await expect
    .poll(async () => (await app.getRecords()).sharedFiles.length)
    .toBe(1);
  return (await app.getRecords()).sharedFiles[0].text;
}

/** Picks a file with `text` on the Backup screen. */
export async function restoreBackupText(
  app: AppDriver,
  text: string,
): Promise<void> {
  await app.setNextPickedFile({status: 'picked', text});
  await app.page.getByRole('button', {name: 'Choose a backup file'}).click();
}
