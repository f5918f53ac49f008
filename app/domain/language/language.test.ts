import {languageCodeSchema} from '../place/placeSchema';
import {getArticleUrl, getLanguage, getLanguageForLocales, LANGUAGES} from '.';

test.each([
  ['pt-BR', 'pt'],
  ['en_GB', 'en'],
  ['iw-IL', 'he'],
  ['in-ID', 'id'],
  ['nb-NO', 'no'],
  ['no', 'no'],
  ['fil-PH', 'tl'],
  ['gsw-CH', 'als'],
  ['yue-Hant-HK', 'zh-yue'],
  ['zh-CN', 'zh-hans'],
  ['zh-Hans-HK', 'zh-hans'],
  ['zh-Hant', 'zh-hant'],
  ['zh-Hant-TW', 'zh-tw'],
  ['zh-HK', 'zh-hk'],
  ['sr-Latn-RS', 'sr-el'],
  ['sr-RS', 'sr-ec'],
  ['tlh', 'en'],
])('maps the locale %s to %s', (localeTag, code) => {
  expect(getLanguageForLocales([localeTag]).code).toBe(code);
});

test('uses the first locale that has a wiki', () => {
  expect(getLanguageForLocales(['tlh', 'fr-CA', 'de']).code).toBe('fr');
});

test('lists distinct codes that the settings accept', () => {
  const codes = LANGUAGES.map(({code}) => languageCodeSchema.parse(code));
  expect(new Set(codes).size).toBe(LANGUAGES.length);
});

test('takes an unlisted code as the code of a wiki', () => {
  expect(getLanguage('la')).toMatchObject({wiki: 'la', variant: null});
});

test('encodes the title in an article URL', () => {
  expect(getArticleUrl({lang: 'en', title: 'Why? #1 & 100%'})).toBe(
    'https://en.wikipedia.org/wiki/Why%3F_%231_%26_100%25',
  );
});

test('puts the script variant in an article URL', () => {
  expect(getArticleUrl({lang: 'sr-el', title: 'Beograd'})).toBe(
    'https://sr.wikipedia.org/sr-el/Beograd',
  );
});
