import {editTown} from '../../../test/faults/support/editTown';
import {
  getExpectedViews,
  listRegionFiles,
  readViews,
  recordRegion,
  removeRepeats,
} from '../../../test/faults/support/inspect';
import {
  generatePlaces,
  TOWN,
  TOWN_PLACES,
  WEST,
} from '../../../test/faults/support/places';
import {
  countRequests,
  holdRequest,
  injectFault,
  isApi,
  isCredit,
  isPhotoOf,
  isSummary,
  isThumbnail,
} from '../../../test/faults/support/requests';
import {startApp, type App} from '../../../test/faults/support/startApp';

test('an unchanged region takes no thumbnail and at most 60% of the API requests', async () => {
  const {app, server} = await startApp(generatePlaces(100));
  await app.downloadRegion();
  const downloadCount = countRequests(server, isApi);
  server.clearRequests();

  await app.updateRegion();

  expect(countRequests(server, isThumbnail)).toBe(0);
  expect(countRequests(server, isApi)).toBeLessThanOrEqual(0.6 * downloadCount);
});

test('an update fetches a photo that the download could not obtain', async () => {
  const {app, server} = await startApp();
  const isMissingPhoto = isPhotoOf(TOWN_PLACES[0].pageId);
  injectFault(server, isMissingPhoto, {type: 'status', status: 404}, 1);
  await app.downloadRegion();

  expect((await app.updateRegion()).missingPhotoCount).toBe(0);
});

describe('after articles were added, edited and deleted', () => {
  async function startEditedTown() {
    const {app, server} = await startApp();
    const {id} = await app.downloadRegion();
    const editedViews = getExpectedViews(TOWN, editTown(server));
    server.clearRequests();
    return {app, server, id, editedViews};
  }

  test('an update brings the region up to date', async () => {
    const {app, editedViews} = await startEditedTown();
    const history = recordRegion(app);

    await app.updateRegion();

    expect(await readViews(app)).toEqual(editedViews);
    expect(removeRepeats(history.map(({state}) => state))).toEqual([
      'queued',
      'updating',
      'ready',
    ]);
  });

  test('an update fetches only the new and the changed articles', async () => {
    const {app, server} = await startEditedTown();

    await app.updateRegion();

    const [{params}, ...others] = server.requests.filter(isSummary);
    expect(params.pageids.split('|')).toHaveLength(3);
    expect(others).toEqual([]);
    expect(countRequests(server, isThumbnail)).toBe(2);
  });

  test('an update frees the deleted article and its photo', async () => {
    const {app} = await startEditedTown();
    const reference = {lang: 'en', pageId: TOWN_PLACES[0].pageId};
    const deleted = await app.storedPlaces.getPlace(reference);

    await app.updateRegion();

    expect(await app.storedPlaces.getPlace(reference)).toBeNull();
    expect(listRegionFiles(app)).not.toContain(deleted?.thumbLocalPath);
  });

  test('a cancelled update leaves exactly the old files', async () => {
    const {app, server, id} = await startEditedTown();
    const paths = listRegionFiles(app);
    const photoIsHeld = holdRequest(server, isThumbnail, 1);
    await app.regions.update(id, 'en');
    await photoIsHeld;

    await app.regions.cancel(id);

    expect(app.getRegion()).toMatchObject({state: 'ready', job: null});
    expect(await readViews(app)).toEqual(getExpectedViews());
    expect(listRegionFiles(app)).toEqual(paths);
  });

  test('a failed update leaves the region whole, and Retry continues it', async () => {
    const {app, server, editedViews} = await startEditedTown();
    injectFault(server, isCredit, {type: 'status', status: 503});

    expect(await app.updateRegion()).toMatchObject({
      state: 'ready',
      failure: {cause: 'wikipedia'},
    });
    expect(await readViews(app)).toEqual(getExpectedViews());

    server.setInterceptor(undefined);
    await app.retryRegion();
    expect(await readViews(app)).toEqual(editedViews);
    expect(countRequests(server, isSummary)).toBe(1);
  });

  test('a restart keeps the photos that an unfinished update has stored', async () => {
    const {app, server, id} = await startEditedTown();
    const [, , illustrated] = TOWN_PLACES;
    const otherPhotoIsStored = new Promise<void>(resolve => {
      app.fake.disk.injectFault = ({name, target}) => {
        if (name === 'files.move' && target.startsWith('downloads/photos')) {
          resolve();
        }
      };
    });
    injectFault(server, isPhotoOf(illustrated.pageId), {type: 'noResponse'});
    await app.regions.update(id, 'en');
    await otherPhotoIsStored;
    app.fake.device.setState({isAirplaneMode: true});
    await app.regions.waitUntilIdle();
    const photoSizes = await app.photos.listPhotos('downloads');

    const {photos} = await app.restart();

    expect(await photos.listPhotos('downloads')).toEqual(photoSizes);
  });

  test('a region that was not updated keeps the article that the update dropped', async () => {
    const {app, server} = await startApp();
    await app.downloadRegion('Town', TOWN);
    await app.downloadRegion('West', WEST);
    editTown(server);

    await app.updateRegion('Town');

    const restartedApp = await app.restart();
    expect(restartedApp.getRegion('West').state).toBe('ready');
    expect(await readViews(restartedApp)).toContainEqual(getExpectedViews()[0]);
  });
});

describe('in Spanish', () => {
  const position = {lat: 48.101, lon: 11.501};
  const PLACES = [
    {...position, title: 'Bridge'},
    {...position, title: 'Puente', lang: 'es', enTitle: 'Bridge'},
    {...position, title: 'Tower'},
    {title: 'Torre', lang: 'es', enTitle: 'Tower'},
    {...position, title: 'Gate', wikidataId: null},
    {
      ...position,
      title: 'Puerta',
      lang: 'es',
      enTitle: 'Gate',
      wikidataId: null,
    },
    {...position, title: 'English only'},
    {...position, title: 'Solo español', lang: 'es'},
  ];
  const EXPECTED_ARTICLES = [
    'en English only',
    'es Puente',
    'es Puerta',
    'es Solo español',
    'es Torre',
  ];

  async function listStoredArticles({storedPlaces}: App) {
    const articles: string[] = [];
    await storedPlaces.scanPlaces(places =>
      articles.push(...places.map(({lang, title}) => `${lang} ${title}`)),
    );
    return articles.sort();
  }

  test('a download stores each place once, in English only if it has to', async () => {
    const {app} = await startApp(PLACES);

    await app.downloadRegion('Town', TOWN, 'es');

    expect(await listStoredArticles(app)).toEqual(EXPECTED_ARTICLES);
  });

  test('an update switches an English region and frees the replaced articles', async () => {
    const {app} = await startApp(PLACES);
    await app.downloadRegion();

    const region = await app.updateRegion('Town', 'es');

    expect(region).toMatchObject({lang: 'es', placeCount: 5});
    expect(await listStoredArticles(app)).toEqual(EXPECTED_ARTICLES);
  });

  test('a failed switch keeps the old language', async () => {
    const {app, server} = await startApp(PLACES);
    await app.downloadRegion();
    injectFault(server, isSummary, {type: 'status', status: 503});

    const region = await app.updateRegion('Town', 'es');

    expect(region).toMatchObject({lang: 'en', placeCount: 4});
  });
});
