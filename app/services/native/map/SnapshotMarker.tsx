import {
  ViewAnnotation,
  type ViewAnnotationRef,
} from '@maplibre/maplibre-react-native';
import {type ReactElement, use, useEffect, useRef, useState} from 'react';

import type {MapMarkerProps} from '../../platform/map';
import {convertToLngLat} from './lngLat';
import {StyleLoadedContext} from './mapStyleState';
import {MarkerContent} from './MarkerContent';
import {PressHandlersContext} from './pressHandlers';

/** Longer than the 300 ms for which Android fades in a loaded `Image`. */
const FINAL_SNAPSHOT_DELAY_MS = 400;

/**
 * The Android marker: a bitmap of its children that the map draws. The library
 * gives all bitmaps one sort key, so `zIndex` has no effect.
 */
export function SnapshotMarker(props: MapMarkerProps): ReactElement | null {
  const {id, coordinate, contentRevision, onPress} = props;
  const {createMarkerHandler} = use(PressHandlersContext);
  const annotationRef = useRef<ViewAnnotationRef>(null);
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
    annotationRef.current?.refresh();
    const timer = setTimeout(
      () => annotationRef.current?.refresh(),
      FINAL_SNAPSHOT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [contentRevision, isStyleLoaded]);

  return canMount ? (
    // The library throws if the `id` of a mounted annotation changes.
    <ViewAnnotation
      key={id}
      ref={annotationRef}
      id={id}
      lngLat={convertToLngLat(coordinate)}
      onPress={createMarkerHandler(onPress)}>
      <MarkerContent {...props} />
    </ViewAnnotation>
  ) : null;
}
