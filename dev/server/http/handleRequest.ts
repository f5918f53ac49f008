import type {IncomingMessage, ServerResponse} from 'node:http';
import {setTimeout as waitFor} from 'node:timers/promises';
import {URL} from 'node:url';
import {answerApiRequest} from '../api/answerApiRequest';
import {answerGlyphRequest} from '../map/glyphs';
import {answerStyleRequest} from '../map/style';
import {answerTileRequest} from '../map/tiles';
import {answerMediaRequest} from '../media';
import type {LoggedRequest, RequestKind} from '../protocol';
import {answerControlRequest} from './answerControlRequest';
import {createFaultReply, FAULT_BY_MODE, type Fault} from './faults';
import {createTextReply, type Reply} from './reply';
import {sendReply} from './sendReply';
import type {ServerState} from './ServerState';

const ROUTES: [RequestKind, RegExp][] = [
  ['api', /^\/[^/]+\/w\/api\.php$/],
  ['thumbnail', /^\/media\//],
  ['style', /^\/map\/(style|tiles)\.json$/],
  ['tile', /^\/map\/tiles\//],
  ['glyph', /^\/map\/fonts\//],
];
const LIBRARY_USER_AGENT_PATTERN = /^(okhttp\/|axios)/;
const CONTACT_PATTERN = /https?:\/\/|\S@\S/;

function isWikimediaRequest({kind}: LoggedRequest): boolean {
  return kind === 'api' || kind === 'thumbnail';
}

function hasAcceptedUserAgent({userAgent}: LoggedRequest): boolean {
  if (!userAgent) {
    return false;
  }
  return (
    !LIBRARY_USER_AGENT_PATTERN.test(userAgent) ||
    CONTACT_PATTERN.test(userAgent)
  );
}

async function createNormalReply(
  request: LoggedRequest,
  state: ServerState,
  fault?: Fault,
): Promise<Reply> {
  if (isWikimediaRequest(request) && !hasAcceptedUserAgent(request)) {
    return createTextReply(403, 'Set a User-Agent with contact information.');
  }
  const path = new URL(request.url).pathname;
  switch (request.kind) {
    case 'api':
      // A continuation must see the same random order as the first request.
      state.randomSeed += request.params.continue ? 0 : 1;
      return answerApiRequest(request.params, {
        lang: request.lang ?? '',
        store: state.store,
        serverUrl: state.url,
        randomSeed: state.randomSeed,
        partialResultCount:
          fault?.type === 'partialResult' ? fault.resultCount : undefined,
      });
    case 'thumbnail':
      return answerMediaRequest(path, state.store);
    case 'style':
      return answerStyleRequest(path, state.url, state.dataset);
    case 'tile':
      return answerTileRequest(path, state.dataset);
    case 'glyph':
      return answerGlyphRequest(path, state.dataset);
  }
}

async function serveLoggedRequest(
  request: LoggedRequest,
  response: ServerResponse,
  state: ServerState,
): Promise<void> {
  state.requests.push(request);
  const fault =
    (await state.interceptor?.(request)) ||
    (isWikimediaRequest(request) ? FAULT_BY_MODE[state.mode] : undefined);
  if (fault?.type === 'noResponse') {
    return;
  }
  if (fault?.type === 'connectionReset') {
    response.destroy();
    return;
  }
  if (fault?.type === 'delay') {
    await waitFor(fault.delayMs, undefined, {ref: false});
  }
  const reply =
    createFaultReply(fault, request) ??
    (await createNormalReply(request, state, fault));
  request.status = reply.status;
  sendReply(response, reply, fault);
}

export async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  state: ServerState,
): Promise<void> {
  const url = new URL(state.url + request.url);
  const kind = ROUTES.find(([, pattern]) => pattern.test(url.pathname))?.[0];
  if (request.method === 'OPTIONS') {
    sendReply(response, createTextReply(204, ''));
  } else if (kind) {
    const logged: LoggedRequest = {
      kind,
      url: url.href,
      lang: kind === 'api' ? url.pathname.split('/')[1] : undefined,
      params: Object.fromEntries(url.searchParams),
      userAgent: request.headers['user-agent'],
      apiUserAgent: request.headers['api-user-agent']?.toString(),
    };
    await serveLoggedRequest(logged, response, state);
  } else {
    sendReply(
      response,
      await answerControlRequest(request, url.pathname, state),
    );
  }
}
