import fs from 'node:fs';
import {pathToFileURL} from 'node:url';

import {DIRECTORIES} from './blobUtil';

const shareModule = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  // The result of a share sheet that the user dismisses.
  open: jest.fn(async _options => ({success: false, message: ''})),
};

export const pickerModule = {pick: jest.fn(), keepLocalCopy: jest.fn()};

export const sharingModules = {
  RNDocumentPicker: pickerModule,
  RNShare: shareModule,
};

/** Makes the picker return a file with `contents`; `size` is what its provider reports. */
export function offerFile(
  contents: string | Buffer,
  size: number | null,
): void {
  pickerModule.pick.mockResolvedValue([{uri: 'content://picked', size}]);
  pickerModule.keepLocalCopy.mockImplementation(async ({files}) => {
    const path = `${DIRECTORIES.CacheDir}/${files[0].fileName}`;
    fs.writeFileSync(path, contents);
    return [{status: 'success', localUri: pathToFileURL(path).href}];
  });
}

/** The library passes `urls` to iOS and `url` to Android. */
export function getSharedFileUrl(): string {
  const {url, urls} = shareModule.open.mock.lastCall[0];
  return url ?? urls[0];
}
