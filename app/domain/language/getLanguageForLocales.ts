import {FALLBACK_LANGUAGE} from '../place/identity';
import {getLanguage, LANGUAGES, type Language} from './languages';

/** Codes that Android still reports for Hebrew, Indonesian and Yiddish. */
const OBSOLETE_SUBTAGS = new Map([
  ['iw', 'he'],
  ['in', 'id'],
  ['ji', 'yi'],
]);

function getChineseCode(subtags: string[]): string {
  if (subtags.includes('hans')) {
    return 'zh-hans';
  }
  if (subtags.includes('tw')) {
    return 'zh-tw';
  }
  if (subtags.includes('hk') || subtags.includes('mo')) {
    return 'zh-hk';
  }
  return subtags.includes('hant') ? 'zh-hant' : 'zh-hans';
}

function findLanguage(localeTag: string): Language | undefined {
  const [primary, ...subtags] = localeTag.toLowerCase().split(/[-_]/);
  if (primary === 'zh') {
    return getLanguage(getChineseCode(subtags));
  }
  if (primary === 'sr') {
    return getLanguage(subtags.includes('latn') ? 'sr-el' : 'sr-ec');
  }
  const subtag = OBSOLETE_SUBTAGS.get(primary) ?? primary;
  return LANGUAGES.find(({tag, code}) => tag === subtag || code === subtag);
}

/** Returns the language of the first tag that has a listed wiki, else English. */
export function getLanguageForLocales(localeTags: readonly string[]): Language {
  return (
    localeTags.map(findLanguage).find(language => language !== undefined) ??
    getLanguage(FALLBACK_LANGUAGE)
  );
}
