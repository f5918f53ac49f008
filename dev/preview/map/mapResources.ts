import {addProtocol, type RequestParameters} from 'maplibre-gl';

import {createEmitter} from '../../../app/services/createEmitter';
import type {FakeServices} from '../../fakes/createFakeServices';

const PROTOCOL = 'resource';
const PREFIX = `${PROTOCOL}://`;
export const UNAVAILABLE_MESSAGE = 'The map resource is unavailable';

/** A map then drops the tiles in its memory, so that airplane mode shows only what packs hold. */
export const airplaneModeChanges = createEmitter();

/** Sends every request of a map through the handler that `connectMapResources` installs. */
export function transformRequest(url: string): RequestParameters {
  return {url: PREFIX + url};
}

async function loadResource(
  {device, disk}: FakeServices,
  url: string,
  signal: AbortSignal,
): Promise<ArrayBuffer | null> {
  const resource = disk.tables.mapResources.get(url);
  if (resource && resource.packIds.length > 0) {
    return resource.bytes.slice().buffer;
  }
  if (device.getState().isAirplaneMode) {
    return null;
  }
  const response = await fetch(url, {signal}).catch(() => null);
  if (response?.status === 404) {
    return new ArrayBuffer(0);
  }
  return response?.ok ? response.arrayBuffer() : null;
}

/** Serves maps from the tile packs, and from the network unless airplane mode is on. */
export function connectMapResources(fake: FakeServices): void {
  addProtocol(PROTOCOL, async (request, {signal}) => {
    const {href} = new URL(request.url.slice(PREFIX.length));
    const data = await loadResource(fake, href, signal);
    signal.throwIfAborted();
    if (data) {
      return {
        data: request.type === 'json' ? await new Response(data).json() : data,
      };
    }
    // An empty glyph range omits the labels, whereas an error logs a warning for each.
    if (/\/\d+-\d+\.pbf/.test(href)) {
      return {data: new ArrayBuffer(0)};
    }
    throw new Error(UNAVAILABLE_MESSAGE);
  });
  fake.device.subscribe(airplaneModeChanges.emit, ['isAirplaneMode']);
}
