import {STATUS_CODES} from 'node:http';
import {createApiErrorReply} from '../api/answerApiRequest';
import {ApiError, createLagError} from '../api/ApiError';
import type {LoggedRequest, ServerMode} from '../protocol';
import {createTextReply, type Reply} from './reply';

export type Fault =
  /** An HTTP error with a body that is not JSON, such as 404, 429 or 503. */
  | {type: 'status'; status: number; retryAfterSeconds?: number}
  /** An error inside HTTP 200, such as `cirrussearch-too-busy-error`. */
  | {type: 'apiError'; code: string}
  /** The `maxlag` error inside HTTP 200, with `Retry-After: 5`. */
  | {type: 'maxlag'}
  /** Geosearch stops after `resultCount` and warns `geodata-search-timeout`. */
  | {type: 'partialResult'; resultCount: number}
  /** An HTML sign-in page with status 200. */
  | {type: 'captivePortal'}
  /** Any other response. */
  | {
      type: 'response';
      status?: number;
      headers?: Reply['headers'];
      body: string;
    }
  /** The normal response after `delayMs`. */
  | {type: 'delay'; delayMs: number}
  /** The headers and half of the body; the connection then stays open. */
  | {type: 'stalledBody'}
  /** The headers and half of the body; the connection then closes. */
  | {type: 'truncatedBody'}
  | {type: 'noResponse'}
  | {type: 'connectionReset'};

/**
 * Returns the fault for `request`, or undefined to follow the server's mode.
 * A returned promise holds the request until it settles.
 */
export type Interceptor = (
  request: LoggedRequest,
) => Fault | undefined | void | Promise<Fault | undefined | void>;

export const FAULT_BY_MODE: Record<ServerMode, Fault | undefined> = {
  normal: undefined,
  delayed: {type: 'delay', delayMs: 3000},
  failing: {type: 'status', status: 503},
  rateLimited: {type: 'status', status: 429, retryAfterSeconds: 11},
  unresponsive: {type: 'noResponse'},
};

const CAPTIVE_PORTAL_PAGE =
  '<!doctype html><html><head><title>Hotel Wi-Fi</title></head><body><h1>Sign in to continue</h1></body></html>';

/** Returns the reply of a fault that replaces the normal reply. */
export function createFaultReply(
  fault: Fault | undefined,
  {params}: LoggedRequest,
): Reply | undefined {
  switch (fault?.type) {
    case 'status':
      return createTextReply(
        fault.status,
        STATUS_CODES[fault.status] ?? '',
        fault.retryAfterSeconds === undefined
          ? {}
          : {'Retry-After': String(fault.retryAfterSeconds)},
      );
    case 'apiError':
      return createApiErrorReply(
        new ApiError({
          code: fault.code,
          text: `The request failed with code ${fault.code}.`,
          module: 'query',
        }),
        params,
      );
    case 'maxlag':
      return createApiErrorReply(createLagError(7), params);
    case 'captivePortal':
      return createTextReply(200, CAPTIVE_PORTAL_PAGE, {
        'Content-Type': 'text/html; charset=utf-8',
      });
    case 'response':
      return createTextReply(fault.status ?? 200, fault.body, fault.headers);
    default:
      return undefined;
  }
}
