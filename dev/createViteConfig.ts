import react from '@vitejs/plugin-react';
import path from 'node:path';
import type {InlineConfig} from 'vite';

import {createWorkletsPlugin} from './createWorkletsPlugin';

const PREVIEW_DIRECTORY = path.join(__dirname, 'preview');
// The `.web` variants select the libraries' own browser files; the project has none.
const EXTENSIONS = ['.tsx', '.ts', '.js', '.mjs', '.json'].flatMap(
  extension => [`.web${extension}`, extension],
);

/** `react-native` resolves to its browser renderer; no other module is replaced. */
export function createViteConfig(isDevelopment: boolean): InlineConfig {
  const moduleTypes = {'.js': 'jsx'} as const;
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    logLevel: 'warn',
    define: {__DEV__: String(isDevelopment), global: 'globalThis'},
    plugins: [createWorkletsPlugin(), react()],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes,
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index.html', 'app.html'].map(page =>
          path.join(PREVIEW_DIRECTORY, page),
        ),
        moduleTypes,
        // react-native-sortables detects the Gesture Handler version by an undefined import.
        checks: {importIsUndefined: false, bundlerTimings: false},
      },
    },
  };
}
