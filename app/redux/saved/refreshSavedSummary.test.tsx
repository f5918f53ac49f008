import {screen, waitFor} from '@testing-library/react-native';

import {createDataset} from '../../../dev/server/startFakeServer';
import {createMark} from '../../../test/fixtures/createSavedItems';
import {renderApp} from '../../../test/renderApp';
import {openMainTab, pressControl} from '../../../test/userData/pressControl';
import {seedSavedItems} from '../../../test/userData/seedSavedItems';
import {openUserData} from '../../../test/userData/startUserData';

const FAVOURITE = createMark(1);
const {pageId, title, lat, lon, fetchedAt, summary} = FAVOURITE.place;
const NEW_SUMMARY = 'The summary after an edit.';
const DAY_MS = 86_400_000;

async function openFavourite(ageDays, options = {}) {
  const app = await renderApp({
    dataset: createDataset({
      places: [{pageId, title, lat, lon, extract: NEW_SUMMARY}],
    }),
    timeMs: Date.parse(fetchedAt) + ageDays * DAY_MS,
    prepare: seedSavedItems({favourites: [FAVOURITE]}),
    device: {position: null},
    ...options,
  });
  await openMainTab('Saved');
  await pressControl('button', /Place 1/);
  return app;
}

function waitForNewSummary(app) {
  return waitFor(async () =>
    expect(await openUserData(app).getPlace(FAVOURITE.place)).toMatchObject({
      summary: NEW_SUMMARY,
    }),
  );
}

test('a summary that is 30 days old is replaced from Wikipedia', async () => {
  await waitForNewSummary(await openFavourite(30));
});

test("a summary is replaced offline by a region's later one", async () => {
  const app = await openFavourite(1, {
    regions: [{name: 'Town', bbox: [11.49, 48.09, 11.51, 48.11]}],
    device: {isAirplaneMode: true},
  });

  await waitForNewSummary(app);
});

test('an old summary is shown while Wikipedia does not answer', async () => {
  await openFavourite(30, {
    async prepare(context) {
      await seedSavedItems({favourites: [FAVOURITE]})(context);
      context.server.setMode('unresponsive');
    },
  });

  expect(await screen.findByText(summary)).toBeOnTheScreen();
});
