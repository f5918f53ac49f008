import type {IncomingMessage} from 'node:http';
import {json} from 'node:stream/consumers';
import * as z from 'zod';
import {SERVER_MODES, type ControlState} from '../protocol';
import {createJsonReply, createTextReply, type Reply} from './reply';
import type {ServerState} from './ServerState';

const modeBodySchema = z.object({mode: z.enum(SERVER_MODES)});

function getControlState(state: ServerState): ControlState {
  const {mode, wikipediaApiUrl, mapStyleUrl} = state;
  const {name, isSample, startPosition, boundingBox} = state.dataset;
  return {
    mode,
    wikipediaApiUrl,
    mapStyleUrl,
    dataset: {name, isSample, startPosition, boundingBox},
  };
}

async function changeMode(
  request: IncomingMessage,
  state: ServerState,
): Promise<Reply> {
  const body = modeBodySchema.safeParse(await json(request).catch(() => null));
  if (!body.success) {
    return createTextReply(
      400,
      `The body must be JSON whose mode is one of ${SERVER_MODES.join(', ')}`,
    );
  }
  state.mode = body.data.mode;
  return createJsonReply(getControlState(state));
}

export async function answerControlRequest(
  request: IncomingMessage,
  path: string,
  state: ServerState,
): Promise<Reply> {
  const route = `${request.method} ${path}`;
  switch (route) {
    case 'GET /control':
      return createJsonReply(getControlState(state));
    case 'PUT /control/mode':
      return changeMode(request, state);
    case 'GET /control/requests':
      return createJsonReply(state.requests);
    case 'DELETE /control/requests':
      state.requests.length = 0;
      return createJsonReply(state.requests);
    default:
      return createTextReply(404, `No route matches ${route}`);
  }
}
