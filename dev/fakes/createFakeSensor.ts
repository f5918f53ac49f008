import type {Unsubscribe} from '../../app/services/platform/device';
import type {Recorder} from './createRecorder';
import type {DeviceState} from './deviceState';
import type {FakeProcess} from './FakeProcess';

const COUNTER_NAMES = {
  position: 'locationSubscriberCount',
  heading: 'headingSubscriberCount',
} as const;

interface Sensor<Reading> {
  subscribe(listener: (reading: Reading) => void): Unsubscribe;
}

/**
 * Reports the device's position or heading, in the foreground only. Subscribing
 * without the location permission records a prompt, as iOS would show one.
 */
export function createFakeSensor<Key extends keyof typeof COUNTER_NAMES>(
  key: Key,
  appProcess: FakeProcess,
  {record}: Recorder,
): Sensor<NonNullable<DeviceState[Key]>> {
  const {device} = appProcess;
  const counterName = COUNTER_NAMES[key];
  return {
    subscribe(listener) {
      let isSubscribed = true;

      function reportReading(): void {
        const state = device.getState();
        const reading = state[key];
        const isAllowed =
          state.locationPermission === 'granted' && state.isForeground;
        if (isSubscribed && isAllowed && reading !== null) {
          listener(reading);
        }
      }

      if (device.getState().locationPermission === 'requestable') {
        record(records => records.permissionPrompts.push('location'));
      }
      record(records => (records[counterName] += 1));
      const stopWatching = appProcess.watchDevice(
        [key, 'locationPermission', 'isForeground'],
        reportReading,
      );
      void Promise.resolve().then(reportReading);
      return appProcess.addCleanup(() => {
        isSubscribed = false;
        stopWatching();
        record(records => (records[counterName] -= 1));
      });
    },
  };
}
