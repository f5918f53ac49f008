import type {FileSystem, StoragePath} from '../platform/storage';

/** Returns the total size of the files under `path`, at any depth. */
export async function getDirectoryBytes(
  files: FileSystem,
  path: StoragePath,
): Promise<number> {
  let totalBytes = 0;
  for (const entry of await files.listDirectory(path)) {
    totalBytes += entry.isDirectory
      ? await getDirectoryBytes(files, `${path}/${entry.name}`)
      : entry.sizeBytes;
  }
  return totalBytes;
}
