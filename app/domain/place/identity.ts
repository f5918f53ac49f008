import type {PlaceEntry, PlaceReference} from './types';

export const FALLBACK_LANGUAGE = 'en';

/** Returns the key of one article. */
export function getPlaceKey({lang, pageId}: PlaceReference): string {
  return `${lang}:${pageId}`;
}

/** Returns a key that the articles about one place share across languages. */
export function getPlaceIdentity(place: PlaceEntry): string {
  if (place.wikidataId !== null) {
    return place.wikidataId;
  }
  const englishTitle =
    place.lang === FALLBACK_LANGUAGE ? place.title : place.englishTitle;
  return englishTitle === null ? getPlaceKey(place) : `title:${englishTitle}`;
}
