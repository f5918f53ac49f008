import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

/** Returns the height of the on-screen keyboard, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  // No event is sent for a keyboard that is already open.
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height ?? 0);
  useEffect(() => {
    // Android emits only the `Did` events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}
