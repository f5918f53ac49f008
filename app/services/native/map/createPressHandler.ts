import type {NativeSyntheticEvent} from 'react-native';

/** A press on a marker or a source would otherwise bubble to the map's `onPress`. */
export function createPressHandler<Event>(
  onPress: (event: Event) => void,
): (event: NativeSyntheticEvent<Event>) => void {
  return event => {
    event.stopPropagation();
    onPress(event.nativeEvent);
  };
}
