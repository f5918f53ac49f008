import {expect, test} from '../support/fixtures';
import {openPlace} from '../support/openPlace';
import {chooseRegionAction} from '../support/regions';
import {openMainTab, openSavedTab} from '../support/savedItems';

test('acceptance check 11: deleting a region frees its storage and keeps a favourite', async ({
  app,
  page,
  server,
}) => {
  await app.launch({
    regions: [{name: 'Haight', bbox: server.dataset.boundingBox}],
    device: {isAirplaneMode: true},
  });
  const sheet = await openPlace(page, 'Painted Ladies');
  await sheet.getByRole('checkbox', {name: 'Favourite'}).click();
  await sheet.getByRole('button', {name: 'Close'}).click();
  await openMainTab(page, 'Regions');
  await expect(page.getByText(/^[1-9][\d.]* MB used$/)).toBeVisible();

  await chooseRegionAction(page, 'Haight', 'Delete');
  await page
    .getByRole('dialog', {name: 'Delete Haight?'})
    .getByRole('button', {name: 'Delete'})
    .click();

  await expect(page.getByText('No regions yet')).toBeVisible();
  await expect(page.getByText('0 MB used', {exact: true})).toBeVisible();
  await app.restart();
  await openSavedTab(page, 'Favourites');
  await expect(
    page.getByRole('button', {name: /^Painted Ladies/}).first(),
  ).toBeVisible();
});
