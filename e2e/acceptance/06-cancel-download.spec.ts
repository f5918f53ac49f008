import {expect, test} from '../support/fixtures';
import {getDownloadButton, openRegionPicker} from '../support/regions';

test('acceptance check 6: a cancelled download leaves no tiles in storage', async ({
  app,
  page,
  server,
}) => {
  await app.launch();
  await openRegionPicker(app);
  await expect(getDownloadButton(page)).toBeEnabled();
  server.setInterceptor(({url}) =>
    url.includes('/tiles/14/') ? {type: 'noResponse'} : undefined,
  );
  await getDownloadButton(page).click();
  await expect(page.getByText(/^Saving the map · [1-9]/)).toBeVisible();

  await page.getByRole('button', {name: /^Cancel /}).click();

  await expect(page.getByText('Cancelled', {exact: true})).toBeVisible();
  await expect(page.getByText('0 MB used', {exact: true})).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() => window.wayside.fake.services.tilePacks.list()),
    )
    .toEqual([]);
});
