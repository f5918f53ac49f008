import '../../../test/native/nativeModules';

import {
  NO_CONNECTION,
  setConnection,
  WIFI,
} from '../../../test/native/modules/device';
import {flushEvents} from '../../../test/contracts/flushEvents';
import {createNativeNetwork} from './createNativeNetwork';

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({});

it('sends no reachability probe', async () => {
  await createNativeNetwork().getState();
  setConnection(WIFI);
  await flushEvents();

  expect(fetchSpy).not.toHaveBeenCalled();
});

it('is connected although the library calls the internet unreachable', async () => {
  expect(await createNativeNetwork().getState()).toEqual({
    isConnected: true,
    isCellular: false,
  });
});

it.each([
  ['no connection', NO_CONNECTION, {isConnected: false, isCellular: false}],
  [
    'a cellular connection',
    {...WIFI, type: 'cellular'},
    {isConnected: true, isCellular: true},
  ],
  [
    'metered Wi-Fi',
    {...WIFI, details: {isConnectionExpensive: true}},
    {isConnected: true, isCellular: true},
  ],
])('reports a change to %s', async (_name, connection, expectedState) => {
  const listener = jest.fn();
  createNativeNetwork().subscribe(listener);
  await flushEvents();
  setConnection(connection);

  expect(listener).toHaveBeenLastCalledWith(expectedState);
});
