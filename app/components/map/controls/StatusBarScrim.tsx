import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useTheme} from '../../../styles/theme';
import {spacing} from '../../../styles/tokens';

/** Fades the map's labels and dots under the status bar, so that the clock stays legible. */
export const StatusBarScrim = memo(
  function StatusBarScrimContent(): ReactElement {
    const {land} = useTheme().mapPalette;
    const height = useSafeAreaInsets().top + spacing.lg;
    return (
      <View aria-hidden style={[styles.scrim, {height}]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="status-bar-scrim" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={land} stopOpacity={0.95} />
              <Stop offset="0.6" stopColor={land} stopOpacity={0.8} />
              <Stop offset="1" stopColor={land} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#status-bar-scrim)" />
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
