import type {Fault} from '../../dev/server/startFakeServer';
import {
  countRequests,
  injectFault,
  isCredit,
  isSearch,
  isSummary,
} from './support/requests';
import {startApp} from './support/startApp';

const SERVER_ERROR: Fault = {type: 'status', status: 503};

/** Fails a download while the device stays connected and in the foreground. */
async function startFailedDownload(fault: Fault = SERVER_ERROR) {
  const {app, server, clock} = await startApp();
  injectFault(server, isSearch, fault);
  const {id} = await app.downloadRegion();
  server.clearRequests();

  async function advanceToNextRetry(): Promise<void> {
    await clock.advanceTime(clock.getPendingDelaysMs()[0] ?? 0);
    await app.regions.waitUntilIdle();
  }

  return {app, server, clock, id, advanceToNextRetry};
}

test.each<[string, Fault]>([
  ["the Wi-Fi's uplink", {type: 'connectionReset'}],
  ['Wikipedia', SERVER_ERROR],
])('a download continues by itself after an outage of %s', async (_, fault) => {
  const {app, server, advanceToNextRetry} = await startFailedDownload(fault);
  server.setInterceptor(undefined);

  await advanceToNextRetry();

  expect(app.getRegion().state).toBe('ready');
});

test('the screen stays awake while a retry is pending', async () => {
  const {app} = await startFailedDownload();

  expect(app.fake.records.isKeepAwakeEnabled).toBe(true);
});

test('the retries end after three that make no progress', async () => {
  const {app, clock, advanceToNextRetry} = await startFailedDownload();
  const delaysMs: number[] = [];

  for (let count = 0; count < 4; count++) {
    delaysMs.push(...clock.getPendingDelaysMs());
    await advanceToNextRetry();
  }

  expect(delaysMs).toEqual([120_000, 300_000, 900_000]);
  expect(app.fake.records.isKeepAwakeEnabled).toBe(false);
});

test('progress resets the delay', async () => {
  const {server, clock, advanceToNextRetry} = await startFailedDownload();
  injectFault(server, isCredit, SERVER_ERROR);

  await advanceToNextRetry();

  expect(countRequests(server, isSummary)).toBeGreaterThan(0);
  expect(clock.getPendingDelaysMs()).toEqual([120_000]);
});

test.each(['cancel', 'remove', 'stop'] as const)(
  '%s ends the pending retry',
  async command => {
    const {app, clock, id} = await startFailedDownload();

    await app.regions[command](id);

    expect(clock.getPendingDelaysMs()).toEqual([]);
    expect(app.fake.records.isKeepAwakeEnabled).toBe(false);
  },
);

test("a map provider's refusal is not retried", async () => {
  const {app, server, clock} = await startApp();
  injectFault(server, ({kind}) => kind === 'style', {
    type: 'status',
    status: 403,
  });

  await app.downloadRegion();

  expect(clock.getPendingDelaysMs()).toEqual([]);
});
