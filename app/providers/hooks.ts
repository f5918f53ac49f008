import {
  type Context,
  createContext,
  useContext,
  useSyncExternalStore,
} from 'react';

import type {Region} from '../domain/region/types';
import type {Runtime} from '../services/createRuntime';
import type {Unsubscribe} from '../services/platform/device';
import type {Services} from '../services/Services';
import type {RestartApp} from './useSession';

export const RuntimeContext = createContext<Runtime | null>(null);
export const RestartAppContext = createContext<RestartApp | null>(null);

function useSessionContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('A session hook was called outside SessionProvider');
  }
  return value;
}

export function useRuntime(): Runtime {
  return useSessionContext(RuntimeContext);
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useRestartApp(): RestartApp {
  return useSessionContext(RestartAppContext);
}

/** Re-renders on every change to a region, download progress included. */
export function useRegions(): readonly Region[] {
  const {regions} = useRuntime();
  return useSyncExternalStore(regions.subscribe, regions.getRegions);
}

/** Re-renders whenever the places of `source` change. */
export function useRevision(source: {
  subscribe(listener: () => void): Unsubscribe;
  getRevision(): number;
}): number {
  return useSyncExternalStore(source.subscribe, source.getRevision);
}
