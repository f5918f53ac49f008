import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import {join, relative} from 'node:path';

import {type Platform, readText, runCommand, runReactNativeCli} from './tools';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const TOOLING_MODULE =
  /^(bench|dev|e2e|scripts|test)\/|^app\/.*\.test\.tsx?$|^node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

const PAPER_INDEX =
  /^node_modules\/react-native-paper\/(src|lib\/module)\/index\./;

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1e6).toFixed(1)} MB`;
}

function readModulePaths(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readText(sourceMapPath));
  return sources.map(source => relative('.', source).replaceAll('\\', '/'));
}

/** Builds the release bundle and compiles it to bytecode, as the native build does. */
export async function checkBundle(
  platform: Platform,
  outputDirectory: string,
): Promise<string> {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  await runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // Metro's cache key omits babel.config.js.
    '--reset-cache',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const modulePaths = readModulePaths(sourceMapPath);
  assert(
    modulePaths.includes('app/services/native/createNativeServices.ts'),
    'The bundle lacks createNativeServices.ts',
  );
  const toolingPaths = modulePaths.filter(path => TOOLING_MODULE.test(path));
  assert(
    toolingPaths.length === 0,
    `The bundle contains development modules: ${toolingPaths.join(', ')}`,
  );
  assert(
    !modulePaths.some(path => PAPER_INDEX.test(path)),
    "The bundle contains all of react-native-paper: one imported name is absent from its Babel plugin's mappings",
  );

  await runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return `${modulePaths.length} modules, ${formatFileSize(bytecodePath)} of Hermes bytecode`;
}
