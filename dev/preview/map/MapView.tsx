import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type JSX,
} from 'react';

import type {MapViewProps} from '../../../app/services/platform/map';
import {MapController, MapControllerContext} from './MapController';

export function MapView({
  ref,
  mapStyle,
  initialCamera,
  accessibilityLabel,
  onViewportChange,
  onPress,
  children,
}: MapViewProps): JSX.Element {
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<MapController>(null);
  const [controller, setController] = useState<MapController | null>(null);
  const [firstCamera] = useState(initialCamera);
  const reportViewport = useEffectEvent(onViewportChange);
  const reportPress = useEffectEvent(() => onPress?.());

  useLayoutEffect(() => {
    const created = new MapController(containerRef.current!, firstCamera);
    // A resize also fires `moveend`, which covers the first layout.
    created.map.on('moveend', () => reportViewport(created.getViewport()));
    created.map.on('click', event => {
      if (!created.handleTap(event)) {
        reportPress();
      }
    });
    controllerRef.current = created;
    setController(created);
    return () => created.dispose();
  }, [firstCamera]);

  useLayoutEffect(() => controller?.setStyle(mapStyle), [controller, mapStyle]);

  useLayoutEffect(() => {
    controller?.map.getCanvas().setAttribute('aria-label', accessibilityLabel);
  }, [controller, accessibilityLabel]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera({center, zoom}, durationMs) {
        controllerRef.current?.map.easeTo({center, zoom, duration: durationMs});
      },
    }),
    [],
  );

  return (
    <>
      <div ref={containerRef} style={CONTAINER_STYLE} />
      {controller && (
        <MapControllerContext value={controller}>
          {children}
        </MapControllerContext>
      )}
    </>
  );
}

// The stacking context keeps the markers' z-index below the app's own controls.
const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  isolation: 'isolate',
};
