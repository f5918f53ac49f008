import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {spacing} from '../../styles/tokens';
import {Card} from '../../ui/Card';
import {Skeleton} from '../../ui/Skeleton';
import {ROW_PHOTO_SIZE} from './PlaceRow';

export function PlaceRowSkeletons({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={ROW_PHOTO_SIZE} height={ROW_PHOTO_SIZE} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="45%" height={11} />
            <Skeleton width="22%" height={11} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  row: {
    padding: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  lines: {flex: 1, gap: spacing.sm},
});
