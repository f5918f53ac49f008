import type {ReactElement} from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import {useTheme} from '../styles/theme';
import {radii, spacing} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {InlineAction} from './InlineAction';
import {Text} from './Text';
import {type Tone, TONE_COLORS} from './tones';
import type {Action} from './types';
import {useIsLargeText} from './useIsLargeText';

const MIN_MESSAGE_WIDTH = 130;

interface NoticeProps {
  message: string;
  /** Omitted at large text sizes. */
  icon?: IconName;
  tone?: Tone;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An inline message. Its action wraps below the text when space is short. */
export function Notice({
  message,
  icon,
  tone = 'neutral',
  action,
  style,
}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = TONE_COLORS[tone];
  const {fontScale} = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        {
          backgroundColor: colors[background],
          borderColor: tone === 'neutral' ? colors.divider : colors.transparent,
        },
        style,
      ]}>
      <View
        style={[styles.content, {flexBasis: MIN_MESSAGE_WIDTH * fontScale}]}>
        {icon && !isLargeText && (
          <Icon name={icon} size={18} color={foreground} />
        )}
        <Text variant="secondary" color={foreground} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <InlineAction
          {...action}
          color={tone === 'neutral' ? 'accentText' : foreground}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: {flex: 1},
});
