import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {radii, sizes, spacing} from '../../../styles/tokens';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import {useSurfaceStyle} from '../../../ui/useSurfaceStyle';

// Two of these buttons must fit side by side on a 320-point screen.
const MAX_FONT_SCALE = 1.3;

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
        maxFontSizeMultiplier={MAX_FONT_SCALE}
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
