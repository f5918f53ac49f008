import {type ReactElement, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import type {Region} from '../../domain/region/types';
import {useRuntime} from '../../providers/hooks';
import {useFormatters} from '../../providers/useFormatters';
import {spacing} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {ProgressBar} from '../../ui/ProgressBar';
import {Text} from '../../ui/Text';
import {showToast} from '../../ui/toast';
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

  if (translateState === 'running') {
    const done = counts ? counts.translatedCount + counts.failedCount : 0;
    const total = counts?.totalCount ?? 0;
    return (
      <View style={styles.progress}>
        <View style={styles.line}>
          <Text variant="secondary" color="textSecondary" style={styles.text}>
            {t(counts ? 'progress' : 'running', {language, done, total})}
          </Text>
          <Button
            variant="text"
            isCompact
            label={t('common:cancel')}
            accessibilityLabel={t('cancel')}
            onPress={() =>
              translations
                .cancel(id)
                .catch(() => showToast(t('common:saveFailed')))
            }
          />
        </View>
        <ProgressBar
          label={t('running', {language})}
          progress={done / Math.max(1, total)}
        />
      </View>
    );
  }

  const isStopped = translateState === 'none';
  const failedCount = counts?.failedCount ?? 0;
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

const styles = StyleSheet.create({
  progress: {marginTop: -spacing.sm},
  line: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
