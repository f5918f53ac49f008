import {useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../../styles/tokens';
import {SHEET_HANDLE_HEIGHT} from '../../../ui/overlay/SheetFrame';
import {useLayoutHeight} from '../../../ui/useLayoutHeight';

export const DEFAULT_SNAP_INDEX = 1;

/** The default sheet takes this share of its area, but shows at least a few stops. */
const DEFAULT_HEIGHT_RATIO = 0.56;
const MIN_LIST_HEIGHT = 190;

interface SheetLayout {
  /** Collapsed to the summary, default, and full. */
  snapPoints: number[];
  /** The height of the sheet's content that lies below its area. */
  hiddenHeight: number;
  /** The sheet's height, up to the default one. */
  coveredHeight: number;
  /** A sheet loses its position while its area has no height, so this changes to remount it. */
  sheetKey: string;
  onAreaLayout(event: LayoutChangeEvent): void;
  onSummaryLayout(event: LayoutChangeEvent): void;
  onSnap(index: number): void;
}

export function useSheetLayout(): SheetLayout {
  const insets = useSafeAreaInsets();
  const [areaHeight, trackAreaHeight] = useLayoutHeight(
    useWindowDimensions().height,
  );
  const [summaryHeight, onSummaryLayout] = useLayoutHeight(0);
  const [isAreaHidden, setIsAreaHidden] = useState(false);
  const [snapIndex, setSnapIndex] = useState(DEFAULT_SNAP_INDEX);

  const fullHeight = areaHeight - insets.top - spacing.sm;
  const collapsedHeight = SHEET_HANDLE_HEIGHT + summaryHeight;
  const defaultHeight = Math.max(
    areaHeight * DEFAULT_HEIGHT_RATIO,
    collapsedHeight + MIN_LIST_HEIGHT,
  );
  // Snap points must rise, also where large text makes the summary tall.
  const snapPoints = [
    Math.min(collapsedHeight, fullHeight - 2),
    Math.min(defaultHeight, fullHeight - 1),
    fullHeight,
  ];

  function onAreaLayout(event: LayoutChangeEvent): void {
    trackAreaHeight(event);
    const isHidden = event.nativeEvent.layout.height === 0;
    if (isHidden !== isAreaHidden) {
      setIsAreaHidden(isHidden);
      setSnapIndex(DEFAULT_SNAP_INDEX);
    }
  }

  return {
    snapPoints,
    hiddenHeight: fullHeight - snapPoints[snapIndex],
    coveredHeight: snapPoints[Math.min(snapIndex, DEFAULT_SNAP_INDEX)],
    sheetKey: isAreaHidden ? 'hidden' : 'visible',
    onAreaLayout,
    onSummaryLayout,
    onSnap: index => setSnapIndex(Math.max(0, index)),
  };
}
