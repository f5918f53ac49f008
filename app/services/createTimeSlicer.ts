import type {Clock} from './platform/device';
import {waitForDelay} from './timing';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** Await it between chunks of work. */
export type YieldIfDue = () => Promise<void>;

/** Yields to the event loop only once a time slice is used up, because a timer can cost a whole frame. */
export function createTimeSlicer(clock: Clock): YieldIfDue {
  let sliceStartMs = clock.getTimeMs();
  return async () => {
    if (clock.getTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
      await waitForDelay(clock, 0);
      sliceStartMs = clock.getTimeMs();
    }
  };
}
