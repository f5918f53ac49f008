import {skipToken, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {getPlaceKey} from '../../domain/place/identity';
import type {Place} from '../../domain/place/types';
import {useRuntime} from '../../providers/hooks';
import {useAppSelector} from '../../redux/hooks';
import {selectLanguage} from '../../redux/settingsSlice';
import type {LocalizedText} from './ArticleText';

export interface Summary extends LocalizedText {
  isLoading: boolean;
  hasTranslation: boolean;
  isTranslated: boolean;
  toggleOriginal(): void;
}

/** Returns the text to show: the stored translation, unless the user asks for the original. */
export function useSummary(place: Place | null): Summary {
  const {translations} = useRuntime();
  const chosenLanguage = useAppSelector(selectLanguage);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const {data: translation, isLoading} = useQuery({
    queryKey: [
      'translation',
      place && getPlaceKey(place),
      place?.lastRevisionId,
      chosenLanguage,
    ],
    queryFn: place
      ? () => translations.getTranslation(place, chosenLanguage)
      : skipToken,
    gcTime: 0,
  });
  const shownTranslation = showsOriginal ? null : translation;
  return {
    text: shownTranslation?.text ?? place?.summary ?? '',
    lang: shownTranslation?.targetLang ?? place?.lang ?? chosenLanguage,
    isLoading,
    hasTranslation: Boolean(translation),
    isTranslated: Boolean(shownTranslation),
    toggleOriginal: () => setShowsOriginal(!showsOriginal),
  };
}
