import * as z from 'zod';

import type {Translator} from '../platform/integrations';
import translatorModule, {type Spec} from './specs/NativeWaysideTranslator';

const availabilitySchema = z
  .enum(['installed', 'notInstalled', 'unsupported', 'unavailable'])
  .catch('unavailable');

function requireModule(): Spec {
  if (!translatorModule) {
    throw new Error('Native module WaysideTranslator is not registered');
  }
  return translatorModule;
}

export const nativeTranslator: Translator = {
  async getAvailability(sourceLang, targetLang) {
    return availabilitySchema.parse(
      await translatorModule?.getAvailability(sourceLang, targetLang),
    );
  },
  async translateBatch(texts, sourceLang, targetLang) {
    // Without the languages, iOS would report each text as failed.
    const availability = await nativeTranslator.getAvailability(
      sourceLang,
      targetLang,
    );
    if (availability !== 'installed') {
      throw new Error(
        `Translation from ${sourceLang} to ${targetLang} is ${availability}`,
      );
    }
    const results = await requireModule().translateBatch(
      texts,
      sourceLang,
      targetLang,
    );
    // NSNull can arrive as undefined, and a failed text as an empty string.
    return texts.map((_text, index) => results[index] || null);
  },
  async openLanguageSettings() {
    await requireModule().openLanguageSettings();
  },
};
