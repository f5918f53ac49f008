import {act} from '@testing-library/react-native';
import type {ReactTestInstance} from 'react-test-renderer';

const MAP_SIZE = {width: 390, height: 760};

/** Returns the views below `root` whose native component is `name`. */
export function findNativeViews(
  root: ReactTestInstance,
  name: RegExp | string,
): ReactTestInstance[] {
  return root.findAll(
    ({type}) => typeof type === 'string' && type.match(name) !== null,
  );
}

export function findNativeMap(root: ReactTestInstance): ReactTestInstance {
  return findNativeViews(root, /^MLRN\w*MapView$/)[0];
}

/** Sends a layout event to each view below `root` that expects one. */
export function layOutViews(root: ReactTestInstance): void {
  const views = findNativeViews(root, /^View$/).filter(
    view => view.props.onLayout,
  );
  act(() =>
    views.forEach(view =>
      view.props.onLayout({nativeEvent: {layout: {x: 0, y: 0, ...MAP_SIZE}}}),
    ),
  );
}

export function finishStyleLoad(root: ReactTestInstance): void {
  act(() => findNativeMap(root).props.onDidFinishLoadingStyle());
}

export function finishCameraMove(
  root: ReactTestInstance,
  center: [lon: number, lat: number],
  zoom: number,
): void {
  act(() =>
    findNativeMap(root).props.onRegionDidChange({nativeEvent: {center, zoom}}),
  );
}

/** Sends a press to `target` and bubbles it through its native ancestors, as React Native does. */
export function pressNativeView(
  target: ReactTestInstance,
  nativeEvent: object = {},
): void {
  let isStopped = false;
  const event = {nativeEvent, stopPropagation: () => (isStopped = true)};
  act(() => {
    for (let view = target; view && !isStopped; view = view.parent) {
      if (typeof view.type === 'string') {
        view.props.onPress?.(event);
      }
    }
  });
}
