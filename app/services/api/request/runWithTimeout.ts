import type {Clock} from '../../platform/device';
import {throwIfAborted} from '../../timing';
import {RequestError} from '../RequestError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** `attempt` must reject when the signal that it receives aborts. */
export async function runWithTimeout<Result>(
  clock: Clock,
  attempt: (signal: AbortSignal) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortAttempt = () => controller.abort();
  const cancelTimer = clock.startTimer(abortAttempt, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortAttempt);
  try {
    return await attempt(controller.signal);
  } catch (error) {
    throwIfAborted(signal);
    throw controller.signal.aborted
      ? new RequestError('timeout', `No reply within ${REQUEST_TIMEOUT_MS} ms`)
      : error;
  } finally {
    cancelTimer();
    signal?.removeEventListener('abort', abortAttempt);
  }
}
