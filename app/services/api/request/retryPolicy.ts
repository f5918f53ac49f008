import {isRequestError} from '../RequestError';

const RETRY_DELAYS_MS = [2000, 4000, 8000];

/**
 * Returns the wait before the next attempt, or null if `error` is final.
 * `attemptIndex` is 0 for the first attempt.
 */
export function getRetryDelayMs(
  error: unknown,
  attemptIndex: number,
): number | null {
  const isTransient = isRequestError(
    error,
    'unreachable',
    'timeout',
    'rateLimited',
    'replicationLag',
    'server',
    'refused',
    'invalidReply',
  );
  return isTransient && attemptIndex < RETRY_DELAYS_MS.length
    ? Math.max(RETRY_DELAYS_MS[attemptIndex], error.retryAfterMs)
    : null;
}
