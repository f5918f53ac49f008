import axios, {type AxiosInstance} from 'axios';

import type {SendRequest} from './createTransport';

export function createFakeHttp(sendRequest: SendRequest): AxiosInstance {
  async function fetchThroughTransport(
    url: URL | Request | string,
    init: RequestInit = {},
  ): Promise<Response> {
    const {status, headers, bytes} = await sendRequest(String(url), {
      method: init.method,
      headers: Object.fromEntries(new Headers(init.headers)),
      body: init.body,
      signal: init.signal,
    });
    return new Response(bytes.length > 0 ? bytes : null, {status, headers});
  }

  return axios.create({
    adapter: 'fetch',
    // With a Request class, axios would build a Request, which drops User-Agent in a browser.
    env: {fetch: fetchThroughTransport, Request: null as never},
  });
}
