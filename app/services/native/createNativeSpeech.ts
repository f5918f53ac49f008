import TextToSpeech from '@mhpdev/react-native-speech';

import {combineSubscriptions} from '../combineSubscriptions';
import {createEmitter} from '../createEmitter';
import type {Unsubscribe} from '../platform/device';
import type {Speech} from '../platform/integrations';

/** Resolves to the id of the utterance when it is queued, not when it ends. */
function queueUtterance(text: string, lang: string): Promise<string> {
  // Android rejects a longer text.
  return TextToSpeech.speak(text.slice(0, TextToSpeech.maxInputLength), {
    language: lang,
    ducking: true,
    silentMode: 'ignore',
  });
}

export function createNativeSpeech(): Speech {
  // The library emits no event for a queued utterance that `stop` discards.
  const stopRequests = createEmitter();

  return {
    speak(text, lang) {
      let unsubscribe: Unsubscribe | undefined;
      return new Promise<void>((resolve, reject) => {
        const utteranceId = queueUtterance(text, lang);
        utteranceId.catch(reject);

        /** An event can precede the resolution of `utteranceId`. */
        function settleOn(
          subscribe: typeof TextToSpeech.onFinish,
          settle: () => void,
        ): Unsubscribe {
          const subscription = subscribe(event => {
            utteranceId.then(id => id === event.id && settle(), reject);
          });
          return () => subscription.remove();
        }

        unsubscribe = combineSubscriptions(
          settleOn(TextToSpeech.onFinish, resolve),
          settleOn(TextToSpeech.onStopped, resolve),
          settleOn(TextToSpeech.onError, () =>
            reject(new Error(`Speech synthesis failed for language ${lang}`)),
          ),
          stopRequests.subscribe(resolve),
        );
      }).finally(() => unsubscribe?.());
    },
    stop() {
      stopRequests.emit();
      return TextToSpeech.stop();
    },
  };
}
