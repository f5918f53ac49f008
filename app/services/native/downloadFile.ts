import BlobUtil from 'react-native-blob-util';

import type {
  FileDownloadRequest,
  FileDownloadResponse,
} from '../platform/storage';
import {throwIfAborted} from '../timing';
import {getAbsolutePath} from './storagePaths';

export async function downloadFile({
  url,
  headers,
  path,
  signal,
}: FileDownloadRequest): Promise<FileDownloadResponse> {
  throwIfAborted(signal);
  const task = BlobUtil.config({path: getAbsolutePath(path)}).fetch(
    'GET',
    url,
    headers,
  );
  function cancelTask(): void {
    task.cancel();
  }
  signal.addEventListener('abort', cancelTask);
  try {
    const response = (await task).info();
    // iOS omits `headers` if the transfer ends before its state event arrives.
    const responseHeaders = Object.entries<string>(response.headers ?? {});
    return {
      status: response.status,
      headers: Object.fromEntries(
        responseHeaders.map(([name, value]) => [name.toLowerCase(), value]),
      ),
    };
  } catch (error) {
    throwIfAborted(signal);
    throw error;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}
