import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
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
import {NumberedPhoto} from './NumberedPhoto';
import {useIsNarrowScreen} from '../useIsNarrowScreen';
import type {ClockTime} from './useRouteClock';

const TIME_WIDTH = 42;
const MAX_TIME_SCALE = 1.4;

export interface StopRowData extends RouteStop {
  index: number;
  isLast: boolean;
  leg: Leg;
  arrival: ClockTime;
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
  const {fontScale} = useWindowDimensions();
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
  return (
    <View style={[styles.row, {backgroundColor: colors.surface}]}>
      <Touchable
        aria-label={t(isOverTime ? 'stop.labelOverTime' : 'stop.label', {
          number: index + 1,
          title: place.title,
          time: arrival.text,
          details,
        })}
        accessibilityActions={[
          ...(index === 0 ? [] : [{name: 'moveUp', label: t('stop.moveUp')}]),
          ...(isLast ? [] : [{name: 'moveDown', label: t('stop.moveDown')}]),
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(index, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
        }
        onPress={onPress}
        style={styles.target}>
        <View style={{width: TIME_WIDTH * Math.min(fontScale, MAX_TIME_SCALE)}}>
          <Text
            variant="secondaryStrong"
            color={timeColor}
            maxFontSizeMultiplier={MAX_TIME_SCALE}>
            {/* Lets "AM" wrap below the digits. */}
            {arrival.time.replace(/\s/, ' ')}
          </Text>
          {arrival.laterDay !== null && (
            <Text
              variant="small"
              color={timeColor}
              maxFontSizeMultiplier={MAX_TIME_SCALE}>
              {arrival.laterDay}
            </Text>
          )}
        </View>
        <NumberedPhoto
          place={place}
          number={index + 1}
          size={isNarrow ? 40 : 46}
        />
        <View style={styles.text}>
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
