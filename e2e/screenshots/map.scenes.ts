import type {Page} from '@playwright/test';

import {getBoundingBoxCenter} from '../../app/domain/geo/boundingBox';
import {
  getClusters,
  getPlaceListButton,
  showPlace,
} from '../support/mapLocators';
import {expect, getSceneBoundingBox, scene} from '../support/scenes';

const OPEN_SEA = {lat: 30, lon: -40};

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

async function openTopPlace(page: Page): Promise<void> {
  await getPlaceListButton(page).click();
  const list = page.getByRole('dialog', {name: 'Places in view'});
  await list.getByRole('button').nth(1).click();
}

scene('map at each scale', async ({app, page, server, capture}) => {
  await app.launch();
  await expect(getPlaceListButton(page)).toBeVisible();
  await capture('map');
  await showPlace(
    app,
    server.dataset.isSample ? 'Amoeba Music' : 'Pantheon, Rome',
    17,
  );
  await capture('map-street');
  await app.map.setCamera({
    center: getBoundingBoxCenter(server.dataset.boundingBox),
    zoom: 13,
  });
  await capture('map-district');
  await app.map.setCamera({zoom: 10});
  await capture('map-too-wide');
  await app.map.setCamera({center: OPEN_SEA, zoom: 15});
  await capture('map-no-places');
});

scene(
  'map with a selection, marks and a route',
  async ({app, page, capture}) => {
    await app.launch();
    await openTopPlace(page);
    await capture('map-selected');
    await page.getByLabel('Favourite', {exact: true}).click();
    await page.getByLabel('Seen', {exact: true}).click();
    await pressButton(page, 'Add to route');
    await pressButton(page, 'Close');
    await expect(page.getByRole('alert')).toBeHidden();
    await capture('map-route-tray');
  },
);

scene('map lists and filters', async ({app, page, capture}) => {
  await app.launch();
  await getPlaceListButton(page).click();
  await capture('map-places-in-view');
  await pressButton(page, 'Close');
  await pressButton(page, 'Type');
  await page.getByRole('checkbox', {name: 'History'}).click();
  await page.getByRole('checkbox', {name: 'Nature'}).click();
  await capture('map-type-sheet');
  await pressButton(page, 'Clear');
  await pressButton(page, 'Done');
  await page.getByRole('radio', {name: 'Favourites'}).click();
  await capture('map-no-favourites');
});

scene(
  'map cluster that zoom cannot split',
  async ({app, page, server, capture}) => {
    const {places} = server.dataset;
    const {lat, lon} = places.find(place =>
      places.some(
        other =>
          other !== place &&
          [place.lang, other.lang].every(lang => lang === 'en') &&
          other.lat === place.lat &&
          other.lon === place.lon,
      ),
    )!;
    await app.launch();
    await app.map.setCamera({center: {lat, lon}, zoom: 19});
    await getClusters(page).first().click();
    await capture('map-cluster-members');
  },
);

scene('map offline', async ({app, server, capture}) => {
  await app.launch({
    regions: [{name: 'City centre', bbox: getSceneBoundingBox(server)}],
    device: {isAirplaneMode: true},
  });
  await capture('map-offline');
  await app.map.setCamera({zoom: 12});
  await capture('map-offline-outline');
  await app.map.setCamera({center: OPEN_SEA});
  await capture('map-offline-outside');
});

scene('map loading and failing', async ({app, page, server, capture}) => {
  server.setInterceptor(({kind}) =>
    kind === 'api' ? {type: 'noResponse'} : undefined,
  );
  await app.launch();
  await expect(page.getByText('Finding places')).toBeVisible();
  await capture('map-loading');
  server.setInterceptor(({kind}) =>
    kind === 'api' ? {type: 'apiError', code: 'badvalue'} : undefined,
  );
  await app.skipTime(15_000);
  await capture('map-failed', () =>
    page.getByRole('button', {name: 'Retry'}).waitFor(),
  );
});

scene('map with location denied', async ({app, page, capture}) => {
  await app.launch({device: {locationPermission: 'blocked'}});
  await capture('map-location-denied', () =>
    pressButton(page, 'Show my location'),
  );
});
