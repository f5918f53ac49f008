import '../../../test/native/nativeModules';

import {
  emitPosition,
  locationModule,
} from '../../../test/native/modules/sensors';
import {nativeLocation} from './nativeLocation';

const PANTHEON = {lat: 41.8986, lon: 12.4769};
let listener;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  listener = jest.fn();
  unsubscribe = nativeLocation.subscribe(listener);
  listener.mockClear();
});

afterEach(() => {
  unsubscribe();
  jest.runAllTimers();
  jest.useRealTimers();
});

it('reports positions', () => {
  emitPosition(PANTHEON);

  expect(listener.mock.calls).toEqual([[PANTHEON]]);
});

it('sets a minimum displacement, without which iOS repeats each position', () => {
  expect(locationModule.setMinDisplacement).toHaveBeenCalledWith(5);
});

it('ignores the empty event that iOS emits before the first fix', () => {
  locationModule.onUpdate.emit(undefined);
  locationModule.onUpdate.emit({});

  expect(listener).not.toHaveBeenCalled();
});

it('keeps the native updates running across an immediate resubscription', () => {
  unsubscribe();
  unsubscribe = nativeLocation.subscribe(jest.fn());
  jest.runAllTimers();

  expect(locationModule.stop).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribing, and then stops the native updates', () => {
  unsubscribe();
  emitPosition(PANTHEON);
  jest.runAllTimers();

  expect(listener).not.toHaveBeenCalled();
  expect(locationModule.stop).toHaveBeenCalledTimes(1);
});
