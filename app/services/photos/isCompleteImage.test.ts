import sharp from 'sharp';

import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {isCompleteImage} from './isCompleteImage';

function checkBytes(bytes: Uint8Array) {
  const {disk, services} = createFakeServices();
  disk.putFile('cache/image', bytes, 0);
  return isCompleteImage(services.files, 'cache/image', bytes.length);
}

describe.each(['jpeg', 'png', 'gif', 'webp'] as const)('%s', format => {
  const encodeImage = () =>
    sharp({create: {width: 40, height: 30, channels: 3, background: 'coral'}})
      .toFormat(format)
      .toBuffer();

  test('accepts a whole file', async () => {
    expect(await checkBytes(await encodeImage())).toBe(true);
  });

  test('rejects a truncated file', async () => {
    expect(await checkBytes((await encodeImage()).subarray(0, -9))).toBe(false);
  });
});

test('rejects an empty file', async () => {
  expect(await checkBytes(new Uint8Array())).toBe(false);
});
