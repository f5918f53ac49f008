import type {FileSystem, StoragePath} from '../platform/storage';

const HEADER_LENGTH = 12;
/** Some encoders write padding after the end marker. */
const TRAILER_LENGTH = 64;

async function readLatin1(
  files: FileSystem,
  path: StoragePath,
  offset: number,
  byteCount: number,
): Promise<string> {
  return String.fromCharCode(
    ...(await files.readBytes(path, offset, byteCount)),
  );
}

/** A RIFF header gives, little-endian, the number of bytes that follow its first 8. */
function getRiffSizeBytes(header: string): number {
  return [4, 5, 6, 7].reduce(
    (size, offset, index) => size + header.charCodeAt(offset) * 256 ** index,
    8,
  );
}

/** Checks that the file is a JPEG, PNG, GIF or WebP, and that it is not truncated. */
export async function isCompleteImage(
  files: FileSystem,
  path: StoragePath,
  sizeBytes: number,
): Promise<boolean> {
  if (sizeBytes < HEADER_LENGTH) {
    return false;
  }
  const trailerOffset = Math.max(0, sizeBytes - TRAILER_LENGTH);
  const header = await readLatin1(files, path, 0, HEADER_LENGTH);
  const trailer = await readLatin1(files, path, trailerOffset, TRAILER_LENGTH);
  return (
    (header.startsWith('\xff\xd8\xff') && trailer.includes('\xff\xd9')) ||
    (header.startsWith('\x89PNG') && trailer.includes('IEND')) ||
    (header.startsWith('GIF8') && trailer.endsWith('\x00;')) ||
    (header.endsWith('WEBP') && sizeBytes >= getRiffSizeBytes(header))
  );
}
