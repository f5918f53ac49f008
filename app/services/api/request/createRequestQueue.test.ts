import {createManualClock} from '../../../../dev/fakes/clock/createManualClock';
import type {RateLimit} from '../../../config/types';
import {AbortError, waitForDelay} from '../../timing';
import type {RequestOptions} from '../types';
import {createRequestQueue} from './createRequestQueue';

const SERIAL = {maxConcurrency: 1, minIntervalMs: 0};
const PARALLEL = {maxConcurrency: 3, minIntervalMs: 0};
const DOWNLOAD: RequestOptions = {priority: 'download'};

function createQueue(sharedLimit: RateLimit, downloadLimit?: RateLimit) {
  const clock = createManualClock(0);
  const queue = createRequestQueue(clock, sharedLimit, downloadLimit);
  const startTimesMs: Record<string, number> = {};
  function addTask(
    name: string,
    durationMs: number,
    options: RequestOptions = {priority: 'user'},
  ) {
    return queue.run(() => {
      startTimesMs[name] = clock.getTimeMs();
      return waitForDelay(clock, durationMs);
    }, options);
  }
  return {clock, queue, startTimesMs, addTask};
}

test('runs at most maxConcurrency tasks at once', async () => {
  const {clock, startTimesMs, addTask} = createQueue(PARALLEL);
  ['a', 'b', 'c', 'd'].forEach(name => addTask(name, 100));
  await clock.advanceTime(1000);
  expect(startTimesMs).toEqual({a: 0, b: 0, c: 0, d: 100});
});

test('keeps minIntervalMs between two starts', async () => {
  const {clock, startTimesMs, addTask} = createQueue({
    ...PARALLEL,
    minIntervalMs: 300,
  });
  ['a', 'b', 'c'].forEach(name => addTask(name, 10));
  await clock.advanceTime(1000);
  expect(startTimesMs).toEqual({a: 0, b: 300, c: 600});
});

test('starts a user task ahead of downloads that arrived earlier', async () => {
  const {clock, startTimesMs, addTask} = createQueue(SERIAL);
  void addTask('first', 100, DOWNLOAD);
  void addTask('second', 100, DOWNLOAD);
  void addTask('user', 100);
  await clock.advanceTime(1000);
  expect(startTimesMs).toEqual({first: 0, user: 100, second: 200});
});

test('pauses only downloads after a slow download reply', async () => {
  const {clock, startTimesMs, addTask} = createQueue(PARALLEL, {
    ...SERIAL,
    slowReplyPauseMs: 5000,
  });
  void addTask('slow', 1500, DOWNLOAD);
  void addTask('next', 10, DOWNLOAD);
  await clock.advanceTime(2000);
  void addTask('user', 10);
  await clock.advanceTime(10_000);
  expect(startTimesMs).toEqual({slow: 0, user: 2000, next: 6500});
});

test('starts no task during a pause', async () => {
  const {clock, queue, startTimesMs, addTask} = createQueue(PARALLEL);
  queue.pause(11_000);
  void addTask('user', 10);
  void addTask('download', 10, DOWNLOAD);
  await clock.advanceTime(20_000);
  expect(startTimesMs).toEqual({user: 11_000, download: 11_000});
});

test('removes a waiting task when its signal aborts', async () => {
  const {clock, startTimesMs, addTask} = createQueue(SERIAL);
  const controller = new AbortController();
  void addTask('running', 100);
  const result = addTask('aborted', 100, {
    priority: 'user',
    signal: controller.signal,
  });
  controller.abort();
  await expect(result).rejects.toThrow(AbortError);
  await clock.advanceTime(1000);
  expect(startTimesMs).toEqual({running: 0});
});

test('continues after a task fails', async () => {
  const {queue} = createQueue(SERIAL);
  const failure = queue.run(() => Promise.reject(new Error('EIO')), DOWNLOAD);
  const next = queue.run(async () => 'done', DOWNLOAD);
  await expect(failure).rejects.toThrow('EIO');
  await expect(next).resolves.toBe('done');
});

test('does not stall when the device time is set back', async () => {
  const clock = createManualClock(0);
  let offsetMs = 0;
  const queue = createRequestQueue(
    {...clock, getTimeMs: () => clock.getTimeMs() + offsetMs},
    {...SERIAL, minIntervalMs: 300},
  );
  await queue.run(async () => undefined, DOWNLOAD);
  offsetMs = -3_600_000;
  const task = jest.fn(async () => undefined);
  void queue.run(task, DOWNLOAD);
  await clock.advanceTime(300);
  expect(task).toHaveBeenCalledTimes(1);
});
