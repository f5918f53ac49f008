import {dragElement} from '../support/gestures';
import {getDownloadButton, openRegionPicker} from '../support/regions';
import {expect, scene} from '../support/scenes';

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
