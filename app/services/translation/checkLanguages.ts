import {getLanguage} from '../../domain/language';
import type {PlaceEntry} from '../../domain/place/types';
import type {Translator} from '../platform/integrations';
import type {TranslationStart} from './types';

/** Leaves out the articles in `targetLang` and in its other script variants. */
export function filterForeignEntries(
  entries: readonly PlaceEntry[],
  targetLang: string,
): PlaceEntry[] {
  const targetWiki = getLanguage(targetLang).wiki;
  return entries.filter(({lang}) => getLanguage(lang).wiki !== targetWiki);
}

/** `unavailable` describes the device, so any language pair reveals it. */
export async function hasTranslationModel(
  translator: Translator,
): Promise<boolean> {
  return (await translator.getAvailability('en', 'es')) !== 'unavailable';
}

/**
 * A job starts if at least one source language is installed and none is merely
 * missing. Summaries in an unsupported language then count as failed.
 */
export async function checkLanguages(
  translator: Translator,
  entries: readonly PlaceEntry[],
  targetLang: string,
): Promise<TranslationStart> {
  const sourceLangs = new Set(
    filterForeignEntries(entries, targetLang).map(({lang}) => lang),
  );
  let result: TranslationStart = {status: 'notNeeded'};
  for (const sourceLang of sourceLangs) {
    const status = await translator.getAvailability(
      getLanguage(sourceLang).tag,
      getLanguage(targetLang).tag,
    );
    if (status === 'unavailable') {
      return {status};
    }
    if (status === 'notInstalled') {
      return {status, sourceLang};
    }
    if (status === 'installed') {
      result = {status: 'started'};
    } else if (result.status === 'notNeeded') {
      result = {status, sourceLang};
    }
  }
  return result;
}
