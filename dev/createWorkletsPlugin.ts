import {transformAsync} from '@babel/core';
import {createHash, randomUUID} from 'node:crypto';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Plugin} from 'vite';

import {dependencies} from '../package.json';

const CACHE_DIRECTORY = path.join(__dirname, '../node_modules/.cache/worklets');
// Project files, and the libraries that define worklets.
const FILE_PATTERN =
  /^(?!.*node_modules\/(?!react-native-(reanimated|worklets|gesture-handler|sortables)\/|@gorhom\/)).*\.[jt]sx?$/;
const CODE_PATTERN =
  /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\.|runOnUI|scheduleOnUI|with(Timing|Spring|Decay|Callback)/;
const BABEL_PLUGIN = [
  'react-native-worklets/plugin',
  {omitNativeOnlyData: true, disableSourceMaps: true},
];

async function transformWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['jsx', 'typescript'],
    },
    plugins: [BABEL_PLUGIN],
  });
  return result?.code ?? code;
}

/** Babel takes nine tenths of an uncached build. */
async function transformWithCache(
  code: string,
  filename: string,
): Promise<string> {
  const inputs = [
    dependencies['react-native-worklets'],
    BABEL_PLUGIN,
    process.env.NODE_ENV,
    filename,
    code,
  ];
  const hash = createHash('sha256').update(JSON.stringify(inputs));
  const cachePath = path.join(CACHE_DIRECTORY, hash.digest('hex'));
  const cachedCode = await readFile(cachePath, 'utf8').catch(() => null);
  if (cachedCode !== null) {
    return cachedCode;
  }
  const transformedCode = await transformWorklets(code, filename);
  // The rename keeps a concurrent build from reading a partial file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, {recursive: true});
  await writeFile(temporaryPath, transformedCode);
  await rename(temporaryPath, cachePath);
  return transformedCode;
}

/** Reanimated finds the dependencies of a worklet in the output of its Babel plugin. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: FILE_PATTERN, code: CODE_PATTERN},
      handler: async (code, filename) => ({
        code: await transformWithCache(code, filename),
        map: null,
      }),
    },
  };
}
