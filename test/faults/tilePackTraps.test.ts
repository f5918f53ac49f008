import type {BoundingBox} from '../../app/domain/geo/types';
import type {Fault, FakeServer} from '../../dev/server/startFakeServer';
import {EAST, TOWN, WEST} from './support/places';
import {countRequests, injectFault, isTile} from './support/requests';
import {startApp, type App} from './support/startApp';

const OTHER_TOWN: BoundingBox = [12.5, 48.1, 12.506, 48.103];

function getPackStatus(app: App, name?: string) {
  return app.services.tilePacks.getStatus(app.getRegion(name).tilePackId ?? '');
}

/** Makes the provider announce a new tile URL, and returns it. */
function changeTileTemplate(server: FakeServer): string {
  const template = `${server.url}/map/tiles/{z}/{x}/{y}.pbf?release=2`;
  injectFault(server, ({url}) => url.endsWith('tiles.json'), {
    type: 'response',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({tiles: [template], maxzoom: 14}),
  });
  return template;
}

test.each<[name: string, fault: Fault, cause: string]>([
  ['403', {type: 'status', status: 403}, 'mapRefused'],
  ['429', {type: 'status', status: 429}, 'mapRefused'],
  ['503', {type: 'status', status: 503}, 'mapUnavailable'],
  ['a broken connection', {type: 'connectionReset'}, 'connection'],
])(
  'a pack that stalls on %s is paused and fails the region',
  async (_, fault, cause) => {
    const {app, server} = await startApp();
    injectFault(server, ({url}) => url.includes('/tiles/14/'), fault);

    const region = await app.downloadRegion();

    expect(region).toMatchObject({state: 'failed', failure: {cause}});
    expect((await getPackStatus(app))?.state).toBe('inactive');
  },
);

test('Retry resumes a stalled pack without refetching its tiles', async () => {
  const {app, server} = await startApp();
  injectFault(server, ({url}) => url.includes('/tiles/14/'), {
    type: 'status',
    status: 403,
  });
  await app.downloadRegion();
  server.setInterceptor(undefined);
  server.clearRequests();

  expect((await app.retryRegion()).state).toBe('ready');
  expect(
    server.requests.filter(isTile).filter(({url}) => !url.includes('/14/')),
  ).toEqual([]);
});

test('a provider that refuses its style fails the region', async () => {
  const {app, server} = await startApp();
  injectFault(server, ({kind}) => kind === 'style', {
    type: 'status',
    status: 403,
  });

  expect((await app.downloadRegion()).failure).toEqual({cause: 'mapRefused'});
});

describe('a pack completes with no tile data', () => {
  async function startEmptyPack() {
    const {app, server} = await startApp();
    injectFault(server, isTile, {type: 'status', status: 404});
    await app.downloadRegion();
    server.setInterceptor(undefined);
    return app;
  }

  test('the region is not ready', async () => {
    expect((await startEmptyPack()).getRegion()).toMatchObject({
      state: 'failed',
      failure: {cause: 'mapUnavailable'},
    });
  });

  test('Retry replaces the pack and its empty tiles', async () => {
    const app = await startEmptyPack();

    await app.retryRegion();

    expect((await getPackStatus(app))?.completedTileBytes).toBeGreaterThan(0);
    expect(await app.services.tilePacks.list()).toHaveLength(1);
  });
});

test('a pack that stops by itself after a missing glyph range counts as complete', async () => {
  const {app, server} = await startApp();
  injectFault(
    server,
    ({kind}) => kind === 'glyph',
    {type: 'status', status: 404},
    1,
  );
  const {tilePacks} = app.services;
  const {getStatus} = tilePacks;
  jest.spyOn(tilePacks, 'getStatus').mockImplementation(async packId => {
    const status = await getStatus(packId);
    return status?.state === 'complete'
      ? {...status, state: 'inactive'}
      : status;
  });

  expect((await app.downloadRegion()).state).toBe('ready');
});

test('Delete clears the ambient cache but keeps the tiles of another region', async () => {
  const {app} = await startApp();
  await app.downloadRegion('Town', TOWN);
  const {mapResources} = app.fake.disk.tables;
  const townUrls = mapResources.getKeys().sort();
  const {id} = await app.downloadRegion('Other', OTHER_TOWN);

  await app.regions.remove(id);

  expect(mapResources.getKeys().sort()).toEqual(townUrls);
});

test('a launch removes an orphan pack', async () => {
  const {app, server} = await startApp();
  const {tilePackId} = await app.downloadRegion();
  await app.services.tilePacks.create({
    regionId: 'deleted-region',
    styleUrl: server.mapStyleUrl,
    bbox: OTHER_TOWN,
    minZoom: 0,
    maxZoom: 2,
  });

  const {services} = await app.restart();

  expect((await services.tilePacks.list()).map(({id}) => id)).toEqual([
    tilePackId,
  ]);
});

describe("the provider's tile template changes", () => {
  test('an update keeps the working pack and its template', async () => {
    const {app, server} = await startApp();
    const {tilePackId, tileTemplate} = await app.downloadRegion();
    changeTileTemplate(server);
    server.clearRequests();

    expect(await app.updateRegion()).toMatchObject({tilePackId, tileTemplate});
    expect(countRequests(server, isTile)).toBe(0);
  });

  test('a second pack records the stored template, which the engine uses for it', async () => {
    const {app, server} = await startApp();
    const {tileTemplate} = await app.downloadRegion('Town', TOWN);
    changeTileTemplate(server);

    const other = await app.downloadRegion('Other', OTHER_TOWN);

    expect(other.tileTemplate).toBe(tileTemplate);
    expect(countRequests(server, ({url}) => url.includes('release=2'))).toBe(0);
  });

  test('the first pack after all are deleted records the new template', async () => {
    const {app, server} = await startApp();
    await app.regions.remove((await app.downloadRegion('West', WEST)).id);
    const template = changeTileTemplate(server);

    expect((await app.downloadRegion('East', EAST)).tileTemplate).toBe(
      template,
    );
  });
});
