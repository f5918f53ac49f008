import {expect, test} from '../support/fixtures';
import {getDownloadButton, openRegionPicker} from '../support/regions';

test('acceptance check 4: a 5 × 5 km region becomes ready with its place count and size', async ({
  app,
  page,
}) => {
  await app.launch();
  await openRegionPicker(app);
  await expect(
    page.getByText(/^(4\.[5-9]|5(\.[0-4])?) × (4\.[5-9]|5(\.[0-4])?) km$/),
  ).toBeVisible();

  await getDownloadButton(page).click();

  await expect(page.getByText('Ready offline')).toBeVisible();
  await expect(
    page.getByText(/^[1-9]\d* places · [1-9][\d.]* MB · English/),
  ).toBeVisible();
});
