import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {openMainTab} from './support/savedItems';

const DAY_MS = 86_400_000;

test('a tap opens the place with its photo from a cold start in airplane mode', async ({
  app,
  page,
}) => {
  await app.launch({
    settings: {notifyEnabled: true},
    device: {notificationsPermission: 'granted'},
  });
  await expect.poll(() => app.listFilePaths('user/photos')).toHaveLength(15);
  await app.setDevice({isAirplaneMode: true});
  await app.stop();
  await app.skipTime(3 * DAY_MS);
  const [{payload}] = await app.getDeliveredNotifications();

  await app.restart(payload.id);

  const sheet = page.getByRole('dialog', {
    name: payload.title.replace("Today's place: ", ''),
  });
  await expect(sheet.getByText('From Wikipedia')).toBeVisible();
  await expect(sheet.locator('img').first()).toBeAttached();
});

test("Search offers today's place, which stays the same after a restart", async ({
  app,
  page,
}) => {
  await app.launch({timeMs: Date.parse('2027-03-04T12:00:00Z')});
  await page.getByRole('button', {name: 'Search places'}).click();
  await page.getByRole('button', {name: /Discover somewhere new/}).click();
  const title = await page
    .getByRole('dialog')
    .getByRole('heading')
    .first()
    .innerText();

  await app.restart();

  await openMainTab(page, 'Settings');
  await expect(page.getByRole('button', {name: /Today's place/})).toContainText(
    title,
  );
});

test('the settings with the denied hint are accessible', async ({
  app,
  page,
}) => {
  await app.launch({device: {promptAnswer: 'deny'}});
  await openMainTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Daily notification'}).click();
  await expect(page.getByText('Notifications are turned off')).toBeVisible();

  await expectAccessible(page);
});
