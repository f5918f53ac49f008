import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../styles/theme';
import {maxFontScales, radii, sizes, spacing} from '../styles/tokens';
import {ClampedText} from './ClampedText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {useSurfaceStyle} from './useSurfaceStyle';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** `radio` and `checkbox` report `isSelected` to screen readers. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** For a chip over the map. */
  isFloating?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  role = 'button',
  isSelected = false,
  isFloating = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const {colors} = useTheme();
  const floatingStyle = useSurfaceStyle('floating');
  const foreground = isSelected ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          isFloating ? floatingStyle : {backgroundColor: colors.surfaceVariant},
          isSelected && {
            backgroundColor: colors.accent,
            borderColor: colors.accent,
          },
        ]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <ClampedText
          variant="secondaryStrong"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={
            isFloating ? maxFontScales.title : maxFontScales.text
          }
          style={styles.label}>
          {label}
        </ClampedText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={16} color={foreground} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
  },
  label: {flexShrink: 1},
});
