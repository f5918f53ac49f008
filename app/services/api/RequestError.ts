/**
 * - `offline`: the device has no connection, so no request was sent.
 * - `unreachable`: the connection failed or broke.
 * - `replicationLag`: the `maxlag` error, which only download requests receive.
 * - `refused`: HTTP 4xx other than 404, 410 and 429.
 * - `invalidRequest`: the API rejected a parameter.
 * - `invalidReply`: the body is not what was requested, as from a captive portal.
 */
export type RequestErrorKind =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'rateLimited'
  | 'replicationLag'
  | 'server'
  | 'refused'
  | 'notFound'
  | 'invalidRequest'
  | 'invalidReply'
  | 'diskFull';

/** Every failure of a request, except an abort, which is an AbortError. */
export class RequestError extends Error {
  readonly kind: RequestErrorKind;
  /** How long the server asked the client to wait; 0 if it did not. */
  readonly retryAfterMs: number;

  constructor(kind: RequestErrorKind, message: string, retryAfterMs = 0) {
    super(message);
    this.name = 'RequestError';
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isRequestError(
  error: unknown,
  ...kinds: RequestErrorKind[]
): error is RequestError {
  return error instanceof RequestError && kinds.includes(error.kind);
}
