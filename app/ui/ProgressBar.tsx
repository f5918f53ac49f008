import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';

import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  progress,
  label,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <PaperProgressBar
        aria-label={label}
        aria-valuenow={Math.round(progress * 100)}
        progress={progress}
        color={colors[color]}
        style={[styles.bar, {backgroundColor: colors.divider}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {height: BAR_HEIGHT},
  bar: {height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2},
});
