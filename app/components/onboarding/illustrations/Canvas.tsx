import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useTheme} from '../../../styles/theme';

export const CANVAS_WIDTH = 390;
export const CANVAS_HEIGHT = 520;

/**
 * Covers its parent with a drawing that fades into the surface below it. A short
 * parent crops the drawing, so its subject belongs between y = 130 and y = 390.
 */
export function Canvas({children}: {children: ReactNode}): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice">
        {children}
      </Svg>
      <View style={styles.fade}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="canvas-fade" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.surface} stopOpacity={0} />
              <Stop
                offset={0.55}
                stopColor={colors.surface}
                stopOpacity={0.7}
              />
              <Stop offset={0.95} stopColor={colors.surface} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#canvas-fade)" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {position: 'absolute', left: 0, right: 0, bottom: -1, height: '18%'},
});
