import type {StyleSpecification} from '@maplibre/maplibre-react-native';
import {createContext} from 'react';

// Android draws markers in a style layer, which any layer added later would
// cover. Lines and dots are inserted below these invisible layers instead.
export const LINE_ANCHOR_LAYER_ID = 'wayside-line-anchor';
export const DOT_ANCHOR_LAYER_ID = 'wayside-dot-anchor';

/** False from a change of the map's style until the engine has loaded it. */
export const StyleLoadedContext = createContext(false);

/** Returns `mapStyle` as JSON, with the anchor layers on top. */
export function serializeMapStyle(mapStyle: object): string {
  const {layers} = mapStyle as StyleSpecification;
  const anchorLayers = [LINE_ANCHOR_LAYER_ID, DOT_ANCHOR_LAYER_ID].map(id => ({
    id,
    type: 'background',
    layout: {visibility: 'none'},
  }));
  return JSON.stringify({...mapStyle, layers: [...layers, ...anchorLayers]});
}
