import {expect, test} from '../support/fixtures';

test('acceptance check 10: Radar explains a denied location permission', async ({
  app,
  page,
}) => {
  await app.launch({device: {locationPermission: 'blocked'}});
  await page.getByRole('button', {name: 'Radar'}).click();

  await expect(
    page.getByText('Turn on location to see nearby places'),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Open Settings'}).click();
  expect((await app.getRecords()).openedSettings).toEqual(['app']);
});
