import {getLanguage} from '../../../domain/language';
import {FALLBACK_LANGUAGE} from '../../../domain/place/identity';
import type {QueryParameters} from '../request/transport';

/** The standard width nearest to 320 px. Wikimedia serves no other widths. */
const THUMBNAIL_WIDTH = 330;
const ENTRY_PROPERTIES =
  'pageimages|coordinates|pageprops|info|description|langlinkscount';

/**
 * Requests what a PlaceEntry needs from the wiki of `pageLang`. A page also
 * gives one language link: to `readerLang` if it is English, else to English.
 */
export function getEntryParameters(
  pageLang: string,
  readerLang: string = pageLang,
): QueryParameters {
  const linkedLang =
    pageLang === FALLBACK_LANGUAGE ? readerLang : FALLBACK_LANGUAGE;
  return {
    redirects: 1,
    prop: ENTRY_PROPERTIES,
    piprop: 'thumbnail|name',
    pithumbsize: THUMBNAIL_WIDTH,
    pilicense: 'free',
    coprop: 'type|globe',
    colimit: 'max',
    ppprop: 'wikibase_item',
    ...(getLanguage(pageLang).variant !== null && {inprop: 'varianttitles'}),
    ...(linkedLang !== pageLang && {
      prop: `${ENTRY_PROPERTIES}|langlinks`,
      lllang: getLanguage(linkedLang).wiki,
      lllimit: 'max',
    }),
  };
}

export function getPlaceParameters(pageLang: string): QueryParameters {
  const parameters = getEntryParameters(pageLang);
  return {
    ...parameters,
    prop: `extracts|${parameters.prop}`,
    exintro: 1,
    explaintext: 1,
  };
}
