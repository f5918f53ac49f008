import {createManualClock} from '../../dev/fakes/clock/createManualClock';
import {createTimeSlicer} from './createTimeSlicer';

test.each([
  [7, []],
  [8, [0]],
])('after %i ms of work the pending timers are %j', async (workMs, delays) => {
  const clock = createManualClock();
  const yieldIfDue = createTimeSlicer(clock);
  await clock.advanceTime(workMs);

  void yieldIfDue();

  expect(clock.getPendingDelaysMs()).toEqual(delays);
});
