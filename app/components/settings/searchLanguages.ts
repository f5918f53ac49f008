import type {Language} from '../../domain/language';
import {normalizeSearchText} from '../../domain/search/normalizeSearchText';

/**
 * Returns the `languages` whose native or formatted name contains `query`, with
 * the one whose code is `selectedCode` first.
 */
export function searchLanguages(
  languages: readonly Language[],
  query: string,
  selectedCode: string | null,
  formatLanguage: (code: string) => string,
): Language[] {
  const normalizedQuery = normalizeSearchText(query);
  const matches = languages.filter(({code, nativeName}) =>
    normalizeSearchText(`${nativeName} ${formatLanguage(code)}`).includes(
      normalizedQuery,
    ),
  );
  return [
    ...matches.filter(({code}) => code === selectedCode),
    ...matches.filter(({code}) => code !== selectedCode),
  ];
}
