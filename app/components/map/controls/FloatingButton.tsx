import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {maxFontScales, radii, sizes, spacing} from '../../../styles/tokens';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import {useSurfaceStyle} from '../../../ui/useSurfaceStyle';

interface FloatingButtonProps {
  icon: ReactNode;
  label: string;
  accessibilityLabel?: string;
  onPress?(): void;
}

export function FloatingButton({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: FloatingButtonProps): ReactElement {
  const floatingStyle = useSurfaceStyle('floating');
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, floatingStyle]}>
      {icon}
      <Text
        variant="secondaryStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.toolbar}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
