import type {ReactElement} from 'react';
import {type LayoutRectangle, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useTheme} from '../../styles/theme';
import {durationsMs} from '../../styles/tokens';

const SLIDE = {duration: durationsMs.medium};

/** Slides to the tab with `layout`. */
export function TabUnderline({
  layout: {x, width},
}: {
  layout: LayoutRectangle;
}): ReactElement {
  const {colors} = useTheme();
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(x, SLIDE),
    width: withTiming(width, SLIDE),
  }));
  return (
    <Animated.View
      style={[styles.underline, {backgroundColor: colors.accent}, slideStyle]}
    />
  );
}

const styles = StyleSheet.create({
  underline: {position: 'absolute', bottom: 0, height: 2},
});
