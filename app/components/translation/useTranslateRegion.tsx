import {type ReactElement, useState} from 'react';
import {Platform} from 'react-native';
import {useTranslation} from 'react-i18next';

import {useRuntime} from '../../providers/hooks';
import {useFormatters} from '../../providers/useFormatters';
import {ConfirmDialog} from '../../ui/overlay/ConfirmDialog';
import {showToast} from '../../ui/toast';

interface LanguageNames {
  source: string;
  target: string;
}

interface TranslateRegion {
  /** Starts the job, or tells the user why it cannot start. */
  translateRegion(regionId: string, targetLang: string): void;
  installDialog: ReactElement;
}

export function useTranslateRegion(): TranslateRegion {
  const {t} = useTranslation(['translation', 'common']);
  const {formatLanguage} = useFormatters();
  const {translations, services} = useRuntime();
  const [missingLanguages, setMissingLanguages] = useState<LanguageNames>();

  async function startJob(regionId: string, targetLang: string): Promise<void> {
    const result = await translations.translate(regionId, targetLang);
    const names = {
      source: 'sourceLang' in result ? formatLanguage(result.sourceLang) : '',
      target: formatLanguage(targetLang),
    };
    if (result.status === 'notInstalled') {
      setMissingLanguages(names);
    } else if (result.status !== 'started') {
      showToast(t(result.status, names));
    }
  }

  return {
    translateRegion(regionId, targetLang) {
      startJob(regionId, targetLang).catch(() => showToast(t('startFailed')));
    },
    installDialog: (
      <ConfirmDialog
        isOpen={missingLanguages !== undefined}
        onClose={() => setMissingLanguages(undefined)}
        title={t('notInstalled.title')}
        message={t(
          Platform.OS === 'ios' ? 'notInstalled.ios' : 'notInstalled.android',
          {...missingLanguages},
        )}
        confirmLabel={t('common:openSettings')}
        onConfirm={() =>
          services.translator
            .openLanguageSettings()
            .catch(() => showToast(t('common:openFailed')))
        }
      />
    ),
  };
}
