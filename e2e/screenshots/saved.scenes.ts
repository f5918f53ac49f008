import {openSavedTab, seedMarks} from '../support/savedItems';
import {expect, scene} from '../support/scenes';

scene('saved, empty', async ({app, page, capture}) => {
  await app.launch();
  for (const [tab, name] of [
    ['Favourites', 'favourites'],
    ['Seen', 'seen'],
    ['Unseen nearby', 'unseen'],
    ['Itineraries', 'itineraries'],
  ]) {
    await openSavedTab(page, tab);
    await capture(`saved-${name}-empty`);
  }
});

scene('saved, with places', async ({app, page, server, capture}) => {
  const {lat, lon} = server.dataset.startPosition;
  const bbox = [lon - 0.012, lat - 0.009, lon + 0.012, lat + 0.009] as const;
  await app.launch({regions: [{name: 'City centre', bbox}]});
  await seedMarks(app, {favouriteCount: 9, visitCount: 6});
  await openSavedTab(page, 'Favourites');
  await capture('saved-favourites');
  await openSavedTab(page, 'Seen');
  await capture('saved-seen');
  await openSavedTab(page, 'Unseen nearby');
  await capture('saved-unseen');

  await app.downloadRegion(
    [lon + 0.002, lat, lon + 0.012, lat + 0.009],
    'The streets north-east of the hotel, for the second morning',
  );
  await openSavedTab(page, 'Unseen nearby');
  await page
    .getByRole('button', {name: /^Mark .* as seen$/})
    .first()
    .click();
  await capture('saved-unseen-two-regions');
});

scene('saved, every place seen', async ({app, page, server, capture}) => {
  const {lat, lon} = server.dataset.startPosition;
  const bbox = [lon - 0.004, lat - 0.003, lon + 0.004, lat + 0.003] as const;
  await app.launch({regions: [{name: 'Old town', bbox}]});
  await seedMarks(app, {favouriteCount: 0, visitCount: Infinity});
  await openSavedTab(page, 'Unseen nearby');
  await expect(page.getByText('You have seen it all')).toBeVisible();
  await capture('saved-unseen-complete');
});

scene('saved, unreadable file', async ({app, page, capture}) => {
  await app.launch();
  await app.prepareData(({services}) =>
    services.files.writeText('user/favourites/0.json', '{'),
  );
  await openSavedTab(page, 'Favourites');
  await expect(page.getByText("couldn't be read")).toBeVisible();
  await capture('saved-unreadable');
});

scene('saved, unreadable region', async ({app, page, server, capture}) => {
  const {lat, lon} = server.dataset.startPosition;
  const bbox = [lon - 0.004, lat - 0.003, lon + 0.004, lat + 0.003] as const;
  // Far from the region, so that the map does not load its places first.
  const device = {position: {lat: 10, lon: 10}};
  await app.launch({regions: [{name: 'Old town', bbox}], device});
  await page.evaluate(() => {
    window.wayside.fake.disk.injectFault = ({target}) =>
      target.startsWith('downloads/') ? 'fail' : undefined;
  });
  await openSavedTab(page, 'Unseen nearby');
  await expect(page.getByText("Couldn't read your regions")).toBeVisible();
  await capture('saved-unseen-error');
});
