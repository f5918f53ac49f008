import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {durationsMs} from '../../../styles/tokens';
import {
  IDENTITY_TRANSFORM,
  scaleTransform,
  translateTransform,
  type ZoomTransform,
} from './zoomTransform';

const MAX_TAP_DISTANCE = 10;

export interface ZoomCallbacks {
  onTap?(): void;
  onZoomStart?(): void;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  transform: SharedValue<ZoomTransform>;
  handleLayout(event: LayoutChangeEvent): void;
}

/** Pinch zooms, a drag pans while zoomed, and a double tap resets. */
export function useZoomGesture({
  onTap,
  onZoomStart,
}: ZoomCallbacks): ZoomGesture {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const size = useSharedValue({width: 0, height: 0});
  const [isZoomed, setIsZoomed] = useState(false);

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onStart(() => onZoomStart && scheduleOnRN(onZoomStart))
    .onChange(({scaleChange, focalX: x, focalY: y}) =>
      transform.set(
        scaleTransform(transform.get(), scaleChange, {x, y}, size.get()),
      ),
    )
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));

  // Disabled at scale 1, so that a drag on the photo moves the sheet.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({changeX: x, changeY: y}) =>
      transform.set(translateTransform(transform.get(), {x, y}, size.get())),
    );

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .onStart(() => {
      transform.set(
        withTiming({...IDENTITY_TRANSFORM}, {duration: durationsMs.medium}),
      );
      scheduleOnRN(setIsZoomed, false);
    });

  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => onTap && scheduleOnRN(onTap));

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(pinch, pan),
      Gesture.Exclusive(doubleTap, singleTap),
    ),
    transform,
    handleLayout: ({nativeEvent: {layout}}) => size.set(layout),
  };
}
