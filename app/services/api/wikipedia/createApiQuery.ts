import type * as z from 'zod';

import {getLanguage} from '../../../domain/language';
import type {Services} from '../../Services';
import {createRequestQueue} from '../request/createRequestQueue';
import {createRequestRunner} from '../request/createRequestRunner';
import {
  fetchJson,
  parseReply,
  type QueryParameters,
} from '../request/transport';
import {RequestError, type RequestErrorKind} from '../RequestError';
import type {RequestOptions} from '../types';
import {envelopeSchema, type Envelope} from './replySchemas';

export type ApiServices = Pick<
  Services,
  'clock' | 'config' | 'http' | 'network'
>;

/** Sends one `action=query` request to the wiki of `lang`. */
export type ApiQuery = <Reply>(
  lang: string,
  parameters: QueryParameters,
  schema: z.ZodType<Reply>,
  options: RequestOptions,
) => Promise<Reply & Envelope>;

const MAX_REPLICATION_LAG_S = 5;
const SERVER_ERROR_CODE = /^(cirrussearch-|internal_api_error|readonly)/;
const PARTIAL_RESULT_CODE = 'geodata-search-timeout';

function getErrorKind(code: string): RequestErrorKind {
  if (code === 'maxlag') {
    return 'replicationLag';
  }
  if (code === 'ratelimited') {
    return 'rateLimited';
  }
  return SERVER_ERROR_CODE.test(code) ? 'server' : 'invalidRequest';
}

/** MediaWiki reports failures inside HTTP 200. */
function throwIfFailedReply(envelope: Envelope, retryAfterMs: number): void {
  const code = envelope.errors?.[0]?.code;
  if (code !== undefined) {
    throw new RequestError(
      getErrorKind(code),
      `The API returned the error ${code}`,
      retryAfterMs,
    );
  }
  if (
    envelope.warnings?.some(warning => warning.code === PARTIAL_RESULT_CODE)
  ) {
    throw new RequestError('server', 'The API returned a partial result');
  }
  if (!envelope.batchcomplete && !envelope.continue) {
    throw new RequestError(
      'invalidReply',
      'The reply has neither batchcomplete nor continue',
    );
  }
}

export function createApiQuery(services: ApiServices): ApiQuery {
  const {rateLimits, wikipediaApiUrl} = services.config;
  const runRequest = createRequestRunner(
    services,
    createRequestQueue(services.clock, rateLimits.api, rateLimits.apiDownload),
  );

  return (lang, parameters, schema, options) => {
    const {wiki, variant} = getLanguage(lang);
    const url = wikipediaApiUrl.replace('{lang}', wiki);
    return runRequest(async signal => {
      const {body, retryAfterMs} = await fetchJson(services, url, signal, {
        action: 'query',
        format: 'json',
        formatversion: 2,
        errorformat: 'plaintext',
        variant: variant ?? undefined,
        maxlag:
          options.priority === 'download' ? MAX_REPLICATION_LAG_S : undefined,
        ...parameters,
      });
      const envelope = parseReply(envelopeSchema, body);
      throwIfFailedReply(envelope, retryAfterMs);
      return {...parseReply(schema, body), ...envelope};
    }, options);
  };
}
