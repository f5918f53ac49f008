import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {ProgressBar} from '../../ui/ProgressBar';
import {Text} from '../../ui/Text';

interface TranslationProgressProps {
  /** The name of the target language. */
  language: string;
  processedCount: number;
  /** 0 until the job has counted the summaries. */
  totalCount: number;
  onCancel(): void;
}

export function TranslationProgress({
  language,
  processedCount,
  totalCount,
  onCancel,
}: TranslationProgressProps): ReactElement {
  const {t} = useTranslation('translation');
  const {t: tCommon} = useTranslation();
  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {t(totalCount > 0 ? 'progress' : 'running', {
            language,
            done: processedCount,
            total: totalCount,
          })}
        </Text>
        <Button
          variant="text"
          isCompact
          label={tCommon('cancel')}
          accessibilityLabel={t('cancel')}
          onPress={onCancel}
        />
      </View>
      <ProgressBar
        label={t('running', {language})}
        progress={processedCount / Math.max(1, totalCount)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {marginTop: -spacing.sm},
  // The button's padding extends past the bar, so that its label ends with it.
  line: {marginRight: -spacing.sm, flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1, paddingVertical: spacing.sm},
});
