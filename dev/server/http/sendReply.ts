import type {ServerResponse} from 'node:http';
import type {Fault} from './faults';
import type {Reply} from './reply';

const COMMON_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT, DELETE',
  'Access-Control-Allow-Headers': 'Api-User-Agent, User-Agent, Content-Type',
  'Access-Control-Expose-Headers': 'Retry-After, MediaWiki-API-Error',
  'Access-Control-Max-Age': '600',
  // A browser cache would hide requests from the log and from the modes.
  'Cache-Control': 'no-store',
};

export function sendReply(
  response: ServerResponse,
  {status, headers, body}: Reply,
  fault?: Fault,
): void {
  response.writeHead(status, {
    ...COMMON_HEADERS,
    ...headers,
    'Content-Length': body.length,
  });
  const firstHalf = body.subarray(0, Math.floor(body.length / 2));
  if (fault?.type === 'stalledBody') {
    response.write(firstHalf);
  } else if (fault?.type === 'truncatedBody') {
    response.write(firstHalf, () => response.destroy());
  } else {
    response.end(body);
  }
}
