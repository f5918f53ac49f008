import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import type {PickedFile} from '../platform/integrations';
import {readUtf8File, removePath} from './blobFiles';

async function readLocalCopy(
  uri: string,
  maxBytes: number,
): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-file'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return {status: 'unreadable'};
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
  try {
    return (await BlobUtil.fs.stat(path)).size > maxBytes
      ? {status: 'tooLarge'}
      : {status: 'picked', text: await readUtf8File(path)};
  } finally {
    await removePath(path);
  }
}

export async function pickTextFile(maxBytes: number): Promise<PickedFile> {
  try {
    // No type filter: Android's document providers disagree on the MIME type of JSON.
    const [{uri, size}] = await pick();
    // A provider can omit the size, so `readLocalCopy` checks it again.
    return size !== null && size > maxBytes
      ? {status: 'tooLarge'}
      : await readLocalCopy(uri, maxBytes);
  } catch (error) {
    const isCancelled =
      isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return {status: isCancelled ? 'cancelled' : 'unreadable'};
  }
}
