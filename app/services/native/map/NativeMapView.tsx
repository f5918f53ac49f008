import {Camera, Map} from '@maplibre/maplibre-react-native';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {type MapViewProps, MAX_MAP_ZOOM} from '../../platform/map';
import {convertToLngLat} from './lngLat';
import {serializeMapStyle, StyleLoadedContext} from './mapStyleState';
import {createPressHandlers, PressHandlersContext} from './pressHandlers';
import {useMapCamera} from './useMapCamera';

export function NativeMapView(props: MapViewProps): ReactElement {
  const {mapStyle, initialCamera, accessibilityLabel, onPress, children} =
    props;
  const {cameraRef, handleMapReady, handleLayout, handleRegionChange} =
    useMapCamera(props);
  const [initialViewState] = useState(() => ({
    center: convertToLngLat(initialCamera.center),
    zoom: initialCamera.zoom,
  }));
  // Given an object, the library would serialize it again on every render.
  const styleJson = useMemo(() => serializeMapStyle(mapStyle), [mapStyle]);
  const [loadedStyleJson, setLoadedStyleJson] = useState<string | null>(null);
  const [pressHandlers] = useState(createPressHandlers);

  function handleStyleLoad(): void {
    setLoadedStyleJson(styleJson);
    handleMapReady();
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <Map
        aria-label={accessibilityLabel}
        mapStyle={styleJson}
        // A SurfaceView ignores rounded corners and screen transitions.
        androidView="texture"
        attribution={false}
        compass={false}
        logo={false}
        touchPitch={false}
        touchRotate={false}
        onDidFinishLoadingStyle={handleStyleLoad}
        onRegionDidChange={handleRegionChange}
        onPress={pressHandlers.createSurfaceHandler<unknown>(() =>
          onPress?.(),
        )}>
        <Camera
          ref={cameraRef}
          initialViewState={initialViewState}
          maxZoom={MAX_MAP_ZOOM}
        />
        <StyleLoadedContext value={loadedStyleJson === styleJson}>
          <PressHandlersContext value={pressHandlers}>
            {children}
          </PressHandlersContext>
        </StyleLoadedContext>
      </Map>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
