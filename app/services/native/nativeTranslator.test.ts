import '../../../test/native/nativeModules';

import {translatorModule} from '../../../test/native/modules/translator';
import {nativeTranslator} from './nativeTranslator';

it.each([
  ['installed', 'installed'],
  ['notInstalled', 'notInstalled'],
  ['unsupported', 'unsupported'],
  ['unknown', 'unavailable'],
])('reports the native availability %s as %s', async (value, expected) => {
  translatorModule.getAvailability.mockResolvedValueOnce(value);

  expect(await nativeTranslator.getAvailability('it', 'en')).toBe(expected);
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
  translatorModule.translateBatch.mockResolvedValueOnce(['one', undefined, '']);

  expect(
    await nativeTranslator.translateBatch(
      ['uno', 'due', 'tre', 'quattro'],
      'it',
      'en',
    ),
  ).toEqual(['one', null, null, null]);
});
