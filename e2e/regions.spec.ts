import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {dragElement, getCenter} from './support/gestures';
import {findCity, getDownloadButton, openRegionPicker} from './support/regions';
import {openMainTab} from './support/savedItems';

async function getAreaSides(page) {
  const label = await page.getByText(/ × .* km$/).innerText();
  return label.split(' × ').map(parseFloat);
}

test('dragging a corner resizes the area', async ({app, page}) => {
  await app.launch();
  await openRegionPicker(app);
  await expect(getDownloadButton(page)).toBeEnabled();
  const [width, height] = await getAreaSides(page);
  await dragElement(page.getByTestId('corner-top-left'), {x: 100, y: 100});
  const [newWidth, newHeight] = await getAreaSides(page);
  expect(newWidth).toBeLessThan(width - 1);
  expect(newHeight).toBeLessThan(height - 1);
});

test('a drag inside the frame moves the map', async ({app, page}) => {
  await app.launch();
  await openRegionPicker(app);
  const {x, y} = await getCenter(page.getByTestId('corner-top-left'));
  const {center} = await app.map.getCamera();
  await page.mouse.move(x + 200, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 100, {steps: 5});
  await page.mouse.up();
  expect((await app.map.getCamera()).center.lon).toBeGreaterThan(center.lon);
});

test('with location denied, a city found by name is downloaded', async ({
  app,
  page,
}) => {
  await app.launch({device: {locationPermission: 'blocked'}});
  await openRegionPicker(app);
  await findCity(page, 'San Francisco');
  await getDownloadButton(page).click();
  await expect(
    page.getByRole('button', {name: 'Actions for San Francisco'}),
  ).toBeVisible();
  await expect(page.getByText('Ready offline')).toBeVisible();
});

test('at 320 × 568 the frame and the Download button are on screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.launch({device: {isCellular: true}});
  await openRegionPicker(app);
  await expect(getDownloadButton(page)).toBeInViewport({ratio: 1});
  await page.getByTestId('corner-bottom-right').hover({trial: true});
});

test('the Regions tab is accessible', async ({app, page, server}) => {
  await app.launch({
    regions: [{name: 'Haight', bbox: server.dataset.boundingBox}],
  });
  await openMainTab(page, 'Regions');
  await expect(page.getByText(/MB used$/)).toBeVisible();
  await expectAccessible(page);
});

test('the picker is accessible', async ({app, page}) => {
  await app.launch();
  await openRegionPicker(app);
  await expect(getDownloadButton(page)).toBeEnabled();
  await expectAccessible(page);
});
