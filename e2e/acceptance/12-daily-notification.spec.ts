import {expect, test} from '../support/fixtures';
import {openSettingsRow} from '../support/savedItems';

test.use({timezoneId: 'UTC'});

test('acceptance check 12: one notification arrives at the chosen time, and a tap opens its place', async ({
  app,
  page,
}) => {
  await app.launch({timeMs: Date.parse('2027-03-04T15:20:00Z')});
  await openSettingsRow(page, 'Time');
  await page.getByRole('button', {name: 'toggle keyboard'}).click();
  for (const [index, value] of ['15', '21'].entries()) {
    const field = page.getByRole('textbox').nth(index);
    // Focus rewrites the field's text, which would undo the selection that `fill` makes.
    await field.click();
    await field.fill(value);
  }
  await page.getByRole('button', {name: 'Done'}).click();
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
