import type {FakeServer} from '../../dev/server/startFakeServer';
import {expect, scene} from '../support/scenes';

const OPEN_SEA = {lat: 30, lon: -40};

function failApiRequests(server: FakeServer): void {
  server.setInterceptor(({kind}) =>
    kind === 'api' ? {type: 'apiError', code: 'badvalue'} : undefined,
  );
}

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
  await page.getByRole('radio', {name: 'Best first'}).click();
  await capture('radar-best-first');
  await page.getByTestId('dial-photo').first().click();
  await capture('radar-place');
});

scene('radar without a compass', async ({app, page, server, capture}) => {
  await openRadar({app, page}, {heading: null});
  await expect(page.getByRole('button', {name: /Sort by/})).toBeVisible();
  failApiRequests(server);
  await page.getByRole('radio', {name: '5 km'}).click();
  await expect(page.getByText(/some places may be missing/)).toBeVisible();
  await capture('radar-failed-partly');
});

scene('radar without a reply', async ({app, page, server, capture}) => {
  server.setMode('unresponsive');
  await openRadar({app, page});
  await expect(page.getByText(/slow to answer/)).toBeVisible();
  await capture('radar-slow');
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
  failApiRequests(server);
  await page.getByRole('radio', {name: '5 km'}).click();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await capture('radar-failed');
  await app.setDevice({isAirplaneMode: true});
  await capture('radar-offline');
});
