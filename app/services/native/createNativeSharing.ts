import Share from 'react-native-share';

import type {Sharing} from '../platform/integrations';
import type {FileSystem} from '../platform/storage';
import {pickTextFile} from './pickTextFile';

export function createNativeSharing(files: FileSystem): Sharing {
  return {
    async shareLink(title, url) {
      await Share.open({title, subject: title, url, failOnCancel: false});
    },
    async shareFile({fileName, mimeType, text}) {
      if (/[/\\]/.test(fileName)) {
        throw new Error(`fileName ${fileName} contains a path separator`);
      }
      // The cache is the only private directory that the library exposes on Android.
      const path = `cache/exports/${fileName}` as const;
      await files.writeText(path, text);
      await Share.open({
        url: files.getUri(path),
        type: mimeType,
        failOnCancel: false,
      });
    },
    pickTextFile,
  };
}
