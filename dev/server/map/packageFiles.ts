import {dirname, join} from 'node:path';

/** Returns the absolute path of a data file in an installed package. */
export function getPackagePath(packageName: string, path: string): string {
  return join(dirname(require.resolve(`${packageName}/package.json`)), path);
}
