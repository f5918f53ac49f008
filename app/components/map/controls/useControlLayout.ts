import {useMemo, useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Rectangle} from '../../../domain/clustering/types';
import type {EdgeInsets} from '../../../domain/geo/mercator';
import type {Viewport} from '../../../domain/geo/types';
import {spacing} from '../../../styles/tokens';
import {usePlaceSheetHeight} from '../../place/usePlaceSheetHeight';
import {CREDITS_HEIGHT} from '../BaseMap';

type ControlName = 'header' | 'status' | 'list' | 'actions' | 'tray';
type Size = Pick<Rectangle, 'width' | 'height'>;
type ControlSizes = Record<ControlName, Size>;

export type LayoutHandlers = Record<
  ControlName,
  (event: LayoutChangeEvent) => void
>;

export interface ControlLayout {
  layoutHandlers: LayoutHandlers;
  /** Where no pin may be drawn. */
  obstacles: readonly Rectangle[];
  /** The edges that a camera move keeps its subject clear of. */
  padding: EdgeInsets;
  /** The height of the tray, or of the Place sheet's part over the map. */
  bottomInset: number;
}

const NO_SIZE: Size = {width: 0, height: 0};

/** Mirrors the alignment in MapHeader and MapFooter: a layout event is not sent for a mere move. */
function getControlRectangles(
  {header, status, list, actions, tray}: ControlSizes,
  {width, height}: Size,
): Rectangle[] {
  const footerTop = height - tray.height - CREDITS_HEIGHT;
  return [
    {...header, x: 0, y: 0},
    {...status, x: (width - status.width) / 2, y: header.height},
    {...list, x: spacing.lg, y: footerTop - list.height},
    {
      ...actions,
      x: width - spacing.lg - actions.width,
      y: footerTop - actions.height,
    },
    {x: 0, y: footerTop, width, height: height - footerTop},
  ].filter(rectangle => rectangle.width > 0 && rectangle.height > 0);
}

/** Tracks what covers the map: its controls, or the Place sheet while `hasSelection`. */
export function useControlLayout(
  viewport: Viewport | null,
  hasSelection: boolean,
): ControlLayout {
  const {width, height} = viewport ?? NO_SIZE;
  const statusBarHeight = useSafeAreaInsets().top;
  const tabBarHeight = useWindowDimensions().height - height;
  const sheetOverlap = usePlaceSheetHeight() - tabBarHeight;
  const [sizes, setSizes] = useState<ControlSizes>({
    header: NO_SIZE,
    status: NO_SIZE,
    list: NO_SIZE,
    actions: NO_SIZE,
    tray: NO_SIZE,
  });

  const [layoutHandlers] = useState((): LayoutHandlers => {
    const createHandler =
      (name: ControlName) =>
      ({nativeEvent: {layout}}: LayoutChangeEvent) =>
        setSizes(previous => ({...previous, [name]: layout}));
    return {
      header: createHandler('header'),
      status: createHandler('status'),
      list: createHandler('list'),
      actions: createHandler('actions'),
      tray: createHandler('tray'),
    };
  });

  const obstacles = useMemo(
    () =>
      hasSelection
        ? [
            {x: 0, y: 0, width, height: statusBarHeight},
            {
              x: 0,
              y: height - sheetOverlap - CREDITS_HEIGHT,
              width,
              height: CREDITS_HEIGHT,
            },
          ]
        : getControlRectangles(sizes, {width, height}),
    [hasSelection, height, sheetOverlap, sizes, statusBarHeight, width],
  );
  const bottomInset = hasSelection ? sheetOverlap : sizes.tray.height;
  return {
    layoutHandlers,
    obstacles,
    bottomInset,
    padding: {
      top: hasSelection
        ? statusBarHeight
        : sizes.header.height + sizes.status.height,
      bottom:
        bottomInset + CREDITS_HEIGHT + (hasSelection ? 0 : sizes.list.height),
      left: spacing.lg,
      right: spacing.lg,
    },
  };
}
