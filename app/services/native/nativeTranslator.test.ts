import '../../../test/native/nativeModules';

import {translatorModule} from '../../../test/native/modules/translator';
import {nativeTranslator} from './nativeTranslator';

it('reports an unknown native availability as unavailable', async () => {
  translatorModule.getAvailability.mockResolvedValueOnce('unknown');

  expect(await nativeTranslator.getAvailability('it', 'en')).toBe(
    'unavailable',
  );
});

it('is unavailable if the native module is not registered', async () => {
  let translator;
  jest.isolateModules(() => {
    jest.doMock('./specs/NativeWaysideTranslator', () => null);
    translator = require('./nativeTranslator').nativeTranslator;
  });

  expect(await translator.getAvailability('it', 'en')).toBe('unavailable');
});

it('returns one result per text, null for each failure', async () => {
  translatorModule.getAvailability.mockResolvedValueOnce('installed');
  translatorModule.translateBatch.mockResolvedValueOnce(['one', undefined, '']);

  expect(
    await nativeTranslator.translateBatch(
      ['uno', 'due', 'tre', 'quattro'],
      'it',
      'en',
    ),
  ).toEqual(['one', null, null, null]);
});
