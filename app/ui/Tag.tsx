import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../styles/theme';
import {radii, spacing} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {type Tone, TONE_COLORS} from './tones';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Tag({label, icon, tone = 'neutral'}: TagProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: {flexShrink: 1},
});
