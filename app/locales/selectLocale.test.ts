import {selectLocale} from './selectLocale';

test('selects the first tag that has a translation', () => {
  expect(selectLocale(['ja-JP', 'fil-PH', 'it-IT', 'en-GB'])).toBe('it-IT');
});

test.each(['fr', 'de-CH', 'es-MX', 'es-419'])('keeps %s unchanged', tag => {
  expect(selectLocale([tag])).toBe(tag);
});

test.each([
  ['de-Latn-AT', 'de-AT'],
  ['es-Latn', 'es'],
  ['en-US-u-rg-gbzzzz', 'en-US'],
  ['fr-u-nu-arab', 'fr'],
  ['de-1996', 'de'],
  ['it-', 'it'],
])('reduces %s to %s', (tag, expected) => {
  expect(selectLocale([tag])).toBe(expected);
});

test.each([[[]], [['']], [['pt-BR', 'zh-Hant-TW']]])(
  'falls back to English for %j',
  localeTags => {
    expect(selectLocale(localeTags)).toBe('en');
  },
);
