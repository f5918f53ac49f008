import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {promisify} from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

interface PackageManifest {
  version: string;
  dependencies: Record<string, string>;
  codegenConfig: {
    name: string;
    android: {javaPackageName: string};
    ios: {modulesProvider: Record<string, string>};
  };
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export const packageManifest: PackageManifest = JSON.parse(
  readText('package.json'),
);

/** Resolves to the standard output; rejects with the error output if the exit code is not 0. */
export async function runCommand(
  file: string,
  args: string[],
): Promise<string> {
  const {stdout} = await promisify(execFile)(file, args, {
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export function runReactNativeCli(args: string[]): Promise<string> {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
