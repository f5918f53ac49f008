import {openMainTab, openSettingsRow} from '../support/savedItems';
import {expect, scene} from '../support/scenes';

const ENABLED = {notifyEnabled: true};

scene('daily place, on', async ({app, page, capture}) => {
  await app.launch({
    settings: ENABLED,
    device: {notificationsPermission: 'granted', canScheduleExactly: false},
  });
  await expect.poll(() => app.getPendingNotifications()).not.toEqual([]);
  await page.getByRole('button', {name: 'Search places'}).click();
  await capture('daily-search');
  await page.getByRole('button', {name: 'Back'}).click();
  await openMainTab(page, 'Settings');
  await capture('daily-exact-alarm', () =>
    page.getByText('may arrive').scrollIntoViewIfNeeded(),
  );
  await openSettingsRow(page, 'Time');
  await capture('daily-time');
});

scene(
  'daily place, denied and loading',
  async ({app, page, server, capture}) => {
    await app.launch({device: {promptAnswer: 'deny'}});
    await openMainTab(page, 'Settings');
    await page.getByRole('switch', {name: 'Daily notification'}).click();
    await capture('daily-denied', () =>
      page.getByText('turned off').scrollIntoViewIfNeeded(),
    );
    server.setInterceptor(() => ({type: 'noResponse'}));
    await openSettingsRow(page, 'Discover somewhere new');
    await capture('daily-loading');
  },
);

scene('daily place, offline', async ({app, page, capture}) => {
  await app.launch({
    settings: ENABLED,
    device: {notificationsPermission: 'granted', isAirplaneMode: true},
  });
  await openSettingsRow(page, 'Discover somewhere new');
  await capture('daily-offline', () =>
    page.getByText('Nothing to suggest').scrollIntoViewIfNeeded(),
  );
});
