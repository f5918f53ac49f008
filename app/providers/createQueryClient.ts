import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';

import {selectIsOnline} from '../redux/deviceSlice';
import type {AppStore} from '../redux/store';
import {watchState} from '../redux/watchState';
import type {Unsubscribe} from '../services/platform/device';
import type {Services} from '../services/Services';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The request layer owns the retry policy.
        retry: false,
        // Most queries read files, so they must also run offline.
        networkMode: 'always',
        refetchOnReconnect: true,
        // Results can hold thousands of entries, and those keep their identity already.
        structuralSharing: false,
        staleTime: Infinity,
      },
    },
  });
}

/** Makes queries that failed run again on reconnect and on return to the foreground. */
export function connectQueryManagers(
  store: AppStore,
  {lifecycle}: Services,
): Unsubscribe {
  const subscriptions = [
    watchState(store, selectIsOnline, isOnline =>
      onlineManager.setOnline(isOnline),
    ),
    lifecycle.subscribe(isForeground => focusManager.setFocused(isForeground)),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
