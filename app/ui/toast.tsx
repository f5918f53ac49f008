import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';

import {useTheme} from '../styles/theme';
import {
  durationsMs,
  maxFontScales,
  radii,
  shadows,
  sizes,
  spacing,
} from '../styles/tokens';
import {InlineAction} from './InlineAction';
import {Text} from './Text';
import {useCurrentToastOffset} from './toastOffset';
import type {Action} from './types';
import {useIsLargeText} from './useIsLargeText';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

function ToastView({
  text1,
  props: {action},
  isVisible,
  hide,
}: ToastConfigParams<{action?: Action}>): ReactElement | null {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  if (!isVisible) {
    return null;
  }
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        isLargeText ? styles.column : styles.row,
        {backgroundColor: colors.inverseSurface},
      ]}>
      <Text
        variant="secondary"
        color="onInverseSurface"
        maxFontSizeMultiplier={maxFontScales.title}
        style={styles.message}>
        {text1}
      </Text>
      {action && (
        <InlineAction
          label={action.label}
          color="inverseAccentText"
          maxFontSizeMultiplier={maxFontScales.title}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  message: (params: ToastConfigParams<{action?: Action}>) => (
    <ToastView {...params} />
  ),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useCurrentToastOffset() ?? insets.bottom + sizes.tabBar;
  const duration = useReducedMotion() ? 0 : durationsMs.short;
  // The library reads `bottomOffset` only when a toast appears, and the controls can move afterwards.
  return (
    <View style={[styles.host, {bottom: offset}]}>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={spacing.sm}
        animationConfig={{type: 'timing', duration}}
      />
    </View>
  );
}

export function showToast(message: string, action?: Action): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: {action},
    visibilityTime: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
}

const styles = StyleSheet.create({
  host: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  toast: {
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    boxShadow: shadows.floating,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  column: {alignItems: 'flex-end'},
  message: {flexShrink: 1, paddingVertical: spacing.md},
});
