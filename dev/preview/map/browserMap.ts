import type {MapComponents} from '../../../app/services/platform/map';
import {MapDotLayer, MapLineLayer} from './mapLayers';
import {MapMarker} from './MapMarker';
import {MapView} from './MapView';

export const BROWSER_MAP: MapComponents = {
  View: MapView,
  Marker: MapMarker,
  DotLayer: MapDotLayer,
  LineLayer: MapLineLayer,
};
