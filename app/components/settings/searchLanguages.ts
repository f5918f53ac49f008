import type {Language} from '../../domain/language';
import {normalizeSearchText} from '../../domain/search/normalizeSearchText';

/**
 * Returns the `languages` whose native or English name contains `query`, with
 * the one whose code is `selectedCode` first.
 */
export function searchLanguages(
  languages: readonly Language[],
  query: string,
  selectedCode: string | null,
): Language[] {
  const normalizedQuery = normalizeSearchText(query);
  const matches = languages.filter(({nativeName, englishName}) =>
    normalizeSearchText(`${nativeName} ${englishName}`).includes(
      normalizedQuery,
    ),
  );
  return [
    ...matches.filter(({code}) => code === selectedCode),
    ...matches.filter(({code}) => code !== selectedCode),
  ];
}
