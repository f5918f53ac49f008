// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {
  en as enPickerText,
  registerTranslation,
} from 'react-native-paper-dates';

import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const resources = {en};
const pickerTexts = {en: enPickerText};
const DEFAULT_LOCALE = 'en';

/** Uses the first of `localeTags` that has a translation, with its regional formats. */
export function initializeI18n(localeTags: readonly string[]): void {
  for (const [language, text] of Object.entries(pickerTexts)) {
    registerTranslation(language, text);
  }
  void i18next.use(initReactI18next).init({
    resources,
    lng:
      localeTags.find(tag => tag.split('-')[0] in resources) ?? DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, never as HTML.
    interpolation: {escapeValue: false},
  });
}
