import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';

import {parse} from '@bacons/xcode/json';

import {packageManifest, readText} from './tools';

const BUILD_PHASE_FILES = {
  PBXSourcesBuildPhase: /\.(swift|mm?)$/,
  PBXResourcesBuildPhase: /\.(storyboard|strings|xcassets|xcprivacy)$/,
};

/** The properties that the checks read, from all object types. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  children?: string[];
  buildSettings?: {
    INFOPLIST_FILE?: string;
    MARKETING_VERSION?: string;
    OTHER_LDFLAGS?: string[];
  };
}

type ProjectObjects = Record<string, ProjectObject>;

/** Resolves a build phase, a build file, a group or a file reference to file paths. */
function listFilePaths(objects: ProjectObjects, id: string): string[] {
  assert(objects[id], `project.pbxproj refers to the missing object ${id}`);
  const {fileRef, files, children, path = ''} = objects[id];
  const childIds = fileRef ? [fileRef] : (files ?? children);
  return (
    childIds?.flatMap(childId => listFilePaths(objects, childId)) ?? [path]
  );
}

/** Returns the number of files in the build phases. */
function checkBuildPhases(objects: ProjectObjects): number {
  const diskPaths = readdirSync('ios/Wayside', {
    recursive: true,
    encoding: 'utf8',
  }).map(path => `Wayside/${path.replaceAll('\\', '/')}`);
  let fileCount = 0;
  for (const [isa, pattern] of Object.entries(BUILD_PHASE_FILES)) {
    const phasePaths = Object.keys(objects)
      .filter(id => objects[id].isa === isa)
      .flatMap(id => listFilePaths(objects, id));
    const expectedPaths = diskPaths.filter(path => pattern.test(path));
    assert.deepEqual(phasePaths.sort(), expectedPaths.sort());
    fileCount += phasePaths.length;
  }
  return fileCount;
}

function checkBuildSettings(objects: ProjectObjects): void {
  const targetConfigurations = Object.values(objects).filter(
    object => object.buildSettings?.INFOPLIST_FILE,
  );
  assert(
    targetConfigurations.length > 0,
    'The app target has no configuration',
  );
  for (const {name, buildSettings} of targetConfigurations) {
    assert(
      buildSettings?.MARKETING_VERSION === packageManifest.version,
      `MARKETING_VERSION of ${name} must be ${packageManifest.version}, as in package.json`,
    );
    assert(
      buildSettings.OTHER_LDFLAGS?.join(' ').includes(
        '-weak_framework Translation',
      ),
      `${name} does not link the Translation framework weakly`,
    );
  }
}

export function checkXcodeProject(): string {
  const project = parse(readText('ios/Wayside.xcodeproj/project.pbxproj'));
  const objects = project.objects as ProjectObjects;
  checkBuildSettings(objects);
  return `all ${checkBuildPhases(objects)} source and resource files are in a build phase`;
}
