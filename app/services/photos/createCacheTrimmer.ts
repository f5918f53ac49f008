import type {FileSystem} from '../platform/storage';
import {listPhotoFiles} from './listPhotoFiles';

export const MAX_PHOTO_CACHE_BYTES = 50_000_000;
/** The cache is listed after its first write of a launch, then once per this many bytes. */
const TRIM_INTERVAL_BYTES = 5_000_000;

/** Returns a function to call after each write to the cache; it evicts the oldest photos. */
export function createCacheTrimmer(
  files: FileSystem,
  removePhoto: (photoKey: string) => Promise<void>,
): (writtenBytes: number) => void {
  let bytesUntilTrim = 0;

  async function trimCache(): Promise<void> {
    const photoFiles = await listPhotoFiles(files, 'cache');
    photoFiles.sort(
      (first, second) => second.modifiedAtMs - first.modifiedAtMs,
    );
    let totalBytes = 0;
    for (const {photoKey, sizeBytes} of photoFiles) {
      totalBytes += sizeBytes;
      if (totalBytes > MAX_PHOTO_CACHE_BYTES - TRIM_INTERVAL_BYTES) {
        await removePhoto(photoKey);
      }
    }
  }

  return writtenBytes => {
    bytesUntilTrim -= writtenBytes;
    if (bytesUntilTrim <= 0) {
      bytesUntilTrim = TRIM_INTERVAL_BYTES;
      // The next trim removes what a failed one leaves.
      trimCache().catch(() => undefined);
    }
  };
}
