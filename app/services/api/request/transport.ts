import * as z from 'zod';

import type {Services} from '../../Services';
import {RequestError} from '../RequestError';
import {parseRetryAfterMs, throwIfFailedStatus} from './httpStatus';

export type QueryParameters = Record<string, string | number | undefined>;

export interface JsonReply {
  body: unknown;
  /** MediaWiki also sends `Retry-After` with errors inside HTTP 200. */
  retryAfterMs: number;
}

/** Sends one GET request and rejects unless its status is 200. */
export async function fetchJson(
  {http, config}: Pick<Services, 'http' | 'config'>,
  url: string,
  signal: AbortSignal,
  params?: QueryParameters,
): Promise<JsonReply> {
  const {status, headers, data} = await http
    .get<unknown>(url, {
      params,
      signal,
      headers: {'User-Agent': config.userAgent},
      validateStatus: () => true,
    })
    .catch(error => {
      throw new RequestError('unreachable', `GET ${url} failed: ${error}`);
    });
  const retryAfterMs = parseRetryAfterMs(headers['retry-after']);
  throwIfFailedStatus(url, status, retryAfterMs);
  return {body: data, retryAfterMs};
}

export function parseReply<Value>(
  schema: z.ZodType<Value>,
  body: unknown,
): Value {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new RequestError(
      'invalidReply',
      `Unexpected reply: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
