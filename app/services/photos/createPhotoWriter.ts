import {createRequestQueue} from '../api/request/createRequestQueue';
import {createRequestRunner} from '../api/request/createRequestRunner';
import {
  parseRetryAfterMs,
  throwIfFailedStatus,
} from '../api/request/httpStatus';
import {RequestError} from '../api/RequestError';
import type {RequestOptions} from '../api/types';
import {createUuid} from '../createUuid';
import type {StoragePath} from '../platform/storage';
import type {Services} from '../Services';
import {isCompleteImage} from './isCompleteImage';
import {PARTIAL_PHOTO_DIRECTORY} from './photoPaths';

export type PhotoServices = Pick<
  Services,
  'clock' | 'config' | 'device' | 'files' | 'network'
>;

/** Each method creates `target` from a complete image or not at all, and resolves to its size in bytes. */
interface PhotoWriter {
  downloadPhoto(
    url: string,
    target: StoragePath,
    options: RequestOptions,
  ): Promise<number>;
  copyPhoto(source: StoragePath, target: StoragePath): Promise<number>;
}

/** With less free space, a failed write is attributed to the disk. */
const FULL_DISK_FREE_BYTES = 1_000_000;

export function createPhotoWriter(services: PhotoServices): PhotoWriter {
  const {clock, config, device, files} = services;
  const runRequest = createRequestRunner(
    services,
    createRequestQueue(clock, config.rateLimits.media),
  );
  const removePartialFiles = (path: StoragePath) =>
    // What stays is removed at the next start.
    files.remove(path).catch(() => undefined);
  const startupCleanup = removePartialFiles(PARTIAL_PHOTO_DIRECTORY);

  // iOS reports no error when a full disk truncates a file.
  async function throwIfDiskFull(): Promise<void> {
    const freeBytes = await device.getFreeBytes();
    if (freeBytes !== null && freeBytes < FULL_DISK_FREE_BYTES) {
      throw new RequestError('diskFull', `Only ${freeBytes} bytes are free`);
    }
  }

  async function writePhoto(
    target: StoragePath,
    writePartialFile: (path: StoragePath) => Promise<void>,
  ): Promise<number> {
    await startupCleanup;
    const path: StoragePath = `${PARTIAL_PHOTO_DIRECTORY}/${createUuid()}.part`;
    try {
      await writePartialFile(path);
      const sizeBytes = (await files.getSizeBytes(path)) ?? 0;
      if (!(await isCompleteImage(files, path, sizeBytes))) {
        throw new RequestError(
          'invalidReply',
          `The ${sizeBytes} bytes for ${target} are not a complete image`,
        );
      }
      await files.move(path, target);
      return sizeBytes;
    } catch (error) {
      await throwIfDiskFull().finally(() => removePartialFiles(path));
      throw error;
    }
  }

  async function downloadFile(
    url: string,
    path: StoragePath,
    signal: AbortSignal,
  ): Promise<void> {
    const {status, headers} = await files
      .download({url, path, signal, headers: {'User-Agent': config.userAgent}})
      .catch(error => {
        throw new RequestError('unreachable', `GET ${url} failed: ${error}`);
      });
    throwIfFailedStatus(url, status, parseRetryAfterMs(headers['retry-after']));
  }

  return {
    async downloadPhoto(url, target, options) {
      if (!/^https?:\/\//.test(url)) {
        throw new RequestError('notFound', `url ${url} is not http or https`);
      }
      return runRequest(
        signal => writePhoto(target, path => downloadFile(url, path, signal)),
        options,
      );
    },
    copyPhoto: (source, target) =>
      writePhoto(target, path => files.copy(source, path)),
  };
}
