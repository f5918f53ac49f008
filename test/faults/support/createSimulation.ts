import {createManualClock} from '../../../dev/fakes/clock/createManualClock';
import type {ManualClock} from '../../../dev/fakes/clock/createManualClock';
import type {FetchFunction} from '../../../dev/fakes/createTransport';

/** The longest `Retry-After`. A test advances the clock itself to reach a later timer. */
const MAX_SKIPPED_DELAY_MS = 60_000;

interface Simulation {
  clock: ManualClock;
  fetch: FetchFunction;
}

/**
 * Returns a clock that jumps to its next timer whenever no request is in flight.
 * Retry delays then take no real time, and a slow machine causes no timeout. A
 * test that holds a request calls `clock.advanceTime` to make it time out.
 */
export function createSimulation(
  sendRequest: FetchFunction = fetch,
): Simulation {
  const clock = createManualClock();
  let inFlightCount = 0;
  let isScheduled = false;

  function scheduleAdvance(): void {
    if (!isScheduled) {
      isScheduled = true;
      setImmediate(advanceIfIdle);
    }
  }

  async function advanceIfIdle(): Promise<void> {
    const [delayMs] = clock.getPendingDelaysMs();
    const isDue =
      delayMs !== undefined &&
      delayMs <= (inFlightCount === 0 ? MAX_SKIPPED_DELAY_MS : 0);
    if (isDue) {
      await clock.advanceTime(Math.max(0, delayMs));
    }
    isScheduled = false;
    if (isDue) {
      scheduleAdvance();
    }
  }

  function endRequest(): void {
    inFlightCount -= 1;
    scheduleAdvance();
  }

  return {
    clock: {
      ...clock,
      startTimer(callback, delayMs) {
        scheduleAdvance();
        return clock.startTimer(callback, delayMs);
      },
    },
    async fetch(url, init) {
      inFlightCount += 1;
      try {
        const response = await sendRequest(url, init);
        response.clone().arrayBuffer().then(endRequest, endRequest);
        return response;
      } catch (error) {
        endRequest();
        throw error;
      }
    },
  };
}
