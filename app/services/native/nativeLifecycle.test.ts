import {setAppState} from '../../../test/native/modules/appState';
import {nativeLifecycle} from './nativeLifecycle';

it('reports the background and the return, but not the inactive state of iOS', () => {
  const listener = jest.fn();
  nativeLifecycle.subscribe(listener);

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    setAppState,
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
