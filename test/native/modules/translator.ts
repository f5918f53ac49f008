/** The app's own TurboModule, on a phone without a translation model. */
export const translatorModule = {
  getAvailability: jest.fn(async () => 'unavailable'),
  translateBatch: jest.fn(),
  openLanguageSettings: jest.fn(async () => {}),
};
