import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {dragElement} from './support/gestures';
import {openMainTab} from './support/savedItems';

test.beforeEach(({app}) =>
  app.launch({isOnboarded: false, device: {isAirplaneMode: true}}),
);

test('the chosen language stays, and onboarding is not shown again', async ({
  app,
  page,
}) => {
  await page.getByRole('button', {name: /Article language/}).click();
  await page.getByRole('searchbox').fill('Spanish');
  await page.getByRole('radio', {name: /Español/}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Not now'}).click();
  await page.getByRole('button', {name: 'Not now'}).click();
  await expect(page.getByRole('button', {name: 'Search places'})).toBeVisible();

  await app.restart();

  await openMainTab(page, 'Settings');
  await expect(
    page.getByRole('button', {name: /Article language/}),
  ).toContainText('Español');
});

test('a swipe moves to the next panel, and Back returns', async ({page}) => {
  await dragElement(page.getByRole('heading'), {x: -150, y: 0});
  await expect(page.getByLabel('Step 2 of 3')).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByLabel('Step 1 of 3')).toBeVisible();
});

test('each panel is accessible', async ({page}) => {
  for (const name of ['Continue', 'Allow location', 'Turn on notifications']) {
    await expect(page.getByRole('button', {name})).toBeEnabled();
    await expectAccessible(page);
    await page.getByRole('button', {name}).click();
  }
});
