import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createDataset} from '../../../dev/server/startFakeServer';
import {VIEWPORT} from '../../../test/fixtures/mapPlaces';
import type {RenderedApp} from '../../../test/renderApp';
import {
  countSearches,
  findButton,
  getCoordinateAt,
  renderTown,
  TOWN_BBOX,
} from '../../../test/support/mapScreen';

const NO_PLACES_HINT = 'No places here. Try moving the map.';
const EMPTY_AREA = getCoordinateAt(5000, 380);
const OFFLINE_IN_TOWN = {
  regions: [{name: 'Town', bbox: TOWN_BBOX}],
  device: {isAirplaneMode: true},
};

function exhaustRetries(app: RenderedApp) {
  return waitFor(() => {
    app.clock.skipTime(2000);
    return screen.getByRole('button', {name: 'Retry'});
  });
}

describe('online', () => {
  test('the sheet of a deleted article has no link to it', async () => {
    const app = await renderTown();
    const pin = await findButton('Old Church');
    app.server.deleteArticle('en', app.server.dataset.places[0].pageId);

    fireEvent.press(pin);

    await screen.findByText('This article is no longer on Wikipedia.');
    expect(screen.queryByText('Read full article')).toBeNull();
  });

  test("a favourite's pin shows the article's current title", async () => {
    const church = {pageId: 1, title: 'Old Church', wikidataId: 'Q1'};
    const app = await renderTown({
      dataset: createDataset({
        places: [{...church, ...getCoordinateAt(100, 200)}],
      }),
    });
    fireEvent.press(await findButton('Old Church'));
    fireEvent.press(await screen.findByLabelText('Favourite'));
    await waitFor(() =>
      expect(app.disk.listFilePaths('user/favourites')).toEqual([
        expect.stringMatching(/\.json$/),
      ]),
    );
    app.server.editArticle('en', church.pageId, {title: 'Old Abbey'});

    await app.restart();

    expect(await findButton('Old Abbey, favourite')).toBeOnTheScreen();
  });

  test('panning back makes no request', async () => {
    const app = await renderTown();
    await findButton('Old Church');
    app.map.setCamera({center: EMPTY_AREA});
    await screen.findByText(NO_PLACES_HINT);
    app.server.clearRequests();

    app.map.setCamera({center: VIEWPORT.center});
    await findButton('Old Church');
    app.map.setCamera({center: EMPTY_AREA});
    await screen.findByText(NO_PLACES_HINT);

    expect(countSearches(app)).toBe(0);
  });

  test('a view too wide to search shows stored places and a hint', async () => {
    const app = await renderTown({regions: OFFLINE_IN_TOWN.regions});
    await findButton('Old Church');

    app.map.setCamera({zoom: 8});

    expect(await screen.findByText('Zoom in to find places')).toBeOnTheScreen();
    expect(await findButton('Old Church and 5 more places')).toBeOnTheScreen();
  });

  test('a failed search shows the toast and keeps the cached pins', async () => {
    const app = await renderTown();
    await findButton('Old Church');
    app.server.setMode('failing');

    app.map.setCamera({zoom: 13.5});

    expect(
      await screen.findByText("Couldn't load places; retrying"),
    ).toBeOnTheScreen();
    expect(await findButton('Old Church')).toBeOnTheScreen();
  });

  test('Retry searches again after the automatic retries have failed', async () => {
    const app = await renderTown({
      prepare: ({server}) => server.setMode('failing'),
    });
    const retryButton = await exhaustRetries(app);
    app.server.setMode('normal');

    fireEvent.press(retryButton);

    expect(await findButton('Old Church')).toBeOnTheScreen();
  });

  test("draws the provider's tiles and credits", async () => {
    const app = await renderTown();

    await screen.findByText(/OpenStreetMap/);

    await waitFor(() =>
      expect(JSON.stringify(app.map.getStyle())).toContain(app.server.url),
    );
  });
});

describe('offline', () => {
  test('shows the banner and the stored places', async () => {
    await renderTown(OFFLINE_IN_TOWN);

    expect(
      await screen.findByText('Offline – showing downloaded regions'),
    ).toBeOnTheScreen();
    expect(await findButton('Old Church')).toBeOnTheScreen();
  });

  test('outlines the downloaded area', async () => {
    await renderTown(OFFLINE_IN_TOWN);

    const outlines = await screen.findByTestId('map-line-region-outlines');

    expect(outlines.props.lines).toEqual([
      expect.arrayContaining([
        {lon: TOWN_BBOX[0], lat: TOWN_BBOX[1]},
        {lon: TOWN_BBOX[2], lat: TOWN_BBOX[3]},
      ]),
    ]);
  });

  test('explains an area that is not downloaded', async () => {
    await renderTown({device: {isAirplaneMode: true}});

    expect(
      await screen.findByText('No places saved for this area'),
    ).toBeOnTheScreen();
  });

  test('an empty view inside a region is not called undownloaded', async () => {
    const app = await renderTown(OFFLINE_IN_TOWN);
    await findButton('Old Church');

    app.map.setCamera({zoom: 19});

    expect(await screen.findByText(NO_PLACES_HINT)).toBeOnTheScreen();
  });

  test('loads the area when the connection returns', async () => {
    const app = await renderTown({device: {isAirplaneMode: true}});
    await screen.findByText('No places saved for this area');

    app.device.setState({isAirplaneMode: false});

    expect(await findButton('Old Church')).toBeOnTheScreen();
  });
});
