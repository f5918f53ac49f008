import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useFormatters} from '../../../providers/useFormatters';
import {maxFontScales, spacing, typography} from '../../../styles/tokens';
import {Notice} from '../../../ui/Notice';
import {ProgressBar} from '../../../ui/ProgressBar';
import {Skeleton} from '../../../ui/Skeleton';
import {Text} from '../../../ui/Text';
import {useStorageUsage} from './useStorageUsage';

/** Keeps a small region visible on a large disk. */
const MIN_VISIBLE_SHARE = 0.02;
const LABEL_PROPS = {
  variant: 'secondary',
  color: 'textSecondary',
  maxFontSizeMultiplier: maxFontScales.toolbar,
} as const;

function getUsedShare(usedBytes: number, freeBytes: number | null): number {
  return usedBytes === 0
    ? 0
    : Math.max(
        MIN_VISIBLE_SHARE,
        usedBytes / (usedBytes + (freeBytes ?? Infinity)),
      );
}

export function StorageMeter(): ReactElement {
  const {t} = useTranslation('regions');
  const {t: tCommon} = useTranslation();
  const {formatSize} = useFormatters();
  const {data: usage, isError, refetch} = useStorageUsage();
  if (!usage && isError) {
    return (
      <Notice
        message={t('storage.failed')}
        action={{label: tCommon('retry'), onPress: refetch}}
      />
    );
  }
  return (
    <View style={styles.meter}>
      {usage ? (
        <View style={styles.labels}>
          <Text {...LABEL_PROPS}>
            {t('storage.used', {size: formatSize(usage.usedBytes)})}
          </Text>
          {usage.freeBytes !== null && (
            <Text {...LABEL_PROPS}>
              {t('storage.free', {size: formatSize(usage.freeBytes)})}
            </Text>
          )}
        </View>
      ) : (
        <View style={styles.labels}>
          <Skeleton width={80} height={typography.secondary.lineHeight} />
          <Skeleton width={70} height={typography.secondary.lineHeight} />
        </View>
      )}
      <ProgressBar
        label={t('storage.label')}
        progress={usage ? getUsedShare(usage.usedBytes, usage.freeBytes) : 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {paddingBottom: spacing.xs, gap: spacing.xs + 2},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
