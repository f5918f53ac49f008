import {type ReactElement, type ReactNode, useEffect} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useTheme} from '../../styles/theme';
import {radii, shadows, spacing} from '../../styles/tokens';
import type {ButtonProps} from '../../ui/Button';
import {ButtonBar} from '../../ui/ButtonBar';
import {useLayoutHeight} from '../../ui/useLayoutHeight';

interface MapPanelProps {
  /** Reports the height of the map that the panel covers. */
  onHeightChange(height: number): void;
  /** They stay visible while `children` scroll. */
  buttons: readonly ButtonProps[];
  bottomInset?: number;
  children: ReactNode;
}

/** A panel over the bottom of a map. It is as tall as its content, up to most of the screen. */
export function MapPanel({
  onHeightChange,
  buttons,
  bottomInset = 0,
  children,
}: MapPanelProps): ReactElement {
  const {colors} = useTheme();
  const [height, onLayout] = useLayoutHeight(0);
  useEffect(() => {
    if (height > 0) {
      onHeightChange(height);
    }
  }, [height, onHeightChange]);
  return (
    <View
      onLayout={onLayout}
      style={[styles.panel, {backgroundColor: colors.surface}]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <ButtonBar buttons={buttons} bottomInset={bottomInset} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '68%',
    marginTop: 'auto',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
  content: {padding: spacing.lg, paddingBottom: spacing.xs, gap: spacing.md},
});
