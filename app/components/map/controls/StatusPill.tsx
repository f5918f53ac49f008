import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../styles/theme';
import {
  maxFontScales,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../styles/tokens';
import {Icon, type IconName} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import type {Action} from '../../../ui/types';

export interface StatusPillProps {
  icon: IconName;
  message: string;
  action?: Action;
}

export function StatusPill({
  icon,
  message,
  action,
}: StatusPillProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.pill, {backgroundColor: colors.inverseSurface}]}>
      <Icon name={icon} size={16} color="onInverseSurface" />
      <Text
        variant="captionStrong"
        color="onInverseSurface"
        maxFontSizeMultiplier={maxFontScales.title}
        style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text
            variant="captionStrong"
            color="inverseAccentText"
            maxFontSizeMultiplier={maxFontScales.title}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    boxShadow: shadows.floating,
  },
  message: {flexShrink: 1, paddingVertical: 7},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingLeft: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
