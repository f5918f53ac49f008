import type {ReactElement, ReactNode} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import Animated, {FadeIn, FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../styles/theme';
import {durationsMs, radii, spacing} from '../../styles/tokens';
import {Button, type ButtonProps} from '../Button';
import {Text} from '../Text';
import {useKeyboardHeight} from '../useKeyboardHeight';
import {OverlayLayer} from './OverlayLayer';
import {OverlayTitle} from './OverlayTitle';

const CARD_PADDING = 20;
const CARD_ENTRANCE = FadeInDown.duration(durationsMs.medium);

export interface DialogProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  message?: string;
  buttons: readonly ButtonProps[];
  /** Set it to false while a stray tap would discard typed text. */
  closesOnBackdrop?: boolean;
  children?: ReactNode;
}

function OpenDialog({
  onClose,
  title,
  message,
  buttons,
  closesOnBackdrop = true,
  children,
}: DialogProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.short)}
      style={[
        styles.backdrop,
        {
          backgroundColor: colors.backdrop,
          paddingTop: insets.top,
          paddingBottom: insets.bottom + keyboardHeight,
        },
      ]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={closesOnBackdrop ? onClose : undefined}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        entering={CARD_ENTRANCE}
        style={[styles.dialog, {backgroundColor: colors.surface}]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <OverlayTitle>{title}</OverlayTitle>
          {message !== undefined && (
            <Text color="textSecondary">{message}</Text>
          )}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          {buttons.map(button => (
            <Button key={button.label} {...button} style={styles.button} />
          ))}
        </View>
      </Animated.View>
    </Animated.View>
  );
}

/** A dialog that stays above the keyboard. Its buttons stay visible while its content scrolls. */
export function Dialog(props: DialogProps): ReactElement | null {
  return props.isOpen ? (
    <Portal>
      <OverlayLayer isOpen onClose={props.onClose} label={props.title}>
        <OpenDialog {...props} />
      </OverlayLayer>
    </Portal>
  ) : null;
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {
    width: '92%',
    maxWidth: 344,
    flexShrink: 1,
    marginVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  content: {padding: CARD_PADDING, paddingBottom: spacing.sm, gap: spacing.md},
  buttons: {
    padding: CARD_PADDING,
    paddingTop: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  button: {flexGrow: 1, flexShrink: 1},
});
