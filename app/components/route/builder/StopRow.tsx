import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Sortable from 'react-native-sortables';

import type {Leg} from '../../../domain/itinerary/schedule';
import type {RouteStop} from '../../../domain/itinerary/types';
import {useFormatters} from '../../../providers/useFormatters';
import {useTheme} from '../../../styles/theme';
import {sizes, spacing} from '../../../styles/tokens';
import {ClampedText} from '../../../ui/ClampedText';
import {Icon} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import {useIsLargeText} from '../../../ui/useIsLargeText';
import {useIsNarrowScreen} from '../useIsNarrowScreen';
import {ArrivalTime} from './ArrivalTime';
import {NumberedPhoto} from './NumberedPhoto';
import type {ClockTime} from './useRouteClock';

export interface StopRowData extends RouteStop {
  index: number;
  isLast: boolean;
  leg: Leg;
  /** Null from the first leg that is too far to walk. */
  arrival: ClockTime | null;
  isOverTime: boolean;
}

interface StopRowProps {
  row: StopRowData;
  onPress(): void;
  onMove(fromIndex: number, toIndex: number): void;
}

export function StopRow({row, onPress, onMove}: StopRowProps): ReactElement {
  const {t} = useTranslation('route');
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const {formatDistance, formatDuration} = useFormatters();
  const {place, dwellMin, index, isLast, leg, arrival, isOverTime} = row;

  function describeLeg(): string {
    if (!leg.isWalkable) {
      return t('stop.farAway', {distance: formatDistance(leg.distanceM)});
    }
    return leg.minutes === 0
      ? t('stop.noWalk')
      : t('stop.walk', {duration: formatDuration(leg.minutes)});
  }

  const details = `${describeLeg()} · ${t('stop.stay', {duration: formatDuration(dwellMin)})}`;
  const timeColor = isOverTime ? 'error' : 'textPrimary';

  function getLabel(): string {
    const values = {number: index + 1, title: place.title, details};
    if (arrival === null) {
      return `${t('stop.marker', values)}, ${details}`;
    }
    return t(isOverTime ? 'stop.labelOverTime' : 'stop.label', {
      ...values,
      time: arrival.text,
    });
  }

  return (
    <View style={[styles.row, {backgroundColor: colors.surface}]}>
      <Touchable
        aria-label={getLabel()}
        accessibilityActions={[
          ...(index === 0 ? [] : [{name: 'moveUp', label: t('stop.moveUp')}]),
          ...(isLast ? [] : [{name: 'moveDown', label: t('stop.moveDown')}]),
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(index, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
        }
        onPress={onPress}
        style={styles.target}>
        {!isLargeText && <ArrivalTime arrival={arrival} color={timeColor} />}
        <NumberedPhoto
          place={place}
          number={index + 1}
          size={isNarrow ? 40 : 46}
        />
        <View style={styles.text}>
          {isLargeText && arrival && (
            <Text variant="captionStrong" color={timeColor}>
              {arrival.text}
            </Text>
          )}
          <ClampedText variant="bodyStrong" numberOfLines={2}>
            {place.title}
          </ClampedText>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
          {isOverTime && (
            <Text variant="small" color="error">
              {t('stop.overTime')}
            </Text>
          )}
        </View>
      </Touchable>
      <Sortable.Handle>
        <View testID={`stop-handle-${index + 1}`} style={styles.handle}>
          <Icon name="reorder-two-outline" size={24} color="textSecondary" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
  },
  target: {
    flex: 1,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: {flex: 1},
  handle: {
    width: sizes.touchTarget,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
