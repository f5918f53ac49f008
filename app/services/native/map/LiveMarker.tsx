import {Marker} from '@maplibre/maplibre-react-native';
import {type ReactElement, use} from 'react';

import type {MapMarkerProps} from '../../platform/map';
import {convertToLngLat} from './lngLat';
import {MarkerContent} from './MarkerContent';
import {PressHandlersContext} from './pressHandlers';

/** The iOS marker: a live view that the map positions on each frame. */
export function LiveMarker(props: MapMarkerProps): ReactElement {
  const {id, coordinate, zIndex, onPress} = props;
  const {createMarkerHandler} = use(PressHandlersContext);
  return (
    // The library throws if the `id` of a mounted marker changes.
    <Marker
      key={id}
      id={id}
      lngLat={convertToLngLat(coordinate)}
      style={{zIndex}}
      onPress={createMarkerHandler(onPress)}>
      <MarkerContent {...props} />
    </Marker>
  );
}
