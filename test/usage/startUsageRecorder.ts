import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

export interface RecordedPost {
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface UsageRecorder {
  url: string;
  posts: RecordedPost[];
  /** Returns the `event` of each post. */
  getEvents(): unknown[];
  close(): Promise<void>;
}

/** Starts a loopback endpoint that records each request. It answers with `status`, and tries to set a cookie. */
export async function startUsageRecorder(status = 204): Promise<UsageRecorder> {
  const posts: RecordedPost[] = [];
  const server = createServer((request, response) => {
    const {url = '', headers} = request;
    text(request).then(
      body => {
        posts.push({url, headers, body});
        response.writeHead(status, {'Set-Cookie': 'visitor=1'}).end();
      },
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/events`,
    posts,
    getEvents: () => posts.map(({body}) => JSON.parse(body).event),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
