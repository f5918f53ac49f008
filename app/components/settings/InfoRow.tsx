import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';
import {Icon, type IconName} from '../../ui/Icon';
import {Text} from '../../ui/Text';
import {type Tone, TONE_COLORS} from '../../ui/tones';
import {useIsLargeText} from '../../ui/useIsLargeText';

const BADGE_SIZE = 40;

interface InfoRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Shown below the text, at the full width. */
  children?: ReactNode;
}

/** An explanation inside a card. */
export function InfoRow({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: InfoRowProps): ReactElement {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const {background, foreground} = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {!isLargeText && (
          <View style={[styles.badge, {backgroundColor: colors[background]}]}>
            <Icon name={icon} size={22} color={foreground} />
          </View>
        )}
        <View style={styles.text}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {padding: spacing.lg, gap: spacing.lg},
  row: {flexDirection: 'row', gap: spacing.md},
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {flex: 1, gap: 2},
});
