// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import {resources} from './resources';
import {DEFAULT_LOCALE, selectLocale} from './selectLocale';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

/** Uses the first of `localeTags` that has a translation, with its regional formats. */
export function initializeI18n(localeTags: readonly string[]): void {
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
