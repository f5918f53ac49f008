import type {Clock} from '../../../app/services/platform/device';

const DEFAULT_START_TIME_MS = Date.UTC(2027, 0, 11, 8);
// Enough for the promise chain that one timer starts, unless it waits for I/O.
const MICROTASK_FLUSH_COUNT = 200;

export interface ManualClock extends Clock {
  /** Fires the timers that fall due, in order, and flushes microtasks after each. */
  advanceTime(durationMs: number): Promise<void>;
  /** Returns the remaining delay of each pending timer, shortest first. */
  getPendingDelaysMs(): number[];
}

async function flushMicrotasks(): Promise<void> {
  for (let count = 0; count < MICROTASK_FLUSH_COUNT; count += 1) {
    await Promise.resolve();
  }
}

/** Returns a clock that moves only in `advanceTime`. */
export function createManualClock(
  startTimeMs: number = DEFAULT_START_TIME_MS,
): ManualClock {
  let timeMs = startTimeMs;
  const timers = new Set<{dueMs: number; callback: () => void}>();
  const getSortedTimers = () => [...timers].sort((a, b) => a.dueMs - b.dueMs);

  return {
    getTimeMs: () => timeMs,
    startTimer(callback, delayMs) {
      const timer = {dueMs: timeMs + Math.max(0, delayMs), callback};
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    async advanceTime(durationMs) {
      const endMs = timeMs + durationMs;
      for (;;) {
        await flushMicrotasks();
        const [timer] = getSortedTimers();
        if (!timer || timer.dueMs > endMs) {
          break;
        }
        timers.delete(timer);
        timeMs = timer.dueMs;
        timer.callback();
      }
      timeMs = endMs;
    },
    getPendingDelaysMs: () =>
      getSortedTimers().map(({dueMs}) => dueMs - timeMs),
  };
}
