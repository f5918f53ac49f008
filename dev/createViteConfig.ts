import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import type {InlineConfig, Plugin} from 'vite';

const PREVIEW_DIRECTORY = path.join(__dirname, 'preview');
// The `.web` variants select the libraries' own browser files; the project has none.
const EXTENSIONS = ['.tsx', '.ts', '.js', '.mjs', '.json'].flatMap(
  extension => [`.web${extension}`, extension],
);
const WORKLET_FILE_PATTERN =
  /^(?!.*node_modules\/(?!react-native-(reanimated|worklets|gesture-handler|sortables)\/|@gorhom\/)).*\.[jt]sx?$/;
const WORKLET_CODE_PATTERN =
  /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\.|runOnUI|scheduleOnUI|with(Timing|Spring|Decay|Callback)/;

/** Reanimated finds the dependencies of a worklet through this Babel plugin's output. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: WORKLET_FILE_PATTERN, code: WORKLET_CODE_PATTERN},
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['jsx', 'typescript'],
          },
          plugins: [
            [
              'react-native-worklets/plugin',
              {omitNativeOnlyData: true, disableSourceMaps: true},
            ],
          ],
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}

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
      },
    },
  };
}
