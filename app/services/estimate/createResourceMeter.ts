import {createRequestQueue} from '../api/request/createRequestQueue';
import {createRequestRunner} from '../api/request/createRequestRunner';
import {
  parseRetryAfterMs,
  throwIfFailedStatus,
} from '../api/request/httpStatus';
import {sendGetRequest} from '../api/request/transport';
import type {RequestOptions} from '../api/types';
import {createLruCache} from '../createLruCache';
import type {Services} from '../Services';

/** Resolves to the size in bytes of a tile or a glyph range. */
export type ResourceMeter = (
  url: string,
  options: RequestOptions,
) => Promise<number>;

const RATE_LIMIT = {maxConcurrency: 2, minIntervalMs: 0};
const MAX_CACHED_SIZE_COUNT = 500;
/** What providers answer for a tile without data. */
const EMPTY_STATUSES = [204, 404];

export function createResourceMeter(services: Services): ResourceMeter {
  const sizesByUrl = createLruCache<number>(MAX_CACHED_SIZE_COUNT);
  const runRequest = createRequestRunner(
    services,
    createRequestQueue(services.clock, RATE_LIMIT),
  );

  async function fetchSize(url: string, signal: AbortSignal): Promise<number> {
    const {status, headers, data} = await sendGetRequest<ArrayBuffer>(
      services,
      url,
      {signal, responseType: 'arraybuffer'},
    );
    if (EMPTY_STATUSES.includes(status)) {
      return 0;
    }
    throwIfFailedStatus(url, status, parseRetryAfterMs(headers['retry-after']));
    // The map engine stores resources compressed, so the transferred size is the closer one.
    return Number(headers['content-length'] ?? data.byteLength);
  }

  return async (url, options) => {
    const sizeBytes =
      sizesByUrl.get(url) ??
      (await runRequest(signal => fetchSize(url, signal), options));
    sizesByUrl.set(url, sizeBytes);
    return sizeBytes;
  };
}
