import {expect, scene} from '../support/scenes';

const OPEN_SEA = {lat: 30, lon: -40};

async function openRadar({app, page}, device = {}) {
  await app.launch({device: {heading: 20, ...device}});
  await page.getByRole('button', {name: 'Radar'}).click();
}

scene('radar list', async ({app, page, capture}) => {
  await openRadar({app, page});
  await expect(page.getByRole('button', {name: /Sort by/})).toBeVisible();
  await capture('radar');
  await page.getByRole('button', {name: /Sort by/}).click();
  await capture('radar-order');
});

scene('radar without a position', async ({app, page, capture}) => {
  await openRadar(
    {app, page},
    {locationPermission: 'requestable', position: null},
  );
  await capture('radar-denied');
  await page.getByRole('button', {name: 'Allow location'}).click();
  await capture('radar-locating');
  await app.skipTime(15_000);
  await capture('radar-no-fix');
});

scene('radar without places', async ({app, page, server, capture}) => {
  await openRadar({app, page}, {position: OPEN_SEA});
  await expect(page.getByText(/Nothing within/)).toBeVisible();
  await capture('radar-empty');
  server.setInterceptor(({kind}) =>
    kind === 'api' ? {type: 'apiError', code: 'badvalue'} : undefined,
  );
  await page.getByRole('radio', {name: '5 km'}).click();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await capture('radar-failed');
  await app.setDevice({isAirplaneMode: true});
  await capture('radar-offline');
});
