import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getLanguage} from '../../domain/language';
import {useServices} from '../../providers/hooks';
import {showToast} from '../../ui/toast';

interface ReadAloud {
  isSpeaking: boolean;
  toggleSpeech(): void;
}

/** Speaks `text` in the article language `lang`, until either changes or the view closes. */
export function useReadAloud(text: string, lang: string): ReadAloud {
  const {t} = useTranslation('place');
  const {speech} = useServices();
  const [spokenText, setSpokenText] = useState<string | null>(null);
  const isSpeaking = spokenText === text;

  useEffect(() => {
    if (!isSpeaking) {
      return undefined;
    }
    let isCurrent = true;
    void speech
      .speak(text, getLanguage(lang).tag)
      .catch(() => showToast(t('speechFailed')))
      .then(() => isCurrent && setSpokenText(null));
    return () => {
      isCurrent = false;
      setSpokenText(null);
      void speech.stop();
    };
  }, [isSpeaking, lang, speech, t, text]);

  return {
    isSpeaking,
    toggleSpeech: () => setSpokenText(isSpeaking ? null : text),
  };
}
