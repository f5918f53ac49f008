import {type ReactElement, useState} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';

import {getAreaError} from '../../../domain/region/limits';
import {useTheme} from '../../../styles/theme';
import {sizes, spacing} from '../../../styles/tokens';
import {AreaSizeControl} from './AreaSizeControl';
import {CornerHandle} from './CornerHandle';
import {
  type Corner,
  type Frame,
  getFrameBoundingBox,
  getFramePadding,
  moveCorner,
} from './frameGeometry';
import type {FrameLayout} from './useAreaSelection';

const CORNERS: readonly Corner[] = [
  {xEdge: 'left', yEdge: 'top'},
  {xEdge: 'right', yEdge: 'top'},
  {xEdge: 'left', yEdge: 'bottom'},
  {xEdge: 'right', yEdge: 'bottom'},
];
/** The smallest frame that holds the size control between its handles. */
const MIN_ENCLOSING_FRAME = {width: 230, height: 110};

interface SelectionFrameProps {
  layout: FrameLayout;
  onChange(frame: Frame): void;
  onScale(factor: number): void;
}

/** Puts the size control at the bottom of the frame, or else below it, above it or between its handles. */
function getControlPosition({viewport, limits, frame}: FrameLayout): ViewStyle {
  if (
    frame.right - frame.left >= MIN_ENCLOSING_FRAME.width &&
    frame.bottom - frame.top >= MIN_ENCLOSING_FRAME.height
  ) {
    return {
      left: frame.left,
      right: viewport.width - frame.right,
      top: frame.bottom - sizes.touchTarget - spacing.xs,
    };
  }
  const clearance = spacing.lg + sizes.touchTarget;
  const fullWidth = {left: 0, right: 0};
  if (limits.bottom - frame.bottom >= sizes.touchTarget) {
    return {...fullWidth, top: frame.bottom + spacing.lg};
  }
  if (frame.top - limits.top >= sizes.touchTarget) {
    return {...fullWidth, top: frame.top - clearance};
  }
  return {
    ...fullWidth,
    top: (frame.top + frame.bottom - sizes.touchTarget) / 2,
  };
}

/** Dims the map around the frame. A drag re-renders only this component until it ends. */
export function SelectionFrame({
  layout,
  onChange,
  onScale,
}: SelectionFrameProps): ReactElement {
  const {colors} = useTheme();
  const [draggedFrame, setDraggedFrame] = useState<Frame | null>(null);
  const {viewport, limits} = layout;
  const frame = draggedFrame ?? layout.frame;
  const bbox = getFrameBoundingBox(viewport, frame);
  const padding = getFramePadding(viewport, frame);
  const color = getAreaError(bbox) === null ? colors.accent : colors.error;
  const height = frame.bottom - frame.top;
  const dimmedAreas: ViewStyle[] = [
    {left: 0, right: 0, top: 0, height: frame.top},
    {left: 0, right: 0, top: frame.bottom, bottom: 0},
    {left: 0, width: frame.left, top: frame.top, height},
    {left: frame.right, right: 0, top: frame.top, height},
  ];
  return (
    <View style={styles.overlay}>
      {dimmedAreas.map((area, index) => (
        <View
          key={index}
          style={[styles.dimmed, area, {backgroundColor: colors.backdrop}]}
        />
      ))}
      <View style={[styles.outline, padding, {borderColor: color}]} />
      <View style={[styles.control, getControlPosition({...layout, frame})]}>
        <AreaSizeControl bbox={bbox} onScale={onScale} />
      </View>
      {CORNERS.map((corner, index) => (
        <CornerHandle
          key={index}
          frame={frame}
          corner={corner}
          color={color}
          onDrag={offset =>
            setDraggedFrame(moveCorner(layout.frame, corner, offset, limits))
          }
          onDragEnd={offset => {
            setDraggedFrame(null);
            onChange(moveCorner(layout.frame, corner, offset, limits));
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  dimmed: {position: 'absolute', opacity: 0.8, pointerEvents: 'none'},
  outline: {
    position: 'absolute',
    margin: -1,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  control: {
    position: 'absolute',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
