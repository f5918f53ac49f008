import type {ArticleStore} from './dataset/ArticleStore';
import type {ImageSize, Photo} from './dataset/types';
import {createBinaryReply, createTextReply, type Reply} from './http/reply';

const STANDARD_WIDTHS = [20, 40, 60, 120, 250, 330, 500, 960, 1280, 1920, 3840];
const MEDIA_PATH_PATTERN = /^\/media\/(?:thumb\/[^/]+\/(\d+)px-)?([^/]+)$/;
/** Wikimedia's image URLs can end in tracking parameters. */
const TRACKING_QUERY = '?utm_source=wikipedia.org&utm_campaign=api';

interface ImageDescription extends ImageSize {
  source: string;
}

export async function describeOriginal(
  serverUrl: string,
  fileName: string,
  photo: Photo,
): Promise<ImageDescription> {
  const source = `${serverUrl}/media/${encodeURIComponent(fileName)}`;
  return {source, ...(await photo.getSize())};
}

/**
 * The URL has the next standard width, while the reported width stays `width`.
 * A photo that is no wider than that is returned as the original.
 */
export function describeThumbnail(
  serverUrl: string,
  fileName: string,
  original: ImageDescription,
  width: number,
): ImageDescription {
  const standardWidth = STANDARD_WIDTHS.find(item => item >= width) ?? Infinity;
  if (standardWidth >= original.width) {
    return original;
  }
  const name = encodeURIComponent(fileName);
  return {
    source: `${serverUrl}/media/thumb/${name}/${standardWidth}px-${name}${TRACKING_QUERY}`,
    width,
    height: Math.round((width * original.height) / original.width),
  };
}

export async function answerMediaRequest(
  path: string,
  store: ArticleStore,
): Promise<Reply> {
  const [, widthText, name = ''] = MEDIA_PATH_PATTERN.exec(path) ?? [];
  const photo = store.findPhoto(decodeURIComponent(name));
  if (!photo) {
    return createTextReply(404, `No image exists at ${path}`);
  }
  const originalWidth = (await photo.getSize()).width;
  const width = widthText ? Number(widthText) : originalWidth;
  if (widthText && !STANDARD_WIDTHS.includes(width)) {
    return createTextReply(
      400,
      `Thumbnail width ${width} is not one of ${STANDARD_WIDTHS.join(', ')}`,
    );
  }
  if (width > originalWidth) {
    return createTextReply(
      400,
      `Thumbnail width ${width} exceeds the original width ${originalWidth}`,
    );
  }
  return createBinaryReply('image/jpeg', await photo.renderJpeg(width));
}
