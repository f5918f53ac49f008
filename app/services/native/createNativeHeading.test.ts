import '../../../test/native/nativeModules';

import {flushEvents} from '../../../test/contracts/flushEvents';
import {
  compassMethods,
  emitHeading,
} from '../../../test/native/modules/sensors';
import {createNativeHeading} from './createNativeHeading';

it('runs the compass from the first subscriber to the last', () => {
  const source = createNativeHeading();
  expect(compassMethods.start).not.toHaveBeenCalled();

  const unsubscribeFirst = source.subscribe(jest.fn());
  const unsubscribeSecond = source.subscribe(jest.fn());
  unsubscribeFirst();
  unsubscribeFirst();
  expect(compassMethods.start).toHaveBeenCalledTimes(1);
  expect(compassMethods.stop).not.toHaveBeenCalled();

  unsubscribeSecond();
  expect(compassMethods.stop).toHaveBeenCalledTimes(1);
});

it('converts the negative heading that iOS reports in landscape', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeHeading().subscribe(listener);
  emitHeading(-30);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[330]]);
});

it('reports nothing if the compass fails to start', async () => {
  compassMethods.start.mockRejectedValueOnce(new Error('No sensor'));
  const listener = jest.fn();
  const unsubscribe = createNativeHeading().subscribe(listener);
  await flushEvents();
  unsubscribe();

  expect(listener).not.toHaveBeenCalled();
});
