import {focusManager, onlineManager} from '@tanstack/react-query';

import {selectIsOnline} from '../redux/deviceSlice';
import type {AppStore} from '../redux/store';
import {watchState} from '../redux/watchState';
import {combineSubscriptions} from '../services/combineSubscriptions';
import type {Unsubscribe} from '../services/platform/device';
import type {Services} from '../services/Services';

/** Makes queries that failed run again on reconnect and on return to the foreground. */
export function connectQueryManagers(
  store: AppStore,
  {lifecycle}: Services,
): Unsubscribe {
  return combineSubscriptions(
    watchState(store, selectIsOnline, isOnline =>
      onlineManager.setOnline(isOnline),
    ),
    lifecycle.subscribe(isForeground => focusManager.setFocused(isForeground)),
  );
}
