import type {
  DirectoryEntry,
  FileSystem,
} from '../../app/services/platform/storage';
import {TextDecodingError} from '../../app/services/platform/TextDecodingError';
import type {SendRequest} from './createTransport';
import type {FakeProcess} from './FakeProcess';

const MAX_NAME_BYTES = 255;
const ROOT_PATTERN = /^(user|downloads|cache)(\/|$)/;
const encoder = new TextEncoder();
const strictDecoder = new TextDecoder('utf-8', {fatal: true, ignoreBOM: true});

function isValidName(name: string): boolean {
  return (
    !['', '.', '..'].includes(name) &&
    encoder.encode(name).length <= MAX_NAME_BYTES
  );
}

function assertValidPath(path: string): void {
  if (!ROOT_PATTERN.test(path) || !path.split('/').every(isValidName)) {
    throw new Error(`EINVAL: path ${JSON.stringify(path)} is invalid`);
  }
}

function decodeText(path: string, bytes: Uint8Array): string {
  try {
    return strictDecoder.decode(bytes);
  } catch {
    throw new TextDecodingError(path);
  }
}

function getFirstHalf(bytes: Uint8Array): Uint8Array {
  return bytes.slice(0, Math.floor(bytes.length / 2));
}

export function createFakeFileSystem(
  appProcess: FakeProcess,
  sendRequest: SendRequest,
  getUri: (path: string) => string,
): FileSystem {
  const {disk, clock} = appProcess;
  const {files, directories} = disk.tables;

  async function runOnPath<Result>(
    method: keyof FileSystem,
    path: string,
    perform: () => Result,
    tear?: () => void,
  ): Promise<Result> {
    assertValidPath(path);
    const operation = {name: `files.${method}`, target: path};
    return appProcess.runOperation(operation, perform, tear);
  }

  function getBytes(path: string): Uint8Array {
    const file = files.get(path);
    if (!file) {
      throw new Error(`ENOENT: ${path} is not a file`);
    }
    return file.bytes;
  }

  /** Writes in place as much as fits, and returns whether all of `bytes` did. */
  function writeAvailable(path: string, bytes: Uint8Array): boolean {
    if (directories.has(path)) {
      throw new Error(`EISDIR: ${path} is a directory`);
    }
    const availableBytes = disk.getFreeBytes() + files.getRowBytes(path);
    const writtenBytes = bytes.subarray(0, availableBytes);
    disk.putFile(path, writtenBytes, clock.getTimeMs());
    disk.bytesWritten += writtenBytes.length;
    return writtenBytes.length === bytes.length;
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    if (!writeAvailable(path, bytes)) {
      throw new Error(`ENOSPC: no space left on device for ${path}`);
    }
  }

  function assertMissing(path: string): void {
    if (files.has(path) || directories.has(path)) {
      throw new Error(`EEXIST: ${path} already exists`);
    }
  }

  function listChildren(path: string): DirectoryEntry[] {
    const prefix = `${path}/`;
    const isChild = (key: string) =>
      key.startsWith(prefix) && !key.includes('/', prefix.length);
    const childPaths = [...directories.getKeys(), ...files.getKeys()];
    // Neither platform sorts a listing, so callers must not rely on its order.
    return childPaths
      .filter(isChild)
      .reverse()
      .map(childPath => ({
        name: childPath.slice(prefix.length),
        isDirectory: directories.has(childPath),
        sizeBytes: files.getRowBytes(childPath),
        modifiedAtMs:
          files.get(childPath)?.modifiedAtMs ?? directories.get(childPath) ?? 0,
      }));
  }

  return {
    readText: path =>
      runOnPath('readText', path, () => {
        if (!files.has(path) && !directories.has(path)) {
          return null;
        }
        disk.bytesRead += files.getRowBytes(path);
        return decodeText(path, getBytes(path));
      }),
    readBytes: (path, offset, byteCount) =>
      runOnPath('readBytes', path, () => {
        const bytes = getBytes(path).subarray(offset, offset + byteCount);
        disk.bytesRead += bytes.length;
        return Array.from(bytes);
      }),
    writeText: (path, text) =>
      runOnPath(
        'writeText',
        path,
        () => writeBytes(path, encoder.encode(text)),
        () => writeAvailable(path, getFirstHalf(encoder.encode(text))),
      ),
    getSizeBytes: path =>
      runOnPath(
        'getSizeBytes',
        path,
        () => files.get(path)?.bytes.length ?? null,
      ),
    listDirectory: path =>
      runOnPath('listDirectory', path, () => listChildren(path)),
    move: (source, target) =>
      runOnPath('move', target, () => {
        assertMissing(target);
        const modifiedAtMs = files.get(source)?.modifiedAtMs ?? 0;
        disk.putFile(target, getBytes(source), modifiedAtMs);
        files.delete(source);
      }),
    copy: (source, target) =>
      runOnPath(
        'copy',
        target,
        () => {
          assertMissing(target);
          writeBytes(target, getBytes(source));
        },
        () => {
          if (files.has(source) && !files.has(target)) {
            writeAvailable(target, getFirstHalf(getBytes(source)));
          }
        },
      ),
    remove: path =>
      runOnPath(
        'remove',
        path,
        () => disk.removeTree(path),
        () =>
          disk
            .listFilePaths(path)
            .filter((_, index) => index % 2 === 0)
            .forEach(filePath => files.delete(filePath)),
      ),
    async download({url, headers, path, signal}) {
      assertValidPath(path);
      const response = await sendRequest(url, {
        headers,
        signal,
        onPartialBody: bytes => {
          if (appProcess.isAlive) {
            writeAvailable(path, bytes);
          }
        },
      });
      await runOnPath(
        'download',
        path,
        () => writeAvailable(path, response.bytes),
        () => writeAvailable(path, getFirstHalf(response.bytes)),
      );
      return {status: response.status, headers: response.headers};
    },
    getUri,
  };
}
