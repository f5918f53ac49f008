import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useTheme} from '../styles/theme';
import {radii, shadows, spacing} from '../styles/tokens';
import type {ButtonProps} from './Button';
import {ButtonBar} from './ButtonBar';
import {useLayoutHeight} from './useLayoutHeight';

interface MapPanelProps {
  /** Reports the height of the map that the panel covers. */
  onHeightChange(height: number): void;
  /** They stay visible while `children` scroll. */
  buttons: readonly ButtonProps[];
  bottomInset?: number;
  /** A share of the screen. */
  maxHeight?: `${number}%`;
  children: ReactNode;
}

/** A panel over the bottom of a map. It is as tall as its content, up to `maxHeight`. */
export function MapPanel({
  onHeightChange,
  buttons,
  bottomInset = 0,
  maxHeight = '68%',
  children,
}: MapPanelProps): ReactElement {
  const {colors} = useTheme();
  const [height, onLayout] = useLayoutHeight(0);
  const reportHeight = useEffectEvent(onHeightChange);
  useEffect(() => {
    if (height > 0) {
      reportHeight(height);
    }
  }, [height]);
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.panel,
        {
          maxHeight,
          backgroundColor: colors.surface,
          borderColor: colors.floatingBorder,
        },
      ]}>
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
  // The negative margin leaves only the top of the border on screen.
  panel: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginTop: 'auto',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
  content: {padding: spacing.lg, paddingBottom: spacing.xs, gap: spacing.md},
});
