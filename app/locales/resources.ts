import {de} from './de';
import {en} from './en';
import {es} from './es';
import {fr} from './fr';
import {it} from './it';

type InterfaceLanguage = 'en' | 'es' | 'fr' | 'de' | 'it';

/** A translation that lacks an English key does not compile. */
export const resources: Record<InterfaceLanguage, typeof en> = {
  en,
  es,
  fr,
  de,
  it,
};
