import {SHARD_COUNT} from '../../app/services/storage/placeShards';
import {editTown} from './support/editTown';
import {getExpectedViews, readViews} from './support/inspect';
import {TOWN, TOWN_PLACES} from './support/places';
import {countRequests, isSummary, isTile} from './support/requests';
import {startApp} from './support/startApp';

const INTACT_PLACES = TOWN_PLACES.filter(
  ({pageId}) => pageId % SHARD_COUNT !== 0,
);

describe('one shard is damaged while the traveller is offline', () => {
  async function startDamagedRegion() {
    const {app, server} = await startApp();
    await app.downloadRegion();
    app.fake.disk.writeText('downloads/places/0.json', '{');
    app.fake.device.setState({isAirplaneMode: true});
    server.clearRequests();
    return {app: await app.restart(), server};
  }

  test('the region stays usable and counts the places that it kept', async () => {
    const {app} = await startDamagedRegion();

    expect(app.getRegion()).toMatchObject({
      failure: {cause: 'dataMissing'},
      isUsableOffline: true,
      isMapComplete: true,
      placeCount: INTACT_PLACES.length,
    });
  });

  test('the places in other shards keep their summaries and photos', async () => {
    const {app} = await startDamagedRegion();

    expect(await readViews(app)).toEqual(
      expect.arrayContaining(getExpectedViews(TOWN, INTACT_PLACES)),
    );
  });

  test('a Retry that waits for a connection survives a restart', async () => {
    const {app} = await startDamagedRegion();
    await app.retryRegion();
    const restartedApp = await app.restart();

    restartedApp.fake.device.setState({isAirplaneMode: false});
    await restartedApp.regions.waitUntilIdle();

    expect(restartedApp.getRegion().state).toBe('ready');
    expect(await readViews(restartedApp)).toEqual(getExpectedViews());
  });

  test('Retry fetches only the lost summaries', async () => {
    const {app, server} = await startDamagedRegion();
    app.fake.device.setState({isAirplaneMode: false});

    await app.retryRegion();

    const pageIds = server.requests
      .filter(isSummary)
      .flatMap(({params}) => params.pageids.split('|'));
    expect(pageIds).toHaveLength(TOWN_PLACES.length - INTACT_PLACES.length);
    expect(countRequests(server, isTile)).toBe(0);
  });
});

test('a damaged map source falls back to its second copy', async () => {
  const {app} = await startApp();
  await app.downloadRegion();
  const source = await app.mapSource.loadStoredSource();
  app.fake.disk.writeText('downloads/map-source.json', '{');

  const {mapSource} = await app.restart();

  expect(await mapSource.loadStoredSource()).toEqual(source);
});

test('a damaged manifest falls back to its second copy, also after an update and two launches', async () => {
  const {app, server} = await startApp();
  const {id} = await app.downloadRegion();
  const editedPlaces = editTown(server);
  await app.updateRegion();
  app.fake.disk.writeText(`downloads/regions/${id}/manifest.json`, '{');

  const restartedApp = await (await app.restart()).restart();

  expect(await readViews(restartedApp)).toEqual(
    getExpectedViews(TOWN, editedPlaces),
  );
});
