import {expect, type Page} from '@playwright/test';

/** Causes a render error from the Map tab, and waits for the crash screen. */
export async function crashApp(page: Page): Promise<void> {
  await page.evaluate(() => {
    // React logs each error that a boundary catches.
    console.error = () => undefined;
    window.wayside.fake.services.device.uses24HourClock = () => {
      throw new Error('uses24HourClock failed');
    };
  });
  await page.getByRole('button', {name: 'Radar'}).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
}
