import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useTheme} from '../styles/theme';
import {durationsMs, shadows} from '../styles/tokens';
import {ListRow, type ListRowProps} from './ListRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'icon' | 'description' | 'isDisabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is one switch, so the track is a drawing and not a second control. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durationsMs.short,
        }),
      },
    ],
  }));
  const trackColor = isOn ? colors.accent : colors.track;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, {duration: durationsMs.short}),
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <Animated.View style={[styles.track, trackStyle]}>
          <Animated.View
            style={[styles.thumb, {backgroundColor: colors.ring}, thumbStyle]}
          />
        </Animated.View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    boxShadow: shadows.card,
  },
});
