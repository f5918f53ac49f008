import {convertHtmlToText} from '../../app/services/api/convertHtmlToText';
import {
  createDataset,
  type PlaceInput,
} from '../../dev/server/dataset/createDataset';
import {generatePhoto} from '../../dev/server/dataset/photos';
import type {Dataset, Photo, PhotoCredit} from '../../dev/server/dataset/types';
import {getWikiLanguage, type RecordedPage, type Recording} from './recordings';

const FIRST_TRANSLATION_ID = 100000;

/** Merges every appearance of each article in `recordings`. */
function mergePages(recordings: Recording[]): RecordedPage[] {
  const pagesById = new Map<number, RecordedPage>();
  for (const {request, body} of recordings) {
    const {pages = [], geosearch = []} = body.query ?? {};
    for (const {extract, coordinates, ...page} of [...pages, ...geosearch]) {
      if (page.pageid && page.ns === 0 && page.primary !== false) {
        const known = pagesById.get(page.pageid);
        pagesById.set(page.pageid, {
          ...known,
          ...page,
          ...coordinates?.[0],
          ...(request.exintro && extract !== undefined && {extract}),
        });
      }
    }
  }
  return Array.from(pagesById.values());
}

function createPlace(page: RecordedPage, lang: string): PlaceInput {
  const {title = '', lat, lon, type, globe, extract, length} = page;
  return {
    ...{lang, title, lat, lon, type, globe, extract, length},
    pageId: page.pageid,
    dim: page.dim === undefined ? undefined : Number(page.dim),
    photoFile: page.pageimage,
  };
}

function createTranslations(pages: RecordedPage[]): PlaceInput[] {
  return pages
    .flatMap(page =>
      (page.langlinks ?? []).map(({lang, title}) => ({
        lang,
        title,
        enTitle: page.title,
      })),
    )
    .map((place, index) => ({...place, pageId: FIRST_TRANSLATION_ID + index}));
}

/** Returns the author and licence that `recordings` report for `fileName`. */
function findCredit(recordings: Recording[], fileName: string): PhotoCredit {
  const title = `File:${fileName.replaceAll('_', ' ')}`;
  const metadata = recordings
    .flatMap(({body}) => body.query?.pages ?? [])
    .filter(page => page.title === title)
    .map(page => page.imageinfo?.[0].extmetadata)
    .find(Boolean);
  if (!metadata || Array.isArray(metadata)) {
    return {};
  }
  return {
    author: metadata.Artist && convertHtmlToText(metadata.Artist.value),
    license: metadata.LicenseShortName?.value,
  };
}

function createPhotos(
  pages: RecordedPage[],
  recordings: Recording[],
): Record<string, Photo> {
  const photos: Record<string, Photo> = {};
  for (const {pageimage, original} of pages) {
    if (pageimage) {
      const credit = findCredit(recordings, pageimage);
      photos[pageimage] = generatePhoto(pageimage, credit, original);
    }
  }
  return photos;
}

/** Rebuilds the content of the recorded wiki from its own replies. */
export function rebuildWiki(recordings: Recording[]): Dataset {
  const redirectTargets = new Map(
    recordings
      .flatMap(({body}) => body.query?.redirects ?? [])
      .map(({from, to}) => [from, to]),
  );
  const wikis = Array.from(new Set(recordings.map(getWikiLanguage)), lang => ({
    lang,
    pages: mergePages(
      recordings.filter(item => getWikiLanguage(item) === lang),
    ),
  }));
  const allPages = wikis.flatMap(({pages}) => pages);
  const places = wikis.flatMap(({lang, pages}) =>
    pages.map(page => ({
      ...createPlace(page, lang),
      redirectTo: redirectTargets.get(page.title ?? ''),
    })),
  );
  return createDataset({
    places: [...places, ...createTranslations(allPages)].map(place => ({
      ...place,
      wikidataId: null,
    })),
    photos: createPhotos(allPages, recordings),
  });
}
