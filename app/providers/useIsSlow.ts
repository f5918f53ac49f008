import {useEffect, useState} from 'react';

import {useServices} from './hooks';

/** Well below the request timeout, which with its retries takes over a minute. */
const SLOW_REQUEST_MS = 4000;

/**
 * Returns true once the request `requestKey` has been pending for
 * `thresholdMs`, and from then on until `requestKey` changes.
 */
export function useIsSlow(
  requestKey: string,
  isPending: boolean,
  thresholdMs: number = SLOW_REQUEST_MS,
): boolean {
  const {clock} = useServices();
  const [slowKey, setSlowKey] = useState<string | null>(null);

  useEffect(
    () =>
      isPending
        ? clock.startTimer(() => setSlowKey(requestKey), thresholdMs)
        : undefined,
    [clock, isPending, requestKey, thresholdMs],
  );

  return slowKey === requestKey;
}
