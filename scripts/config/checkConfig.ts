// Gradle and Xcode run this script before each build.
import {existsSync} from 'node:fs';

import {parseConfig} from '../../app/config/parseConfig';
import {version} from '../../package.json';

// As in the bundle, a variable of the environment overrides the one in the file.
if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

try {
  parseConfig(process.env, version);
} catch (error) {
  // Xcode shows a line with this prefix as a build error.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
