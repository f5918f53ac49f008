import {ViewAnnotation} from '@maplibre/maplibre-react-native';
import {type ReactElement, use, useEffect, useState} from 'react';

import type {MapMarkerProps} from '../../platform/map';
import {convertToLngLat} from './lngLat';
import {MarkerContent} from './MarkerContent';
import {PressHandlersContext} from './pressHandlers';

/** Long enough for both values of `selected` to reach the native view. */
const DESELECT_DELAY_MS = 100;

/** The iOS marker: a live view that the map positions on each frame. */
export function LiveMarker(props: MapMarkerProps): ReactElement {
  const {id, coordinate, offsetY = 0, zIndex, onPress} = props;
  const {createMarkerHandler} = use(PressHandlersContext);
  const [isSelected, setIsSelected] = useState(false);

  // A tap selects the annotation. If it were still selected when a later pan
  // removes it, the library would report a tap where that pan began.
  useEffect(() => {
    if (!isSelected) {
      return;
    }
    const timer = setTimeout(() => setIsSelected(false), DESELECT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSelected]);

  return (
    // The library throws if the `id` of a mounted annotation changes.
    <ViewAnnotation
      key={id}
      id={id}
      lngLat={convertToLngLat(coordinate)}
      offset={[0, offsetY]}
      // The map exposes the annotation to VoiceOver, not its children.
      title={props.accessibilityLabel}
      selected={isSelected}
      style={{zIndex}}
      onSelect={() => setIsSelected(true)}
      onPress={createMarkerHandler(onPress)}>
      <MarkerContent {...props} />
    </ViewAnnotation>
  );
}
