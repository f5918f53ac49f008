import type {FileSystem, StorageRoot} from '../platform/storage';
import {getPhotoDirectory, parsePhotoKey} from './photoPaths';

interface PhotoFile {
  photoKey: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export async function listPhotoFiles(
  files: FileSystem,
  root: StorageRoot,
): Promise<PhotoFile[]> {
  const directory = getPhotoDirectory(root);
  const photoFiles: PhotoFile[] = [];
  const subdirectories = await files.listDirectory(directory);
  for (const subdirectory of subdirectories.filter(
    entry => entry.isDirectory,
  )) {
    const entries = await files.listDirectory(
      `${directory}/${subdirectory.name}`,
    );
    for (const {name, sizeBytes, modifiedAtMs} of entries) {
      const photoKey = parsePhotoKey(name);
      if (photoKey !== null) {
        photoFiles.push({photoKey, sizeBytes, modifiedAtMs});
      }
    }
  }
  return photoFiles;
}
