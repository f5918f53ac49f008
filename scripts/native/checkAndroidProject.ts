import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {basename, dirname, join, parse} from 'node:path';

import {listNativePackages} from './checkAutolinking';
import {findCaptures, packageManifest, readText} from './tools';
import {readXml} from './xml';

const SOURCE_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${SOURCE_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/res`;

type Attributes = Record<string, string | undefined>;

interface Manifest {
  'uses-permission'?: Attributes[];
  application: Attributes[];
}

function readManifest(path: string): Manifest {
  return readXml<{manifest: Manifest[]}>(path).manifest[0];
}

/** A permission that a library merges in must be declared or removed explicitly. */
function checkPermissions(manifest: Manifest): number {
  const permissions = manifest['uses-permission'] ?? [];
  const reviewedNames = permissions.map(entry => entry['android:name']);
  for (const packageName of listNativePackages()) {
    const path = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
    const entries = existsSync(path) && readManifest(path)['uses-permission'];
    for (const {'android:name': name} of entries || []) {
      assert(
        reviewedNames.includes(name),
        `${packageName} adds ${name}; declare or remove it in ${MANIFEST_PATH}`,
      );
    }
  }
  return permissions.filter(entry => entry['tools:node'] !== 'remove').length;
}

/** Returns the resources that `path` defines, as `type/name`. */
function listResources(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  if (type !== 'values') {
    return [`${type}/${parse(path).name}`];
  }
  const {resources} = readXml<{resources: Array<Record<string, Attributes[]>>}>(
    path,
  );
  return Object.entries(resources[0]).flatMap(([tag, elements]) =>
    elements.map(({name}) => `${tag}/${name}`),
  );
}

function checkResourceReferences(): void {
  const paths = readdirSync(RESOURCE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(path => /\.(png|xml)$/.test(path))
    .map(path => join(RESOURCE_DIRECTORY, path));
  const resources = new Set(paths.flatMap(listResources));
  const xmlPaths = paths.filter(path => path.endsWith('.xml'));
  for (const path of [MANIFEST_PATH, ...xmlPaths]) {
    readXml(path);
    // Names that start with abc_ belong to AppCompat.
    for (const name of findCaptures(readText(path), /@(\w+\/(?!abc_)\w+)/g)) {
      assert(resources.has(name), `${path} refers to the missing @${name}`);
    }
  }
}

function checkNotificationResources(): void {
  const notifier = readText('app/services/native/createNativeNotifier.ts');
  const [channelId] = findCaptures(notifier, /CHANNEL_ID = '(.+)'/g);
  const [smallIcon] = findCaptures(notifier, /smallIcon: '(.+)'/g);
  assert(
    readText(
      `${SOURCE_DIRECTORY}/java/app/wayside/MainApplication.kt`,
    ).includes(`"${channelId}"`),
    `MainApplication.kt does not create the channel ${channelId}`,
  );
  assert(
    existsSync(`${RESOURCE_DIRECTORY}/drawable-xxhdpi/${smallIcon}.png`),
    `The notification icon ${smallIcon} is missing`,
  );
}

function checkReleaseSettings(manifest: Manifest): void {
  assert(
    manifest.application[0]['android:usesCleartextTraffic'] ===
      '${usesCleartextTraffic}',
    'usesCleartextTraffic must be the placeholder that is false in a release',
  );
  const buildScript = readText('android/app/build.gradle');
  const [releaseType] = findCaptures(
    buildScript,
    /buildTypes \{[^]*release \{([^}]*)\}/g,
  );
  assert(
    !releaseType.includes('debug'),
    'The release build type uses the debug key',
  );
  assert(
    buildScript.includes(`versionName "${packageManifest.version}"`),
    `versionName must be ${packageManifest.version}, as in package.json`,
  );
}

export function checkAndroidProject(): string {
  const manifest = readManifest(MANIFEST_PATH);
  const permissionCount = checkPermissions(manifest);
  checkResourceReferences();
  checkNotificationResources();
  checkReleaseSettings(manifest);
  return `${permissionCount} permissions, all resource references resolve`;
}
