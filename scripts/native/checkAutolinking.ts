import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';

import {
  packageManifest,
  type Platform,
  PLATFORMS,
  runReactNativeCli,
} from './tools';

interface CliConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

/** Returns the dependencies with native code, other than React Native itself. */
export function listNativePackages(): string[] {
  return Object.keys(packageManifest.dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
  );
}

export async function checkAutolinking(): Promise<string> {
  const config: CliConfig = JSON.parse(await runReactNativeCli(['config']));
  const packageNames = listNativePackages();
  for (const name of packageNames) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  return `${packageNames.length} packages on both platforms`;
}
