import {AbortError, throwIfAborted} from '../timing';

/** Runs `task` once no other task holds `key`. An abort ends the wait. */
type KeyedLock = <Result>(
  key: string,
  signal: AbortSignal | undefined,
  task: () => Promise<Result>,
) => Promise<Result>;

function waitUntilSettled(
  promise: Promise<unknown>,
  signal: AbortSignal | undefined,
): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const handleAbort = () => reject(new AbortError());
    const handleSettled = () => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    };
    signal?.addEventListener('abort', handleAbort, {once: true});
    promise.then(handleSettled, handleSettled);
  });
}

export function createKeyedLock(): KeyedLock {
  const holders = new Map<string, Promise<unknown>>();
  return async (key, signal, task) => {
    for (let holder = holders.get(key); holder; holder = holders.get(key)) {
      await waitUntilSettled(holder, signal);
    }
    throwIfAborted(signal);
    const result = task().finally(() => holders.delete(key));
    holders.set(key, result);
    return result;
  };
}
