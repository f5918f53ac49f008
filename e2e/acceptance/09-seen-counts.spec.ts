import {expect, test} from '../support/fixtures';
import {openSavedTab} from '../support/savedItems';

test("acceptance check 9: a seen place appears in Seen with today's date and raises the region's count", async ({
  app,
  page,
  server,
}) => {
  await app.launch({
    regions: [{name: 'Haight', bbox: server.dataset.boundingBox}],
    device: {localeTags: ['en-GB']},
    timeMs: Date.parse('2027-03-04T12:00:00Z'),
  });
  await openSavedTab(page, 'Unseen nearby');
  const countText = await page.getByText(/^0 of \d+ seen$/).innerText();
  const row = page.getByRole('button', {name: /^The Booksmith .*\d+ m/});

  await row.click();
  await page.getByRole('checkbox', {name: 'Seen'}).click();
  await page.getByRole('button', {name: 'Close'}).click();

  await expect(page.getByText(countText.replace(/^0/, '1'))).toBeVisible();
  await expect(row).toBeHidden();
  await openSavedTab(page, 'Seen');
  await expect(row).toContainText('Seen 4 Mar 2027');
});
