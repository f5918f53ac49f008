import type {TilePackRequest} from '../../../app/services/platform/tilePacks';
import {throwIfAborted} from '../../../app/services/timing';
import type {SendRequest, TransportResponse} from '../createTransport';
import type {FakeProcess} from '../FakeProcess';
import {
  getGlyphUrls,
  getTileUrls,
  type StyleDocument,
  type TileSource,
} from './resourceUrls';

const MAX_CONCURRENCY = 6;
const RETRY_DELAY_MS = 1000;

interface PackDownload {
  appProcess: FakeProcess;
  sendRequest: SendRequest;
  userAgent: string;
  packId: string;
  request: TilePackRequest;
  /** Aborts on pause and on removal. */
  signal: AbortSignal;
  onRequiredCount(requiredResourceCount: number): void;
  onError(message: string): void;
}

/** Reports an error after which the engine neither retries nor fails. */
function stallDownload(
  download: PackDownload,
  message: string,
): Promise<never> {
  download.onError(message);
  return new Promise(() => {});
}

/** Retries connection errors, 429 and 5xx without end. */
async function fetchWithRetries(
  download: PackDownload,
  url: string,
): Promise<TransportResponse> {
  const {appProcess, sendRequest, userAgent, signal, onError} = download;
  for (;;) {
    throwIfAborted(signal);
    const response = await sendRequest(url, {
      headers: {'User-Agent': userAgent},
      signal,
    }).catch(() => null);
    throwIfAborted(signal);
    if (response && response.status !== 429 && response.status < 500) {
      return response;
    }
    onError(
      response ? `HTTP status code ${response.status}` : 'Connection failed',
    );
    await new Promise<void>(resolve =>
      appProcess.startTimer(resolve, RETRY_DELAY_MS),
    );
  }
}

/** Adds `url` to the pack, reusing a stored copy however old. Resolves to null if it is skipped. */
async function storeResource(
  download: PackDownload,
  url: string,
  isTile: boolean,
): Promise<Uint8Array | null> {
  const {appProcess, packId, signal} = download;
  const {mapResources} = appProcess.disk.tables;
  let bytes = mapResources.get(url)?.bytes;
  if (!bytes) {
    const response = await fetchWithRetries(download, url);
    const message = `HTTP status code ${response.status}`;
    if (response.status === 404 && !isTile) {
      download.onError(message);
      return null;
    }
    if (response.status >= 400 && response.status !== 404) {
      return stallDownload(download, message);
    }
    bytes = response.status === 404 ? new Uint8Array() : response.bytes;
    if (bytes.length > appProcess.disk.getFreeBytes()) {
      return stallDownload(download, 'database or disk is full');
    }
  }
  await appProcess.suspendIfKilled();
  throwIfAborted(signal);
  const packIds = new Set(mapResources.get(url)?.packIds).add(packId);
  mapResources.set(url, {bytes, isTile, packIds: [...packIds]});
  return bytes;
}

/** A missing or unparsable document counts as empty, so the pack completes with no tiles. */
async function storeDocument(
  download: PackDownload,
  url: string,
): Promise<StyleDocument & TileSource> {
  const bytes = await storeResource(download, url, false);
  try {
    return bytes ? JSON.parse(new TextDecoder().decode(bytes)) : {};
  } catch {
    download.onError(`Failed to parse ${url}`);
    return {};
  }
}

/** Fetches the style, its TileJSON, glyphs and tiles. Rejects only if `signal` aborts. */
export async function downloadPack(download: PackDownload): Promise<void> {
  const {request} = download;
  const style = await storeDocument(download, request.styleUrl);
  const queue = getGlyphUrls(style).map(url => ({url, isTile: false}));
  let documentCount = 1;
  for (const source of Object.values(style.sources ?? {})) {
    const tileSource = source.url
      ? await storeDocument(download, source.url)
      : source;
    documentCount += source.url ? 1 : 0;
    getTileUrls(tileSource, request).forEach(url =>
      queue.push({url, isTile: true}),
    );
  }
  download.onRequiredCount(documentCount + queue.length);

  async function drainQueue(): Promise<void> {
    for (let next = queue.shift(); next; next = queue.shift()) {
      await storeResource(download, next.url, next.isTile);
    }
  }
  await Promise.all(Array.from({length: MAX_CONCURRENCY}, drainQueue));
}
