import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {radii, sizes} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {useSurfaceStyle} from './useSurfaceStyle';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'tonal' | 'floating';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const {colors} = useTheme();
  const floatingStyle = useSurfaceStyle('floating');
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'tonal' && {backgroundColor: colors.surfaceVariant},
        variant === 'floating' && floatingStyle,
        style,
      ]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
