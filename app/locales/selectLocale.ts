import {resources} from './resources';

export const DEFAULT_LOCALE = 'en';

/** Captures the language and the region of a BCP 47 tag, and skips its script. */
const LOCALE_TAG_PATTERN =
  /^([a-z]{2,3})\b(?:-[A-Z][a-z]{3}\b)?(-(?:[A-Z]{2}|\d{3})\b)?/;

/**
 * Returns the first of `localeTags` whose language has a translation, reduced
 * to its language and region so that every `Intl` constructor accepts it.
 */
export function selectLocale(localeTags: readonly string[]): string {
  for (const tag of localeTags) {
    const [, language = '', regionSuffix = ''] =
      LOCALE_TAG_PATTERN.exec(tag) ?? [];
    if (language in resources) {
      return language + regionSuffix;
    }
  }
  return DEFAULT_LOCALE;
}
