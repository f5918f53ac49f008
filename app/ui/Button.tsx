import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {maxFontScales, radii, sizes, spacing} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';
import {useSurfaceStyle} from './useSurfaceStyle';

const VARIANT_COLORS = {
  filled: {background: 'accent', foreground: 'onAccent'},
  secondary: {background: 'surfaceVariant', foreground: 'textPrimary'},
  destructive: {background: 'errorSoft', foreground: 'error'},
  text: {background: 'transparent', foreground: 'accentText'},
  floating: {background: 'floatingSurface', foreground: 'textPrimary'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** A view has one `filled` button at most. `floating` is for a button over the map. */
  variant?: keyof typeof VARIANT_COLORS;
  /** Omitted at large text sizes. */
  icon?: IconName;
  /** Drawn before the label, at every text size. */
  leading?: ReactNode;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  leading,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier = maxFontScales.text,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];
  const isLargeText = useIsLargeText();
  const floatingStyle = useSurfaceStyle('floating');
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'text' && styles.text,
        variant === 'floating' && floatingStyle,
        {backgroundColor: colors[background]},
        style,
      ]}>
      {leading}
      {isLoading && (
        <ActivityIndicator aria-hidden size={18} color={colors[foreground]} />
      )}
      {!isLoading && !isLargeText && icon && (
        <Icon name={icon} size={isCompact ? 17 : 20} color={foreground} />
      )}
      <Text
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: {minHeight: sizes.touchTarget},
  text: {paddingHorizontal: spacing.sm},
  label: {flexShrink: 1, textAlign: 'center'},
});
