import {expect, getSceneBoundingBox, scene} from '../support/scenes';

const SAMPLE_QUERIES = {title: 'park', nearby: 'amoeba', summary: 'victorian'};
const ROME_QUERIES = {title: 'piazza', nearby: 'pantheon', summary: 'baroque'};

function getQueries({dataset}) {
  return dataset.isSample ? SAMPLE_QUERIES : ROME_QUERIES;
}

async function showResults(page, query: string, expectedText: string) {
  await page.getByRole('searchbox').fill(query);
  await expect(page.getByText(expectedText).last()).toBeVisible();
}

scene('search online', async ({app, page, server, capture}) => {
  await app.launch();
  await expect(page.getByRole('button', {name: /^\d+ places/})).toBeVisible();
  await page.getByRole('button', {name: 'Search places'}).click();
  await capture('search-start');
  await showResults(page, 'house', 'From Wikipedia');
  await capture('search-online');
  await page.getByRole('searchbox').press('Enter');
  await showResults(page, 'xylophone', 'No places found');
  await capture('search-no-results');
  await page.getByRole('searchbox').press('Enter');
  await showResults(page, '', 'Recent searches');
  await capture('search-recent');

  server.setInterceptor(({params}) =>
    params.generator ? {type: 'apiError', code: 'badvalue'} : undefined,
  );
  await showResults(
    page,
    getQueries(server).nearby,
    "Couldn't search Wikipedia",
  );
  await capture('search-failed-partly');
  await showResults(page, 'fuji', 'Check your connection');
  await capture('search-failed');
  server.setInterceptor(() => ({type: 'noResponse'}));
  await page.getByRole('searchbox').fill('louvre');
  await capture('search-loading');
  await app.skipTime(15_000);
  await expect(page.getByText(/retrying/).last()).toBeVisible();
  await capture('search-retrying');
  await app.setDevice({isAirplaneMode: true});
  await capture('search-no-regions');
});

scene('search offline', async ({app, page, server, capture}) => {
  await app.launch({
    regions: [{name: 'City centre', bbox: getSceneBoundingBox(server)}],
    device: {isAirplaneMode: true},
  });
  await page.getByRole('button', {name: 'Search places'}).click();
  await showResults(page, getQueries(server).title, 'Mentioned in summaries');
  await capture('search-offline');
  await showResults(page, getQueries(server).summary, 'Mentioned in summaries');
  await capture('search-summaries');
  await showResults(page, 'eiffel', 'No places found');
  await capture('search-offline-no-results');
});
