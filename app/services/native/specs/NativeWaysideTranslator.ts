import {type TurboModule, TurboModuleRegistry} from 'react-native';

/** The operating system's on-device translator. Languages are BCP 47 tags. */
export interface Spec extends TurboModule {
  /** Resolves to a `TranslationAvailability`. */
  getAvailability(sourceLang: string, targetLang: string): Promise<string>;
  /** Resolves to one result per text, null for each text that failed. */
  translateBatch(
    texts: Array<string>,
    sourceLang: string,
    targetLang: string,
  ): Promise<Array<string | null>>;
  openLanguageSettings(): Promise<void>;
}

// Codegen requires the default export.
export default TurboModuleRegistry.get<Spec>('WaysideTranslator');
