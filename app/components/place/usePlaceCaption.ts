import {useTranslation} from 'react-i18next';

import {capitalizeText} from '../../domain/capitalizeText';
import {getLanguage} from '../../domain/language';
import type {PlaceEntry} from '../../domain/place/types';
import {useAppSelector} from '../../redux/hooks';
import {selectLanguage} from '../../redux/settingsSlice';

interface PlaceCaption {
  /** The article's description, or else the name of its category. */
  description: string;
  /** The article's language, if it is not the chosen one. */
  languageName: string | null;
}

export function usePlaceCaption(place: PlaceEntry): PlaceCaption {
  const {t} = useTranslation('place');
  const chosenLanguage = useAppSelector(selectLanguage);
  const description = place.description || t(`categories.${place.category}`);
  return {
    description: capitalizeText(description),
    languageName:
      place.lang === chosenLanguage ? null : getLanguage(place.lang).nativeName,
  };
}
