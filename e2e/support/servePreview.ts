import {existsSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, mergeConfig, preview} from 'vite';

import {createViteConfig} from '../../dev/createViteConfig';

/**
 * Builds the preview and serves it on a free port, as `PREVIEW_URL`. A build in
 * `E2E_BUILD_DIRECTORY` is reused, or kept if this run creates it.
 */
export default async function servePreview(): Promise<() => Promise<void>> {
  const keptDirectory = process.env.E2E_BUILD_DIRECTORY;
  const outDir = keptDirectory
    ? path.resolve(keptDirectory)
    : await mkdtemp(path.join(tmpdir(), 'wayside-preview-'));
  const config = mergeConfig(createViteConfig(false), {
    build: {outDir, emptyOutDir: false},
    preview: {host: '127.0.0.1', port: 0},
  });
  if (!existsSync(path.join(outDir, 'app.html'))) {
    await build(config);
  }
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return async () => {
    await server.close();
    if (!keptDirectory) {
      await rm(outDir, {recursive: true});
    }
  };
}
