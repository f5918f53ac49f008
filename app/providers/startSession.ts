import type {QueryClient} from '@tanstack/react-query';

import {
  startDailyPlace,
  type StopDailyPlace,
} from '../notifications/startDailyPlace';
import {restoreCamera} from '../redux/mapSlice';
import {restoreRoute} from '../redux/routeSlice';
import {startSaved} from '../redux/savedSlice';
import {restoreSettings} from '../redux/settingsSlice';
import {type AppStore, createStore} from '../redux/store';
import {startUsageEvents} from '../redux/usage/usageActions';
import {watchDevice} from '../redux/watchDevice';
import {combineSubscriptions} from '../services/combineSubscriptions';
import {createRuntime, type Runtime} from '../services/createRuntime';
import {createUuid} from '../services/createUuid';
import type {Unsubscribe} from '../services/platform/device';
import type {Services} from '../services/Services';
import {connectQueryManagers} from './connectQueryManagers';
import {createQueryClient} from './createQueryClient';

/** One run of the app, from loading its data to stopping its jobs. */
export interface Session {
  id: string;
  runtime: Runtime;
  store: AppStore;
  queryClient: QueryClient;
  /** Resolves once nothing reads or writes storage any more. */
  stop(): Promise<void>;
}

/** Resolves when the first screen can render. Before it rejects, it stops whatever it has started. */
export async function startSession(services: Services): Promise<Session> {
  const runtime = createRuntime(services);
  const store = createStore(runtime);
  const queryClient = createQueryClient();
  const subscriptions: Unsubscribe[] = [];
  let stopDailyPlace: StopDailyPlace | undefined;

  async function startJobs(): Promise<void> {
    await store.dispatch(restoreSettings());
    subscriptions.push(await watchDevice(store, services));
    subscriptions.push(connectQueryManagers(store, services));
    const [stopSaved] = await Promise.all([
      store.dispatch(startSaved()),
      store.dispatch(restoreCamera()),
      store.dispatch(restoreRoute()),
    ]);
    subscriptions.push(stopSaved);
    await runtime.regions.start();
    runtime.translations.start();
    stopDailyPlace = await startDailyPlace(store, runtime);
    subscriptions.push(store.dispatch(startUsageEvents()));
  }

  async function stopJobs(): Promise<void> {
    const unsubscribe = combineSubscriptions(...subscriptions);
    unsubscribe();
    queryClient.clear();
    await Promise.all([stopDailyPlace?.(), runtime.translations.stop()]);
    await Promise.all([runtime.regions.stop(), runtime.userData.stop()]);
  }

  try {
    await startJobs();
  } catch (error) {
    await stopJobs();
    throw error;
  }
  return {id: createUuid(), runtime, store, queryClient, stop: stopJobs};
}
