import type {Page} from '@playwright/test';

/** Asks for a Spanish translation of the region `name`, from any tab. */
export async function translateRegion(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name: 'Regions'}).click();
  await page.getByRole('button', {name: `Actions for ${name}`}).click();
  await page.getByRole('button', {name: /Translate summaries/}).click();
  await page.getByRole('searchbox').fill('Spanish');
  await page.getByRole('radio', {name: /Español/}).click();
}
