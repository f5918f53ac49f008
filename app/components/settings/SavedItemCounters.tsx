import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {SavedItemCounts} from '../../domain/saved/types';
import {useFormatters} from '../../providers/useFormatters';
import {useTheme} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';
import {Text} from '../../ui/Text';

const KINDS = ['favourites', 'visits', 'itineraries'] as const;

export function SavedItemCounters({
  counts,
}: {
  counts: SavedItemCounts;
}): ReactElement {
  const {t} = useTranslation('settings');
  const {colors} = useTheme();
  const {formatNumber} = useFormatters();
  return (
    <View style={styles.counters}>
      {KINDS.map(kind => (
        <View
          key={kind}
          accessible
          style={[styles.counter, {backgroundColor: colors.surfaceVariant}]}>
          <Text variant="cardTitle">{formatNumber(counts[kind])}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`backup.counters.${kind}`, {count: counts[kind]})}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counters: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  counter: {
    flexGrow: 1,
    minWidth: '30%',
    padding: spacing.sm,
    borderRadius: radii.thumbnail,
    alignItems: 'center',
  },
});
