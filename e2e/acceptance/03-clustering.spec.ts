import {expect, test} from '../support/fixtures';
import {getClusters, getPin, showPlace} from '../support/mapLocators';

test('acceptance check 3: pins merge into count clusters, and a tap on a cluster zooms in', async ({
  app,
  page,
}) => {
  await app.launch();
  await showPlace(app, 'Amoeba Music', 17);
  await expect(getPin(page, 'Amoeba Music')).toBeVisible();

  await app.map.setCamera({zoom: 12});

  await expect(getPin(page, 'Amoeba Music')).toBeHidden();
  const cluster = getClusters(page).first();
  await expect(cluster.getByText(/^\d+$/)).toBeVisible();

  await cluster.click();

  await expect
    .poll(async () => (await app.map.getCamera()).zoom)
    .toBeGreaterThan(13);
});
