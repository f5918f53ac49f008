import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {dragElement} from './support/gestures';
import {
  addStops,
  getButton,
  getPlacePosition,
  getStopRows,
  planDay,
  readStopTitles,
  saveRoute,
} from './support/route';
import {openMainTab, openSavedTab} from './support/savedItems';

const MINUTE_MS = 60_000;

test('dragging a stop by its handle reorders the route', async ({
  app,
  page,
}) => {
  await app.launch();
  await openMainTab(page, 'Route');
  await addStops(page, ['Amoeba Music', 'Buena Vista Park', 'Castro Theatre']);

  await dragElement(page.getByTestId('stop-handle-1'), {x: 0, y: 125}, 400);

  await expect
    .poll(() => readStopTitles(page))
    .toEqual(['Buena Vista Park', 'Castro Theatre', 'Amoeba Music']);
});

test('a saved itinerary reopens after a restart in airplane mode', async ({
  app,
  page,
}) => {
  await app.launch();
  await openMainTab(page, 'Route');
  await planDay(page);
  const titles = await readStopTitles(page);
  await saveRoute(page, 'Sunday');
  await getButton(page, 'More route actions').click();
  await getButton(page, 'New route').click();
  await app.setDevice({isAirplaneMode: true});
  await app.restart();

  await openSavedTab(page, 'Itineraries');
  await page.getByText('Sunday').click();

  await expect.poll(() => readStopTitles(page)).toEqual(titles);
});

test('a planned day is walked offline with simulated positions, across a restart', async ({
  app,
  page,
  server,
}) => {
  await app.launch({
    regions: [{name: 'Haight', bbox: server.dataset.boundingBox}],
    device: {isAirplaneMode: true},
  });
  await openMainTab(page, 'Route');
  await planDay(page);
  const titles = await readStopTitles(page);
  await getButton(page, 'Start walk').click();

  for (const [index, title] of titles.entries()) {
    await expect(
      page.getByText(`Stop ${index + 1} of ${titles.length}`),
    ).toBeVisible();
    await app.setDevice({position: getPlacePosition(server, title)});
    await getButton(page, 'Mark seen').click();
    await expect(getButton(page, 'Mark seen')).toBeHidden();
    await app.skipTime(25 * MINUTE_MS);
    await getButton(page, 'Continue').click();
    if (index === 1) {
      await expect(getButton(page, 'Skip')).toBeVisible();
      await app.restart();
      await getButton(page, `Walk in progress, Next: ${titles[2]}`).click();
    }
  }

  await expect(
    page.getByText(`You reached ${titles.length} stops`),
  ).toBeVisible();
  await getButton(page, 'Done').click();
  await openSavedTab(page, 'Seen');
  for (const title of titles) {
    await expect(page.getByText(title, {exact: true}).last()).toBeVisible();
  }
});

test('the route screens have no serious accessibility violation', async ({
  app,
  page,
}) => {
  await app.launch();
  await openMainTab(page, 'Route');
  await expectAccessible(page);
  await planDay(page);
  await expectAccessible(page);
  await getStopRows(page).first().click();
  await expectAccessible(page);
  await getButton(page, 'Close').click();
  await getButton(page, 'Start walk').click();
  await expect(getButton(page, 'End walk')).toBeVisible();
  await expectAccessible(page);
});
