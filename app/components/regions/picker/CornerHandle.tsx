import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import type {Point} from '../../../domain/geo/types';
import {useTheme} from '../../../styles/theme';
import {shadows, sizes} from '../../../styles/tokens';
import type {Corner, Frame} from './frameGeometry';

const KNOB_SIZE = 22;

interface CornerHandleProps {
  frame: Frame;
  corner: Corner;
  color: string;
  /** `offset` is measured from the start of the drag. */
  onDrag(offset: Point): void;
  onDragEnd(offset: Point): void;
}

/** Hidden from screen readers, which resize the area with AreaSizeControl. */
export function CornerHandle({
  frame,
  corner: {xEdge, yEdge},
  color,
  onDrag,
  onDragEnd,
}: CornerHandleProps): ReactElement {
  const {colors} = useTheme();
  const testId = `corner-${yEdge}-${xEdge}`;
  // On the JavaScript thread, because the size label follows the drag.
  const pan = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({translationX: x, translationY: y}) => onDrag({x, y}))
    .onEnd(({translationX: x, translationY: y}) => onDragEnd({x, y}));
  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        collapsable={false}
        testID={testId}
        style={[styles.target, {left: frame[xEdge], top: frame[yEdge]}]}>
        <View
          style={[
            styles.knob,
            {backgroundColor: colors.ring, borderColor: color},
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    borderWidth: 3,
    boxShadow: shadows.card,
  },
});
