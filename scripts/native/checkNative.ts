import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {checkAndroidProject} from './checkAndroidProject';
import {checkAutolinking} from './checkAutolinking';
import {checkBundle} from './checkBundle';
import {checkCodegen} from './checkCodegen';
import {checkIosPlists} from './checkIosPlists';
import {checkXcodeProject} from './checkXcodeProject';

/** Returns a one-line summary, or throws the first problem. */
type Check = (outputDirectory: string) => string | Promise<string>;

const CHECKS: Record<string, Check> = {
  manifest: checkAndroidProject,
  plists: checkIosPlists,
  xcode: checkXcodeProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'android-bundle': outputDirectory => checkBundle('android', outputDirectory),
  'ios-bundle': outputDirectory => checkBundle('ios', outputDirectory),
};

async function runChecks(names: string[]): Promise<void> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'wayside-native-'));
  for (const name of names) {
    try {
      if (!Object.hasOwn(CHECKS, name)) {
        throw new Error(`Expected one of: ${Object.keys(CHECKS).join(', ')}`);
      }
      console.log(`ok    ${name}: ${await CHECKS[name](outputDirectory)}`);
    } catch (error) {
      console.error(`FAIL  ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
  await rm(outputDirectory, {recursive: true});
}

const selectedNames = process.argv.slice(2);
void runChecks(selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS));
