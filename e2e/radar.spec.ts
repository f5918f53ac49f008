import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({app, page}) => {
  await app.launch();
  await page.getByRole('button', {name: 'Radar'}).click();
  await expect(page.getByRole('button', {name: /Sort by/})).toBeVisible();
});

test('a Radar row opens the Place sheet', async ({page}) => {
  await page.getByRole('button', {name: /Amoeba Music/}).click();
  await expect(page.getByRole('dialog', {name: 'Amoeba Music'})).toBeVisible();
});

test('Radar has no serious accessibility violation', async ({page}) => {
  await expectAccessible(page);
});

test('"Best first" moves a notable place above a nearer one', async ({
  page,
}) => {
  async function getRowTop(name) {
    return (await page.getByRole('button', {name}).boundingBox())?.y;
  }
  await page.getByRole('button', {name: /Sort by/}).click();
  await page.getByRole('radio', {name: 'Best first'}).click();
  await expect(async () =>
    expect(await getRowTop(/^Kezar Stadium/)).toBeLessThan(
      await getRowTop(/^Buena Vista Park/),
    ),
  ).toPass();
});
