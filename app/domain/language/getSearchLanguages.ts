import {FALLBACK_LANGUAGE} from '../place/identity';

/** Returns the wikis to search for a reader of `lang`, English first: each wiki has its own geotags. */
export function getSearchLanguages(lang: string): string[] {
  return lang === FALLBACK_LANGUAGE ? [lang] : [FALLBACK_LANGUAGE, lang];
}
