import {TransformRequestManager} from '@maplibre/maplibre-react-native';
import {Platform} from 'react-native';

import type {MapComponents} from '../../platform/map';
import {LiveMarker} from './LiveMarker';
import {NativeDotLayer} from './NativeDotLayer';
import {NativeLineLayer} from './NativeLineLayer';
import {NativeMapView} from './NativeMapView';
import {SnapshotMarker} from './SnapshotMarker';

/** `userAgent` applies to every request of the map engine, including those of tile packs. */
export function createNativeMap(userAgent: string): MapComponents {
  TransformRequestManager.addHeader({name: 'User-Agent', value: userAgent});
  return {
    View: NativeMapView,
    // On Android a live view trails the map while it pans.
    Marker: Platform.OS === 'android' ? SnapshotMarker : LiveMarker,
    DotLayer: NativeDotLayer,
    LineLayer: NativeLineLayer,
  };
}
