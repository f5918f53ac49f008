import {dragElement} from '../support/gestures';
import {getDownloadButton, openRegionPicker} from '../support/regions';
import {expect, scene} from '../support/scenes';

const LARGE_TILE_BYTES = 4_000_000;

scene('region picker', async ({app, page, capture}) => {
  await app.launch();
  await openRegionPicker(app);
  await expect(getDownloadButton(page)).toBeEnabled();
  await capture('region-picker');
  await app.setDevice({isCellular: true});
  await dragElement(page.getByTestId('corner-bottom-right'), {
    x: -140,
    y: -150,
  });
  await expect(getDownloadButton(page)).toBeEnabled();
  await capture('region-picker-cellular');
  await page.getByRole('button', {name: /^Region name/}).click();
  await capture('region-picker-name');
});

scene('region picker, blocked', async ({app, page, capture}) => {
  await app.launch({freeBytes: 3_000_000});
  await openRegionPicker(app);
  await expect(page.getByText(/Not enough space/)).toBeVisible();
  await capture('region-picker-no-space');
  await app.map.setCamera({zoom: 6});
  await capture('region-picker-too-large');
});

scene(
  'region picker without an estimate',
  async ({app, page, server, capture}) => {
    await app.launch();
    server.setMode('unresponsive');
    await openRegionPicker(app);
    await capture('region-picker-estimating');
    server.setInterceptor(({kind}) =>
      kind === 'api' ? {type: 'status', status: 404} : undefined,
    );
    await app.skipTime(15_000);
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
    await capture('region-picker-failed');
    await app.setDevice({isAirplaneMode: true});
    await capture('region-picker-offline');
  },
);

scene('region picker above 500 MB', async ({app, page, server, capture}) => {
  await app.launch({device: {isCellular: true}});
  await openRegionPicker(app);
  // The estimate samples detailed tiles, which the map does not draw at this zoom.
  server.setInterceptor(({kind, url}) =>
    kind === 'tile' && /\/1[34]\/\d+\/\d+/.test(url)
      ? {type: 'response', body: 'x'.repeat(LARGE_TILE_BYTES)}
      : undefined,
  );
  await app.map.setCamera({zoom: 9});
  await expect(page.getByText(/^Over 500 MB/)).toBeVisible();
  await capture('region-picker-large');
});

scene('city search', async ({app, page, capture}) => {
  await app.launch();
  await openRegionPicker(app);
  const field = page.getByRole('searchbox', {name: 'Find a city'});
  await field.fill('San');
  await expect(page.getByRole('button', {name: /^San/}).first()).toBeVisible();
  await capture('city-search');
  await field.fill('Xyzzy');
  await expect(page.getByText('No places found')).toBeVisible();
  await capture('city-search-empty');
  await app.setDevice({isAirplaneMode: true});
  await capture('city-search-offline');
});
