import {createContext} from 'react';
import type {NativeSyntheticEvent} from 'react-native';

/**
 * When a pressed marker is resized or removed, iOS deselects it, and the library
 * can report that as a second press, on the map or a dot beneath the marker.
 */
const REPEATED_PRESS_WINDOW_MS = 500;

type PressHandler<Event> = (event: NativeSyntheticEvent<Event>) => void;

/** Each handler stops its event, which would otherwise bubble to the map's `onPress`. */
interface PressHandlers {
  createMarkerHandler(onPress?: () => void): PressHandler<unknown>;
  /** For the map and its layers. */
  createSurfaceHandler<Event>(
    onPress: (event: Event) => void,
  ): PressHandler<Event>;
}

export function createPressHandlers(): PressHandlers {
  let markerPressTimeMs = -Infinity;
  return {
    createMarkerHandler: onPress => event => {
      event.stopPropagation();
      markerPressTimeMs = Date.now();
      onPress?.();
    },
    createSurfaceHandler: onPress => event => {
      event.stopPropagation();
      if (
        Math.abs(Date.now() - markerPressTimeMs) >= REPEATED_PRESS_WINDOW_MS
      ) {
        onPress(event.nativeEvent);
      }
    },
  };
}

export const PressHandlersContext = createContext(createPressHandlers());
