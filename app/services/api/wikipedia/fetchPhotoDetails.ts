import {convertHtmlToText} from '../convertHtmlToText';
import type {RequestOptions} from '../types';
import {createTitleBatches} from './batches';
import type {ApiQuery} from './createApiQuery';
import {resolveTitle} from './fetchPages';
import {imageInfoReplySchema, type ImageInfo} from './replySchemas';
import type {PhotoDetails} from './types';

const FILE_PREFIX = 'File:';
const ZOOM_IMAGE_WIDTH = 1280;
/** The author field is free-form HTML, and some files put a whole notice there. */
const MAX_CREDIT_LENGTH = 200;

function getCreditText(field: {value: string} | undefined): string | null {
  const text = convertHtmlToText(field?.value ?? '');
  return Array.from(text).slice(0, MAX_CREDIT_LENGTH).join('') || null;
}

function convertImageInfo({
  thumburl,
  descriptionurl,
  extmetadata,
}: ImageInfo): PhotoDetails {
  return {
    imageUrl: thumburl ?? null,
    photoCredit: {
      // `Attribution` is the wording that the author asks for, where there is one.
      author:
        getCreditText(extmetadata?.Attribution) ??
        getCreditText(extmetadata?.Artist),
      licenseName: getCreditText(extmetadata?.LicenseShortName),
      licenseUrl: extmetadata?.LicenseUrl?.value ?? null,
      filePageUrl: descriptionurl ?? null,
    },
  };
}

/** Ignores continuation, which here only lists a file's older versions. */
export async function fetchPhotoDetails(
  query: ApiQuery,
  fileNames: readonly string[],
  lang: string,
  options: RequestOptions,
): Promise<Map<string, PhotoDetails>> {
  const details = new Map<string, PhotoDetails>();
  const titles = fileNames.map(fileName => FILE_PREFIX + fileName);
  for (const batch of createTitleBatches(titles)) {
    const reply = await query(
      lang,
      {
        titles: batch.join('|'),
        prop: 'imageinfo',
        iiprop: 'extmetadata|url',
        iiurlwidth: ZOOM_IMAGE_WIDTH,
        iiextmetadatafilter: 'Artist|Attribution|LicenseShortName|LicenseUrl',
      },
      imageInfoReplySchema,
      options,
    );
    const {pages, normalized} = reply.query;
    for (const title of batch) {
      const pageTitle = resolveTitle(title, normalized);
      // A file on Commons is marked as missing, yet has `imageinfo`.
      const info = pages.find(page => page.title === pageTitle)?.imageinfo?.[0];
      if (info) {
        details.set(title.slice(FILE_PREFIX.length), convertImageInfo(info));
      }
    }
  }
  return details;
}
