import {type ReactElement, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import type {Region} from '../../domain/region/types';
import {useRuntime} from '../../providers/hooks';
import {useFormatters} from '../../providers/useFormatters';
import {Notice} from '../../ui/Notice';
import {showToast} from '../../ui/toast';
import {TranslationProgress} from './TranslationProgress';
import {useTranslateRegion} from './useTranslateRegion';

/** Shows a translation that is running, was stopped or has failures. */
export function TranslationStatus({
  region: {id, translateLang, translateState},
}: {
  region: Region;
}): ReactElement | null {
  const {t} = useTranslation(['translation', 'common']);
  const {formatLanguage} = useFormatters();
  const {translations} = useRuntime();
  const {translateRegion, installDialog} = useTranslateRegion();
  const counts = useSyncExternalStore(translations.subscribe, () =>
    translations.getCounts(id),
  );
  if (translateLang === null || translateState === 'unavailable') {
    return null;
  }
  const language = formatLanguage(translateLang);
  const failedCount = counts?.failedCount ?? 0;

  if (translateState === 'running') {
    return (
      <TranslationProgress
        language={language}
        processedCount={(counts?.translatedCount ?? 0) + failedCount}
        totalCount={counts?.totalCount ?? 0}
        onCancel={() =>
          translations.cancel(id).catch(() => showToast(t('common:saveFailed')))
        }
      />
    );
  }

  const isStopped = translateState === 'none';
  return isStopped || failedCount > 0 ? (
    <>
      <Notice
        tone={isStopped ? 'neutral' : 'warning'}
        icon="language"
        message={
          isStopped
            ? t('stopped', {language})
            : t('failed', {count: failedCount})
        }
        action={{
          label: t(isStopped ? 'continue' : 'common:retry'),
          onPress: () => translateRegion(id, translateLang),
        }}
      />
      {installDialog}
    </>
  ) : null;
}
