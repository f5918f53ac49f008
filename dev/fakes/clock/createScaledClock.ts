import type {Clock} from '../../../app/services/platform/device';

// setTimeout fires at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export interface ScaledClock extends Clock {
  /** Jumps ahead by `durationMs` and fires the timers that fall due. */
  skipTime(durationMs: number): void;
}

interface Timer {
  dueMs: number;
  callback: () => void;
  timeout?: ReturnType<typeof setTimeout>;
}

/** Returns a running clock. At a `speed` of 10, a 2 s timer fires after 200 ms. */
export function createScaledClock(
  speed: number = 1,
  startTimeMs: number = Date.now(),
): ScaledClock {
  const realStartTimeMs = Date.now();
  const timers = new Set<Timer>();
  let skippedMs = 0;

  function getTimeMs(): number {
    const elapsedMs = Math.round((Date.now() - realStartTimeMs) * speed);
    return startTimeMs + skippedMs + elapsedMs;
  }

  function scheduleTimer(timer: Timer): void {
    clearTimeout(timer.timeout);
    const realDelayMs = Math.max(0, timer.dueMs - getTimeMs()) / speed;
    timer.timeout = setTimeout(
      () => {
        if (getTimeMs() < timer.dueMs) {
          scheduleTimer(timer);
        } else {
          timers.delete(timer);
          timer.callback();
        }
      },
      Math.min(Math.ceil(realDelayMs), MAX_TIMEOUT_MS),
    );
  }

  return {
    getTimeMs,
    startTimer(callback, delayMs) {
      const timer: Timer = {dueMs: getTimeMs() + delayMs, callback};
      timers.add(timer);
      scheduleTimer(timer);
      return () => {
        timers.delete(timer);
        clearTimeout(timer.timeout);
      };
    },
    skipTime(durationMs) {
      skippedMs += durationMs;
      [...timers].sort((a, b) => a.dueMs - b.dueMs).forEach(scheduleTimer);
    },
  };
}
