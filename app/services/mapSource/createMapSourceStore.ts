import * as z from 'zod';

import {convertHtmlToText} from '../api/convertHtmlToText';
import {createRequestQueue} from '../api/request/createRequestQueue';
import {createRequestRunner} from '../api/request/createRequestRunner';
import {fetchJson, parseReply} from '../api/request/transport';
import type {Services} from '../Services';
import {createJsonFile, readJsonValue} from '../storage/jsonFile';
import {writeBothCopies} from '../storage/writeBothCopies';
import {
  getFontStacks,
  getVectorSource,
  styleSchema,
  tileJsonSchema,
} from './providerStyle';
import type {MapSource, MapSourceStore} from './types';

/** Where tilesets in the OpenMapTiles schema end, for a provider that does not say. */
const DEFAULT_MAX_ZOOM = 14;
const PROVIDER_RATE_LIMIT = {maxConcurrency: 2, minIntervalMs: 0};

const mapSourceSchema = z.object({
  tileTemplate: z.string(),
  maxZoom: z.number(),
  glyphsUrl: z.string(),
  fontStacks: z.object({
    regular: z.array(z.string()),
    bold: z.array(z.string()),
  }),
  attribution: z.string(),
}) satisfies z.ZodType<MapSource>;

export function createMapSourceStore(
  services: Pick<Services, 'clock' | 'config' | 'files' | 'http' | 'network'>,
): MapSourceStore {
  const file = createJsonFile({
    files: services.files,
    path: 'downloads/map-source.json',
    schema: mapSourceSchema,
  });
  const runRequest = createRequestRunner(
    services,
    createRequestQueue(services.clock, PROVIDER_RATE_LIMIT),
  );

  function fetchDocument<Value>(
    url: string,
    schema: z.ZodType<Value>,
    signal: AbortSignal | undefined,
  ): Promise<Value> {
    return runRequest(
      async attemptSignal => {
        const {body} = await fetchJson(services, url, attemptSignal);
        return parseReply(schema, body);
      },
      {priority: 'user', signal},
    );
  }

  return {
    loadStoredSource: () => readJsonValue(file),
    async fetchSource(signal) {
      const {mapStyleUrl} = services.config;
      const style = await fetchDocument(mapStyleUrl, styleSchema, signal);
      const vectorSource = getVectorSource(style);
      const tileJson =
        vectorSource.url === undefined
          ? parseReply(tileJsonSchema, vectorSource)
          : await fetchDocument(vectorSource.url, tileJsonSchema, signal);
      const source: MapSource = {
        tileTemplate: tileJson.tiles[0],
        maxZoom: vectorSource.maxzoom ?? tileJson.maxzoom ?? DEFAULT_MAX_ZOOM,
        glyphsUrl: style.glyphs,
        fontStacks: getFontStacks(style),
        attribution: convertHtmlToText(
          vectorSource.attribution ?? tileJson.attribution ?? '',
        ),
      };
      if (
        JSON.stringify(await readJsonValue(file)) !== JSON.stringify(source)
      ) {
        await writeBothCopies(file, source);
      }
      return source;
    },
  };
}
