import {createHash} from 'node:crypto';
import sharp from 'sharp';
import {cacheResults} from '../cacheResults';
import type {ImageSize, Photo, PhotoCredit} from './types';

const GENERATED_SIZE = {width: 1600, height: 1000};
const GENERATED_CREDIT = {author: 'Example Author', license: 'CC BY-SA 4.0'};

function resizeToJpeg(input: string | Buffer, width: number): Promise<Buffer> {
  return sharp(input).resize({width}).jpeg({quality: 85}).toBuffer();
}

export function createFilePhoto(path: string, credit: PhotoCredit): Photo {
  return {
    credit,
    getSize: cacheResults(async () => {
      const {width, height} = await sharp(path).metadata();
      return {width, height};
    }),
    renderJpeg: cacheResults((width: number) => resizeToJpeg(path, width)),
  };
}

/** `drawSvg` runs on the first request, and must return an image of `size`. */
export function createSvgPhoto(
  drawSvg: () => string,
  size: ImageSize,
  credit: PhotoCredit,
): Photo {
  return {
    credit,
    getSize: async () => size,
    renderJpeg: cacheResults((width: number) =>
      resizeToJpeg(Buffer.from(drawSvg()), width),
    ),
  };
}

/** Returns a plain picture whose two colours depend on `seed`. */
export function generatePhoto(
  seed: string,
  credit: PhotoCredit = GENERATED_CREDIT,
  size: ImageSize = GENERATED_SIZE,
): Photo {
  function drawSvg(): string {
    const hash = createHash('sha256').update(seed).digest('hex');
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
      <rect width="100%" height="100%" fill="#${hash.slice(0, 6)}"/>
      <circle cx="50%" cy="50%" r="25%" fill="#${hash.slice(6, 12)}"/>
    </svg>`;
  }
  return createSvgPhoto(drawSvg, size, credit);
}
