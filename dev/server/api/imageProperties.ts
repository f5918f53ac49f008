import {getFileName} from '../dataset/titles';
import type {Photo, PhotoCredit} from '../dataset/types';
import escapeHtml from 'escape-html';
import {describeOriginal, describeThumbnail} from '../media';
import {hasArticle} from './pageSet';
import type {JsonObject, PropertyModule} from './types';

const MAX_IMAGE_COUNT = 50;
const DEFAULT_THUMBNAIL_WIDTH = 50;

export const pageimages: PropertyModule = {
  prefix: 'pi',
  async addFields(pages, reader, {store, serverUrl}) {
    const properties = reader.readChoices(
      'prop',
      ['thumbnail', 'name', 'original'],
      ['thumbnail', 'name'],
    );
    const width = reader.readInteger('thumbsize') ?? DEFAULT_THUMBNAIL_WIDTH;
    const limit = reader.readLimit(MAX_IMAGE_COUNT, MAX_IMAGE_COUNT);
    const firstPageId = reader.readInteger('continue') ?? 0;
    reader.readChoice('license', ['free', 'any']);
    const remaining = pages
      .filter(hasArticle)
      .filter(({article}) => article.pageId >= firstPageId);
    for (const {article, json} of remaining.slice(0, limit)) {
      const fileName = getFileName(article.photoFile ?? '');
      const photo = store.findPhoto(fileName);
      if (photo) {
        const original = await describeOriginal(serverUrl, fileName, photo);
        Object.assign(json, {
          ...(properties.includes('thumbnail') && {
            thumbnail: describeThumbnail(serverUrl, fileName, original, width),
          }),
          ...(properties.includes('original') && {original}),
          ...(properties.includes('name') && {pageimage: fileName}),
        });
      }
    }
    return remaining.at(limit)?.article.pageId;
  },
};

function getLicenseUrl(license = ''): string | undefined {
  if (license === 'CC0') {
    return 'https://creativecommons.org/publicdomain/zero/1.0';
  }
  const match = /^CC (BY(?:-SA)?) (\d\.\d)/.exec(license);
  return match
    ? `https://creativecommons.org/licenses/${match[1].toLowerCase()}/${match[2]}`
    : undefined;
}

/** `Artist` is HTML, flags are strings, and no metadata is an empty array. */
function formatMetadata(
  {author, license}: PhotoCredit,
  filter: readonly string[],
): JsonObject | [] {
  const values = {
    Artist:
      author &&
      `<a rel="nofollow" class="external text" href="https://commons.wikimedia.org/wiki/User:${encodeURIComponent(author)}">${escapeHtml(author)}</a>`,
    LicenseShortName: license,
    AttributionRequired: license && String(license.startsWith('CC BY')),
    LicenseUrl: getLicenseUrl(license),
  };
  const entries = Object.entries(values)
    .filter(
      ([name, value]) => value && (!filter.length || filter.includes(name)),
    )
    .map(([name, value]) => [
      name,
      {
        value,
        source: 'commons-desc-page',
        ...(name !== 'Artist' && {hidden: ''}),
      },
    ]);
  return entries.length > 0 ? Object.fromEntries(entries) : [];
}

async function formatUrls(
  serverUrl: string,
  fileName: string,
  photo: Photo,
  width?: number,
): Promise<JsonObject> {
  const original = await describeOriginal(serverUrl, fileName, photo);
  const thumbnail = width
    ? describeThumbnail(serverUrl, fileName, original, width)
    : undefined;
  const descriptionurl =
    photo.credit.source ??
    `https://commons.wikimedia.org/wiki/File:${encodeURIComponent(fileName)}`;
  return {
    thumburl: thumbnail?.source,
    thumbwidth: thumbnail?.width,
    thumbheight: thumbnail?.height,
    url: original.source,
    descriptionurl,
    descriptionshorturl: descriptionurl,
  };
}

export const imageinfo: PropertyModule = {
  prefix: 'ii',
  async addFields(pages, reader, {store, serverUrl}) {
    const properties = reader.readChoices('prop', ['url', 'extmetadata']);
    const width = reader.readInteger('urlwidth');
    const filter = reader.readList('extmetadatafilter');
    reader.readString('extmetadatalanguage');
    for (const {fileName, json} of pages) {
      const photo = store.findPhoto(fileName ?? '');
      if (fileName && photo) {
        const urls = properties.includes('url')
          ? await formatUrls(serverUrl, getFileName(fileName), photo, width)
          : {};
        const extmetadata = properties.includes('extmetadata')
          ? formatMetadata(photo.credit, filter)
          : undefined;
        json.known = true;
        json.imagerepository = 'shared';
        json.imageinfo = [{...urls, extmetadata}];
      } else if (fileName) {
        json.imagerepository = '';
      }
    }
  },
};
