// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {
  de,
  en,
  es,
  fr,
  it,
  registerTranslation,
  type TranslationsType,
} from 'react-native-paper-dates';

import {type InterfaceLanguage, resources} from './resources';
import {DEFAULT_LOCALE, selectLocale} from './selectLocale';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

const TIME_PICKER_TEXTS: Record<InterfaceLanguage, TranslationsType> = {
  en,
  es,
  fr,
  de,
  it,
};

/** Uses the first of `localeTags` that has a translation, with its regional formats. */
export function initializeI18n(localeTags: readonly string[]): void {
  for (const [language, text] of Object.entries(TIME_PICKER_TEXTS)) {
    registerTranslation(language, text);
  }
  void i18next.use(initReactI18next).init({
    resources,
    lng: selectLocale(localeTags),
    fallbackLng: DEFAULT_LOCALE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, never as HTML.
    interpolation: {escapeValue: false},
  });
}
