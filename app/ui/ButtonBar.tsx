import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../styles/tokens';
import {Button, type ButtonProps} from './Button';
import {useLayoutHeight} from './useLayoutHeight';
import {useToastClearance} from './useToastClearance';

interface ButtonBarProps {
  buttons: readonly ButtonProps[];
  bottomInset?: number;
}

/** The buttons at the bottom of a screen. Their row wraps when their labels do not fit. */
export function ButtonBar({
  buttons,
  bottomInset = 0,
}: ButtonBarProps): ReactElement {
  const [height, onLayout] = useLayoutHeight(0);
  useToastClearance(height + bottomInset);
  return (
    <View onLayout={onLayout} style={[styles.bar, {marginBottom: bottomInset}]}>
      {buttons.map(button => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md},
});
