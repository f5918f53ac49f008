import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useTheme} from '../styles/theme';
import {
  durationsMs,
  maxFontScales,
  radii,
  shadows,
  sizes,
} from '../styles/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';
import type {Option} from './types';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: ReadonlyArray<Option<Value>>;
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const {colors} = useTheme();
  const selectedIndex = options.findIndex(option => option.value === value);
  const segmentPercent = 100 / options.length;
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * segmentPercent}%` as const, {
      duration: durationsMs.medium,
    }),
  }));
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.divider}]}>
      {selectedIndex !== -1 && (
        <Animated.View
          style={[styles.slot, {width: `${segmentPercent}%`}, slideStyle]}>
          <View
            style={[styles.thumb, {backgroundColor: colors.surfaceRaised}]}
          />
        </Animated.View>
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.segment}>
          <Text
            variant="secondaryStrong"
            maxFontSizeMultiplier={maxFontScales.toolbar}
            style={styles.label}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radii.card},
  slot: {position: 'absolute', top: 0, bottom: 0, padding: THUMB_INSET},
  thumb: {
    flex: 1,
    borderRadius: radii.card - THUMB_INSET,
    boxShadow: shadows.card,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    padding: THUMB_INSET,
    justifyContent: 'center',
  },
  label: {textAlign: 'center'},
});
