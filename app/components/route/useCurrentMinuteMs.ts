import {millisecondsInMinute} from 'date-fns/constants';
import {startOfMinute} from 'date-fns/startOfMinute';
import {useCallback, useSyncExternalStore} from 'react';

import {useServices} from '../../providers/hooks';
import type {Unsubscribe} from '../../services/platform/device';

/** Returns the start of the current minute, and re-renders when the next one begins. */
export function useCurrentMinuteMs(): number {
  const {clock} = useServices();
  const subscribe = useCallback(
    (listener: () => void): Unsubscribe => {
      let cancelTimer = startTimer();
      function startTimer(): Unsubscribe {
        const delayMs =
          millisecondsInMinute - (clock.getTimeMs() % millisecondsInMinute);
        return clock.startTimer(() => {
          cancelTimer = startTimer();
          listener();
        }, delayMs);
      }
      return () => cancelTimer();
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () =>
    startOfMinute(clock.getTimeMs()).getTime(),
  );
}
