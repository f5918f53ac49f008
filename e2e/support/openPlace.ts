import type {Locator, Page} from '@playwright/test';

/** Opens the Place sheet of `title` through search, from the Map tab. */
export async function openPlace(page: Page, title: string): Promise<Locator> {
  await page.getByRole('button', {name: 'Search places'}).click();
  await page.getByRole('searchbox').fill(title);
  await page.getByRole('button', {name: title}).first().click();
  return page.getByRole('dialog', {name: title});
}
