import {act} from '@testing-library/react-native';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import {Pressable, View} from 'react-native';

import type {Camera, Viewport} from '../../app/domain/geo/types';
import {
  MAX_MAP_ZOOM,
  type MapComponents,
  type MapDotLayerProps,
  type MapLineLayerProps,
  type MapMarkerProps,
  type MapViewProps,
} from '../../app/services/platform/map';

const MAP_SIZE = {width: 390, height: 760};

interface MountedMap {
  camera: Camera;
  mapStyle: object;
  setCamera(camera: Camera): void;
}

/** The methods apply to the map that was mounted last. */
export interface FakeMap {
  components: MapComponents;
  getViewport(): Viewport;
  getStyle(): object;
  /** Moves the map as a gesture of the user would. */
  setCamera(changes: Partial<Camera>): void;
}

function Marker({
  id,
  accessibilityLabel,
  isDecorative,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  return (
    <Pressable
      testID={`map-marker-${id}`}
      role={onPress ? 'button' : 'img'}
      aria-hidden={isDecorative}
      aria-label={accessibilityLabel}
      onPress={onPress}>
      {children}
    </Pressable>
  );
}

function DotLayer({id, coordinates, onPress}: MapDotLayerProps): ReactElement {
  return (
    <View testID={`map-dots-${id}`}>
      {coordinates.map((_, index) => (
        <Pressable
          key={index}
          testID={`map-dot-${id}-${index}`}
          onPress={() => onPress?.(index)}
        />
      ))}
    </View>
  );
}

/** Exposes its props on the host element, such as `getByTestId(...).props.lines`. */
function LineLayer({id, ...props}: MapLineLayerProps): ReactElement {
  return <View testID={`map-line-${id}`} {...props} />;
}

/** Returns a map whose markers, dots and background (`map-background`) are pressable. */
export function createFakeMap(): FakeMap {
  const mountedMaps = new Map<object, MountedMap>();

  function MapView(props: MapViewProps): ReactElement {
    const {ref, mapStyle, initialCamera, accessibilityLabel} = props;
    const [key] = useState({});
    const [camera, setCamera] = useState(initialCamera);
    const reportViewport = useEffectEvent(props.onViewportChange);

    useImperativeHandle(
      ref,
      () => ({
        moveCamera: ({center, zoom}) =>
          setCamera({center, zoom: Math.max(0, Math.min(MAX_MAP_ZOOM, zoom))}),
      }),
      [],
    );
    useEffect(() => {
      mountedMaps.set(key, {camera, mapStyle, setCamera});
    }, [key, camera, mapStyle]);
    useEffect(
      () => () => {
        mountedMaps.delete(key);
      },
      [key],
    );
    useEffect(() => {
      reportViewport({...camera, ...MAP_SIZE});
    }, [camera]);

    return (
      <View aria-label={accessibilityLabel}>
        <Pressable testID="map-background" onPress={() => props.onPress?.()} />
        {props.children}
      </View>
    );
  }

  function getLastMap(): MountedMap {
    const map = [...mountedMaps.values()].at(-1);
    if (!map) {
      throw new Error('No map is mounted');
    }
    return map;
  }

  return {
    components: {View: MapView, Marker, DotLayer, LineLayer},
    getViewport: () => ({...getLastMap().camera, ...MAP_SIZE}),
    getStyle: () => getLastMap().mapStyle,
    setCamera(changes) {
      const {camera, setCamera} = getLastMap();
      act(() => setCamera({...camera, ...changes}));
    },
  };
}
