import type {ControlState, ServerMode} from '../server/protocol';

export async function fetchServerState(
  serverUrl: string,
): Promise<ControlState> {
  const response = await fetch(`${serverUrl}/control`);
  return response.json();
}

export async function setServerMode(
  serverUrl: string,
  mode: ServerMode,
): Promise<ControlState> {
  const response = await fetch(`${serverUrl}/control/mode`, {
    method: 'PUT',
    body: JSON.stringify({mode}),
  });
  return response.json();
}
