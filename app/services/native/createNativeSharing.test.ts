import '../../../test/native/nativeModules';

import fs from 'node:fs';
import {fileURLToPath} from 'node:url';

import {DIRECTORIES} from '../../../test/native/modules/blobUtil';
import {
  getSharedFileUrl,
  offerFile,
  pickerModule,
} from '../../../test/native/modules/sharing';
import {createNativeFileSystem} from './createNativeFileSystem';
import {createNativeSharing} from './createNativeSharing';

const FILE = {fileName: 'Walk #1.gpx', mimeType: 'text/xml', text: '<gpx/>'};
const sharing = createNativeSharing(createNativeFileSystem());

it('resolves when the user dismisses the share sheet', async () => {
  await expect(
    sharing.shareLink('Pantheon', 'https://wiki.example/Pantheon'),
  ).resolves.toBeUndefined();
});

it('shares a file from the cache, the only directory that Android exposes', async () => {
  await sharing.shareFile(FILE);

  const path = fileURLToPath(getSharedFileUrl());
  expect(path).toBe(`${DIRECTORIES.CacheDir}/wayside/exports/Walk #1.gpx`);
  expect(fs.readFileSync(path, 'utf8')).toBe('<gpx/>');
});

it('reads a picked file through a local copy, and removes the copy', async () => {
  offerFile('Città', 6);

  expect(await sharing.pickTextFile(6)).toEqual({
    status: 'picked',
    text: 'Città',
  });
  expect(fs.readdirSync(DIRECTORIES.CacheDir)).toEqual([]);
});

it('refuses a large file without copying it', async () => {
  offerFile('Città', 6);

  expect(await sharing.pickTextFile(5)).toEqual({status: 'tooLarge'});
  expect(pickerModule.keepLocalCopy).not.toHaveBeenCalled();
});

it('refuses a large file whose provider reports no size', async () => {
  offerFile('Città', null);

  expect(await sharing.pickTextFile(5)).toEqual({status: 'tooLarge'});
});

it('reports a file that cannot be copied as unreadable', async () => {
  offerFile('Città', 6);
  pickerModule.keepLocalCopy.mockResolvedValue([{status: 'error'}]);

  expect(await sharing.pickTextFile(6)).toEqual({status: 'unreadable'});
});
