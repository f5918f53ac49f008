import type {Page} from '@playwright/test';

import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {openPlace} from './support/openPlace';

async function typeQuery(page: Page, query: string) {
  await page.getByRole('button', {name: 'Search places'}).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type(query);
}

test('a result opens its place and centres the map on it', async ({
  app,
  page,
  server,
}) => {
  await app.launch();
  await expect(await openPlace(page, 'Eiffel Tower')).toBeVisible();
  const tower = server.dataset.places.find(
    ({title}) => title === 'Eiffel Tower',
  )!;
  await expect
    .poll(async () => (await app.map.getCamera()).center.lon)
    .toBeCloseTo(tower.lon!, 3);
});

test('the field opens where the map shows it', async ({app, page}) => {
  await app.launch();
  const button = (await page
    .getByRole('button', {name: 'Search places'})
    .boundingBox())!;
  await typeQuery(page, '');
  const field = (await page.getByRole('searchbox').boundingBox())!;
  expect(field.y + field.height / 2).toBeCloseTo(
    button.y + button.height / 2,
    0,
  );
});

test('a misspelt title is found in airplane mode', async ({
  app,
  page,
  server,
}) => {
  await app.launch({
    regions: [{name: 'San Francisco', bbox: server.dataset.boundingBox}],
    device: {isAirplaneMode: true},
  });
  await typeQuery(page, 'flowers conservatroy');
  await expect(
    page.getByRole('button', {name: /^Conservatory of Flowers/}),
  ).toBeVisible();
  await expectAccessible(page);
});

test('a misspelt title of a pin on the map is found online', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(page.getByRole('button', {name: /^\d+ places/})).toBeVisible();
  await typeQuery(page, 'haigth ashbury');
  await expect(
    page.getByRole('button', {name: /^Haight-Ashbury/}),
  ).toBeVisible();
});

test('a Spanish reader gets each place once, English ones labelled', async ({
  app,
  page,
}) => {
  await app.launch({settings: {lang: 'es'}});
  await typeQuery(page, 'conservator');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(page.getByRole('button', {name: /^Conservator/})).toHaveText([
    /Conservatorio de Flores/,
  ]);
  await page.getByRole('searchbox').fill('bound together');
  await expect(
    page.getByRole('button', {name: /^Bound Together/}),
  ).toContainText('English');
});

test('an opened place is a recent search after a restart', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(await openPlace(page, 'Mount Fuji')).toBeVisible();
  await app.restart();
  await typeQuery(page, '');
  await expect(
    page.getByRole('button', {name: 'Mount Fuji', exact: true}),
  ).toBeVisible();
  await expectAccessible(page);
});
