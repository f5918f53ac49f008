import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {getCompassPoint} from '../../domain/geo/compassPoint';
import {getBearing, getDistanceM} from '../../domain/geo/sphere';
import type {Coordinate} from '../../domain/geo/types';
import {getWalkingMinutes} from '../../domain/itinerary/walkingTime';
import {useFormatters} from '../../providers/useFormatters';
import {selectPosition} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {spacing} from '../../styles/tokens';
import {Text} from '../../ui/Text';
import {BearingArrow} from './BearingArrow';
import {useHeading} from './HeadingProvider';

const MAX_WALKING_MINUTES = 90;
/** A closer place is within the error of the position, so it has no direction or walking time. */
const MIN_WALKING_DISTANCE_M = 10;

interface PlaceDistanceProps {
  place: Coordinate;
  /** Defaults to the user's current position. */
  origin?: Coordinate;
  showsWalkingTime?: boolean;
}

/** Renders nothing without an origin. A position update re-renders only this line. */
export function PlaceDistance({
  place,
  origin,
  showsWalkingTime = false,
}: PlaceDistanceProps): ReactElement | null {
  const {t} = useTranslation('place');
  const {formatDistance, formatDuration} = useFormatters();
  const isCompassMissing = useHeading() === null;
  const from = useAppSelector(state => origin ?? selectPosition(state));
  if (from === null) {
    return null;
  }
  const distanceM = getDistanceM(from, place);
  const bearing = getBearing(from, place);
  const walkingMinutes = Math.max(1, getWalkingMinutes(distanceM));
  const isAway = distanceM >= MIN_WALKING_DISTANCE_M;
  return (
    <View style={styles.line}>
      {isAway && <BearingArrow bearing={bearing} />}
      <Text variant="secondaryStrong" color="accentText">
        {formatDistance(distanceM)}
      </Text>
      {isAway && isCompassMissing && (
        <Text variant="secondary" color="textSecondary">
          {t(`compassPoints.${getCompassPoint(bearing)}`)}
        </Text>
      )}
      {isAway && showsWalkingTime && walkingMinutes <= MAX_WALKING_MINUTES && (
        <Text variant="secondary" color="textSecondary">
          · {t('walkingTime', {duration: formatDuration(walkingMinutes)})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
