import {expect, test} from '../support/fixtures';
import {getPin} from '../support/mapLocators';
import {openPlace} from '../support/openPlace';

test('acceptance check 5: the map, pins, summaries, search and Radar work in airplane mode', async ({
  app,
  page,
  server,
}) => {
  const getArticle = (title: string) =>
    server.dataset.places.find(place => place.title === title)!;
  const pinned = getArticle('Conservatory of Flowers');
  const searched = getArticle('Castro Theatre');
  const closeButton = page.getByRole('button', {name: 'Close', exact: true});
  await app.launch({
    regions: [{name: 'San Francisco', bbox: server.dataset.boundingBox}],
    device: {isAirplaneMode: true},
  });
  server.clearRequests();
  await app.restart();

  await expect(
    page.getByText('Offline – showing downloaded regions'),
  ).toBeVisible();

  await test.step('a pan shows streets and a photo pin with its summary', async () => {
    await app.map.setCamera({
      center: {lat: pinned.lat, lon: pinned.lon},
      zoom: 16,
    });
    await expect
      .poll(() => app.map.countRenderedFeatures('transportation'))
      .toBeGreaterThan(0);
    const pin = getPin(page, pinned.title);
    await expect(pin.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
    await pin.click();
    await expect(page.getByText(pinned.extract)).toBeVisible();
    await closeButton.click();
  });

  await test.step('search finds a title and centres the map on it', async () => {
    const sheet = await openPlace(page, searched.title);
    await expect(sheet.getByText(searched.extract)).toBeVisible();
    await expect(getPin(page, searched.title)).toBeInViewport();
    await closeButton.click();
  });

  await test.step('Radar lists the places nearby', async () => {
    await page.getByRole('button', {name: 'Radar'}).click();
    await expect(
      page.getByRole('button', {name: /Haight-Ashbury.*\d+ m/}).first(),
    ).toBeVisible();
  });

  expect(server.requests).toEqual([]);
});
