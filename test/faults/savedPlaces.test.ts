import {createSavedItinerary, MARK_TIME} from '../fixtures/createSavedItems';
import {TOWN, TOWN_PLACES} from './support/places';
import {startApp, type App} from './support/startApp';

const SAVED_PLACES = TOWN_PLACES.filter(({photo}) => photo).slice(0, 3);
const EXPECTED_VIEWS = SAVED_PLACES.map(({title, extract}) => ({
  title,
  summary: extract,
  hasCredit: true,
  hasPhoto: true,
}));

function startUserData({userData, storedPlaces}: App): Promise<void> {
  return userData.start(entry => storedPlaces.getPlace(entry));
}

/** Offline, saves a favourite, a visit and an itinerary stop from a region's index entries. */
async function startWithSavedPlaces() {
  const {app, server} = await startApp();
  await app.downloadRegion();
  await startUserData(app);
  app.fake.device.setState({isAirplaneMode: true});
  const entries = await app.storedPlaces.queryBoundingBox(TOWN, 'en');
  const [favourite, visit, stop] = SAVED_PLACES.map(({pageId}) =>
    entries.find(entry => entry.pageId === pageId),
  );
  await app.userData.favourites.add({place: favourite, markedAt: MARK_TIME});
  await app.userData.visits.add({place: visit, markedAt: MARK_TIME});
  await app.userData.itineraries.save(createSavedItinerary([stop, visit]));
  while ((await app.photos.listPhotos('user')).size < SAVED_PLACES.length) {
    await new Promise(setImmediate);
  }
  return {app, server};
}

/** Restarts in airplane mode with an empty cache, and reads each saved place. */
async function readSavedViews(app: App) {
  app.fake.device.setState({isAirplaneMode: true});
  app.fake.disk.clearCache();
  const restartedApp = await app.restart();
  await startUserData(restartedApp);
  const {userData, photos, fake} = restartedApp;
  const {favourites, visits, itineraries} = userData.getItems();
  const items = [favourites[0], visits[0], itineraries[0].stops[0]];
  return Promise.all(
    items.map(async ({place: entry}) => {
      const place = await userData.getPlace(entry);
      const uri = await photos.loadThumbnail(entry);
      return {
        title: entry.title,
        summary: place?.summary,
        hasCredit: Boolean(place?.photoCredit),
        hasPhoto: Boolean(uri && fake.disk.readUri(uri)),
      };
    }),
  );
}

describe('favourites, visits and itineraries keep their title, summary and photo', () => {
  test('after their region is deleted', async () => {
    const {app} = await startWithSavedPlaces();

    await app.regions.remove(app.getRegion().id);

    expect(await readSavedViews(app)).toEqual(EXPECTED_VIEWS);
  });

  test('after a phone restore without the downloads', async () => {
    const {app} = await startWithSavedPlaces();

    app.fake.disk.dropDownloads();

    expect(await readSavedViews(app)).toEqual(EXPECTED_VIEWS);
  });

  test('after an update drops their articles', async () => {
    const {app, server} = await startWithSavedPlaces();
    SAVED_PLACES.forEach(({pageId}) => server.deleteArticle('en', pageId));
    app.fake.device.setState({isAirplaneMode: false});

    await app.updateRegion();

    expect(await readSavedViews(app)).toEqual(EXPECTED_VIEWS);
  });
});
