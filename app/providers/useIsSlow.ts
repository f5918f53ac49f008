import {useEffect, useState} from 'react';

import {useServices} from './hooks';

/** Well below the request timeout, which with its retries takes over a minute. */
const SLOW_REQUEST_MS = 4000;

/**
 * Returns true once the request `requestKey` has been pending for
 * `SLOW_REQUEST_MS`, and from then on until `requestKey` changes.
 */
export function useIsSlow(requestKey: string, isPending: boolean): boolean {
  const {clock} = useServices();
  const [slowKey, setSlowKey] = useState<string | null>(null);

  useEffect(
    () =>
      isPending
        ? clock.startTimer(() => setSlowKey(requestKey), SLOW_REQUEST_MS)
        : undefined,
    [clock, isPending, requestKey],
  );

  return slowKey === requestKey;
}
