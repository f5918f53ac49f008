import {
  exportBackupText,
  openMainTab,
  openSettingsRow,
  restoreBackupText,
  seedMarks,
} from '../support/savedItems';
import {expect, scene} from '../support/scenes';

scene('settings', async ({app, page, capture}) => {
  const closeButton = page.getByRole('button', {name: 'Close'});
  await app.launch();
  await openMainTab(page, 'Settings');
  await capture('settings');

  await openSettingsRow(page, 'Article language');
  await capture('settings-language');
  await page.getByRole('searchbox').fill('Elvish');
  await capture('settings-language-no-match');
  await closeButton.click();

  await openSettingsRow(page, 'Units');
  await capture('settings-units');
  await closeButton.click();

  await openSettingsRow(page, 'Radar radius');
  await capture('settings-radius');
  await closeButton.click();

  await openSettingsRow(page, 'Clear all data');
  await capture('settings-clear');
});

scene('settings, about', async ({app, page, capture}) => {
  await app.launch();
  await openSettingsRow(page, 'About and licences');
  await capture('about');
  await page.getByText('does not endorse').scrollIntoViewIfNeeded();
  await capture('about-credits');
  await page.getByRole('button', {name: 'Open-source libraries'}).click();
  await capture('about-libraries');
});

scene('settings, backup', async ({app, page, server, capture}) => {
  const {lat, lon} = server.dataset.startPosition;
  const bbox = [lon - 0.006, lat - 0.005, lon + 0.006, lat + 0.005] as const;
  await app.launch({regions: [{name: 'City centre', bbox}]});
  await seedMarks(app, {favouriteCount: 9, visitCount: 6});
  await openSettingsRow(page, 'Back up or restore');
  await capture('backup');
  const text = await exportBackupText(app);

  await restoreBackupText(app, text.slice(0, 200));
  await page.getByText('damaged or incomplete').scrollIntoViewIfNeeded();
  await capture('backup-damaged');

  await app.prepareData(async ({services: {files}}) => {
    await files.remove('user');
    await files.remove('downloads');
  });
  await openSettingsRow(page, 'Back up or restore');
  await restoreBackupText(app, text);
  await expect(page.getByText('Backup restored')).toBeVisible();
  await capture('backup-restored');
});
