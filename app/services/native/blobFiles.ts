import {Platform} from 'react-native';
import BlobUtil, {type ReactNativeBlobUtilStat} from 'react-native-blob-util';

import {createUuid} from '../createUuid';
import type {DirectoryEntry} from '../platform/storage';
import {TextDecodingError} from '../platform/TextDecodingError';

// These functions take absolute paths and hide the differences between iOS and Android.

/** Returns null if `operation` fails and `path` does not exist. */
export async function ignoreMissingFile<Result>(
  path: string,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (await BlobUtil.fs.exists(path)) {
      throw error;
    }
    return null;
  }
}

export async function ensureDirectory(path: string): Promise<void> {
  try {
    await BlobUtil.fs.mkdir(path);
  } catch (error) {
    // `mkdir` also rejects for a directory that exists.
    if (!(await BlobUtil.fs.isDir(path))) {
      throw error;
    }
  }
}

export async function removePath(path: string): Promise<void> {
  await ignoreMissingFile(path, BlobUtil.fs.unlink(path));
}

/** Android decodes invalid bytes to U+FFFD, which changes the text's size in UTF-8. */
async function hasSubstitutedBytes(
  path: string,
  text: string,
): Promise<boolean> {
  if (Platform.OS !== 'android' || !text.includes('\uFFFD')) {
    return false;
  }
  const textSizeBytes = encodeURIComponent(text).replace(/%../g, '_').length;
  return textSizeBytes !== (await BlobUtil.fs.stat(path)).size;
}

export async function readUtf8File(path: string): Promise<string> {
  const text: unknown = await BlobUtil.fs.readFile(path, 'utf8');
  // iOS resolves without a string for invalid UTF-8.
  if (typeof text !== 'string' || (await hasSubstitutedBytes(path, text))) {
    throw new TextDecodingError(path);
  }
  return text;
}

export async function readByteRange(
  path: string,
  offset: number,
  byteCount: number,
): Promise<number[]> {
  const {size} = await BlobUtil.fs.stat(path);
  const end = Math.min(size, offset + byteCount);
  if (offset >= end) {
    return [];
  }
  // The library reads only whole files, so the range is copied to one first.
  const slicePath = `${BlobUtil.fs.dirs.CacheDir}/slice-${createUuid()}`;
  try {
    await BlobUtil.fs.slice(path, slicePath, offset, end);
    const signedBytes: number[] = await BlobUtil.fs.readFile(
      slicePath,
      'ascii',
    );
    return signedBytes.map(byte => (byte + 256) % 256);
  } finally {
    await removePath(slicePath);
  }
}

export async function listEntries(path: string): Promise<DirectoryEntry[]> {
  // Android lists null for a file that is removed during the call.
  const stats: Array<ReactNativeBlobUtilStat | null> =
    await BlobUtil.fs.lstat(path);
  return stats
    .filter(stat => stat !== null)
    .map(stat => ({
      name: stat.filename,
      isDirectory: stat.type === 'directory',
      // Unlike `stat`, `lstat` returns these numbers as strings.
      sizeBytes: Number(stat.size),
      modifiedAtMs: Number(stat.lastModified),
    }));
}
