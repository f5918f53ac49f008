import {expect, test} from './support/fixtures';
import {getPin, showPlace} from './support/mapLocators';
import {getButton} from './support/route';
import {openMainTab} from './support/savedItems';

const EXIT_DELAYS_MS = [0, 100, 240];

test.beforeEach(({app}) => app.launch({reducedMotion: 'no-preference'}));

for (const delayMs of EXIT_DELAYS_MS) {
  test(`a sheet reopens ${delayMs} ms into its exit`, async ({page}) => {
    await openMainTab(page, 'Settings');
    const row = getButton(page, /^Units/);
    await row.click();
    await getButton(page, 'Close').click({trial: true});

    await getButton(page, 'Close').dispatchEvent('click');
    await page.waitForTimeout(delayMs);
    await row.dispatchEvent('click');

    await page.getByRole('radio', {name: 'Miles'}).click();
    await expect(row).toContainText('Miles');
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test('a sheet that closes during its entrance frees the screen', async ({
  page,
}) => {
  await openMainTab(page, 'Settings');

  await getButton(page, /^Units/).dispatchEvent('click');
  await getButton(page, 'Close').dispatchEvent('click');

  await getButton(page, /^About and licences/).click();
  await expect(page.getByText('What leaves your phone')).toBeVisible();
});

test('the Place sheet reopens during its exit', async ({app, page}) => {
  await showPlace(app, 'Painted Ladies', 18);
  const pin = getPin(page, 'Painted Ladies');
  await pin.click();
  await getButton(page, 'Close').click({trial: true});

  await getButton(page, 'Close').dispatchEvent('click');
  await pin.dispatchEvent('click');

  await getButton(page, 'Add to route').click();
  await expect(
    page.getByRole('heading', {name: 'Painted Ladies'}),
  ).toBeInViewport();
});
