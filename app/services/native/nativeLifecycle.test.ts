import {AppState} from 'react-native';

import {nativeLifecycle} from './nativeLifecycle';

it('reports the background and the return, but not the inactive state of iOS', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  nativeLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(state =>
    emitState(state),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
