import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../styles/theme';
import {radii, shadows, sizes} from '../styles/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';
import type {Option} from './types';

const SEGMENT_INSET = 3;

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
  const selectedStyle = {
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.card,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.divider}]}>
      {options.map(option => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}>
          <View
            style={[styles.segment, option.value === value && selectedStyle]}>
            <Text variant="secondaryStrong" style={styles.label}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radii.card},
  target: {flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.card - SEGMENT_INSET,
  },
  label: {textAlign: 'center'},
});
