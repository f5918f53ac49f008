import {expect, test} from '../support/fixtures';
import {openPlace} from '../support/openPlace';
import {translateRegion} from '../support/translateRegion';

test('acceptance check 7: translated summaries are marked and readable offline', async ({
  app,
  page,
  server,
}) => {
  await app.launch({
    regions: [{name: 'Haight', bbox: server.dataset.boundingBox}],
  });
  await translateRegion(page, 'Haight');
  await expect(page.getByText('Translated to Spanish')).toBeVisible();

  await app.setDevice({isAirplaneMode: true});
  await app.restart();
  const sheet = await openPlace(page, 'Amoeba Music');
  await expect(sheet.getByText('AI-translated')).toBeVisible();
  await expect(sheet.getByText(/^\[es\] Amoeba/)).toBeVisible();

  await sheet.getByRole('button', {name: 'Show original'}).click();
  await expect(sheet.getByText(/^\[es\]/)).toBeHidden();
});

test('acceptance check 7: an unsupported device hides the button and explains why', async ({
  app,
  page,
  server,
}) => {
  await app.launch({
    regions: [{name: 'Haight', bbox: server.dataset.boundingBox}],
    device: {translationAvailability: 'unavailable'},
  });
  await page.getByRole('tab', {name: 'Regions'}).click();
  await page.getByRole('button', {name: 'Actions for Haight'}).click();

  await expect(page.getByText(/no on-device translation model/)).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Translate summaries/}),
  ).toBeHidden();
});
