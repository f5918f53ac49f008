import {createCrowdedDataset} from '../../test/fixtures/createCrowdedDataset';
import type {AppDriver} from '../support/AppDriver';
import {chooseRegionAction} from '../support/regions';
import {openMainTab} from '../support/savedItems';
import {expect, getSceneBoundingBox, scene} from '../support/scenes';

const LONG_NAME = 'The long weekend of museums, parks and markets in late May';

async function launchWithRegion(app: AppDriver, name: string): Promise<void> {
  await app.launch({
    regions: [{name, bbox: getSceneBoundingBox(app.server)}],
    device: {localeTags: ['en-GB']},
  });
  await openMainTab(app.page, 'Regions');
  await expect(app.page.getByText('Ready offline')).toBeVisible();
}

/** Queues downloads, which start at the next launch. */
async function queueRegions(app: AppDriver, names: string[]): Promise<void> {
  await app.prepareData(
    async ({regions}, {names: regionNames, bbox}) => {
      for (const name of regionNames) {
        await regions.download({name, bbox, lang: 'en', allowsCellular: false});
      }
    },
    {names, bbox: getSceneBoundingBox(app.server)},
  );
  await openMainTab(app.page, 'Regions');
}

scene('regions without any', async ({app, page, capture}) => {
  await app.launch();
  await openMainTab(page, 'Regions');
  await capture('regions-empty');
});

scene('a ready region and its actions', async ({app, page, capture}) => {
  await launchWithRegion(app, 'Old town');
  await capture('regions-ready');
  await page.getByRole('button', {name: 'Actions for Old town'}).click();
  await capture('regions-menu');
  await page.getByRole('button', {name: 'Rename'}).click();
  await page.getByRole('textbox').fill(LONG_NAME);
  await capture('regions-rename');
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await chooseRegionAction(page, LONG_NAME, 'Delete');
  await capture('regions-delete');
});

scene('a region being updated', async ({app, page, server, capture}) => {
  await launchWithRegion(app, LONG_NAME);
  server.setMode('unresponsive');
  await chooseRegionAction(page, LONG_NAME, /^Update/);
  await capture('regions-updating');
  server.setInterceptor(() => ({type: 'status', status: 404}));
  await app.skipTime(15_000);
  await expect(page.getByText(/Update failed/)).toBeVisible();
  await capture('regions-update-failed');
});

scene('running and waiting downloads', async ({app, page, server, capture}) => {
  // Far from the region, so that the map's photos are not requested ahead of the download's.
  await app.launch({device: {position: {lat: 10, lon: 10}}});
  server.setInterceptor(({kind}) =>
    kind === 'thumbnail' ? {type: 'delay', delayMs: 6000} : undefined,
  );
  await queueRegions(app, ['Old town', 'Harbour']);
  await expect(page.getByText(/Saving photos.*left/)).toBeVisible();
  await capture('regions-downloading');
  await page.getByRole('button', {name: 'Cancel Old town'}).click();
  await capture('regions-cancel-question');
  await page.getByRole('button', {name: 'Keep downloading'}).click();
  await app.setDevice({isCellular: true});
  await capture('regions-cellular-question');
  await page.getByRole('button', {name: 'Wait for Wi-Fi'}).click();
  await capture('regions-waiting-for-wifi');
  await app.setDevice({isAirplaneMode: true});
  await page.getByRole('button', {name: 'Cancel Harbour'}).click();
  await capture('regions-offline-and-cancelled');
});

scene('failed downloads', async ({app, page, server, capture}) => {
  await app.launch();
  server.setInterceptor(({kind}) =>
    kind === 'api' ? {type: 'status', status: 404} : undefined,
  );
  await queueRegions(app, ['Old town', 'Harbour']);
  await expect(page.getByRole('button', {name: /^Retry/})).toHaveCount(2);
  await app.setFreeBytes(1000);
  await page.getByRole('button', {name: 'Retry Harbour'}).click();
  await expect(page.getByText(/Not enough space/)).toBeVisible();
  await capture('regions-failed');
});

scene('damaged storage', async ({app, page, capture}) => {
  await launchWithRegion(app, 'Old town');
  await app.stop();
  await page.evaluate(() => {
    const {disk} = window.wayside.fake;
    disk.dropDownloads();
    disk.writeText('user/regions/damaged.json', '{');
  });
  await app.restart();
  await openMainTab(page, 'Regions');
  await expect(
    page.getByText('Needs downloading again', {exact: true}),
  ).toBeVisible();
  await capture('regions-damaged');
});

scene('a partly damaged region', async ({app, page, capture}) => {
  await launchWithRegion(app, 'Old town');
  const [photoPath] = await app.listFilePaths('downloads/photos');
  await app.prepareData(
    ({services}, path) => services.files.remove(path),
    photoPath,
  );
  await openMainTab(page, 'Regions');
  await expect(page.getByText(/the rest still works offline/)).toBeVisible();
  await capture('regions-partly-damaged');
});

scene.describe('with more articles at one spot than Wikipedia lists', () => {
  scene.use({
    serverOptions: {dataset: createCrowdedDataset({lat: 45.01, lon: 9.01})},
  });

  scene('an incomplete region', async ({app, page, capture}) => {
    await launchWithRegion(app, 'Museum quarter');
    await expect(page.getByText(/^Incomplete/)).toBeVisible();
    await capture('regions-incomplete');
  });
});
