import BlobUtil from 'react-native-blob-util';

import type {StoragePath, StorageRoot} from '../platform/storage';

/**
 * The parent of the `downloads` root. It carries the iOS backup exclusion,
 * which would be lost if it were set on a directory that the app can remove.
 */
export function getNoBackupDirectory(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/no-backup`;
}

function getRootDirectory(root: StorageRoot): string {
  switch (root) {
    case 'user':
      // The backup rules in android/app/src/main/res/xml name this directory.
      return `${BlobUtil.fs.dirs.DocumentDir}/user`;
    case 'downloads':
      return `${getNoBackupDirectory()}/downloads`;
    case 'cache':
      return `${BlobUtil.fs.dirs.CacheDir}/wayside`;
  }
}

/** Throws if `path` could leave its root. */
export function getAbsolutePath(path: StoragePath): string {
  const [root, ...segments] = path.split('/');
  if (segments.some(segment => ['', '.', '..'].includes(segment))) {
    throw new Error(`Storage path ${path} has an empty or relative segment`);
  }
  return [getRootDirectory(root as StorageRoot), ...segments].join('/');
}

export function encodePath(absolutePath: string): string {
  return absolutePath.split('/').map(encodeURIComponent).join('/');
}
