import {throwIfAborted} from '../../app/services/timing';
import type {FakeProcess} from './FakeProcess';

export interface TransportRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: RequestInit['body'];
  signal?: AbortSignal | null;
  /** Receives the part of the body that arrived before a failure. */
  onPartialBody?(bytes: Uint8Array): void;
}

export interface TransportResponse {
  status: number;
  headers: Record<string, string>;
  bytes: Uint8Array<ArrayBuffer>;
}

export type SendRequest = (
  url: string,
  request: TransportRequest,
) => Promise<TransportResponse>;

export type FetchFunction = (
  url: string,
  init: RequestInit,
) => Promise<Response>;

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(
    chunks.reduce((total, chunk) => total + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function readBody(
  response: Response,
  onPartialBody: TransportRequest['onPartialBody'],
): Promise<Uint8Array<ArrayBuffer>> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  try {
    let chunk = await reader?.read();
    while (chunk?.value) {
      chunks.push(chunk.value);
      chunk = await reader?.read();
    }
  } catch (error) {
    onPartialBody?.(concatenateChunks(chunks));
    throw error;
  }
  return concatenateChunks(chunks);
}

// axios reports a TypeError that mentions `fetch` as ERR_NETWORK.
function createNetworkError(url: string, cause: unknown): TypeError {
  return new TypeError(`Failed to fetch ${url}: ${String(cause)}`);
}

/**
 * Returns the process's only route to the network. Airplane mode refuses new
 * requests and breaks those in flight.
 */
export function createTransport(
  appProcess: FakeProcess,
  fetchResponse: FetchFunction,
): SendRequest {
  const exchange: SendRequest = async (url, request) => {
    const {method, headers, body, signal, onPartialBody} = request;
    throwIfAborted(signal ?? undefined);
    if (appProcess.device.getState().isAirplaneMode) {
      throw new Error('airplane mode is on');
    }
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    signal?.addEventListener('abort', abortRequest);
    const stopWatching = appProcess.watchDevice(
      ['isAirplaneMode'],
      abortRequest,
    );
    const releaseRequest = appProcess.addCleanup(abortRequest);
    try {
      const response = await fetchResponse(url, {
        method,
        headers,
        body,
        signal: controller.signal,
      });
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        bytes: await readBody(response, onPartialBody),
      };
    } finally {
      signal?.removeEventListener('abort', abortRequest);
      stopWatching();
      releaseRequest();
    }
  };

  return (url, request) =>
    appProcess
      .runOperation({name: 'request', target: url}, () =>
        exchange(url, request),
      )
      .catch(error => {
        throw request.signal?.aborted ? error : createNetworkError(url, error);
      });
}
