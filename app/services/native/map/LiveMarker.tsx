import {Marker} from '@maplibre/maplibre-react-native';
import type {ReactElement} from 'react';

import type {MapMarkerProps} from '../../platform/map';
import {createPressHandler} from './createPressHandler';
import {convertToLngLat} from './lngLat';
import {MarkerContent} from './MarkerContent';

/** The iOS marker: a live view that the map positions on each frame. */
export function LiveMarker(props: MapMarkerProps): ReactElement {
  const {id, coordinate, zIndex, onPress} = props;
  return (
    // The library throws if the `id` of a mounted marker changes.
    <Marker
      key={id}
      id={id}
      lngLat={convertToLngLat(coordinate)}
      style={{zIndex}}
      onPress={createPressHandler(() => onPress?.())}>
      <MarkerContent {...props} />
    </Marker>
  );
}
