import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getRegionProgress} from '../../domain/saved/regionProgress';
import {useAppSelector} from '../../redux/hooks';
import {selectSeenIdentities} from '../../redux/savedSlice';
import {useTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';
import {Card} from '../../ui/Card';
import {ClampedText} from '../../ui/ClampedText';
import {ProgressBar} from '../../ui/ProgressBar';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import type {RegionPlaces} from './useRegionPlaces';

interface RegionProgressCardProps {
  region: RegionPlaces;
  isSelected: boolean;
  /** Absent if there is no other region to select. */
  onSelect?(): void;
}

export function RegionProgressCard({
  region,
  isSelected,
  onSelect,
}: RegionProgressCardProps): ReactElement {
  const {t} = useTranslation('saved');
  const {colors} = useTheme();
  const seenIdentities = useAppSelector(selectSeenIdentities);
  const {allPlaces, topSights} = useMemo(
    () => getRegionProgress(region.places, seenIdentities),
    [region.places, seenIdentities],
  );
  const borderColor =
    onSelect && isSelected ? colors.accent : colors.transparent;
  const card = (
    <Card style={[styles.card, {borderColor}]}>
      <View style={styles.titleLine}>
        <ClampedText variant="cardTitle" numberOfLines={2} style={styles.name}>
          {region.name}
        </ClampedText>
        <Text variant="secondaryStrong" color="success">
          {t('unseen.seenCount', {...allPlaces})}
        </Text>
      </View>
      <ProgressBar
        color="success"
        label={t('unseen.progressLabel', {name: region.name})}
        progress={allPlaces.seenCount / allPlaces.placeCount}
      />
      {topSights.placeCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('unseen.topSights', {...topSights})}
        </Text>
      )}
    </Card>
  );
  return onSelect ? (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md, borderWidth: 2, gap: spacing.sm},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {flexShrink: 1},
});
