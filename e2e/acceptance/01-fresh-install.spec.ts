import {getDistanceM} from '../../app/domain/geo/sphere';
import {expect, test} from '../support/fixtures';
import {getClusters} from '../support/mapLocators';
import {openSavedTab} from '../support/savedItems';

const EMPTY_TITLES = {
  Favourites: 'No favourites yet',
  Seen: 'Nothing seen yet',
  'Unseen nearby': 'No regions to explore yet',
  Itineraries: 'No itineraries yet',
};

test('acceptance check 1: after onboarding the map centres on the user with photo pins, and Saved is empty', async ({
  app,
  page,
  server,
}) => {
  await app.launch({isOnboarded: false});

  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Allow location'}).click();
  await page.getByRole('button', {name: 'Turn on notifications'}).click();

  await expect(getClusters(page).locator('img').first()).toBeAttached();
  const {center} = await app.map.getCamera();
  expect(getDistanceM(center, server.dataset.startPosition)).toBeLessThan(20);
  for (const [tab, emptyTitle] of Object.entries(EMPTY_TITLES)) {
    await openSavedTab(page, tab);
    await expect(page.getByText(emptyTitle)).toBeVisible();
  }
});
