import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import {createSerialQueue} from '../createSerialQueue';
import type {FileSystem, StoragePath} from '../platform/storage';
import {
  ensureDirectory,
  ignoreMissingFile,
  listEntries,
  readByteRange,
  readUtf8File,
  removePath,
} from './blobFiles';
import {downloadFile} from './downloadFile';
import {
  encodePath,
  getAbsolutePath,
  getNoBackupDirectory,
} from './storagePaths';

export function createNativeFileSystem(): FileSystem {
  // Android writes on a thread pool, so unqueued writes to one file interleave.
  const enqueueMutation = createSerialQueue();
  // On Android the manifest's backup rules exclude the downloads.
  let needsBackupExclusion = Platform.OS === 'ios';

  /** Creates the parent directories of `path`, and returns its absolute path. */
  async function prepareFile(path: StoragePath): Promise<string> {
    const absolutePath = getAbsolutePath(path);
    await ensureDirectory(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    if (needsBackupExclusion && path.startsWith('downloads/')) {
      // The call does nothing for a missing directory or an unescaped path.
      await BlobUtil.ios.excludeFromBackupKey(
        encodePath(getNoBackupDirectory()),
      );
      needsBackupExclusion = false;
    }
    return absolutePath;
  }

  function transferFile(
    operation: 'mv' | 'cp',
    source: StoragePath,
    target: StoragePath,
  ): Promise<void> {
    return enqueueMutation(async () => {
      const targetPath = await prepareFile(target);
      // Android would replace the target, and not atomically.
      if (await BlobUtil.fs.exists(targetPath)) {
        throw new Error(`Target ${target} already exists`);
      }
      await BlobUtil.fs[operation](getAbsolutePath(source), targetPath);
    });
  }

  return {
    async readText(path) {
      const absolutePath = getAbsolutePath(path);
      return ignoreMissingFile(absolutePath, readUtf8File(absolutePath));
    },
    async readBytes(path, offset, byteCount) {
      return readByteRange(getAbsolutePath(path), offset, byteCount);
    },
    writeText: (path, text) =>
      enqueueMutation(async () => {
        await BlobUtil.fs.writeFile(await prepareFile(path), text, 'utf8');
      }),
    async getSizeBytes(path) {
      const absolutePath = getAbsolutePath(path);
      const stat = await ignoreMissingFile(
        absolutePath,
        BlobUtil.fs.stat(absolutePath),
      );
      return stat?.size ?? null;
    },
    async listDirectory(path) {
      const absolutePath = getAbsolutePath(path);
      return (
        (await ignoreMissingFile(absolutePath, listEntries(absolutePath))) ?? []
      );
    },
    move: (source, target) => transferFile('mv', source, target),
    copy: (source, target) => transferFile('cp', source, target),
    remove: path => enqueueMutation(() => removePath(getAbsolutePath(path))),
    async download(request) {
      await prepareFile(request.path);
      return downloadFile(request);
    },
    getUri: path => `file://${encodePath(getAbsolutePath(path))}`,
  };
}
