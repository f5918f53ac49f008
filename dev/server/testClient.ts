import {once} from 'node:events';
import {get, type IncomingMessage} from 'node:http';
import {buffer} from 'node:stream/consumers';
import type {FakeServer} from './startFakeServer';

// Helpers for the server's own tests. Unlike fetch, node:http sends no
// User-Agent of its own.

export const USER_AGENT = 'Wayside/1.0 (https://example.org)';

type Headers = Record<string, string>;

interface TestResponse {
  status?: number;
  headers: IncomingMessage['headers'];
  body: Buffer;
}

/** Resolves when the response headers arrive. */
export async function openResponse(
  url: string,
  headers: Headers = {'User-Agent': USER_AGENT},
): Promise<IncomingMessage> {
  const [response] = await once(get(url, {headers}), 'response');
  return response;
}

export async function sendRequest(
  url: string,
  headers?: Headers,
): Promise<TestResponse> {
  const response = await openResponse(url, headers);
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await buffer(response),
  };
}

export function getApiUrl(server: FakeServer, query = '', lang = 'en'): string {
  const endpoint = server.wikipediaApiUrl.replace('{lang}', lang);
  return `${endpoint}?action=query&format=json&formatversion=2&${query}`;
}

export async function queryApi(
  server: FakeServer,
  query: string,
  lang?: string,
): Promise<ReturnType<typeof JSON.parse>> {
  const {body} = await sendRequest(getApiUrl(server, query, lang));
  return JSON.parse(body.toString());
}
