import type {Page} from '@playwright/test';

import type {LaunchOptions} from '../dev/preview/launchOptions';
import type {FakeServer} from '../dev/server/startFakeServer';
import {expect, test} from './support/fixtures';

async function openPanel(page: Page, server: FakeServer) {
  const options: LaunchOptions = {
    serverUrl: server.url,
    firstLaunch: {settings: {}, device: {locationPermission: 'granted'}},
  };
  const query = new URLSearchParams({launch: JSON.stringify(options)});
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto(`${process.env.PREVIEW_URL}?${query}`);
}

test('the preview says that the sample text is model-written', async ({
  page,
  server,
}) => {
  await openPanel(page, server);
  await expect(page.getByText(/model-written, not Wikipedia/)).toBeVisible();
});

test('the panel keeps airplane mode across a reload', async ({
  page,
  server,
}) => {
  await openPanel(page, server);
  await page.getByRole('switch', {name: 'Airplane mode'}).check();
  await page.reload();
  await expect(page.getByRole('switch', {name: 'Airplane mode'})).toBeChecked();
});

test('the panel switches the app to dark mode', async ({page, server}) => {
  await openPanel(page, server);
  const tabLabel = page.frameLocator('iframe').getByText('Regions');
  const lightColor = await tabLabel.evaluate(
    element => getComputedStyle(element).color,
  );
  await page.getByRole('switch', {name: 'Dark mode'}).check();
  await expect(tabLabel).not.toHaveCSS('color', lightColor);
});

test('the offline map draws no streets without a pack', async ({app}) => {
  await app.launch();
  await expect
    .poll(() => app.map.countRenderedFeatures('transportation'))
    .toBeGreaterThan(0);
  await app.setDevice({isAirplaneMode: true});
  await expect
    .poll(() => app.map.countRenderedFeatures('transportation'))
    .toBe(0);
});

test('the offline map draws the streets of a pack', async ({app, server}) => {
  await app.launch({device: {isAirplaneMode: true}});
  await app.downloadRegion(server.dataset.boundingBox, 'Haight');
  server.clearRequests();
  await app.restart();
  await expect
    .poll(() => app.map.countRenderedFeatures('transportation'))
    .toBeGreaterThan(0);
  expect(server.requests).toEqual([]);
});
