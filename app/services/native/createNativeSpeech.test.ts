import '../../../test/native/nativeModules';

import {Platform} from 'react-native';

import {flushEvents} from '../../../test/contracts/flushEvents';
import {speechModule} from '../../../test/native/modules/speech';
import {createNativeSpeech} from './createNativeSpeech';

const speech = createNativeSpeech();

afterEach(() => speech.stop());

it('resolves when its own utterance ends, not when it is queued', async () => {
  const handleEnd = jest.fn();
  speech.speak('second', 'it').then(handleEnd);
  speechModule.onFinish.emit({id: 'first'});
  await flushEvents();
  expect(handleEnd).not.toHaveBeenCalled();

  speechModule.onFinish.emit({id: 'second'});
  await flushEvents();
  expect(handleEnd).toHaveBeenCalled();
});

it('resolves a queued utterance on stop, for which the library emits nothing', async () => {
  const utterance = speech.speak('text', 'en');
  await speech.stop();

  await expect(utterance).resolves.toBeUndefined();
  expect(speechModule.stop).toHaveBeenCalled();
});

it('rejects if the synthesis fails', async () => {
  const utterance = speech.speak('text', 'en');
  speechModule.onError.emit({id: 'text'});

  await expect(utterance).rejects.toThrow('failed for language en');
});

it('rejects if the engine cannot start', async () => {
  speechModule.speakWithOptions.mockRejectedValueOnce(new Error('No engine'));

  await expect(speech.speak('text', 'en')).rejects.toThrow('No engine');
});

it('speaks in the given language, also in silent mode', () => {
  speech.speak('testo', 'it');

  expect(speechModule.speakWithOptions).toHaveBeenCalledWith(
    'testo',
    expect.objectContaining({language: 'it', silentMode: 'ignore'}),
  );
});

it("truncates a text to Android's maximum length", () => {
  speech.speak('a'.repeat(5000), 'en');

  expect(speechModule.speakWithOptions.mock.calls[0][0]).toHaveLength(
    Platform.OS === 'android' ? 4000 : 5000,
  );
});
