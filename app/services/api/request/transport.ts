import type {AxiosRequestConfig, AxiosResponse} from 'axios';
import * as z from 'zod';

import type {Services} from '../../Services';
import {RequestError} from '../RequestError';
import {parseRetryAfterMs, throwIfFailedStatus} from './httpStatus';

export type QueryParameters = Record<string, string | number | undefined>;

interface JsonReply {
  body: unknown;
  /** MediaWiki also sends `Retry-After` with errors inside HTTP 200. */
  retryAfterMs: number;
}

type HttpServices = Pick<Services, 'http' | 'config'>;

/** Sends one GET request with the app's User-Agent, and resolves whatever its status. */
export function sendGetRequest<Body>(
  {http, config}: HttpServices,
  url: string,
  options: Pick<AxiosRequestConfig, 'params' | 'responseType' | 'signal'>,
): Promise<AxiosResponse<Body>> {
  return http
    .get<Body>(url, {
      ...options,
      headers: {'User-Agent': config.userAgent},
      validateStatus: () => true,
    })
    .catch(error => {
      throw new RequestError('unreachable', `GET ${url} failed: ${error}`);
    });
}

/** Sends one GET request and rejects unless its status is 200. */
export async function fetchJson(
  services: HttpServices,
  url: string,
  signal: AbortSignal,
  params?: QueryParameters,
): Promise<JsonReply> {
  const {status, headers, data} = await sendGetRequest<unknown>(services, url, {
    params,
    signal,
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
