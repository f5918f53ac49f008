import type {Services} from '../../Services';
import {throwIfAborted, waitForDelay} from '../../timing';
import {isRequestError, RequestError} from '../RequestError';
import type {RequestOptions} from '../types';
import type {RequestQueue} from './createRequestQueue';
import {getRetryDelayMs} from './retryPolicy';
import {runWithTimeout} from './runWithTimeout';

type Attempt<Result> = (signal: AbortSignal) => Promise<Result>;

/** Runs `attempt` in the queue, with the timeout and the retries, unless the device is offline. */
type RequestRunner = <Result>(
  attempt: Attempt<Result>,
  options: RequestOptions,
) => Promise<Result>;

export function createRequestRunner(
  {clock, network}: Pick<Services, 'clock' | 'network'>,
  queue: RequestQueue,
): RequestRunner {
  async function throwIfOffline(): Promise<void> {
    if (!(await network.getState()).isConnected) {
      throw new RequestError('offline', 'The device has no connection');
    }
  }

  async function runQueuedAttempt<Result>(
    attempt: Attempt<Result>,
    signal: AbortSignal | undefined,
  ): Promise<Result> {
    // The connection can drop while a request waits in the queue.
    await throwIfOffline();
    try {
      return await runWithTimeout(clock, attempt, signal);
    } catch (error) {
      // Pausing inside the task keeps the queue from starting the next one.
      if (isRequestError(error, 'rateLimited', 'server')) {
        queue.pause(error.retryAfterMs);
      }
      throw error;
    }
  }

  return async (attempt, options) => {
    const {signal, allowsRetries = true, onRetry} = options;
    for (let attemptIndex = 0; ; attemptIndex++) {
      await throwIfOffline();
      try {
        return await queue.run(
          () => runQueuedAttempt(attempt, signal),
          options,
        );
      } catch (error) {
        throwIfAborted(signal);
        const delayMs = getRetryDelayMs(error, attemptIndex);
        if (!allowsRetries || delayMs === null) {
          throw error;
        }
        await throwIfOffline();
        onRetry?.();
        await waitForDelay(clock, delayMs, signal);
      }
    }
  };
}
