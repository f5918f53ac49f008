import '../../../test/native/nativeModules';

import fs from 'node:fs';
import {fileURLToPath} from 'node:url';

import {Platform} from 'react-native';

import {
  blobUtilModule,
  DIRECTORIES,
} from '../../../test/native/modules/blobUtil';
import {flushEvents} from '../../../test/contracts/flushEvents';
import {createNativeFileSystem} from './createNativeFileSystem';

const isIos = Platform.OS === 'ios';
let files;

beforeEach(() => {
  files = createNativeFileSystem();
});

it.each([
  ['user', `${DIRECTORIES.DocumentDir}/user`],
  ['downloads', `${DIRECTORIES.DocumentDir}/no-backup/downloads`],
  ['cache', `${DIRECTORIES.CacheDir}/wayside`],
])('keeps the %s root in its own directory', async (root, directory) => {
  await files.writeText(`${root}/a/b.json`, '🏛');

  expect(fs.readFileSync(`${directory}/a/b.json`, 'utf8')).toBe('🏛');
});

it('excludes the downloads from iOS backups once, by an escaped URL', async () => {
  await files.writeText('user/a', '');
  await files.writeText('downloads/a', '');
  await files.writeText('downloads/b', '');

  const url = `file://${encodeURI(DIRECTORIES.DocumentDir)}/no-backup`;
  expect(blobUtilModule.excludeFromBackupKey.mock.calls).toEqual(
    isIos ? [[url]] : [],
  );
});

it('keeps the excluded directory when the downloads root is removed', async () => {
  await files.writeText('downloads/a', '');
  await files.remove('downloads');

  expect(fs.readdirSync(`${DIRECTORIES.DocumentDir}/no-backup`)).toEqual([]);
});

it('escapes a URI', async () => {
  await files.writeText('cache/50% #1?.jpg', 'photo');

  const path = fileURLToPath(files.getUri('cache/50% #1?.jpg'));
  expect(fs.readFileSync(path, 'utf8')).toBe('photo');
});

it('starts a write only after the previous one has ended', async () => {
  let finishFirstWrite;
  blobUtilModule.writeFile.mockImplementationOnce(
    () => new Promise(resolve => (finishFirstWrite = resolve)),
  );
  const writes = ['first', 'second'].map(text =>
    files.writeText('user/a', text),
  );
  await flushEvents();
  expect(blobUtilModule.writeFile).toHaveBeenCalledTimes(1);

  finishFirstWrite();
  await Promise.all(writes);
  expect(await files.readText('user/a')).toBe('second');
});

it('does not report an unreadable file as missing', async () => {
  await files.writeText('user/a', 'text');
  blobUtilModule.readFile.mockRejectedValueOnce(new Error('EIO'));

  await expect(files.readText('user/a')).rejects.toThrow('EIO');
});

it('does not mistake a stored U+FFFD for invalid UTF-8', async () => {
  await files.writeText('user/a', '100% \uFFFD 🏛');

  expect(await files.readText('user/a')).toBe('100% \uFFFD 🏛');
});

it('reads unsigned bytes and leaves no temporary file', async () => {
  await files.writeText('user/a', 'aé');

  expect(await files.readBytes('user/a', 1, 10)).toEqual([0xc3, 0xa9]);
  expect(fs.readdirSync(DIRECTORIES.CacheDir)).toEqual([]);
});

it('lists sizes and times as numbers, without the null of a removed file', async () => {
  blobUtilModule.lstat.mockImplementationOnce((_path, callback) =>
    callback(null, [
      null,
      {filename: 'a', type: 'file', size: '12', lastModified: '3000'},
    ]),
  );

  expect(await files.listDirectory('cache')).toEqual([
    {name: 'a', isDirectory: false, sizeBytes: 12, modifiedAtMs: 3000},
  ]);
});
