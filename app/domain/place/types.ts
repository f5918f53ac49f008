import type {Coordinate} from '../geo/types';

export const PLACE_CATEGORIES = [
  'history',
  'religion',
  'art',
  'nature',
  'building',
  'transport',
  'area',
  'event',
  'organisation',
  'other',
] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

/** Identifies one article. `lang` is an article language code, such as `es` or `zh-hant`. */
export interface PlaceReference {
  pageId: number;
  lang: string;
}

/** What pins, lists and search need. Thousands of these stay in memory. */
export interface PlaceEntry extends PlaceReference, Coordinate {
  title: string;
  description: string | null;
  wikidataId: string | null;
  /** Title of the linked English article; null for English and unlinked articles. */
  englishTitle: string | null;
  category: PlaceCategory;
  /** Integer score; higher is more notable. */
  notability: number;
  /** File name stem of the thumbnail; null if the article has no photo. */
  photoKey: string | null;
  /** Absent in the stored index, where the full Place holds it. */
  thumbUrl?: string | null;
}

export interface PhotoCredit {
  author: string | null;
  licenseName: string | null;
  licenseUrl: string | null;
  filePageUrl: string | null;
}

export interface Place extends PlaceEntry {
  /** Empty if the article has no lead text. */
  summary: string;
  thumbUrl: string | null;
  /** Storage path of the thumbnail, relative to the app's directories. */
  thumbLocalPath: string | null;
  /** A larger rendition of the photo, for zooming. */
  imageUrl: string | null;
  /** The photo's file name on the wiki, without the `File:` prefix. */
  photoFileName: string | null;
  photoCredit: PhotoCredit | null;
  /** The region that first stored the place. Membership is a list per region. */
  regionId: string | null;
  lastRevisionId: number;
  /** ISO 8601. */
  fetchedAt: string;
}

export interface Translation {
  pageId: number;
  sourceLang: string;
  targetLang: string;
  text: string;
  /** `hashText` of the summary that was translated. */
  sourceHash: string;
  /** ISO 8601. */
  createdAt: string;
}
