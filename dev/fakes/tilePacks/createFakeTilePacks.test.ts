import type {TilePacks} from '../../../app/services/platform/tilePacks';
import {flushEvents} from '../../../test/contracts/flushEvents';
import {describeTilePacksContract} from '../../../test/contracts/tilePacks';
import {startFakes} from '../../../test/support/startFakes';
import {
  createDataset,
  startFakeServer,
  type FakeServer,
  type Fault,
} from '../../server/startFakeServer';

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer({dataset: createDataset({places: []})});
});

afterEach(() => server.close());

async function waitUntilComplete(tilePacks: TilePacks, packId: string) {
  while ((await tilePacks.getStatus(packId))?.state !== 'complete') {
    await flushEvents();
  }
}

function createPack(tilePacks: TilePacks) {
  return tilePacks.create({
    regionId: 'region-1',
    styleUrl: server.mapStyleUrl,
    bbox: [179, -1, -179, 1],
    minZoom: 0,
    maxZoom: 1,
  });
}

async function downloadPack(tilePacks: TilePacks) {
  const {id} = await createPack(tilePacks);
  await waitUntilComplete(tilePacks, id);
  return id;
}

describeTilePacksContract(() => {
  const {tilePacks} = startFakes({server}).services;
  let releaseRequests: (fault?: Fault) => void;
  const fault = new Promise<Fault | undefined>(
    resolve => (releaseRequests = resolve),
  );
  server.setInterceptor(() => fault);
  return {
    tilePacks,
    styleUrl: server.mapStyleUrl,
    finishDownload(packId) {
      releaseRequests();
      return waitUntilComplete(tilePacks, packId);
    },
    refuseDownload: () => releaseRequests({type: 'status', status: 403}),
  };
});

it('stores the tiles on both sides of the antimeridian', async () => {
  const {tilePacks} = startFakes({server}).services;
  const status = await tilePacks.getStatus(await downloadPack(tilePacks));
  expect(status?.completedTileCount).toBe(5);
});

it('completes with no tiles if the style is missing', async () => {
  const {tilePacks} = startFakes({server}).services;
  server.setInterceptor(() => ({type: 'status', status: 404}));
  const status = await tilePacks.getStatus(await downloadPack(tilePacks));
  expect(status?.completedTileCount).toBe(0);
});

it('fetches nothing that another pack holds', async () => {
  const {tilePacks} = startFakes({server}).services;
  await downloadPack(tilePacks);
  server.clearRequests();
  await downloadPack(tilePacks);
  expect(server.requests).toEqual([]);
});

it('frees a removed pack only when the ambient cache is cleared', async () => {
  const {services, disk} = startFakes({server});
  await services.tilePacks.remove(await downloadPack(services.tilePacks));
  expect(disk.getUsedBytes()).toBeGreaterThan(0);
  await services.tilePacks.clearAmbientCache();
  expect(disk.getUsedBytes()).toBe(0);
});

it('does not resume a pack after a restart', async () => {
  const fake = startFakes({server});
  const {id} = await createPack(fake.services.tilePacks);
  const status = await fake.restart().services.tilePacks.getStatus(id);
  expect(status?.state).toBe('inactive');
});
