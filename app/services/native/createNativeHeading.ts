import {createEmitter} from '../createEmitter';
import type {HeadingSource} from '../platform/device';

const MIN_CHANGE_DEGREES = 3;

interface Compass {
  start(
    minChangeDegrees: number,
    listener: (sample: {heading: number}) => void,
  ): Promise<unknown>;
  stop(): Promise<void>;
}

/** Importing the library throws if its native module is missing, so it loads on first use. */
function loadCompass(): Compass {
  return require('react-native-compass-heading').default;
}

/** The library keeps one listener, which all subscribers share. */
export function createNativeHeading(): HeadingSource {
  const headings = createEmitter<number>();
  let subscriberCount = 0;

  async function setCompassEnabled(isEnabled: boolean): Promise<void> {
    try {
      await (isEnabled
        ? loadCompass().start(MIN_CHANGE_DEGREES, ({heading}) =>
            // iOS reports negative headings in landscape.
            headings.emit((heading + 360) % 360),
          )
        : loadCompass().stop());
    } catch {
      // Without a working compass the source reports nothing.
    }
  }

  return {
    subscribe(listener) {
      const removeListener = headings.subscribe(listener);
      let isSubscribed = true;
      subscriberCount += 1;
      if (subscriberCount === 1) {
        void setCompassEnabled(true);
      }
      return () => {
        if (!isSubscribed) {
          return;
        }
        isSubscribed = false;
        removeListener();
        subscriberCount -= 1;
        if (subscriberCount === 0) {
          void setCompassEnabled(false);
        }
      };
    },
  };
}
