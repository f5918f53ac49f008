import type {
  TranslationAvailability,
  Translator,
} from '../../app/services/platform/integrations';

interface TranslatorHarness {
  /** The languages are installed at first. */
  translator: Translator;
  setAvailability(availability: TranslationAvailability): void;
  setFailingText(text: string): void;
}

export function describeTranslatorContract(
  createHarness: () => TranslatorHarness,
): void {
  describe('Translator contract', () => {
    it.each([
      'installed',
      'notInstalled',
      'unsupported',
      'unavailable',
    ] as const)('reports the availability %s', async availability => {
      const {translator, setAvailability} = createHarness();
      setAvailability(availability);
      expect(await translator.getAvailability('en', 'es')).toBe(availability);
    });

    it('returns null only at the index of a text that failed', async () => {
      const {translator, setFailingText} = createHarness();
      setFailingText('second');
      expect(
        await translator.translateBatch(
          ['first', 'second', 'third'],
          'en',
          'es',
        ),
      ).toEqual([expect.any(String), null, expect.any(String)]);
    });

    it('rejects a batch if the languages are not installed', async () => {
      const {translator, setAvailability} = createHarness();
      setAvailability('notInstalled');
      await expect(
        translator.translateBatch(['text'], 'en', 'es'),
      ).rejects.toThrow();
    });
  });
}
