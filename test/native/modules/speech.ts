import {Platform} from 'react-native';

import {createModuleEvent} from './events';

/** The id of an utterance is its text. */
export const speechModule = {
  getConstants: () => (Platform.OS === 'android' ? {maxInputLength: 4000} : {}),
  speakWithOptions: jest.fn(async (text, _options) => text),
  stop: jest.fn(async () => {}),
  onError: createModuleEvent(),
  onFinish: createModuleEvent(),
  onStopped: createModuleEvent(),
};
