import './nativeModules';

import fs from 'node:fs';
import {fileURLToPath} from 'node:url';

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';

import {createNativeFileSystem} from '../../app/services/native/createNativeFileSystem';
import {createNativeNotifier} from '../../app/services/native/createNativeNotifier';
import {createNativeSharing} from '../../app/services/native/createNativeSharing';
import {createNativeSpeech} from '../../app/services/native/createNativeSpeech';
import {nativeLinks} from '../../app/services/native/nativeLinks';
import {nativeTranslator} from '../../app/services/native/nativeTranslator';
import {describeNotifierContract} from '../contracts/notifier';
import {
  describeLinksContract,
  describeSharingContract,
} from '../contracts/sharing';
import {describeSpeechContract} from '../contracts/speech';
import {describeTranslatorContract} from '../contracts/translator';
import {pendingNotifications, tapNotification} from './modules/notifee';
import {getSharedFileUrl, offerFile, pickerModule} from './modules/sharing';
import {speechModule} from './modules/speech';
import {translatorModule} from './modules/translator';

describeNotifierContract(() => ({
  notifier: createNativeNotifier(createAsyncStorage('test')),
  getPending: () =>
    [...pendingNotifications].map(([id, {timestamp}]) => ({
      id,
      timeMs: timestamp,
    })),
  deliverAndTap: id => tapNotification(id, 'background'),
}));

describeTranslatorContract(() => {
  const {getAvailability, translateBatch} = translatorModule;
  let failingText;
  getAvailability.mockResolvedValue('installed');
  translateBatch.mockImplementation(async texts =>
    texts.map(text => (text === failingText ? null : text.toUpperCase())),
  );
  return {
    translator: nativeTranslator,
    setAvailability: availability =>
      getAvailability.mockResolvedValue(availability),
    setFailingText: text => (failingText = text),
  };
});

describeSpeechContract(() => ({
  speech: createNativeSpeech(),
  finishUtterance: () =>
    speechModule.onFinish.emit({
      id: speechModule.speakWithOptions.mock.lastCall[0],
    }),
}));

describeSharingContract(() => ({
  sharing: createNativeSharing(createNativeFileSystem()),
  getSharedText: () =>
    fs.readFileSync(fileURLToPath(getSharedFileUrl()), 'utf8'),
  setPickedText: text =>
    text === null
      ? pickerModule.pick.mockRejectedValue({code: 'OPERATION_CANCELED'})
      : offerFile(text, Buffer.byteLength(text)),
}));

describeLinksContract(() => ({
  links: nativeLinks,
  getOpenedUrls: () => Linking.openURL.mock.calls.flat(),
}));
