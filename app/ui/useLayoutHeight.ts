import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns a view's height and its `onLayout` handler. A height of 0, which a hidden screen reports, is ignored. */
export function useLayoutHeight(
  initialHeight: number,
): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  return [
    height,
    ({nativeEvent: {layout}}) => {
      if (layout.height > 0) {
        setHeight(layout.height);
      }
    },
  ];
}
