import {crashApp} from '../support/crashApp';
import {openPlace} from '../support/openPlace';
import {openSettingsRow} from '../support/savedItems';
import {expect, scene} from '../support/scenes';

scene('crash screen', async ({app, page, capture}) => {
  await app.launch();
  await crashApp(page);
  await capture('crash');
});

scene('toast over the Place sheet', async ({app, page, server, capture}) => {
  await app.launch();
  const sheet = await openPlace(
    page,
    server.dataset.isSample ? 'Painted Ladies' : 'Pantheon',
  );
  const seenToggle = sheet.getByRole('checkbox', {name: 'Seen'});
  await capture('toast-place', async () => {
    await seenToggle.click();
    await expect(seenToggle).toBeChecked();
    await seenToggle.click();
  });
});

scene('12-hour time picker', async ({app, page, capture}) => {
  await app.launch({device: {uses24HourClock: false}});
  await openSettingsRow(page, 'Time');
  await capture('time-picker-12-hour');
});
