import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import type {Walk} from '../../../domain/itinerary/types';
import {useFormatters} from '../../../providers/useFormatters';
import {spacing} from '../../../styles/tokens';
import {ProgressBar} from '../../../ui/ProgressBar';
import {Text} from '../../../ui/Text';

export function WalkHeader({
  walk,
  label,
}: {
  walk: Walk;
  label: string;
}): ReactElement {
  const {t} = useTranslation('route');
  const {formatTime} = useFormatters();
  const doneCount = walk.stops.filter(stop => stop.status !== 'pending').length;
  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <Text variant="captionStrong" color="accentText">
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('walk.endsAt', {time: formatTime(new Date(walk.endAtMs))})}
        </Text>
      </View>
      <ProgressBar
        progress={doneCount / walk.stops.length}
        label={t('walk.progress')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.xs + 2},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
