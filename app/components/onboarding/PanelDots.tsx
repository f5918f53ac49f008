import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useTheme} from '../../styles/theme';
import {durationsMs, spacing} from '../../styles/tokens';
import {PANELS, type PanelName} from './useOnboarding';

const DOT_SIZE = 7;
const CURRENT_DOT_WIDTH = 22;

function Dot({isCurrent}: {isCurrent: boolean}): ReactElement {
  const {colors} = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE, {
      duration: durationsMs.medium,
    }),
  }));
  return (
    <Animated.View
      style={[
        styles.dot,
        {backgroundColor: isCurrent ? colors.accent : colors.track},
        widthStyle,
      ]}
    />
  );
}

export function PanelDots({panel}: {panel: PanelName}): ReactElement {
  const {t} = useTranslation('onboarding');
  return (
    <View
      accessible
      role="img"
      aria-label={t('step', {
        step: PANELS.indexOf(panel) + 1,
        total: PANELS.length,
      })}
      style={styles.dots}>
      {PANELS.map(name => (
        <Dot key={name} isCurrent={name === panel} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    marginBottom: spacing.md,
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 6,
  },
  dot: {height: DOT_SIZE, borderRadius: DOT_SIZE / 2},
});
