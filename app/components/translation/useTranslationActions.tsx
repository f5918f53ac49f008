import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Region} from '../../domain/region/types';
import {useRuntime} from '../../providers/hooks';
import type {ListRowProps} from '../../ui/ListRow';
import {ConfirmDialog} from '../../ui/overlay/ConfirmDialog';
import {showToast} from '../../ui/toast';
import {LanguageSheet} from '../settings/LanguageSheet';
import {useTargetLanguages} from './useTargetLanguages';
import {useTranslateRegion} from './useTranslateRegion';

interface TranslationActions {
  actions: ListRowProps[];
  /** Why the Translate action is hidden. */
  explanation: string | null;
  /** Render it outside the action sheet, which closes before these open. */
  overlays: ReactElement;
}

export function useTranslationActions(
  region: Region | null,
): TranslationActions {
  const {t} = useTranslation(['translation', 'common']);
  const {translations} = useRuntime();
  const {translateRegion, installDialog} = useTranslateRegion();
  const languages = useTargetLanguages();
  const [pickerRegion, setPickerRegion] = useState<Region | null>(null);
  const [removalRegionId, setRemovalRegionId] = useState<string | null>(null);
  const isUnavailable = region?.translateState === 'unavailable';

  const actions: ListRowProps[] = [];
  if (region?.isUsableOffline && !isUnavailable) {
    actions.push({
      label: t('translate'),
      description: t('translateHint'),
      icon: 'language-outline',
      onPress: () => setPickerRegion(region),
    });
  }
  if (region?.translateLang) {
    actions.push({
      label: t('remove'),
      icon: 'remove-circle-outline',
      onPress: () => setRemovalRegionId(region.id),
    });
  }

  return {
    actions,
    explanation: isUnavailable ? t('unavailable') : null,
    overlays: (
      <>
        <LanguageSheet
          isOpen={pickerRegion !== null}
          onClose={() => setPickerRegion(null)}
          title={t('chooseLanguage')}
          languages={languages}
          value={pickerRegion?.translateLang ?? null}
          onChange={lang =>
            pickerRegion && translateRegion(pickerRegion.id, lang)
          }
        />
        <ConfirmDialog
          isOpen={removalRegionId !== null}
          onClose={() => setRemovalRegionId(null)}
          title={t('removeTitle')}
          message={t('removeMessage')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() =>
            removalRegionId &&
            translations
              .removeTranslations(removalRegionId)
              .catch(() => showToast(t('common:saveFailed')))
          }
        />
        {installDialog}
      </>
    ),
  };
}
