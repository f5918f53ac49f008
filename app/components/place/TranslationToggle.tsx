import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {spacing} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {Tag} from '../../ui/Tag';
import type {Summary} from './useSummary';

export function TranslationToggle({summary}: {summary: Summary}): ReactElement {
  const {t} = useTranslation('translation');
  return (
    <View style={styles.line}>
      {summary.isTranslated ? (
        <Tag tone="accent" icon="sparkles" label={t('label')} />
      ) : (
        <Tag label={t('original')} />
      )}
      <Button
        variant="text"
        isCompact
        label={t(summary.isTranslated ? 'showOriginal' : 'showTranslation')}
        onPress={summary.toggleOriginal}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
});
