import {expect, test} from '../support/fixtures';
import {getPin} from '../support/mapLocators';

test('acceptance check 2: a pin opens its title, photo, summary in the chosen language and distance', async ({
  app,
  page,
  server,
}) => {
  const title = 'Conservatorio de Flores';
  const {lat, lon, extract} = server.dataset.places.find(
    place => place.title === title,
  )!;
  await app.launch({settings: {lang: 'es'}});
  await app.map.setCamera({center: {lat, lon}, zoom: 17});

  await getPin(page, title).click();

  const sheet = page.getByRole('dialog', {name: title});
  await expect(sheet.getByRole('heading', {name: title})).toBeVisible();
  await expect(
    sheet.getByLabel(`Photo of ${title}`).locator('img').first(),
  ).not.toHaveJSProperty('naturalWidth', 0);
  await expect(sheet.getByText(extract)).toBeVisible();
  await expect(sheet.getByText(/^[\d.]+ k?m$/)).toBeVisible();
});
