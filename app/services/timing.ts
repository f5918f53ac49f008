import type {Clock} from './platform/device';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export class AbortError extends Error {
  constructor() {
    super('The operation was aborted by its signal');
    this.name = 'AbortError';
  }
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AbortError();
  }
}

/** Resolves after `delayMs`; rejects with AbortError if `signal` aborts first. */
export function waitForDelay(
  clock: Clock,
  delayMs: number,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const cancelTimer = clock.startTimer(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    function handleAbort(): void {
      cancelTimer();
      reject(new AbortError());
    }
    signal?.addEventListener('abort', handleAbort, {once: true});
  });
}

export function getIsoTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}
