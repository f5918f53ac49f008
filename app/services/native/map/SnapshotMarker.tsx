import {ViewAnnotation} from '@maplibre/maplibre-react-native';
import {type ReactElement, use, useEffect, useReducer, useState} from 'react';

import type {MapMarkerProps} from '../../platform/map';
import {convertToLngLat} from './lngLat';
import {StyleLoadedContext} from './mapStyleState';
import {MarkerContent} from './MarkerContent';
import {PressHandlersContext} from './pressHandlers';

/** Longer than the animation of a selected pin. */
const FINAL_SNAPSHOT_DELAY_MS = 400;

/**
 * The Android marker: a bitmap of its children that the map draws. The library
 * gives all bitmaps one sort key, so `zIndex` has no effect.
 *
 * The library takes a snapshot whenever the children's frame changes, so a
 * padding that is not part of the bitmap requests one. Its `refresh()` crashes
 * after the map's next native layout, which resizes the children to 0 x 0.
 */
export function SnapshotMarker(props: MapMarkerProps): ReactElement | null {
  const {id, coordinate, offsetY = 0, contentRevision, onPress} = props;
  const {createMarkerHandler} = use(PressHandlersContext);
  const [snapshotCount, requestSnapshot] = useReducer(count => count + 1, 0);
  const isStyleLoaded = use(StyleLoadedContext);
  // The library crashes if a map's first annotation mounts while a style loads.
  const [canMount, setCanMount] = useState(isStyleLoaded);
  if (isStyleLoaded && !canMount) {
    setCanMount(true);
  }

  // Loading a style discards all bitmaps, so it needs a new snapshot too.
  useEffect(() => {
    if (!isStyleLoaded) {
      return;
    }
    requestSnapshot();
    const timer = setTimeout(requestSnapshot, FINAL_SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contentRevision, isStyleLoaded]);

  return canMount ? (
    // The library throws if the `id` of a mounted annotation changes.
    <ViewAnnotation
      key={id}
      id={id}
      lngLat={convertToLngLat(coordinate)}
      offset={[0, offsetY]}
      style={{paddingTop: snapshotCount}}
      onPress={createMarkerHandler(onPress)}>
      <MarkerContent {...props} />
    </ViewAnnotation>
  ) : null;
}
