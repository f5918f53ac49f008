import {AppState} from 'react-native';

import type {Lifecycle} from '../platform/device';

/** iOS is `inactive` behind a permission prompt or Control Centre, and keeps running. */
export const nativeLifecycle: Lifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    let wasForeground = nativeLifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
