import {expect, test} from '../support/fixtures';
import {openSettingsRow} from '../support/savedItems';

test.use({timezoneId: 'UTC'});

test('acceptance check 12: one notification arrives at the chosen time, and a tap opens its place', async ({
  app,
  page,
}) => {
  await app.launch({timeMs: Date.parse('2027-03-04T15:00:00Z')});
  await openSettingsRow(page, 'Time');
  await page.getByLabel('Hour', {exact: true}).getByText('15').click();
  await page.getByLabel('Minute', {exact: true}).getByText('30').click();
  await page.getByRole('button', {name: 'Done'}).click();
  await expect(page.getByRole('button', {name: 'Time 15:30'})).toBeVisible();
  await app.skipTime(
    Date.parse('2027-03-04T15:29:00Z') - (await app.getTimeMs()),
  );
  await page.getByRole('switch', {name: 'Daily notification'}).click();
  await expect.poll(() => app.getPendingNotifications()).toHaveLength(15);

  await app.skipTime(60_000);

  const notifications = await app.getDeliveredNotifications();
  expect(notifications).toHaveLength(1);
  const {id, title} = notifications[0].payload;
  await app.tapNotification(id);
  await expect(
    page.getByRole('dialog', {name: title.replace("Today's place: ", '')}),
  ).toBeVisible();
});
