import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import type {Itinerary} from '../../../domain/itinerary/types';
import {getPlaceKey} from '../../../domain/place/identity';
import {useFormatters} from '../../../providers/useFormatters';
import {sizes, spacing} from '../../../styles/tokens';
import {Card} from '../../../ui/Card';
import {ClampedText} from '../../../ui/ClampedText';
import {IconButton} from '../../../ui/IconButton';
import {Tag} from '../../../ui/Tag';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import {PlacePhoto} from '../../place/PlacePhoto';

const MAX_PHOTO_COUNT = 4;
const PHOTO_HEIGHT = 104;

interface ItineraryCardProps {
  itinerary: Itinerary;
  onOpen(): void;
  onOpenMenu(): void;
}

export function ItineraryCard({
  itinerary,
  onOpen,
  onOpenMenu,
}: ItineraryCardProps): ReactElement {
  const {t} = useTranslation('route');
  const {formatDistance, formatDuration} = useFormatters();
  const {name, stops, totalMinutes, distanceM, overTime} = itinerary;
  const details = [
    t('stopCount', {count: stops.length}),
    formatDuration(totalMinutes),
    formatDistance(distanceM),
  ].join(' · ');
  return (
    <Card>
      <Touchable onPress={onOpen}>
        <View style={styles.photos}>
          {stops.slice(0, MAX_PHOTO_COUNT).map(({place}) => (
            <PlacePhoto
              key={getPlaceKey(place)}
              place={place}
              style={styles.photo}
            />
          ))}
        </View>
        <View style={styles.text}>
          <ClampedText variant="cardTitle" numberOfLines={2}>
            {name}
          </ClampedText>
          <View style={styles.details}>
            <Text variant="secondary" color="textSecondary">
              {details}
            </Text>
            {overTime && <Tag tone="error" label={t('itinerary.overTime')} />}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        label={t('itinerary.actions', {name})}
        onPress={onOpenMenu}
        style={styles.menu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: {height: PHOTO_HEIGHT, flexDirection: 'row', gap: 2},
  photo: {flex: 1},
  text: {
    padding: spacing.lg,
    paddingTop: spacing.md,
    paddingRight: sizes.touchTarget + spacing.sm,
    gap: 2,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  menu: {position: 'absolute', top: PHOTO_HEIGHT + 2, right: spacing.sm},
});
