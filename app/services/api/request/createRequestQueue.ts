import type {RateLimit} from '../../../config/types';
import type {Clock, Unsubscribe} from '../../platform/device';
import {AbortError, throwIfAborted} from '../../timing';
import type {RequestOptions} from '../types';

type Priority = RequestOptions['priority'];

export interface RequestQueue {
  /** Runs `task` when the limits allow. An abort removes it if it has not started. */
  run<Result>(
    task: () => Promise<Result>,
    options: RequestOptions,
  ): Promise<Result>;
  /** Starts no task during the next `delayMs`. */
  pause(delayMs: number): void;
}

interface Limiter {
  limit: RateLimit;
  runningCount: number;
  nextStartMs: number;
}

const PRIORITIES: readonly Priority[] = ['user', 'download'];
/** Wikimedia's robot policy counts a reply as slow above this duration. */
const SLOW_REPLY_MS = 1000;

function createLimiter(limit: RateLimit): Limiter {
  return {limit, runningCount: 0, nextStartMs: 0};
}

/** The result never decreases, so that setting the device's time back cannot stall the queue. */
function createStopwatch(clock: Clock): () => number {
  let elapsedMs = 0;
  let lastTimeMs = clock.getTimeMs();
  return () => {
    const timeMs = clock.getTimeMs();
    elapsedMs += Math.max(0, timeMs - lastTimeMs);
    lastTimeMs = timeMs;
    return elapsedMs;
  };
}

/** `downloadLimit` applies to download requests in addition to `sharedLimit`. */
export function createRequestQueue(
  clock: Clock,
  sharedLimit: RateLimit,
  downloadLimit: RateLimit = sharedLimit,
): RequestQueue {
  const getElapsedMs = createStopwatch(clock);
  const sharedLimiter = createLimiter(sharedLimit);
  const limiters: Record<Priority, Limiter[]> = {
    user: [sharedLimiter],
    download: [sharedLimiter, createLimiter(downloadLimit)],
  };
  /** The function that starts each waiting task, in arrival order. */
  const waiting: Record<Priority, Set<() => void>> = {
    user: new Set(),
    download: new Set(),
  };
  let cancelTimer: Unsubscribe | undefined;

  function delayNextStart(limiter: Limiter, delayMs: number): void {
    limiter.nextStartMs = Math.max(
      limiter.nextStartMs,
      getElapsedMs() + delayMs,
    );
  }

  function startNextTask(): void {
    cancelTimer?.();
    const priority = PRIORITIES.find(name => waiting[name].size > 0);
    if (
      priority === undefined ||
      limiters[priority].some(
        ({runningCount, limit}) => runningCount >= limit.maxConcurrency,
      )
    ) {
      return;
    }
    const delayMs =
      Math.max(...limiters[priority].map(({nextStartMs}) => nextStartMs)) -
      getElapsedMs();
    if (delayMs > 0) {
      cancelTimer = clock.startTimer(startNextTask, delayMs);
      return;
    }
    const [startTask] = waiting[priority];
    waiting[priority].delete(startTask);
    startTask();
    startNextTask();
  }

  async function runTask<Result>(
    task: () => Promise<Result>,
    priority: Priority,
  ): Promise<Result> {
    const startMs = getElapsedMs();
    for (const limiter of limiters[priority]) {
      limiter.runningCount += 1;
      delayNextStart(limiter, limiter.limit.minIntervalMs);
    }
    try {
      return await task();
    } finally {
      const wasSlow = getElapsedMs() - startMs > SLOW_REPLY_MS;
      for (const limiter of limiters[priority]) {
        limiter.runningCount -= 1;
        if (wasSlow) {
          delayNextStart(limiter, limiter.limit.slowReplyPauseMs ?? 0);
        }
      }
      startNextTask();
    }
  }

  return {
    run: (task, {priority, signal}) =>
      new Promise((resolve, reject) => {
        throwIfAborted(signal);
        function startTask(): void {
          signal?.removeEventListener('abort', removeTask);
          resolve(runTask(task, priority));
        }
        function removeTask(): void {
          waiting[priority].delete(startTask);
          reject(new AbortError());
          startNextTask();
        }
        signal?.addEventListener('abort', removeTask, {once: true});
        waiting[priority].add(startTask);
        startNextTask();
      }),
    pause: delayMs => delayNextStart(sharedLimiter, delayMs),
  };
}
