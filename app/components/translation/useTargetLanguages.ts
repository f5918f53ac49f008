import {
  getLanguage,
  getLanguageForLocales,
  type Language,
  LANGUAGES,
} from '../../domain/language';
import {useServices} from '../../providers/hooks';
import {useAppSelector} from '../../redux/hooks';
import {selectLanguage} from '../../redux/settingsSlice';

/** Returns every language, starting with the article language and the phone's. */
export function useTargetLanguages(): Language[] {
  const {device} = useServices();
  const articleLanguage = getLanguage(useAppSelector(selectLanguage));
  const phoneLanguage = getLanguageForLocales(device.getLocaleTags());
  return [...new Set([articleLanguage, phoneLanguage, ...LANGUAGES])];
}
