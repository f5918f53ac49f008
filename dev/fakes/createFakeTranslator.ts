import type {Translator} from '../../app/services/platform/integrations';
import type {Recorder} from './createRecorder';
import type {FakeProcess} from './FakeProcess';

/** Returns what the fake translator makes of `text`, such as `[es] A museum.` */
function getFakeTranslation(text: string, targetLang: string): string {
  return `[${targetLang}] ${text}`;
}

export function createFakeTranslator(
  appProcess: FakeProcess,
  {record}: Recorder,
): Translator {
  const {device} = appProcess;

  function getAvailability(sourceLang: string, targetLang: string) {
    const availability = device.getState().translationAvailability;
    return sourceLang === targetLang && availability !== 'unavailable'
      ? 'unsupported'
      : availability;
  }

  async function translateTexts(
    texts: string[],
    sourceLang: string,
    targetLang: string,
  ): Promise<Array<string | null>> {
    const availability = getAvailability(sourceLang, targetLang);
    if (availability !== 'installed') {
      throw new Error(
        `Translation from ${sourceLang} to ${targetLang} is ${availability}`,
      );
    }
    record(records =>
      records.translatedBatches.push({texts, sourceLang, targetLang}),
    );
    const {translationDelayMs, failingTranslationTexts} = device.getState();
    if (translationDelayMs > 0) {
      await new Promise<void>(resolve =>
        appProcess.startTimer(resolve, translationDelayMs),
      );
    }
    return texts.map(text =>
      failingTranslationTexts.some(failingText => text.includes(failingText))
        ? null
        : getFakeTranslation(text, targetLang),
    );
  }

  return {
    getAvailability: async (sourceLang, targetLang) =>
      getAvailability(sourceLang, targetLang),
    translateBatch: (texts, sourceLang, targetLang) =>
      appProcess.runOperation(
        {name: 'translator.translateBatch', target: targetLang},
        () => translateTexts(texts, sourceLang, targetLang),
      ),
    openLanguageSettings: async () =>
      record(records => records.openedSettings.push('languages')),
  };
}
