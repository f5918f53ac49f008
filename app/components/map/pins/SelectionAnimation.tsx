import {type ReactElement, type ReactNode, useLayoutEffect} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {PIN_DIAMETERS} from '../../../domain/clustering/pinGeometry';
import {durationsMs} from '../../../styles/tokens';

const START_SCALE = PIN_DIAMETERS.photo / PIN_DIAMETERS.selected;
const GROWTH = {
  duration: durationsMs.medium,
  easing: Easing.out(Easing.back(2)),
};

interface SelectionAnimationProps {
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Grows a pin from its normal size when it becomes selected. */
export function SelectionAnimation({
  isSelected,
  style,
  children,
}: SelectionAnimationProps): ReactElement {
  const scale = useSharedValue(1);
  useLayoutEffect(() => {
    if (isSelected) {
      scale.set(
        withSequence(
          withTiming(START_SCALE, {duration: 0}),
          withTiming(1, GROWTH),
        ),
      );
    }
  }, [isSelected, scale]);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
}
