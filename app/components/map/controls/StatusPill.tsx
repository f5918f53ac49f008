import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../styles/theme';
import {maxFontScales, radii, shadows, spacing} from '../../../styles/tokens';
import {Icon, type IconName} from '../../../ui/Icon';
import {InlineAction} from '../../../ui/InlineAction';
import {Text} from '../../../ui/Text';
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
        <InlineAction
          {...action}
          variant="captionStrong"
          color="inverseAccentText"
          maxFontSizeMultiplier={maxFontScales.title}
        />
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
  message: {flexShrink: 1, paddingVertical: 7, paddingRight: spacing.xs},
});
