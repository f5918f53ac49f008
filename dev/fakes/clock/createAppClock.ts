import type {Clock} from '../../../app/services/platform/device';
import type {FakeProcess} from '../FakeProcess';

/** As on Android, a timer that falls due in the background fires on return to the foreground. */
export function createAppClock(appProcess: FakeProcess): Clock {
  return {
    getTimeMs: () => appProcess.clock.getTimeMs(),
    startTimer(callback, delayMs) {
      let cancelWait = appProcess.startTimer(function fireInForeground() {
        cancelWait();
        if (appProcess.device.getState().isForeground) {
          callback();
        } else {
          cancelWait = appProcess.watchDevice(
            ['isForeground'],
            fireInForeground,
          );
        }
      }, delayMs);
      return () => cancelWait();
    },
  };
}
