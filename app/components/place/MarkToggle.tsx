import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type {ColorName} from '../../styles/colors';
import {durationsMs, maxFontScales, sizes, spacing} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';

const PEAK_SCALE = 1.3;

interface MarkToggleProps {
  label: string;
  icon: 'heart' | 'checkmark-circle';
  activeColor: ColorName;
  isOn: boolean;
  onPress(): void;
}

export function MarkToggle({
  label,
  icon,
  activeColor,
  isOn,
  onPress,
}: MarkToggleProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  function handlePress(): void {
    const timing = {duration: durationsMs.short};
    scale.set(
      withSequence(withTiming(PEAK_SCALE, timing), withTiming(1, timing)),
    );
    onPress();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      aria-label={label}
      onPress={handlePress}
      style={styles.toggle}>
      <Animated.View style={scaleStyle}>
        <Icon
          name={isOn ? icon : `${icon}-outline`}
          size={24}
          color={isOn ? activeColor : 'textPrimary'}
        />
      </Animated.View>
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={maxFontScales.toolbar}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: sizes.button + spacing.xs,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
