import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Button, type ButtonProps} from '../../ui/Button';

/** A row of buttons that wraps when their labels do not fit. */
export function ButtonBar({
  buttons,
}: {
  buttons: readonly ButtonProps[];
}): ReactElement {
  return (
    <View style={styles.bar}>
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
