import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';

import plist from 'plist';

import {listNativePackages} from './checkAutolinking';
import {findCaptures, readText} from './tools';
import {readXml} from './xml';

const APP_DIRECTORY = 'ios/Wayside';
const USAGE_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  // App Review requires it because react-native-share links the Photos framework.
  'NSPhotoLibraryUsageDescription',
] as const;

interface InfoPlist extends Record<(typeof USAGE_KEYS)[number], string> {
  NSAppTransportSecurity: Record<string, boolean>;
  UIAppFonts: string[];
  UIApplicationSceneManifest?: object;
  UILaunchStoryboardName: string;
}

interface PrivacyManifest {
  NSPrivacyAccessedAPITypes?: Array<{NSPrivacyAccessedAPIType: string}>;
}

function readPlist<Contents>(path: string): Contents {
  readXml(path);
  return plist.parse(readText(path)) as Contents;
}

/** Returns the number of languages. */
function checkUsageDescriptions(info: InfoPlist): number {
  const localeDirectories = readdirSync(APP_DIRECTORY).filter(name =>
    name.endsWith('.lproj'),
  );
  for (const key of USAGE_KEYS) {
    assert(info[key], `Info.plist lacks ${key}`);
    for (const directory of localeDirectories) {
      const path = `${APP_DIRECTORY}/${directory}/InfoPlist.strings`;
      assert(
        findCaptures(readText(path), /^"(\w+)" = "[^"]+";$/gm).includes(key),
        `${path} lacks ${key}`,
      );
    }
  }
  return localeDirectories.length;
}

function checkFonts({UIAppFonts}: InfoPlist): void {
  const fontNames = listNativePackages()
    .filter(name => name.startsWith('@react-native-vector-icons/'))
    .flatMap(name => readdirSync(`node_modules/${name}/fonts`));
  for (const fontName of fontNames) {
    assert(UIAppFonts.includes(fontName), `UIAppFonts lacks ${fontName}`);
  }
}

function listApiCategories(path: string): string[] {
  const manifest = readPlist<PrivacyManifest>(path);
  return (manifest.NSPrivacyAccessedAPITypes ?? []).map(
    entry => entry.NSPrivacyAccessedAPIType,
  );
}

/** Apple does not read the manifests of all statically linked libraries. */
function checkPrivacyManifest(): void {
  const categories = listApiCategories(
    `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`,
  );
  const libraryPaths = listNativePackages()
    .flatMap(name =>
      ['ios', 'apple'].map(
        directory => `node_modules/${name}/${directory}/PrivacyInfo.xcprivacy`,
      ),
    )
    .filter(existsSync);
  for (const category of libraryPaths.flatMap(listApiCategories)) {
    assert(
      categories.includes(category),
      `PrivacyInfo.xcprivacy lacks ${category}`,
    );
  }
}

function checkAssetCatalog(): void {
  const catalogDirectory = `${APP_DIRECTORY}/Images.xcassets`;
  const setNames = readdirSync(catalogDirectory).filter(name =>
    name.endsWith('set'),
  );
  for (const setName of setNames) {
    const directory = `${catalogDirectory}/${setName}`;
    const {images = []}: {images?: Array<{filename?: string}>} = JSON.parse(
      readText(`${directory}/Contents.json`),
    );
    for (const {filename = ''} of images) {
      assert(
        existsSync(`${directory}/${filename}`),
        `${directory} lacks ${filename}`,
      );
    }
  }
}

export function checkIosPlists(): string {
  const info = readPlist<InfoPlist>(`${APP_DIRECTORY}/Info.plist`);
  assert(
    info.UIApplicationSceneManifest,
    'Info.plist lacks UIApplicationSceneManifest',
  );
  assert(
    !Object.values(info.NSAppTransportSecurity).some(Boolean),
    'NSAppTransportSecurity permits cleartext traffic in a release',
  );
  readXml(`${APP_DIRECTORY}/${info.UILaunchStoryboardName}.storyboard`);
  checkFonts(info);
  checkPrivacyManifest();
  checkAssetCatalog();
  return `usage descriptions in ${checkUsageDescriptions(info)} languages, fonts, privacy manifest`;
}
