import {createServer, mergeConfig} from 'vite';
import * as z from 'zod';

import {parseConfig} from '../app/config/parseConfig';
import type {AppConfig} from '../app/config/types';
import {version} from '../package.json';
import {createViteConfig} from './createViteConfig';
import type {LaunchOptions} from './preview/launchOptions';
import {startFakeServer, type FakeServer} from './server/startFakeServer';

const HOST = '127.0.0.1';
const DEFAULT_PORT = 5173;
const MAX_PORT = 65_535;
const SERVER_PORT_OFFSET = 1000;

function parsePort(text: string | undefined): number {
  const schema = z.coerce.number().int().min(0).max(MAX_PORT);
  const result = schema.safeParse(text || DEFAULT_PORT);
  if (!result.success) {
    throw new Error(`PORT must be an integer from 0 to ${MAX_PORT}: ${text}`);
  }
  return result.data;
}

/** Prefers the same port in every run, because stored packs and photos hold its URLs. */
async function startStableServer(previewPort: number): Promise<FakeServer> {
  const datasetDirectory = process.env.DATASET_DIRECTORY;
  const preferredPort = previewPort + SERVER_PORT_OFFSET;
  const port = previewPort > 0 && preferredPort <= MAX_PORT ? preferredPort : 0;
  try {
    return await startFakeServer({datasetDirectory, port});
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
      throw error;
    }
    return startFakeServer({datasetDirectory});
  }
}

/** Returns the settings for the live services that the environment names. */
function getLiveConfig(server: FakeServer): Partial<AppConfig> {
  const {MAP_STYLE_URL, WIKIPEDIA_API_URL, WIKIMEDIA_CONTACT} = process.env;
  const {mapStyleUrl, wikipediaApiUrl, rateLimits, userAgent} = parseConfig(
    {
      MAP_STYLE_URL: MAP_STYLE_URL || server.mapStyleUrl,
      WIKIPEDIA_API_URL: WIKIPEDIA_API_URL || server.wikipediaApiUrl,
      WIKIMEDIA_CONTACT: WIKIMEDIA_CONTACT || server.url,
    },
    version,
  );
  return WIKIPEDIA_API_URL
    ? {mapStyleUrl, wikipediaApiUrl, rateLimits, userAgent}
    : {mapStyleUrl};
}

async function startPreview(): Promise<void> {
  const port = parsePort(process.env.PORT);
  const server = await startStableServer(port);
  const launchOptions: LaunchOptions = {
    serverUrl: server.url,
    config: getLiveConfig(server),
  };
  const vite = await createServer(
    mergeConfig(createViteConfig(true), {
      define: {
        'import.meta.env.LAUNCH_OPTIONS': JSON.stringify(
          JSON.stringify(launchOptions),
        ),
      },
      server: {host: HOST, port, strictPort: Boolean(process.env.PORT)},
    }),
  );
  await vite.listen();
  console.log(`Wayside preview: ${vite.resolvedUrls?.local[0]}`);
  console.log(`Dataset: ${server.dataset.name}. Press Ctrl+C to stop.`);
}

startPreview().catch((error: Error) => {
  console.error(`The preview did not start: ${error.message}`);
  process.exit(1);
});
