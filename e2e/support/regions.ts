import type {Locator, Page} from '@playwright/test';

import type {AppDriver} from './AppDriver';
import {openMainTab} from './savedItems';

export async function openRegionPicker({page, map}: AppDriver): Promise<void> {
  await map.waitForIdle();
  await openMainTab(page, 'Regions');
  await page.getByRole('button', {name: 'Download region'}).click();
}

/** The picker's button, which has this name once the estimate is in. */
export function getDownloadButton(page: Page): Locator {
  return page.getByRole('button', {name: 'Download', exact: true});
}

export async function findCity(page: Page, title: string): Promise<void> {
  await page.getByRole('searchbox', {name: 'Find a city'}).fill(title);
  await page.getByRole('button', {name: title}).first().click();
}

export async function chooseRegionAction(
  page: Page,
  regionName: string,
  action: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name: `Actions for ${regionName}`}).click();
  await page.getByRole('dialog').getByRole('button', {name: action}).click();
}
