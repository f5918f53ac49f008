import type {StoragePath, StorageRoot} from '../platform/storage';

/** iOS loads a local image only if its name has an extension; the content decides the format. */
const PHOTO_EXTENSION = '.jpg';

/** Holds unfinished files, so that an interruption leaves none among the photos. */
export const PARTIAL_PHOTO_DIRECTORY = 'cache/partial-photos';

export function getPhotoDirectory(root: StorageRoot): `${StorageRoot}/photos` {
  return `${root}/photos`;
}

/** Subdirectories keep each directory listing short. */
export function getPhotoPath(root: StorageRoot, photoKey: string): StoragePath {
  const subdirectory = photoKey.slice(0, 2);
  return `${getPhotoDirectory(root)}/${subdirectory}/${photoKey}${PHOTO_EXTENSION}`;
}

/** Returns null if `fileName` is not a photo's. */
export function parsePhotoKey(fileName: string): string | null {
  return fileName.endsWith(PHOTO_EXTENSION)
    ? fileName.slice(0, -PHOTO_EXTENSION.length)
    : null;
}
