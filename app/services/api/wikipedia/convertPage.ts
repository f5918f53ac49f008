import type {Coordinate} from '../../../domain/geo/types';
import {getLanguage} from '../../../domain/language';
import {FALLBACK_LANGUAGE} from '../../../domain/place/identity';
import type {Place, PlaceEntry} from '../../../domain/place/types';
import {getCategory} from '../../../domain/ranking/getCategory';
import {getNotability} from '../../../domain/ranking/getNotability';
import {getPhotoKey} from '../../photos/getPhotoKey';
import type {ExistingPage} from './fetchPages';
import type {ArticleEntry} from './types';

/** What is already known of a place, from a geosearch or from its English article. */
type KnownFields = Coordinate & Partial<PlaceEntry>;

/** Returns null for a link to a section, which is part of another subject's article. */
export function getLinkedTitle(page: ExistingPage): string | null {
  const title = page.langlinks?.[0]?.title;
  return title && !title.includes('#') ? title : null;
}

/** `known` fills what the page lacks. Returns null if neither has a position on Earth. */
export function convertPageToEntry(
  page: ExistingPage,
  lang: string,
  known?: KnownFields,
): ArticleEntry | null {
  const geotag = page.coordinates?.find(
    ({globe = 'earth'}) => globe === 'earth',
  );
  const position = geotag ?? known;
  if (position === undefined) {
    return null;
  }
  const title =
    page.varianttitles?.[getLanguage(lang).variant ?? ''] ?? page.title;
  const description = page.description || null;
  const thumbUrl = page.thumbnail?.source ?? null;
  const ownCategory = getCategory({
    title,
    description,
    summary: page.extract ?? '',
    geoType: geotag?.type ?? null,
  });
  const category =
    ownCategory === 'other' ? (known?.category ?? ownCategory) : ownCategory;
  const notability = getNotability({
    languageCount: page.langlinkscount ?? 0,
    hasPhoto: thumbUrl !== null,
    lengthBytes: page.length ?? 0,
    category,
    hasText: Boolean(description ?? page.extract),
  });
  const isEnglish = lang === FALLBACK_LANGUAGE;
  return {
    pageId: page.pageid,
    lang,
    title,
    lat: position.lat,
    lon: position.lon,
    description,
    wikidataId: page.pageprops?.wikibase_item ?? known?.wikidataId ?? null,
    englishTitle: isEnglish
      ? null
      : (getLinkedTitle(page) ?? known?.englishTitle ?? null),
    category,
    // A short article in another language must not demote a well-known place.
    notability: isEnglish
      ? notability
      : Math.max(notability, known?.notability ?? 0),
    photoKey: thumbUrl === null ? null : getPhotoKey(thumbUrl),
    thumbUrl,
    lastRevisionId: page.lastrevid ?? 0,
  };
}

export function convertPageToPlace(
  page: ExistingPage,
  lang: string,
  fetchedAt: string,
  known?: KnownFields,
): Place | null {
  const entry = convertPageToEntry(page, lang, known);
  return (
    entry && {
      ...entry,
      summary: page.extract?.trim() ?? '',
      thumbUrl: entry.thumbUrl ?? null,
      thumbLocalPath: null,
      imageUrl: null,
      photoFileName: page.pageimage ?? null,
      photoCredit: null,
      regionId: null,
      fetchedAt,
    }
  );
}
