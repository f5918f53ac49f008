import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Region} from '../../domain/region/types';
import {useFormatters} from '../../providers/useFormatters';
import {Tag} from '../../ui/Tag';

export function TranslationTag({
  region,
}: {
  region: Region;
}): ReactElement | null {
  const {t} = useTranslation('translation');
  const {formatLanguage} = useFormatters();
  const {translateLang, translateState} = region;
  return translateLang !== null && translateState === 'done' ? (
    <Tag
      icon="language"
      label={t('done', {language: formatLanguage(translateLang)})}
    />
  ) : null;
}
