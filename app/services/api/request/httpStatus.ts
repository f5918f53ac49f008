import {RequestError} from '../RequestError';

/** Keeps a faulty header from stopping all requests for the rest of the launch. */
const MAX_RETRY_AFTER_S = 600;
/** The wait of Wikimedia's caches, for a 429 whose headers iOS does not report. */
const DEFAULT_RATE_LIMIT_WAIT_MS = 11_000;

/** Reads a `Retry-After` header in seconds, the form that Wikimedia sends; else returns 0. */
export function parseRetryAfterMs(header: unknown): number {
  const seconds = Number(header);
  return seconds > 0 ? Math.min(seconds, MAX_RETRY_AFTER_S) * 1000 : 0;
}

export function throwIfFailedStatus(
  url: string,
  status: number,
  retryAfterMs: number,
): void {
  const message = `HTTP ${status} from ${url}`;
  if (status === 429) {
    throw new RequestError(
      'rateLimited',
      message,
      retryAfterMs || DEFAULT_RATE_LIMIT_WAIT_MS,
    );
  }
  if (status === 404 || status === 410) {
    throw new RequestError('notFound', message);
  }
  if (status >= 500) {
    throw new RequestError('server', message, retryAfterMs);
  }
  if (status !== 200) {
    throw new RequestError(status >= 400 ? 'refused' : 'invalidReply', message);
  }
}
