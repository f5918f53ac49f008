import type {DeviceState} from '../../dev/fakes/deviceState';
import type {AppDriver} from '../support/AppDriver';
import {chooseRegionAction} from '../support/regions';
import {expect, getSceneBoundingBox, scene} from '../support/scenes';
import {translateRegion} from '../support/translateRegion';

const NAME = 'My trip';
/** Under the timeout of a translation call. */
const BATCH_DELAY_MS = 60_000;

function launchWithRegion(
  app: AppDriver,
  device: Partial<DeviceState>,
): Promise<void> {
  return app.launch({
    regions: [{name: NAME, bbox: getSceneBoundingBox(app.server)}],
    device,
  });
}

scene('translation job', async ({app, page, capture}) => {
  await launchWithRegion(app, {translationAvailability: 'notInstalled'});
  await translateRegion(page, NAME);
  await capture('translation-not-installed');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await app.setDevice({
    translationAvailability: 'installed',
    translationDelayMs: BATCH_DELAY_MS,
  });
  await translateRegion(page, NAME);
  await expect(page.getByText(/0 of \d+/)).toBeVisible();
  await app.skipTime(BATCH_DELAY_MS);
  await capture('translation-running');
  await page.getByRole('button', {name: 'Cancel translation'}).click();
  await capture('translation-stopped');

  await app.setDevice({
    translationDelayMs: 0,
    failingTranslationTexts: [' 18'],
  });
  await app.skipTime(BATCH_DELAY_MS);
  await page.getByRole('button', {name: 'Continue'}).click();
  await expect(page.getByText('Translated to Spanish')).toBeVisible();
  await capture('translation-done');

  await chooseRegionAction(page, NAME, 'Delete translation');
  await capture('translation-remove');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await page.getByRole('tab', {name: 'Map'}).click();
  await page.getByRole('button', {name: 'Radar'}).click();
  await page.getByRole('button', {name: /Sort by/}).click();
  await page.getByRole('radio', {name: 'Best first'}).click();
  await page
    .getByRole('button', {name: /\d m\b/})
    .first()
    .click();
  await capture('translation-place');
});

scene('translation without a model', async ({app, page, capture}) => {
  await launchWithRegion(app, {translationAvailability: 'unavailable'});
  await page.getByRole('tab', {name: 'Regions'}).click();
  await page.getByRole('button', {name: `Actions for ${NAME}`}).click();
  await capture('translation-unavailable');
});
