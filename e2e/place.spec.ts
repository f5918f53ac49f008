import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {dragElement, pinchElement} from './support/gestures';
import {openPlace} from './support/openPlace';

const TITLE = 'Conservatory of Flowers';

function getPhotoScale(page) {
  return page
    .getByTestId('zoomed-photo')
    .evaluate(photo => new DOMMatrix(getComputedStyle(photo).transform).a);
}

test.beforeEach(async ({app, page}) => {
  await app.launch();
  await openPlace(page, TITLE);
});

test('a pinch zooms the photo and a double tap resets it', async ({page}) => {
  const photo = page.getByRole('img', {name: `Photo of ${TITLE}`});
  await pinchElement(photo, 3);
  await expect.poll(() => getPhotoScale(page)).toBeGreaterThan(1.5);

  await photo.dblclick();
  await expect.poll(() => getPhotoScale(page)).toBe(1);
});

test('dragging the sheet down closes it', async ({page}) => {
  await dragElement(page.getByRole('heading', {name: TITLE}), {x: 0, y: 330});
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a toast moves down when the sheet closes', async ({page}) => {
  const seenToggle = page.getByRole('checkbox', {name: 'Seen'});
  const getToastTop = async () =>
    (await page.getByRole('alert').boundingBox())!.y;
  await seenToggle.click();
  await expect(seenToggle).toBeChecked();
  await seenToggle.click();
  await page.getByRole('button', {name: 'Undo'}).click({trial: true});
  const initialTop = await getToastTop();

  await page.getByRole('button', {name: 'Close'}).click();

  await expect.poll(getToastTop).toBeGreaterThan(initialTop + 200);
});

test('the Place sheet has no serious accessibility violation', async ({
  page,
}) => {
  await expect(page.getByRole('button', {name: 'Read aloud'})).toBeVisible();
  await expectAccessible(page);
});
