import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {
  getClusters,
  getPin,
  getPlaceListButton,
  showPlace,
} from './support/mapLocators';

const TITLE = 'Amoeba Music';

test('the base map draws streets, their names and buildings', async ({app}) => {
  await app.launch();
  await app.map.setCamera({zoom: 16});

  for (const layerName of [
    'transportation',
    'transportation_name',
    'building',
  ]) {
    await expect
      .poll(() => app.map.countRenderedFeatures(layerName))
      .toBeGreaterThan(0);
  }
});

test('a selected pin ends up above the Place sheet', async ({app, page}) => {
  await app.launch({reducedMotion: 'no-preference'});
  const center = await showPlace(app, TITLE, 17);
  await app.map.panBy({x: 0, y: -150});

  await getPin(page, TITLE).click();

  await expect(page.getByRole('heading', {name: TITLE})).toBeVisible();
  await expect
    .poll(async () => (await app.map.getPoint(center)).y)
    .toBeLessThan(220);
  // A trial click fails if another element covers the pin.
  await getPin(page, TITLE).click({trial: true});
});

test('a pin stays clear of the header after its sheet closes', async ({
  app,
  page,
}) => {
  await app.launch();
  await showPlace(app, TITLE, 17);
  await getPin(page, TITLE).click();

  await page.getByRole('button', {name: 'Close', exact: true}).click();

  await expect(page.getByRole('button', {name: 'Search places'})).toBeVisible();
  await getPin(page, TITLE).click({trial: true});
});

test('a place under the search field becomes a dot', async ({app, page}) => {
  await app.launch();
  const center = await showPlace(app, TITLE, 19);
  await expect(getPin(page, TITLE)).toBeVisible();
  const {y} = await app.map.getPoint(center);
  const field = await page
    .getByRole('button', {name: 'Search places'})
    .boundingBox();

  await app.map.panBy({x: 0, y: y - field!.y - field!.height});

  await expect(getPin(page, TITLE)).toBeHidden();
  await expect
    .poll(() => app.map.countRenderedFeatures('place-dots'))
    .toBeGreaterThan(0);
});

test('a tap on a cluster of places at one coordinate leads to each place', async ({
  app,
  page,
}) => {
  await app.launch();
  await showPlace(app, 'Summer of Love', 19);

  await getClusters(page).click();
  await page
    .getByRole('dialog', {name: '3 places at this spot'})
    .getByText('Summer of Love', {exact: true})
    .click();

  await expect(
    page.getByRole('heading', {name: 'Summer of Love'}),
  ).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the map and its list are accessible in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await app.launch({colorScheme});
    await expect(getPlaceListButton(page)).toBeVisible();
    await expectAccessible(page);

    await getPlaceListButton(page).click();

    await expect(
      page.getByRole('heading', {name: 'Places in view'}),
    ).toBeVisible();
    await expectAccessible(page);
  });
}
