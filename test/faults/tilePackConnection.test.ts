import type {FakeServer} from '../../dev/server/startFakeServer';
import {countRequests, injectFault, isTile} from './support/requests';
import {startApp, type App} from './support/startApp';

const isDetailTile = ({url}) => url.includes('/tiles/14/');

function countHtmlResources({fake}: App): number {
  return fake.disk.tables.mapResources
    .getValues()
    .filter(({bytes}) => Buffer.from(bytes).includes('<html')).length;
}

/** Answers the first tile request, and every request after it, with a sign-in page. */
function startPortalAtFirstTile(server: FakeServer): void {
  injectFault(server, () => countRequests(server, isTile) > 0, {
    type: 'captivePortal',
  });
}

describe('a captive portal starts to answer during the tile download', () => {
  async function startInterceptedPack() {
    const {app, server} = await startApp();
    startPortalAtFirstTile(server);
    await app.downloadRegion();
    server.setInterceptor(undefined);
    return app;
  }

  test('the region fails without a map', async () => {
    expect((await startInterceptedPack()).getRegion()).toMatchObject({
      failure: {cause: 'connection'},
      isMapComplete: false,
    });
  });

  test("Retry leaves none of the portal's pages in the pack", async () => {
    const app = await startInterceptedPack();

    expect((await app.retryRegion()).state).toBe('ready');
    expect(countHtmlResources(app)).toBe(0);
  });
});

test('a pack is not resumed behind a captive portal', async () => {
  const {app, server} = await startApp();
  injectFault(server, isDetailTile, {type: 'status', status: 403});
  await app.downloadRegion();
  injectFault(server, () => true, {type: 'captivePortal'});
  server.clearRequests();

  await app.retryRegion();

  expect(countRequests(server, isTile)).toBe(0);
});

describe('the engine reports neither progress nor an error', () => {
  /** The real engine counts responses only once it has saved a batch of 64. */
  async function startUnreportedPack(durationMs: number) {
    const {app, server, clock} = await startApp();
    const {tilePacks} = app.services;
    const {getStatus} = tilePacks;
    const startMs = clock.getTimeMs();
    jest.spyOn(tilePacks, 'getStatus').mockImplementation(async packId => {
      const status = await getStatus(packId);
      return status && clock.getTimeMs() - startMs < durationMs
        ? {...status, state: 'active', completedResourceCount: 0}
        : status;
    });
    return {app, server, getElapsedMs: () => clock.getTimeMs() - startMs};
  }

  test('a batch that takes two minutes on a slow connection completes', async () => {
    const {app} = await startUnreportedPack(120_000);

    expect((await app.downloadRegion()).state).toBe('ready');
  });

  test('a pack that never progresses fails the region', async () => {
    const {app} = await startUnreportedPack(Infinity);

    expect((await app.downloadRegion()).failure).toEqual({
      cause: 'mapUnavailable',
    });
  });

  test('a provider that has become unreachable fails the region within a minute', async () => {
    const {app, server, getElapsedMs} = await startUnreportedPack(Infinity);
    injectFault(
      server,
      ({kind}) => kind === 'style' && countRequests(server, isTile) > 0,
      {type: 'connectionReset'},
    );

    expect((await app.downloadRegion()).failure).toEqual({cause: 'connection'});
    expect(getElapsedMs()).toBeLessThan(60_000);
  });
});
