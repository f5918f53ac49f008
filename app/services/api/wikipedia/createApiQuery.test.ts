import type {Fault} from '../../../../dev/server/startFakeServer';
import {AREA, startApi} from '../../../../test/api/startApi';
import {AbortError} from '../../timing';
import {REQUEST_TIMEOUT_MS} from '../request/runWithTimeout';
import type {RequestOptions} from '../types';

async function startSearchApi() {
  const api = await startApi([{title: 'Old Bridge'}]);
  const searchArea = (options: Partial<RequestOptions> = {}) =>
    api.wikipedia.searchArea(AREA, 'en', 'distance', {
      ...api.options,
      ...options,
    });
  return {...api, searchArea};
}

test('sends the User-Agent', async () => {
  const {server, fake, searchArea} = await startSearchApi();
  await searchArea();
  expect(server.requests[0].userAgent).toBe(fake.services.config.userAgent);
});

test('sends maxlag with download requests only', async () => {
  const {server, searchArea} = await startSearchApi();
  await searchArea();
  await searchArea({priority: 'download'});
  const values = server.requests.map(({params}) => params.maxlag);
  expect(values).toEqual([undefined, '5']);
});

test.each<[Fault, string]>([
  [{type: 'status', status: 503}, 'server'],
  [{type: 'status', status: 403}, 'refused'],
  [{type: 'apiError', code: 'cirrussearch-too-busy-error'}, 'server'],
  [{type: 'partialResult', resultCount: 0}, 'server'],
  [{type: 'captivePortal'}, 'invalidReply'],
  [{type: 'response', body: '{}'}, 'invalidReply'],
  [{type: 'response', body: '{"batchcomplete":true}'}, 'invalidReply'],
  [{type: 'connectionReset'}, 'unreachable'],
  [{type: 'truncatedBody'}, 'unreachable'],
])('retries %j after 2, 4 and 8 s, then fails as %s', async (fault, kind) => {
  const {server, retryDelaysMs, searchArea} = await startSearchApi();
  server.setInterceptor(() => fault);
  await expect(searchArea()).rejects.toMatchObject({kind});
  expect(retryDelaysMs).toEqual([2000, 4000, 8000]);
});

test.each<[Fault, number[]]>([
  [{type: 'status', status: 429, retryAfterSeconds: 60}, [60_000, 60_000]],
  [{type: 'status', status: 503, retryAfterSeconds: 3}, [3000, 4000]],
  [{type: 'status', status: 429}, [11_000, 11_000]],
  [{type: 'maxlag'}, [5000, 5000]],
])('recovers from %j after waiting %j ms', async (fault, expectedDelaysMs) => {
  const {failRequests, retryDelaysMs, searchArea} = await startSearchApi();
  failRequests(fault, fault);
  expect((await searchArea()).hits).toHaveLength(1);
  expect(retryDelaysMs).toEqual(expectedDelaysMs);
});

test('holds other requests until Retry-After has passed', async () => {
  const {server, clock, failRequests, searchArea} = await startSearchApi();
  failRequests({type: 'status', status: 429, retryAfterSeconds: 30});
  await new Promise<void>(onRetry => {
    void searchArea({onRetry}).catch(() => undefined);
  });
  const other = searchArea();
  await clock.advanceTime(0);
  expect(clock.getPendingDelaysMs()).toEqual([30_000, 30_000]);
  expect(server.requests).toHaveLength(1);
  await clock.advanceTime(30_000);
  expect((await other).hits).toHaveLength(1);
});

test("a download's maxlag error does not delay the user's request", async () => {
  const {clock, failRequests, searchArea} = await startSearchApi();
  failRequests({type: 'maxlag'});
  await new Promise<void>(onRetry => {
    void searchArea({priority: 'download', onRetry}).catch(() => undefined);
  });
  void searchArea().catch(() => undefined);
  await clock.advanceTime(0);
  const downloadRetryDelayMs = 5000;
  expect(clock.getPendingDelaysMs()).toEqual([
    downloadRetryDelayMs,
    REQUEST_TIMEOUT_MS,
  ]);
});

test('does not retry a parameter error', async () => {
  const {server, failRequests, searchArea} = await startSearchApi();
  failRequests({type: 'apiError', code: 'invalid-coord'});
  await expect(searchArea()).rejects.toMatchObject({kind: 'invalidRequest'});
  expect(server.requests).toHaveLength(1);
});

test('times out after 15 s', async () => {
  const {server, clock, searchArea} = await startSearchApi();
  server.setInterceptor(() => {
    void clock.advanceTime(15_000);
    return {type: 'noResponse'};
  });
  await expect(searchArea()).rejects.toMatchObject({kind: 'timeout'});
  expect(server.requests).toHaveLength(4);
});

test('sends no request in airplane mode', async () => {
  const {server, fake, searchArea} = await startSearchApi();
  fake.device.setState({isAirplaneMode: true});
  await expect(searchArea()).rejects.toMatchObject({kind: 'offline'});
  expect(server.requests).toEqual([]);
});

test('rejects with AbortError when aborted in flight', async () => {
  const {server, clock, searchArea} = await startSearchApi();
  const controller = new AbortController();
  server.setInterceptor(() => {
    controller.abort();
    return {type: 'noResponse'};
  });
  await expect(searchArea({signal: controller.signal})).rejects.toThrow(
    AbortError,
  );
  expect(clock.getPendingDelaysMs()).toEqual([]);
});
